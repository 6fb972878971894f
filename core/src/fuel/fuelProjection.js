import { toCalendarDate } from "../dates/index.js";
import {
  createSeasonForecast,
  evaluateForecast,
  selectHistory,
} from "../forecast/seasonForecast.js";
import { estimateHopperState, estimateLevelKg } from "./levelEstimate.js";
import { hasActivePause } from "./pauseLog.js";
import { computeStorageKg, findLastStorageEventMs } from "./storage.js";
import { buildRecentTimeline, countBurningDays, getRecordCutoffMs } from "./timeline.js";

/**
 * @typedef {object} FuelProjection Everything that depends on the records, so that evaluating a
 *   coming day reads none of them.
 * @property {object} settings
 * @property {import("./timeline.js").Timeline} timeline
 * @property {boolean} isPaused
 * @property {number} storageKg
 * @property {number} lastEventMs The latest reading, refill, delivery, count or pause boundary.
 * @property {number} inventoryKg The total at `lastEventMs`.
 * @property {import("../forecast/seasonForecast.js").ConsumptionHistory} history
 * @property {import("../forecast/seasonForecast.js").SeasonForecast | null} forecast
 */

const DAYS_LEFT_TOLERANCE = 0.05;
const UNKNOWN_INVENTORY = { totalKg: null, daysLeft: null };

export function computeDaysLeft(amountKg, rateKgPerDay) {
  return rateKgPerDay ? Math.floor(amountKg / rateKgPerDay + DAYS_LEFT_TOLERANCE) : null;
}

/** @returns {FuelProjection} */
export function createFuelProjection(dataset, now) {
  const { settings } = dataset;
  const timeline = buildRecentTimeline(dataset, getRecordCutoffMs(now));
  const isPaused = hasActivePause(timeline.pauseLog);
  const storageKg = computeStorageKg(dataset);
  const lastStorageEventMs = Math.min(findLastStorageEventMs(dataset), now.getTime());
  const lastEventMs = Math.max(timeline.events.at(-1)?.timeMs ?? 0, lastStorageEventMs);
  const inventoryKg = storageKg + estimateLevelKg(timeline, lastEventMs);
  const history = selectHistory(timeline, Math.min(lastEventMs, now.getTime()));
  const forecast = createSeasonForecast({
    history,
    inventoryKg,
    isPaused,
    seasonStartMonth: settings.seasonStartMonth,
    today: toCalendarDate(now),
  });
  return { settings, timeline, isPaused, storageKg, lastEventMs, inventoryKg, history, forecast };
}

function projectInventoryAtBurnRate({ timeline, lastEventMs, inventoryKg }, date) {
  const { rateKgPerDay } = estimateHopperState(timeline);
  const burnedKg = rateKgPerDay * countBurningDays(timeline, lastEventMs, date.getTime());
  const totalKg = Math.max(0, inventoryKg - burnedKg);
  // An empty hopper and storage last 0 days, also when the burn rate is null or 0.
  if (totalKg === 0 && timeline.levelKg !== null) return { totalKg, daysLeft: 0 };
  return { totalKg, daysLeft: computeDaysLeft(totalKg, rateKgPerDay) };
}

/**
 * Returns `{ totalKg, daysLeft }` at `date` for each source of order alerts. Both assume that the
 * owner keeps refilling, so an empty hopper is no limit.
 */
export function projectInventory(projection, date) {
  const { forecast } = projection;
  return {
    burnRate: projectInventoryAtBurnRate(projection, date),
    forecast: forecast ? evaluateForecast(forecast, toCalendarDate(date)) : UNKNOWN_INVENTORY,
  };
}
