import {
  addCalendarDays,
  countCalendarDays,
  parseCalendarDate,
  toCalendarDate,
} from "../dates/index.js";
import { listDailyConsumption } from "../fuel/dailyConsumption.js";
import { hasActivePause } from "../fuel/pauseLog.js";
import { DAYS_PER_YEAR, getHeatingEndDate } from "./annualCurve.js";
import { projectConsumption } from "./projectConsumption.js";
import { MAX_HISTORY_DAYS } from "./weeklyHistory.js";

/**
 * @typedef {object} SeasonForecast
 * @property {string} startDate Index 0 of the arrays in `consumption`.
 * @property {number} inventoryKg The total on `startDate`.
 * @property {number} todayIndex
 * @property {string} seasonEndDate
 * @property {number} seasonEndIndex
 * @property {boolean} isPaused
 * @property {object} consumption As returned by projectConsumption.
 */

/** The forecast starts at the last record, like that of the order alerts, so both give one date. */
export function selectHistory({ timeline, lastEventMs }, now) {
  const startMs = Math.min(lastEventMs, now.getTime());
  const startDate = toCalendarDate(new Date(startMs));
  const historyStartMs = parseCalendarDate(addCalendarDays(startDate, -MAX_HISTORY_DAYS)).getTime();
  return { startDate, dailyConsumption: listDailyConsumption(timeline, historyStartMs, startMs) };
}

/** Days with the boiler off are left out, because they alone would forecast an endless stock. */
export function countBurningDays({ startDate, dailyConsumption }) {
  return dailyConsumption.filter(
    ({ date, amountKg, isEstimated }) => amountKg > 0 && !isEstimated && date < startDate,
  ).length;
}

function excludeConsumptionBefore(consumption, dayIndex) {
  const subtractEarlierTotal = (totalsKg) =>
    totalsKg.map((totalKg) => Math.max(0, totalKg - (totalsKg[dayIndex - 1] ?? 0)));
  return {
    ...consumption,
    modelTotalsKg: subtractEarlierTotal(consumption.modelTotalsKg),
    expectedTotalsKg: subtractEarlierTotal(consumption.expectedTotalsKg),
  };
}

/** @returns {SeasonForecast} */
export function createSeasonForecast(fuelProjection, { startDate, dailyConsumption }, today) {
  const { seasonStartMonth } = fuelProjection.settings;
  const seasonEndDate = getHeatingEndDate(today, seasonStartMonth);
  const todayIndex = countCalendarDays(startDate, today);
  const seasonEndIndex = countCalendarDays(startDate, seasonEndDate);
  const isPaused = hasActivePause(fuelProjection.timeline.pauseLog);
  const consumption = projectConsumption({
    dailyConsumption,
    today: startDate,
    seasonStartMonth,
    dayCount: Math.max(todayIndex + DAYS_PER_YEAR, seasonEndIndex + 1),
  });
  return {
    startDate,
    inventoryKg: fuelProjection.lastEventTotalKg,
    todayIndex,
    seasonEndDate,
    seasonEndIndex,
    isPaused,
    consumption: isPaused ? excludeConsumptionBefore(consumption, todayIndex) : consumption,
  };
}
