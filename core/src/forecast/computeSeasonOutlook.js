import { endOfDay } from "date-fns/endOfDay";
import {
  addCalendarDays,
  countCalendarDays,
  parseCalendarDate,
  toCalendarDate,
} from "../dates/index.js";
import { listDailyConsumption } from "../fuel/dailyConsumption.js";
import { createFuelProjection } from "../fuel/fuelProjection.js";
import { projectFuelStatus } from "../fuel/fuelStatus.js";
import { DAYS_PER_YEAR, getHeatingEndDate } from "./annualCurve.js";
import { countDaysUntilEmpty } from "./forecastDaysUntilEmpty.js";
import { buildInventorySeries } from "./inventorySeries.js";
import { planOrder } from "./orderPlan.js";
import { MIN_RECORDED_DAYS, projectConsumption } from "./projectConsumption.js";
import { DAYS_PER_WEEK, isColdWeek, MAX_HISTORY_DAYS, sumWeeks } from "./weeklyHistory.js";

/**
 * @typedef {object} MissingOutlook
 * @property {"tooLittleData"} state
 * @property {number} recordedDayCount Days on which the records show fuel burning.
 * @property {number} requiredDayCount
 *
 * @typedef {object} SeasonOutlook Dates are YYYY-MM-DD, and no forecast date is before today.
 * @property {"runsOut" | "lastsSeason"} state
 * @property {string} seasonEndDate The end of the heating season that `state` refers to.
 * @property {string | null} runOutDate Null when over a year away, like the next two.
 * @property {string | null} earliestRunOutDate
 * @property {string | null} latestRunOutDate
 * @property {string | null} orderByDate The first date with an order alert, if nothing is logged.
 * @property {boolean} isOrderDue `orderByDate` is today.
 * @property {import("./orderPlan.js").OrderPlan | null} orderPlan Null when the stock lasts.
 * @property {number} leftoverKg The stock after `seasonEndDate`; 0 when it runs out.
 * @property {number} safetyMarginKg Included in the consumption projected until `seasonEndDate`.
 * @property {{ date, totalKg, deliveredKg, isEstimated }[]} pastInventory One point per date from
 *   the season's start or the first record until today. `deliveredKg` is 0 without a delivery.
 * @property {{ date, totalKg, minKg, maxKg }[]} projectedInventory One point per date from today,
 *   until `maxKg` is 0 or the season ends.
 * @property {{ code: "ownHistory" | "typicalWinter" | "mildWeatherOnly", recordedDayCount }} basis
 *   The home's earlier years; a typical winter scaled to its cold weeks; or, as a rough figure, a
 *   typical winter scaled to its mild weeks.
 */

/**
 * @typedef {object} SeasonForecast
 * @property {string} startDate Index 0 of the arrays in `consumption`.
 * @property {number} inventoryKg The total on `startDate`.
 * @property {number} todayIndex
 * @property {number} seasonEndIndex
 * @property {object} consumption The result of projectConsumption.
 */

/**
 * The forecast starts at the last record, like that of the order alerts, so that both give the
 * same date. Nothing burns during a pause, so it then starts now.
 */
function selectHistory(fuelProjection, now) {
  const { timeline, lastEventMs } = fuelProjection;
  const { isPaused } = projectFuelStatus(fuelProjection, now);
  const startMs = isPaused ? now.getTime() : Math.min(lastEventMs, now.getTime());
  const startDate = toCalendarDate(new Date(startMs));
  const historyStartMs = parseCalendarDate(addCalendarDays(startDate, -MAX_HISTORY_DAYS)).getTime();
  return { startDate, dailyConsumption: listDailyConsumption(timeline, historyStartMs, startMs) };
}

