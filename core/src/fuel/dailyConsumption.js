import { MS_PER_DAY, toCalendarDate } from "../dates/index.js";
import { MAX_LOGGING_DELAY_MS } from "./burnLog.js";
import { listConsumptionSegments } from "./consumptionSegments.js";
import { estimateHopperState } from "./levelEstimate.js";
import { toOperatingMs } from "./pauseLog.js";
import { buildTimeline, getRecordCutoffMs } from "./timeline.js";

/**
 * @typedef {object} ConsumptionDay One local day. It has no date, because the forecast reads two
 *   years of days after every save and formatting them is slow.
 * @property {number} midnightMs The instant at which the day starts.
 * @property {number} startMs The day's start in operating time.
 * @property {number} endMs The day's end in operating time.
 * @property {number} amountKg
 * @property {boolean} isEstimated
 */

function listEmptyDays(pauseLog, firstMs, lastMs) {
  const days = [];
  const cursor = new Date(firstMs);
  let midnightMs = cursor.setHours(0, 0, 0, 0);
  let startMs = toOperatingMs(pauseLog, midnightMs);
  while (midnightMs <= lastMs) {
    const nextMidnightMs = cursor.setHours(24, 0, 0, 0);
    const endMs = toOperatingMs(pauseLog, nextMidnightMs);
    days.push({ midnightMs, startMs, endMs, amountKg: 0, isEstimated: false });
    midnightMs = nextMidnightMs;
    startMs = endMs;
  }
  return days;
}

function distributeSegments(days, segments) {
  let dayIndex = 0;
  let segmentIndex = 0;
  while (dayIndex < days.length && segmentIndex < segments.length) {
    const day = days[dayIndex];
    const segment = segments[segmentIndex];
    const overlapMs = Math.min(day.endMs, segment.endMs) - Math.max(day.startMs, segment.startMs);
    if (overlapMs > 0) {
      day.amountKg += (segment.amountKg * overlapMs) / (segment.endMs - segment.startMs);
      // The minutes between a reading and its refill do not make the whole day an estimate.
      day.isEstimated ||= segment.isEstimated && overlapMs > MAX_LOGGING_DELAY_MS;
    }
    if (segment.endMs <= day.endMs) segmentIndex += 1;
    else dayIndex += 1;
  }
}

/** After the last reading or refill, the hopper's content burns at the latest rate. */
function addProjectedConsumption(days, timeline, untilMs) {
  const { levelKg, rateKgPerDay } = estimateHopperState(timeline);
  const eventMs = timeline.lastFuelEvent.operatingMs;
  const endMs = Math.max(eventMs, toOperatingMs(timeline.pauseLog, untilMs));
  let remainingKg = levelKg;
  for (const day of days) {
    if (day.endMs <= eventMs || day.endMs === day.startMs) continue;
    const durationMs = Math.min(day.endMs, endMs) - Math.max(day.startMs, eventMs);
    const burnedKg = Math.min(remainingKg, (rateKgPerDay * durationMs) / MS_PER_DAY);
    remainingKg -= burnedKg;
    day.amountKg += burnedKg;
    day.isEstimated ||= day.startMs >= eventMs;
  }
}

/** @returns {ConsumptionDay[]} The days from `fromMs`, or the first record, to `untilMs`. */
export function listConsumptionDays(timeline, fromMs, untilMs) {
  const segments = listConsumptionSegments(timeline.burnLog);
  if (segments.length === 0) return [];
  const firstFuelEvent = timeline.events.find(
    ({ kind }) => kind === "reading" || kind === "refill",
  );
  const days = listEmptyDays(timeline.pauseLog, Math.max(fromMs, firstFuelEvent.timeMs), untilMs);
  distributeSegments(days, segments);
  addProjectedConsumption(days, timeline, untilMs);
  return days;
}

/** Converts ConsumptionDay objects to the entries that computeDailyConsumption returns. */
export function toDailyConsumption(days) {
  return days.map(({ midnightMs, amountKg, isEstimated }) => ({
    date: toCalendarDate(new Date(midnightMs)),
    amountKg,
    isEstimated,
  }));
}

/**
 * @param {object} dataset
 * @param {Date} now
 * @returns {{ date: string, amountKg: number, isEstimated: boolean }[]} One entry per local date
 *   from the first reading or refill to `now`, oldest first; the first and last are partial days.
 *   Empty until there are two such records. A paused day is a measured 0.
 */
export function computeDailyConsumption(dataset, now) {
  const timeline = buildTimeline(dataset, getRecordCutoffMs(now));
  return toDailyConsumption(listConsumptionDays(timeline, 0, now.getTime()));
}
