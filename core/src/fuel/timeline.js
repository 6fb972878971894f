import { MS_PER_DAY } from "../dates/index.js";
import {
  addReading,
  addRefill,
  createBurnLog,
  exceedsReadingError,
  MAX_LOGGING_DELAY_MS,
} from "./burnLog.js";
import { listEvents } from "./events.js";
import {
  createPauseLog,
  endForgottenPauses,
  endPause,
  hasActivePause,
  startPause,
  toOperatingMs,
} from "./pauseLog.js";
import { selectRecentRecords } from "./recentRecords.js";

/**
 * @typedef {object} Timeline The state after one pass over the sorted events.
 * @property {number} capacityKg
 * @property {import("./events.js").HopperEvent[]} events
 * @property {import("./events.js").HopperEvent | null} lastFuelEvent The latest reading or refill.
 * @property {number | null} levelKg The level right after `lastFuelEvent`; null without a reading.
 * @property {import("./pauseLog.js").PauseLog} pauseLog
 * @property {import("./burnLog.js").BurnLog} burnLog
 */

const MAX_CLOCK_SKEW_MS = 5 * 60_000;
// A reading that only confirms the displayed level, which is rounded, is not a lower one.
const LEVEL_ROUNDING_KG = 0.5;

/** Returns the days between two instants without the paused time, and never below 0. */
export function countBurningDays({ pauseLog }, startMs, endMs) {
  const operatingMs = toOperatingMs(pauseLog, endMs) - toOperatingMs(pauseLog, startMs);
  return Math.max(0, operatingMs) / MS_PER_DAY;
}

/** Returns the level at `timeMs` if nothing more is logged, or null without a reading. */
export function projectLevelKg(timeline, timeMs) {
  if (timeline.levelKg === null) return null;
  const dayCount = countBurningDays(timeline, timeline.lastFuelEvent.timeMs, timeMs);
  const burnedKg = (timeline.burnLog.rateKgPerDay ?? 0) * dayCount;
  return Math.min(timeline.capacityKg, Math.max(0, timeline.levelKg - burnedKg));
}

function isPauseEndingEvent(timeline, { kind, timeMs, levelKg }) {
  if (!hasActivePause(timeline.pauseLog)) return false;
  if (kind === "refill") return true;
  return levelKg < (projectLevelKg(timeline, timeMs) ?? 0) - LEVEL_ROUNDING_KG;
}

/** True if the owner has just ended a pause, and `event` shows that fuel burned during it. */
function revealsForgottenPause(timeline, event) {
  const { pauseLog, burnLog } = timeline;
  if (event.levelKg === null || burnLog.rateKgPerDay === null) return false;
  const interval = pauseLog.intervals.at(-1);
  if (!interval || event.timeMs - interval.endMs >= MAX_LOGGING_DELAY_MS) return false;
  const missingKg = projectLevelKg(timeline, event.timeMs) + event.refillKg - event.levelKg;
  return !hasActivePause(pauseLog) && exceedsReadingError(burnLog, missingKg);
}

function computeLevelAfterKg(timeline, event) {
  if (event.levelKg !== null) return event.levelKg;
  if (timeline.levelKg === null) return null;
  return Math.min(timeline.capacityKg, projectLevelKg(timeline, event.timeMs) + event.refillKg);
}

function applyFuelEvent(timeline, event) {
  const { pauseLog, burnLog } = timeline;
  if (isPauseEndingEvent(timeline, event)) endForgottenPauses(pauseLog, event);
  else if (revealsForgottenPause(timeline, event)) pauseLog.forgottenCount += 1;
  event.operatingMs = toOperatingMs(pauseLog, event.timeMs);
  event.forgottenPauseCount = pauseLog.forgottenCount;

  timeline.levelKg = computeLevelAfterKg(timeline, event);
  timeline.lastFuelEvent = event;

  if (event.kind === "refill") addRefill(burnLog, event);
  if (event.levelKg !== null) addReading(burnLog, event);
  event.rateKgPerDay = burnLog.rateKgPerDay;
}

/** @returns {Timeline} */
export function buildTimeline(dataset, untilMs) {
  const capacityKg = dataset.settings.hopperCapacity;
  const events = listEvents(dataset, untilMs);
  const pauseLog = createPauseLog();
  const burnLog = createBurnLog(capacityKg, pauseLog);
  const timeline = { capacityKg, events, lastFuelEvent: null, levelKg: null, pauseLog, burnLog };
  for (const event of events) {
    if (event.kind === "pauseStart") startPause(pauseLog, event.record, event.timeMs);
    else if (event.kind === "pauseEnd") endPause(pauseLog, event.record, event.timeMs);
    else applyFuelEvent(timeline, event);
  }
  return timeline;
}

/** @returns {Timeline} The final state of `buildTimeline`, without the superseded events. */
export function buildRecentTimeline(dataset, untilMs) {
  const timeline = buildTimeline(selectRecentRecords(dataset, untilMs), untilMs);
  const { rateKgPerDay, readingSpans } = timeline.burnLog;
  // Recent readings can give no rate, and then the rate from skipped readings still holds.
  const isOlderRateNeeded = rateKgPerDay === null && readingSpans.length > 0;
  return isOlderRateNeeded ? buildTimeline(dataset, untilMs) : timeline;
}

/**
 * Returns the time of the newest record that counts at `now`. It is slightly later than `now`,
 * because screens refresh `now` once a minute and the clocks of a household's devices differ.
 */
export function getRecordCutoffMs(now) {
  return now.getTime() + MAX_CLOCK_SKEW_MS;
}

/**
 * @param {object} dataset
 * @param {{ type: "refill" | "reading", id?: string, at: string, level?: number }} draft
 * @returns {object | null} The BoilerPause record that saving `draft` ends: an open one, or one that
 *   a later record ended. Set its `endedAt` to `draft.at`, which marks it as forgotten.
 */
export function findPauseEndedBy(dataset, draft) {
  const event = { kind: draft.type, timeMs: new Date(draft.at).getTime(), levelKg: draft.level };
  // An edited reading is not compared with its own saved level.
  const readings = dataset.readings.filter((reading) => reading.id !== draft.id);
  const timeline = buildRecentTimeline({ ...dataset, readings }, event.timeMs);
  if (!isPauseEndingEvent(timeline, event)) return null;
  const hopperRecords = [...dataset.readings, ...dataset.refills];
  const isForgotten = ({ endedAt }) => !endedAt || hopperRecords.some(({ at }) => at === endedAt);
  return timeline.pauseLog.activePauses.find(isForgotten) ?? null;
}