/** @returns {SeasonForecast} */
function createSeasonForecast(
  fuelProjection,
  { startDate, dailyConsumption },
  today,
  seasonEndDate,
) {
  const todayIndex = countCalendarDays(startDate, today);
  const seasonEndIndex = countCalendarDays(startDate, seasonEndDate);
  const consumption = projectConsumption({
    dailyConsumption,
    today: startDate,
    seasonStartMonth: fuelProjection.settings.seasonStartMonth,
    dayCount: Math.max(todayIndex + DAYS_PER_YEAR, seasonEndIndex + 1),
  });
  const inventoryKg = fuelProjection.lastEventTotalKg;
  return { startDate, inventoryKg, todayIndex, seasonEndIndex, consumption };
}

function findRunOutDates({ consumption, inventoryKg, startDate, todayIndex }) {
  const { expectedDays, minDays, maxDays } = countDaysUntilEmpty(consumption, inventoryKg);
  const convertToDate = (dayIndex) =>
    dayIndex < consumption.expectedTotalsKg.length
      ? addCalendarDays(startDate, Math.max(dayIndex, todayIndex))
      : null;
  return {
    runOutDate: convertToDate(expectedDays),
    earliestRunOutDate: convertToDate(minDays),
    latestRunOutDate: convertToDate(maxDays),
  };
}

/** Evaluates the end of each day, as planAlerts does. */
function findOrderByDate(fuelProjection, today, runOutDate) {
  if (runOutDate === null) return null;
  for (let date = today; date < runOutDate; date = addCalendarDays(date, 1)) {
    const { inventoryAlert } = projectFuelStatus(fuelProjection, endOfDay(parseCalendarDate(date)));
    if (inventoryAlert !== "ok") return date;
  }
  return runOutDate;
}

function computeSeasonBalance(dataset, { consumption, inventoryKg, seasonEndIndex }) {
  const requiredKg = consumption.expectedTotalsKg[seasonEndIndex];
  const hasShortfall = requiredKg > inventoryKg;
  return {
    state: hasShortfall ? "runsOut" : "lastsSeason",
    orderPlan: hasShortfall ? planOrder(dataset, requiredKg - inventoryKg) : null,
    leftoverKg: Math.max(0, inventoryKg - requiredKg),
    safetyMarginKg: requiredKg - consumption.modelTotalsKg[seasonEndIndex],
  };
}

function describeBasis({ consumption: { weeks }, seasonEndIndex }) {
  const recordedDayCount = sumWeeks(weeks, (week) => week.dayCount);
  if (!weeks.some(isColdWeek)) return { code: "mildWeatherOnly", recordedDayCount };
  const comingWeekCount = seasonEndIndex / DAYS_PER_WEEK;
  const knownWeekIndexes = new Set(
    weeks.map((week) => week.weekIndex).filter((weekIndex) => weekIndex < comingWeekCount),
  );
  const code = knownWeekIndexes.size >= comingWeekCount / 2 ? "ownHistory" : "typicalWinter";
  return { code, recordedDayCount };
}

/**
 * @param {object} dataset Its `settings` must not be null.
 * @param {Date} now
 * @returns {SeasonOutlook | MissingOutlook}
 */
export function computeSeasonOutlook(dataset, now) {
  const fuelProjection = createFuelProjection(dataset, now);
  const history = selectHistory(fuelProjection, now);
  const recordedDayCount = history.dailyConsumption.filter(
    ({ date, amountKg, isEstimated }) => amountKg > 0 && !isEstimated && date < history.startDate,
  ).length;
  if (recordedDayCount < MIN_RECORDED_DAYS) {
    return { state: "tooLittleData", recordedDayCount, requiredDayCount: MIN_RECORDED_DAYS };
  }

  const today = toCalendarDate(now);
  const seasonEndDate = getHeatingEndDate(today, dataset.settings.seasonStartMonth);
  const forecast = createSeasonForecast(fuelProjection, history, today, seasonEndDate);
  const runOutDates = findRunOutDates(forecast);
  const orderByDate = findOrderByDate(fuelProjection, today, runOutDates.runOutDate);
  return {
    ...computeSeasonBalance(dataset, forecast),
    ...runOutDates,
    ...buildInventorySeries(dataset, history.dailyConsumption, forecast, today),
    seasonEndDate,
    orderByDate,
    isOrderDue: orderByDate === today,
    basis: describeBasis(forecast),
  };
}
