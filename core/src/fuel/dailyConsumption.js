import { MS_PER_DAY, toCalendarDate } from "../dates/index.js";
import { listConsumptionSegments } from "./consumptionSegments.js";
import { toOperatingMs } from "./pauseLog.js";
import { advanceRateWindow } from "./rateWindow.js";
import { buildTimeline, getRecordCutoffMs } from "./timeline.js";

/** Returns the local days from `firstMs` to `lastMs`, with their bounds in operating time. */
function listDays(pauseLog, firstMs, lastMs) {
  const days = [];
  const cursor = new Date(firstMs);
  let startMs = toOperatingMs(pauseLog, cursor.setHours(0, 0, 0, 0));
  while (cursor.getTime() <= lastMs) {
    const date = toCalendarDate(cursor);
    const endMs = toOperatingMs(pauseLog, cursor.setHours(24, 0, 0, 0));
    days.push({ date, startMs, endMs, amountKg: 0, isEstimated: false });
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
      day.isEstimated ||= segment.isEstimated;
    }
    if (segment.endMs <= day.endMs) segmentIndex += 1;
    else dayIndex += 1;
  }
}

/** After the last reading or refill, the hopper's content burns at the latest rate. */
function addProjectedConsumption(days, { burnLog, pauseLog, lastFuelEvent, levelKg }, untilMs) {
  const rateKgPerDay =
    burnLog.rateKgPerDay ??
    advanceRateWindow(burnLog.refillWindow, lastFuelEvent.timeMs, pauseLog) ??
    0;
  const eventMs = lastFuelEvent.operatingMs;
  const endMs = toOperatingMs(pauseLog, untilMs);
  let remainingKg = levelKg ?? lastFuelEvent.refillKg;
  for (const day of days) {
    if (day.endMs <= eventMs || day.endMs === day.startMs) continue;
    const durationMs = Math.min(day.endMs, endMs) - Math.max(day.startMs, eventMs);
    const burnedKg = Math.min(remainingKg, (rateKgPerDay * durationMs) / MS_PER_DAY);
    remainingKg -= burnedKg;
    day.amountKg += burnedKg;
    day.isEstimated ||= day.startMs >= eventMs;
  }
}

/** Returns the timeline's consumption on each local date from `fromMs` to `untilMs`. */
export function listDailyConsumption(timeline, fromMs, untilMs) {
  const segments = listConsumptionSegments(timeline.burnLog);
  if (segments.length === 0) return [];
  const firstFuelEvent = timeline.events.find(
    ({ kind }) => kind === "reading" || kind === "refill",
  );
  const lastMs = Math.max(untilMs, timeline.lastFuelEvent.timeMs);
  const days = listDays(timeline.pauseLog, Math.max(fromMs, firstFuelEvent.timeMs), lastMs);
  distributeSegments(days, segments);
  addProjectedConsumption(days, timeline, lastMs);
  return days.map(({ date, amountKg, isEstimated }) => ({ date, amountKg, isEstimated }));
}

/**
 * @param {object} dataset
 * @param {Date} now
 * @returns {{ date: string, amountKg: number, isEstimated: boolean }[]} One entry per local date
 *   from the first reading or refill to `now`, oldest first; the first and last are partial days.
 *   Empty until there are two such records. A paused day is a measured 0.
 */
export function computeDailyConsumption(dataset, now) {
  return listDailyConsumption(buildTimeline(dataset, getRecordCutoffMs(now)), 0, now.getTime());
}
