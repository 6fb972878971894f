import { MS_PER_DAY } from "../dates/index.js";
import { AMOUNT_TOLERANCE_KG } from "../units/index.js";
import {
  addSpan,
  advanceRateWindow,
  countOperatingDays,
  createRateWindow,
  WINDOW_DAYS,
} from "./rateWindow.js";

/**
 * @typedef {import("./events.js").HopperEvent} HopperEvent
 *
 * @typedef {object} BurnLog
 * @property {number | null} rateKgPerDay
 * @property {"readings" | "refills" | null} rateSource
 * @property {HopperEvent | null} lastReading
 * @property {HopperEvent[]} refills The refills after `lastReading`.
 * @property {HopperEvent[]} initialRefills The refills before the first reading.
 * @property {object[]} readingSpans One span for each pair of consecutive readings, with its
 *   `refills` and `isRefillMissing`.
 */

const MAX_READING_ERROR_SHARE = 0.1;
const IDLE_RATE_SHARE = 0.25;
// Bags that are logged one by one are a single refill; the first did not burn within minutes.
const REFILL_MERGE_INTERVAL_MS = 3_600_000;

/** @returns {BurnLog} */
export function createBurnLog(capacityKg, pauseLog) {
  return {
    capacityKg,
    pauseLog,
    rateKgPerDay: null,
    rateSource: null,
    lastReading: null,
    refills: [],
    initialRefills: [],
    readingSpans: [],
    readingWindow: createRateWindow(),
    refillWindow: createRateWindow(),
  };
}

export function hasForgottenPause(startEvent, endEvent) {
  return endEvent.forgottenPauseCount > startEvent.forgottenPauseCount;
}

function isUsableSpan({ start, end, amountKg }) {
  const dayCount = countOperatingDays(start, end);
  const isWithinPause = dayCount === 0 && end.timeMs > start.timeMs;
  const isIdle =
    dayCount > WINDOW_DAYS &&
    start.rateKgPerDay !== null &&
    amountKg / dayCount < start.rateKgPerDay * IDLE_RATE_SHARE;
  return !isWithinPause && !isIdle && !hasForgottenPause(start, end);
}

function updateRate(burnLog, rateWindow, endMs, rateSource) {
  const rateKgPerDay = advanceRateWindow(rateWindow, endMs, burnLog.pauseLog);
  if (rateKgPerDay === null) return;
  burnLog.rateKgPerDay = rateKgPerDay;
  burnLog.rateSource = rateSource;
}

function createReadingSpan({ lastReading, refills, capacityKg }, reading) {
  let amountKg = lastReading.levelKg - reading.levelKg;
  for (const refill of refills) amountKg += refill.refillKg;
  const isRefillMissing = amountKg < -capacityKg * MAX_READING_ERROR_SHARE - AMOUNT_TOLERANCE_KG;
  return { start: lastReading, end: reading, amountKg, refills, isRefillMissing };
}

export function addReading(burnLog, reading) {
  if (burnLog.lastReading) {
    const span = createReadingSpan(burnLog, reading);
    burnLog.readingSpans.push(span);
    if (!span.isRefillMissing && isUsableSpan(span)) addSpan(burnLog.readingWindow, span);
    updateRate(burnLog, burnLog.readingWindow, reading.timeMs, "readings");
  } else {
    burnLog.initialRefills = burnLog.refills;
  }
  burnLog.lastReading = reading;
  burnLog.refills = [];
  burnLog.refillWindow = createRateWindow();
}

export function addRefill(burnLog, refill) {
  const previousRefill = burnLog.refills.at(-1);
  if (previousRefill && refill.timeMs - previousRefill.timeMs < REFILL_MERGE_INTERVAL_MS) {
    previousRefill.refillKg += refill.refillKg;
    return;
  }
  burnLog.refills.push(refill);
  if (!previousRefill) return;

  const span = { start: previousRefill, end: refill, amountKg: previousRefill.refillKg };
  if (isUsableSpan(span)) addSpan(burnLog.refillWindow, span);
  const isRateOutdated =
    burnLog.rateKgPerDay !== null &&
    refill.timeMs - burnLog.lastReading.timeMs > WINDOW_DAYS * MS_PER_DAY;
  if (isRateOutdated) updateRate(burnLog, burnLog.refillWindow, refill.timeMs, "refills");
}
