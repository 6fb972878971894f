import { MS_PER_DAY } from "../dates/index.js";
import { AMOUNT_TOLERANCE_KG } from "../units/index.js";
import { toOperatingMs } from "./pauseLog.js";

/**
 * @typedef {object} Span The fuel burned between two events.
 * @property {import("./events.js").HopperEvent} start
 * @property {import("./events.js").HopperEvent} end
 * @property {number} amountKg
 */

export const WINDOW_DAYS = 14;
const MIN_COVERED_MS = 3 * MS_PER_DAY;
const MS_PER_MINUTE = 60_000;

export function countOperatingDays(startEvent, endEvent) {
  return (endEvent.operatingMs - startEvent.operatingMs) / MS_PER_DAY;
}

/** Creates a sliding window of spans. Its running totals keep a pass over all events linear. */
export function createRateWindow() {
  return { spans: [], firstIndex: 0, amountKg: 0, durationMs: 0 };
}

export function addSpan(rateWindow, span) {
  rateWindow.spans.push(span);
  rateWindow.amountKg += span.amountKg;
  rateWindow.durationMs += span.end.operatingMs - span.start.operatingMs;
}

function dropSpansBefore(rateWindow, startMs) {
  const { spans } = rateWindow;
  while (rateWindow.firstIndex < spans.length) {
    const { start, end, amountKg } = spans[rateWindow.firstIndex];
    if (end.timeMs > startMs) return;
    rateWindow.amountKg -= amountKg;
    rateWindow.durationMs -= end.operatingMs - start.operatingMs;
    rateWindow.firstIndex += 1;
  }
}

/** Three local days last only 71 hours when the clocks go forward between `startMs` and `endMs`. */
function hasMinimumCoverage(coveredMs, startMs, endMs) {
  if (coveredMs >= MIN_COVERED_MS) return true;
  const shiftMinutes = new Date(startMs).getTimezoneOffset() - new Date(endMs).getTimezoneOffset();
  return coveredMs + shiftMinutes * MS_PER_MINUTE >= MIN_COVERED_MS;
}

/**
 * Moves the window forward to end at `endMs` and returns its rate in kg per day, or null if its
 * spans cover under 3 local days.
 */
export function advanceRateWindow(rateWindow, endMs, pauseLog) {
  const startMs = endMs - WINDOW_DAYS * MS_PER_DAY;
  dropSpansBefore(rateWindow, startMs);
  if (rateWindow.durationMs === 0) return null;

  const { start, end, amountKg } = rateWindow.spans[rateWindow.firstIndex];
  const outsideMs = Math.max(0, toOperatingMs(pauseLog, startMs) - start.operatingMs);
  const coveredMs = rateWindow.durationMs - outsideMs;
  if (!hasMinimumCoverage(coveredMs, Math.max(startMs, start.timeMs), endMs)) return null;

  const outsideShare = outsideMs > 0 ? outsideMs / (end.operatingMs - start.operatingMs) : 0;
  const burnedKg = rateWindow.amountKg - amountKg * outsideShare;
  return burnedKg < AMOUNT_TOLERANCE_KG ? 0 : burnedKg / (coveredMs / MS_PER_DAY);
}
