import { countCalendarDays, MS_PER_DAY, toCalendarDate } from "../dates/index.js";
import { listConsumptionDays } from "../fuel/dailyConsumption.js";
import { MAX_HISTORY_DAYS } from "../fuel/recentRecords.js";
import { DAYS_PER_YEAR, getHeatingEndDate } from "./annualCurve.js";
import { findRunOutIndex } from "./forecastDaysUntilEmpty.js";
import { MIN_RECORDED_DAYS, projectConsumption } from "./projectConsumption.js";

/**
 * @typedef {object} ConsumptionHistory
 * @property {import("../fuel/dailyConsumption.js").ConsumptionDay[]} days
 * @property {string} lastDate The date of the last of `days`, which is incomplete.
 * @property {number} burningDayCount Complete, recorded days on which fuel burned.
 *
 * @typedef {object} SeasonForecast The forecast behind both the order alerts and the outlook. It
 *   starts at the last record, so a banner agrees with an alert that was planned weeks earlier.
 * @property {string} startDate Index 0 of the arrays in `consumption`.
 * @property {number} inventoryKg The total on `startDate`.
 * @property {number} todayIndex
 * @property {string} seasonEndDate
 * @property {number} seasonEndIndex
 * @property {boolean} isPaused
 * @property {object} consumption As returned by projectConsumption, until at least a year after
 *   today. During a pause, it is 0 before today.
 */

const isBurningDay = (day) => day.amountKg > 0 && !day.isEstimated;

/** @returns {ConsumptionHistory} */
export function selectHistory(timeline, untilMs) {
  const days = listConsumptionDays(timeline, untilMs - MAX_HISTORY_DAYS * MS_PER_DAY, untilMs);
  const burningDayCount = days.slice(0, -1).filter(isBurningDay).length;
  return { days, lastDate: toCalendarDate(new Date(untilMs)), burningDayCount };
}

/** Returns the value of the cumulative `totalsKg` at the start of the day `dayIndex`. */
export function getTotalBeforeKg(totalsKg, dayIndex) {
  return dayIndex > 0 ? totalsKg[dayIndex - 1] : 0;
}

function excludeConsumptionBefore(consumption, dayIndex) {
  const subtractEarlierTotal = (totalsKg) => {
    const earlierKg = getTotalBeforeKg(totalsKg, dayIndex);
    return totalsKg.map((totalKg) => Math.max(0, totalKg - earlierKg));
  };
  return {
    ...consumption,
    modelTotalsKg: subtractEarlierTotal(consumption.modelTotalsKg),
    expectedTotalsKg: subtractEarlierTotal(consumption.expectedTotalsKg),
  };
}

/** @returns {SeasonForecast | null} Null when `history` is too short. */
export function createSeasonForecast({ history, inventoryKg, isPaused, seasonStartMonth, today }) {
  // Days with the boiler off do not count, because they alone would forecast an endless inventory.
  if (history.burningDayCount < MIN_RECORDED_DAYS) return null;

  const startDate = history.lastDate;
  const seasonEndDate = getHeatingEndDate(today, seasonStartMonth);
  const todayIndex = countCalendarDays(startDate, today);
  const seasonEndIndex = countCalendarDays(startDate, seasonEndDate);
  const dayCount = Math.max(todayIndex + DAYS_PER_YEAR, seasonEndIndex + 1);
  const consumption = projectConsumption({ history, today: startDate, seasonStartMonth, dayCount });
  return {
    startDate,
    inventoryKg,
    todayIndex,
    seasonEndDate,
    seasonEndIndex,
    isPaused,
    consumption: isPaused ? excludeConsumptionBefore(consumption, todayIndex) : consumption,
  };
}

/**
 * Returns `{ totalKg, daysLeft }` at the start of `calendarDate`. During a pause, they assume a
 * restart on that date. `daysLeft` is null when the inventory outlasts the forecast.
 */
export function evaluateForecast({ consumption, inventoryKg, isPaused, startDate }, calendarDate) {
  const totalsKg = consumption.expectedTotalsKg;
  const dayIndex = countCalendarDays(startDate, calendarDate);
  const earlierKg = getTotalBeforeKg(totalsKg, dayIndex);
  const totalKg = isPaused ? inventoryKg : Math.max(0, inventoryKg - earlierKg);
  const runOutIndex = findRunOutIndex(totalsKg, earlierKg + totalKg, dayIndex);
  return { totalKg, daysLeft: runOutIndex < totalsKg.length ? runOutIndex - dayIndex : null };
}
