import { MS_PER_DAY } from "../dates/index.js";
import { AMOUNT_TOLERANCE_KG } from "../units/index.js";
import { computeDaysLeft, createFuelProjection, projectInventory } from "./fuelProjection.js";
import { projectLevelKg } from "./timeline.js";
import { estimateUnloggedKg } from "./unloggedRefills.js";

/**
 * @typedef {"ok" | "soon" | "now"} AlertState
 *
 * @typedef {object} FuelStatus
 * @property {number | null} hopperLevelKg Null without a reading.
 * @property {number | null} hopperPercent 0 to 100, unrounded.
 * @property {number} storageKg
 * @property {number} totalKg Storage plus the hopper level, if that is known.
 * @property {number | null} burnRateKgPerDay Null while collecting data. It holds during a pause.
 * @property {"readings" | "refills" | null} burnRateSource
 * @property {number | null} hopperDaysLeft Null when the burn rate is null or 0.
 * @property {number | null} totalDaysLeft Null when the burn rate is null or 0.
 * @property {AlertState} hopperAlert
 * @property {AlertState} inventoryAlert
 * @property {"burnRate" | "forecast" | null} inventoryAlertSource Null when the alert is "ok".
 * @property {number | null} inventoryAlertDaysLeft The days left that raised the order alert, from
 *   either source. Unlike `totalDaysLeft`, it keeps falling once the hopper is projected empty.
 * @property {number | null} forecastDaysLeft Null without a forecast, or beyond its last day.
 * @property {Date | null} lastReadingAt A refill to the top counts as a reading.
 * @property {boolean} hasRefillAfterReading
 * @property {boolean} isPaused
 * @property {boolean} isLevelStale The latest reading is 7 or more days old, and no pause is active.
 * @property {boolean} isRefillMissing The latest reading is higher than the refills explain.
 * @property {number} unloggedKg The refills that seem to be missing before the latest reading.
 */

export const STALE_LEVEL_DAYS = 7;

function getHopperAlert({ hopperCapacity, hopperNowPct, hopperSoonDays }, levelKg, daysLeft) {
  if (levelKg === null) return "ok";
  if (levelKg <= (hopperCapacity * hopperNowPct) / 100 + AMOUNT_TOLERANCE_KG) return "now";
  return daysLeft !== null && daysLeft <= hopperSoonDays ? "soon" : "ok";
}

function getOrderAlert({ orderNowDays, orderSoonDays }, inventoryBySource, isBurning) {
  const hasForecast = inventoryBySource.forecast.daysLeft !== null;
  const mainSource = hasForecast && !isBurning ? "forecast" : "burnRate";
  const rules = [
    { state: "now", source: mainSource, maxDays: orderNowDays },
    { state: "soon", source: mainSource, maxDays: orderSoonDays },
    { state: "soon", source: "forecast", maxDays: orderSoonDays },
  ];
  for (const { state, source, maxDays } of rules) {
    const { daysLeft } = inventoryBySource[source];
    if (daysLeft !== null && daysLeft <= maxDays) return { state, source, daysLeft };
  }
  return { state: "ok", source: null, daysLeft: null };
}

/** @returns {FuelStatus} The status at `date` if nothing more is logged. */
export function projectFuelStatus(projection, date) {
  const { settings, timeline, isPaused, storageKg } = projection;
  const { rateKgPerDay, rateSource, lastReading, readingSpans, refills } = timeline.burnLog;
  const hopperLevelKg = projectLevelKg(timeline, date.getTime());
  const hopperDaysLeft = computeDaysLeft(hopperLevelKg, rateKgPerDay);
  const totalKg = storageKg + (hopperLevelKg ?? 0);
  const inventoryBySource = projectInventory(projection, date);
  const orderAlert = getOrderAlert(settings, inventoryBySource, rateKgPerDay > 0 && !isPaused);
  const readingAgeDays = lastReading ? (date.getTime() - lastReading.timeMs) / MS_PER_DAY : 0;
  const lastSpan = readingSpans.at(-1);
  return {
    hopperLevelKg,
    hopperPercent: hopperLevelKg === null ? null : (hopperLevelKg / settings.hopperCapacity) * 100,
    storageKg,
    totalKg,
    burnRateKgPerDay: rateKgPerDay,
    burnRateSource: rateSource,
    hopperDaysLeft,
    totalDaysLeft: computeDaysLeft(totalKg, rateKgPerDay),
    hopperAlert: isPaused ? "ok" : getHopperAlert(settings, hopperLevelKg, hopperDaysLeft),
    inventoryAlert: orderAlert.state,
    inventoryAlertSource: orderAlert.source,
    inventoryAlertDaysLeft: orderAlert.daysLeft,
    forecastDaysLeft: inventoryBySource.forecast.daysLeft,
    lastReadingAt: lastReading && new Date(lastReading.timeMs),
    hasRefillAfterReading: refills.length > 0,
    isPaused,
    isLevelStale: !isPaused && readingAgeDays >= STALE_LEVEL_DAYS,
    isRefillMissing: lastSpan?.isRefillMissing ?? false,
    unloggedKg: lastSpan ? estimateUnloggedKg(lastSpan) : 0,
  };
}

/**
 * @param {object} dataset Its `settings` must not be null.
 * @param {Date} now
 * @returns {FuelStatus}
 */
export function computeFuelStatus(dataset, now) {
  return projectFuelStatus(createFuelProjection(dataset, now), now);
}
