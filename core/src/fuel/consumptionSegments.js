import { MS_PER_DAY } from "../dates/index.js";
import { hasForgottenPause } from "./burnLog.js";
import { countOperatingDays, WINDOW_DAYS } from "./rateWindow.js";

/**
 * @typedef {object} Segment Fuel that burned evenly over an interval of operating time.
 * @property {number} startMs
 * @property {number} endMs
 * @property {number} amountKg
 * @property {boolean} isEstimated
 */

const MIN_GAP_DAYS = 10;
const GAP_RATE_SHARE = 1 / 3;

/** Sums the `amountKg` of segments or days. */
export function sumConsumptionKg(periods) {
  return periods.reduce((totalKg, period) => totalKg + period.amountKg, 0);
}

function createSegment(start, end, amountKg, isEstimated = hasForgottenPause(start, end)) {
  return { startMs: start.operatingMs, endMs: end.operatingMs, amountKg, isEstimated };
}

/** Without a burn rate, a refill at `end` is taken to replace what burned since `reading`. */
function estimateSegment(reading, end) {
  const { rateKgPerDay, levelKg } = reading;
  const amountKg =
    rateKgPerDay === null ? end.refillKg : rateKgPerDay * countOperatingDays(reading, end);
  return createSegment(reading, end, Math.min(levelKg, amountKg), true);
}

/** Each refill counts as burned by the time of the next. */
function listRefillSegments(refills) {
  return refills
    .slice(1)
    .map((end, index) => createSegment(refills[index], end, refills[index].refillKg));
}

/** Splits a span between two readings at its refills, and keeps its total. */
function splitSpanAtRefills({ start, end, amountKg, refills }) {
  const refillSegments = listRefillSegments(refills);
  const remainderKg = Math.max(0, amountKg - sumConsumptionKg(refillSegments));
  const leadingDays = countOperatingDays(start, refills[0]);
  const trailingDays = countOperatingDays(refills.at(-1), end);
  const leadingShare = leadingDays > 0 ? leadingDays / (leadingDays + trailingDays) : 0;
  const segments = [
    createSegment(start, refills[0], remainderKg * leadingShare),
    ...refillSegments,
    createSegment(refills.at(-1), end, remainderKg * (1 - leadingShare)),
  ];
  const scale = amountKg / sumConsumptionKg(segments);
  for (const segment of segments) segment.amountKg *= scale;
  return segments;
}

function listSpanSegments(span) {
  const { start, end, amountKg, refills } = span;
  if (span.isRefillMissing) return [estimateSegment(start, end)];
  const dayCount = countOperatingDays(start, end);
  if (dayCount === 0 && end.timeMs > start.timeMs) return [];
  if (dayCount > WINDOW_DAYS && refills.length > 0 && amountKg > 0) return splitSpanAtRefills(span);
  return [createSegment(start, end, amountKg)];
}

function listSegmentsBeforeFirstReading({ initialRefills, readingSpans, lastReading }) {
  const lastRefill = initialRefills.at(-1);
  if (!lastRefill) return [];
  const firstReading = readingSpans[0]?.start ?? lastReading;
  const burnedKg = Math.max(0, lastRefill.refillKg - firstReading.levelKg);
  const lastSegment = createSegment(lastRefill, firstReading, burnedKg, true);
  return [...listRefillSegments(initialRefills), lastSegment];
}

function listSegmentsAfterLastReading({ lastReading, refills }) {
  const refillSegments = listRefillSegments(refills);
  if (!lastReading || refills.length === 0) return refillSegments;
  return [estimateSegment(lastReading, refills[0]), ...refillSegments];
}

/** A negative or instantaneous amount corrects the reading before it, so it moves back in time. */
function applyReadingCorrections(segments) {
  let correctionKg = 0;
  for (let index = segments.length - 1; index >= 0; index -= 1) {
    const segment = segments[index];
    const amountKg = segment.amountKg + correctionKg;
    segment.amountKg = segment.endMs > segment.startMs ? Math.max(0, amountKg) : 0;
    correctionKg = amountKg - segment.amountKg;
  }
}

/** A long segment far below the recent rate may be unlogged use, so it is no measurement. */
function flagLoggingGaps(segments) {
  const totalDays = (segments.at(-1).endMs - segments[0].startMs) / MS_PER_DAY;
  let recentKgPerDay = sumConsumptionKg(segments) / Math.max(1, totalDays);
  for (const segment of segments) {
    if (segment.isEstimated) continue;
    const dayCount = (segment.endMs - segment.startMs) / MS_PER_DAY;
    const expectedKg = recentKgPerDay * dayCount;
    if (dayCount >= MIN_GAP_DAYS && segment.amountKg < expectedKg * GAP_RATE_SHARE) {
      segment.isEstimated = true;
      // Low use that is logged again and again is real, so each gap lowers the expectation.
      recentKgPerDay /= 2;
    } else {
      // Moving average over WINDOW_DAYS, with each segment weighted by its duration.
      recentKgPerDay += (segment.amountKg - expectedKg) / Math.max(WINDOW_DAYS, dayCount);
    }
  }
}

/**
 * @param {import("./burnLog.js").BurnLog} burnLog
 * @returns {Segment[]} Consecutive segments from the first reading or refill to the last.
 */
export function listConsumptionSegments(burnLog) {
  const segments = listSegmentsBeforeFirstReading(burnLog).concat(
    burnLog.readingSpans.flatMap(listSpanSegments),
    listSegmentsAfterLastReading(burnLog),
  );
  if (segments.length === 0) return segments;
  applyReadingCorrections(segments);
  flagLoggingGaps(segments);
  return segments;
}
