import { MS_PER_DAY } from "../dates/index.js";
import { toOperatingMs } from "./pauseLog.js";
import { advanceRateWindow } from "./rateWindow.js";

/**
 * Returns `{ levelKg, rateKgPerDay }` right after the latest reading or refill; 0 when unknown.
 *
 * Without a burn rate, the displayed level never falls and soon stays at the capacity. Once the
 * refills cover 3 days, each one counts as burned by the time of the next instead.
 */
export function estimateHopperState({ burnLog, pauseLog, lastFuelEvent, levelKg }) {
  const { rateKgPerDay, lastReading, refills, refillWindow } = burnLog;
  const displayedState = { levelKg: levelKg ?? 0, rateKgPerDay: rateKgPerDay ?? 0 };
  if (rateKgPerDay !== null || refills.length === 0) return displayedState;

  const refillRateKgPerDay = advanceRateWindow(refillWindow, lastFuelEvent.timeMs, pauseLog);
  if (refillRateKgPerDay === null) return displayedState;

  // The first refill replaced what had burned since the reading, and the rest is still there.
  const residualKg = Math.max(0, (lastReading?.levelKg ?? 0) - refills[0].refillKg);
  return { levelKg: residualKg + refills.at(-1).refillKg, rateKgPerDay: refillRateKgPerDay };
}

/** Returns the level at `timeMs` according to estimateHopperState. */
export function estimateLevelKg(timeline, timeMs) {
  const { capacityKg, lastFuelEvent, pauseLog } = timeline;
  if (!lastFuelEvent) return 0;
  const { levelKg, rateKgPerDay } = estimateHopperState(timeline);
  const elapsedMs = Math.max(0, toOperatingMs(pauseLog, timeMs) - lastFuelEvent.operatingMs);
  return Math.min(capacityKg, Math.max(0, levelKg - rateKgPerDay * (elapsedMs / MS_PER_DAY)));
}
