import { countCalendarDays, getSeasonStartYear } from "../dates/index.js";

export const DAYS_PER_YEAR = 365;

// Air temperature reaches its minimum about a month after the winter solstice.
const NORTHERN_CLIMATE = { coldestMonthDay: "01-21", heatingEndMonthDay: "05-31" };
const SOUTHERN_CLIMATE = { coldestMonthDay: "07-22", heatingEndMonthDay: "11-30" };
const SOUTHERN_SEASON_START_MONTHS = [2, 3, 4, 5];

/** Share of the annual fuel that heats water, independent of the weather. */
const BASE_LOAD_SHARE = 0.18;
/** Space heating runs for this many days on each side of the coldest day: nine months in total. */
const HEATING_RADIUS_DAYS = 135;

const computeColdness = (dayIndex) => Math.cos((2 * Math.PI * dayIndex) / DAYS_PER_YEAR);

/** Degree-day model: heating is proportional to the coldness above the point where it starts. */
function buildDemandCurve() {
  const heatingDemands = Array.from({ length: DAYS_PER_YEAR }, (_, dayIndex) =>
    Math.max(0, computeColdness(dayIndex) - computeColdness(HEATING_RADIUS_DAYS)),
  );
  const meanDemand = heatingDemands.reduce((total, demand) => total + demand) / DAYS_PER_YEAR;
  return heatingDemands.map(
    (demand) => BASE_LOAD_SHARE + ((1 - BASE_LOAD_SHARE) * demand) / meanDemand,
  );
}

/** Index 0 is the coldest day. */
const DEMAND_CURVE = buildDemandCurve();

function getClimate(seasonStartMonth) {
  return SOUTHERN_SEASON_START_MONTHS.includes(seasonStartMonth)
    ? SOUTHERN_CLIMATE
    : NORTHERN_CLIMATE;
}

/**
 * Returns a typical home's demand on each of the 365 days from `today`. A demand is a multiple of
 * the annual mean: about 2 in midwinter and BASE_LOAD_SHARE in summer.
 */
export function listTypicalDemands(today, seasonStartMonth) {
  const { coldestMonthDay } = getClimate(seasonStartMonth);
  // todayIndex is negative before this year's coldest day, and slice then counts from the end.
  const todayIndex = countCalendarDays(`${today.slice(0, 4)}-${coldestMonthDay}`, today);
  return DEMAND_CURVE.slice(todayIndex).concat(DEMAND_CURVE.slice(0, todayIndex));
}

/**
 * Returns the last date of the heating season that an order placed `today` is for. In a season's
 * last month, that is the next one. The date follows the climate, not the accounting season.
 */
export function getHeatingEndDate(today, seasonStartMonth) {
  const { heatingEndMonthDay } = getClimate(seasonStartMonth);
  const lastHeatingMonth = Number(heatingEndMonthDay.slice(0, 2));
  return `${getSeasonStartYear(today, lastHeatingMonth) + 1}-${heatingEndMonthDay}`;
}
