import { countCalendarDays, MS_PER_DAY, toCalendarDate } from "../dates/index.js";
import { forecastDaysUntilEmpty } from "../forecast/forecastDaysUntilEmpty.js";
import { listDailyConsumption } from "./dailyConsumption.js";
import { computeStorageKg, findLastStorageEventMs } from "./storage.js";
import { buildCurrentTimeline, projectBurnedKg, projectLevelKg } from "./timeline.js";

/**
 * @typedef {object} FuelProjection Everything that depends on the records, so that evaluating a
 *   coming day takes constant time.
 * @property {object} settings
 * @property {import("./timeline.js").Timeline} timeline
 * @property {number} storageKg
 * @property {number} lastEventMs The latest reading, refill, delivery, count or pause boundary.
 * @property {number} lastEventTotalKg
 * @property {{ startDate: string, dayCount: number } | null} forecast Made at the last event.
 */

const DAYS_LEFT_TOLERANCE = 0.05;
// The forecast ignores older days.
const FORECAST_HISTORY_MS = 3 * 365 * MS_PER_DAY;

export function computeDaysLeft(amountKg, rateKgPerDay) {
  return rateKgPerDay ? Math.floor(amountKg / rateKgPerDay + DAYS_LEFT_TOLERANCE) : null;
}

function createForecast({ seasonStartMonth }, timeline, timeMs, inventoryKg) {
  const today = toCalendarDate(new Date(timeMs));
  const dailyConsumption = listDailyConsumption(timeline, timeMs - FORECAST_HISTORY_MS, timeMs);
  const days = forecastDaysUntilEmpty({ dailyConsumption, inventoryKg, today, seasonStartMonth });
  return days && { startDate: today, dayCount: days.expectedDays };
}

/** @returns {FuelProjection} */
export function createFuelProjection(dataset, now) {
  const { settings } = dataset;
  const timeline = buildCurrentTimeline(dataset, now);
  const storageKg = computeStorageKg(dataset);
  const lastStorageEventMs = Math.min(findLastStorageEventMs(dataset), now.getTime());
  const lastEventMs = Math.max(timeline.events.at(-1)?.timeMs ?? 0, lastStorageEventMs);
  const lastEventTotalKg = storageKg + (projectLevelKg(timeline, lastEventMs) ?? 0);
  const forecast = createForecast(settings, timeline, lastEventMs, lastEventTotalKg);
  return { settings, timeline, storageKg, lastEventMs, lastEventTotalKg, forecast };
}

/** Returns the total at `date` for an owner who keeps refilling, so an empty hopper is no limit. */
export function projectInventoryKg({ timeline, lastEventMs, lastEventTotalKg }, date) {
  return Math.max(0, lastEventTotalKg - projectBurnedKg(timeline, lastEventMs, date.getTime()));
}

function countForecastDaysLeft({ startDate, dayCount }, date) {
  return Math.max(0, dayCount - countCalendarDays(startDate, toCalendarDate(date)));
}

/** Returns the days of fuel left at `date` according to each source of order alerts, or null. */
export function projectInventoryDays(projection, date) {
  const { timeline, forecast } = projection;
  return {
    burnRate: computeDaysLeft(projectInventoryKg(projection, date), timeline.burnLog.rateKgPerDay),
    forecast: forecast && countForecastDaysLeft(forecast, date),
  };
}
