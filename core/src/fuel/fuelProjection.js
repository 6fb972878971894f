import { createForecastCountdown } from "./forecastCountdown.js";
import { computeStorageKg, findLastStorageEventMs } from "./storage.js";
import {
  buildRecentTimeline,
  getRecordCutoffMs,
  projectBurnedKg,
  projectLevelKg,
} from "./timeline.js";

/**
 * @typedef {object} FuelProjection Everything that depends on the records, so that evaluating a
 *   coming day reads none of them.
 * @property {object} settings
 * @property {import("./timeline.js").Timeline} timeline
 * @property {number} storageKg
 * @property {number} lastEventMs The latest reading, refill, delivery, count or pause boundary.
 * @property {number} lastEventTotalKg
 * @property {(date: Date) => number | null} countForecastDays
 */

const DAYS_LEFT_TOLERANCE = 0.05;

export function computeDaysLeft(amountKg, rateKgPerDay) {
  return rateKgPerDay ? Math.floor(amountKg / rateKgPerDay + DAYS_LEFT_TOLERANCE) : null;
}

/** @returns {FuelProjection} */
export function createFuelProjection(dataset, now) {
  const { settings } = dataset;
  const timeline = buildRecentTimeline(dataset, getRecordCutoffMs(now));
  const storageKg = computeStorageKg(dataset);
  const lastStorageEventMs = Math.min(findLastStorageEventMs(dataset), now.getTime());
  const lastEventMs = Math.max(timeline.events.at(-1)?.timeMs ?? 0, lastStorageEventMs);
  const lastEventTotalKg = storageKg + (projectLevelKg(timeline, lastEventMs) ?? 0);
  const projection = { settings, timeline, storageKg, lastEventMs, lastEventTotalKg };
  return { ...projection, countForecastDays: createForecastCountdown(projection, now) };
}

/** Returns the total at `date` for an owner who keeps refilling, so an empty hopper is no limit. */
export function projectInventoryKg({ timeline, lastEventMs, lastEventTotalKg }, date) {
  return Math.max(0, lastEventTotalKg - projectBurnedKg(timeline, lastEventMs, date.getTime()));
}

/** Returns the days of fuel left at `date` according to each source of order alerts, or null. */
export function projectInventoryDays(projection, date) {
  const { timeline, countForecastDays } = projection;
  return {
    burnRate: computeDaysLeft(projectInventoryKg(projection, date), timeline.burnLog.rateKgPerDay),
    forecast: countForecastDays(date),
  };
}
