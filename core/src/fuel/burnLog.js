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
 * @typedef {object} BurnLog The burn rate and its inputs, updated one event at a time.
 * @property {number} capacityKg
 * @property {import("./pauseLog.js").PauseLog} pauseLog
 * @property {number | null} rateKgPerDay
 * @property {"readings" | "refills" | null} rateSource
 * @property {HopperEvent | null} lastReading
 * @property {HopperEvent[]} refills The refills after `lastReading`.
 * @property {number} refilledKg The total of `refills`.
 * @property {HopperEvent[]} initialRefills The refills before the first reading.
 * @property {object[]} readingSpans One span for each pair of consecutive readings, with its
 *   `refills` and `isRefillMissing`.
 * @property {object} readingWindow The rate window over the usable `readingSpans`.
 * @property {object} refillWindow The rate window over the usable spans between `refills`.
 */

const MAX_READING_ERROR_SHARE = 0.1;
const IDLE_RATE_SHARE = 0.25;
const MAX_UNIFORM_SPAN_DAYS = 42;
const MS_PER_HOUR = 3_600_000;
// Bags that are logged one by one are a single refill; the first did not burn within hours.
const REFILL_MERGE_INTERVAL_MS = 6 * MS_PER_HOUR;
/** Entries within this interval describe one visit to the boiler, in any order. */
export const MAX_LOGGING_DELAY_MS = MS_PER_HOUR;

/** @returns {BurnLog} */
export function createBurnLog(capacityKg, pauseLog) {
  return {
    capacityKg,
    pauseLog,
    rateKgPerDay: null,
    rateSource: null,
    lastReading: null,
    refills: [],
    refilledKg: 0,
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

export function exceedsReadingError({ capacityKg }, differenceKg) {
  return differenceKg > capacityKg * MAX_READING_ERROR_SHARE + AMOUNT_TOLERANCE_KG;
}

function createReadingSpan(burnLog, reading) {
  const { lastReading, refills, refilledKg } = burnLog;
  const amountKg = lastReading.levelKg + refilledKg - reading.levelKg;
  const isRefillMissing = exceedsReadingError(burnLog, -amountKg);
  return { start: lastReading, end: reading, amountKg, refills, isRefillMissing };
}

/**
 * The average since September is half of January's rate, and would make alerts late. So a span
 * that long enters the window at the rate of its latest refills, if that is higher.
 */
function adjustSpanForSeason({ refillWindow, pauseLog }, span) {
  const dayCount = countOperatingDays(span.start, span.end);
  if (dayCount <= MAX_UNIFORM_SPAN_DAYS) return span;
  const rateKgPerDay = advanceRateWindow(refillWindow, span.end.timeMs, pauseLog) ?? 0;
  return { ...span, amountKg: Math.max(span.amountKg, rateKgPerDay * dayCount) };
}

function addReadingSpan(burnLog, span) {
  burnLog.readingSpans.push(span);
  if (!span.isRefillMissing && isUsableSpan(span)) {
    addSpan(burnLog.readingWindow, adjustSpanForSeason(burnLog, span));
  }
  updateRate(burnLog, burnLog.readingWindow, span.end.timeMs, "readings");
}

export function addReading(burnLog, reading) {
  if (burnLog.lastReading) addReadingSpan(burnLog, createReadingSpan(burnLog, reading));
  else burnLog.initialRefills = burnLog.refills;
  burnLog.lastReading = reading;
  burnLog.refills = [];
  burnLog.refilledKg = 0;
  if (burnLog.refillWindow.spans.length > 0) burnLog.refillWindow = createRateWindow();
}

/**
 * True if the owner poured `refill`, recorded the level, and only then logged the refill: it
 * explains the rise to that level, and would not fit on top of it.
 */
function isIncludedInLastReading(burnLog, refill) {
  const span = burnLog.readingSpans.at(-1);
  if (!span?.isRefillMissing) return false;
  return (
    refill.timeMs - span.end.timeMs < MAX_LOGGING_DELAY_MS &&
    !exceedsReadingError(burnLog, -span.amountKg - refill.refillKg) &&
    exceedsReadingError(burnLog, span.end.levelKg + refill.refillKg - burnLog.capacityKg)
  );
}

function addRefillToLastSpan(burnLog, refill) {
  const span = burnLog.readingSpans.pop();
  const amountKg = span.amountKg + refill.refillKg;
  addReadingSpan(burnLog, { ...span, amountKg, isRefillMissing: false });
}

export function addRefill(burnLog, refill) {
  if (isIncludedInLastReading(burnLog, refill)) {
    addRefillToLastSpan(burnLog, refill);
    return;
  }
  burnLog.refilledKg += refill.refillKg;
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
