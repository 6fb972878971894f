import { endOfDay } from "date-fns/endOfDay";
import {
  addCalendarDays,
  countCalendarDays,
  parseCalendarDate,
  toCalendarDate,
} from "../dates/index.js";
import { createFuelProjection } from "../fuel/fuelProjection.js";
import { projectFuelStatus } from "../fuel/fuelStatus.js";
import { findFirstIndex } from "./binarySearch.js";
import { countDaysUntilEmpty } from "./forecastDaysUntilEmpty.js";
import { buildInventorySeries } from "./inventorySeries.js";
import { planOrder } from "./orderPlan.js";
import { MIN_RECORDED_DAYS } from "./projectConsumption.js";
import { getTotalBeforeKg } from "./seasonForecast.js";
import { DAYS_PER_WEEK, isColdWeek } from "./weeklyHistory.js";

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
 * @property {boolean} isPaused The boiler is off, and the figures assume that it restarts today.
 * @property {import("./orderPlan.js").OrderPlan | null} orderPlan Null when the inventory lasts.
 * @property {number} leftoverKg The inventory after `seasonEndDate`; 0 when it runs out.
 * @property {number} safetyMarginKg Included in the consumption projected until `seasonEndDate`.
 * @property {{ date, totalKg, deliveredKg, isEstimated }[]} pastInventory One point per date from
 *   the season's start or the first record until today. `deliveredKg` is 0 without a delivery.
 * @property {{ date, totalKg, minKg, maxKg }[]} projectedInventory One point per date from today,
 *   until `maxKg` is 0 or the season ends.
 * @property {{ code: "ownHistory" | "typicalWinter" | "mildWeatherOnly", recordedDayCount }} basis
 *   The home's earlier years; a typical winter scaled to its cold weeks; or, as a rough figure, a
 *   typical winter scaled to its mild weeks.
 */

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

/**
 * Evaluates the end of a day, as planAlerts does. The alerts assume that a pause never ends, so
 * the result is also limited to `orderSoonDays` before `runOutDate`.
 */
function findOrderByDate(projection, today, runOutDate) {
  if (runOutDate === null) return null;
  const hasOrderAlert = (dayIndex) => {
    const date = parseCalendarDate(addCalendarDays(today, dayIndex));
    return projectFuelStatus(projection, endOfDay(date)).inventoryAlert !== "ok";
  };
  const latestIndex = countCalendarDays(today, runOutDate) - projection.settings.orderSoonDays;
  return addCalendarDays(today, findFirstIndex(0, Math.max(0, latestIndex), hasOrderAlert));
}

function computeSeasonBalance(dataset, { consumption, inventoryKg, todayIndex, seasonEndIndex }) {
  const requiredKg = consumption.expectedTotalsKg[seasonEndIndex];
  // An order does not replace fuel that was missing before today.
  const coveredKg = Math.max(
    inventoryKg,
    getTotalBeforeKg(consumption.expectedTotalsKg, todayIndex),
  );
  const hasShortfall = requiredKg > inventoryKg;
  return {
    state: hasShortfall ? "runsOut" : "lastsSeason",
    orderPlan: hasShortfall ? planOrder(dataset, requiredKg - coveredKg) : null,
    leftoverKg: Math.max(0, inventoryKg - requiredKg),
    safetyMarginKg: requiredKg - consumption.modelTotalsKg[seasonEndIndex],
  };
}

function describeBasis({ consumption: { weeks, recordedDayCount }, seasonEndIndex }) {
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
  const projection = createFuelProjection(dataset, now);
  const { history, forecast } = projection;
  if (!forecast) {
    const recordedDayCount = history.burningDayCount;
    return { state: "tooLittleData", recordedDayCount, requiredDayCount: MIN_RECORDED_DAYS };
  }

  const today = toCalendarDate(now);
  const runOutDates = findRunOutDates(forecast);
  const orderByDate = findOrderByDate(projection, today, runOutDates.runOutDate);
  return {
    ...computeSeasonBalance(dataset, forecast),
    ...runOutDates,
    ...buildInventorySeries(dataset, projection, today),
    seasonEndDate: forecast.seasonEndDate,
    isPaused: forecast.isPaused,
    orderByDate,
    isOrderDue: orderByDate === today,
    basis: describeBasis(forecast),
  };
}
