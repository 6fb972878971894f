/**
 * @typedef {object} PauseLog
 * @property {object[]} activePauses Pause records in effect. Two devices can each start one.
 * @property {{ startMs: number, endMs: number, operatingMs: number }[]} intervals Disjoint paused
 *   intervals, oldest first. `endMs` is Infinity while a pause is active.
 * @property {number} forgottenCount Pauses during which the records show that the boiler ran.
 */

/** @returns {PauseLog} */
export function createPauseLog() {
  return { activePauses: [], intervals: [], forgottenCount: 0 };
}

export function hasActivePause(pauseLog) {
  return pauseLog.activePauses.length > 0;
}

/** Converts an instant to operating time: a clock that stops while the boiler is paused. */
export function toOperatingMs({ intervals }, timeMs) {
  for (let index = intervals.length - 1; index >= 0; index -= 1) {
    const { startMs, endMs, operatingMs } = intervals[index];
    if (startMs <= timeMs) return operatingMs + Math.max(0, timeMs - endMs);
  }
  return timeMs;
}

export function startPause(pauseLog, pause, timeMs) {
  if (!hasActivePause(pauseLog)) {
    const operatingMs = toOperatingMs(pauseLog, timeMs);
    pauseLog.intervals.push({ startMs: timeMs, endMs: Infinity, operatingMs });
  }
  pauseLog.activePauses.push(pause);
}

export function endPause(pauseLog, pause, timeMs) {
  pauseLog.activePauses = pauseLog.activePauses.filter((activePause) => activePause !== pause);
  if (!hasActivePause(pauseLog)) pauseLog.intervals.at(-1).endMs = timeMs;
}

/** Ends the active pauses that are still open, or that were closed on saving `event`'s record. */
export function endForgottenPauses(pauseLog, event) {
  for (const pause of pauseLog.activePauses) {
    if (pause.endedAt && pause.endedAt !== event.record.at) continue;
    endPause(pauseLog, pause, event.timeMs);
    pauseLog.forgottenCount += 1;
  }
}
