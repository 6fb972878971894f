import { DAYS_PER_YEAR, listTypicalDemands } from "./annualCurve.js";
import { learnHomeRates } from "./homeRates.js";
import {
  DAYS_PER_WEEK,
  excludeIdleWeeks,
  groupRecordedWeeks,
  sumWeeks,
  WEEKS_PER_YEAR,
} from "./weeklyHistory.js";

export const MIN_RECORDED_DAYS = 21;

const RECENT_WEEK_COUNT = 2;
const DEVIATION_HALF_LIFE_DAYS = 21;
const DAILY_DEVIATION_DECAY = 0.5 ** (1 / DEVIATION_HALF_LIFE_DAYS);

// Running out costs more than ordering early, and uncertainty grows with distance. The margin
// therefore rises from 0 today to MAX_SAFETY_MARGIN after SAFETY_MARGIN_RAMP_DAYS.
const MAX_SAFETY_MARGIN = 0.2;
const SAFETY_MARGIN_RAMP_DAYS = 60;

/** Measured consumption is within this factor of the model in about four cases of five. */
export const RANGE_FACTOR = 1.35;

/** Returns the kg per day burned above `homeRates` lately. An unrecorded day deviates by 0. */
function computeRecentDeviation(weeks, homeRates) {
  const recentWeeks = weeks.filter((week) => week.ageWeeks < RECENT_WEEK_COUNT);
  const deviationKg = sumWeeks(
    recentWeeks,
    (week) => week.amountKg - week.demand * homeRates[week.weekIndex],
  );
  return deviationKg / (RECENT_WEEK_COUNT * DAYS_PER_WEEK);
}

function accumulateConsumption(typicalDemands, homeRates, recentDeviationKg, dayCount) {
  const modelTotalsKg = [];
  const expectedTotalsKg = [];
  let modelTotalKg = 0;
  let expectedTotalKg = 0;
  let deviationKg = recentDeviationKg;
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const weekIndex = Math.floor(dayIndex / DAYS_PER_WEEK) % WEEKS_PER_YEAR;
    const usualKg = typicalDemands[dayIndex % DAYS_PER_YEAR] * homeRates[weekIndex];
    const amountKg = Math.max(0, usualKg + deviationKg);
    const safetyMargin = MAX_SAFETY_MARGIN * Math.min(1, dayIndex / SAFETY_MARGIN_RAMP_DAYS);
    modelTotalKg += amountKg;
    expectedTotalKg += amountKg * (1 + safetyMargin);
    modelTotalsKg[dayIndex] = modelTotalKg;
    expectedTotalsKg[dayIndex] = expectedTotalKg;
    deviationKg *= DAILY_DEVIATION_DECAY;
  }
  return { modelTotalsKg, expectedTotalsKg };
}

/**
 * Projects the cumulative consumption at the end of each of `dayCount` days from `today`.
 * `history` is `{ days, lastDate }`. Returns null with fewer than MIN_RECORDED_DAYS, otherwise:
 * - modelTotalsKg: without the safety margin; the centre of the range
 * - expectedTotalsKg: with the safety margin
 * - weeks: the recorded weeks that the model was fitted to
 * - recordedDayCount: the days that were read, idle weeks included
 */
export function projectConsumption({ history, today, seasonStartMonth, dayCount = DAYS_PER_YEAR }) {
  const typicalDemands = listTypicalDemands(today, seasonStartMonth);
  const recordedWeeks = groupRecordedWeeks(history, today, typicalDemands);
  const recordedDayCount = sumWeeks(recordedWeeks, (week) => week.dayCount);
  if (recordedDayCount < MIN_RECORDED_DAYS) return null;

  const weeks = excludeIdleWeeks(recordedWeeks);
  const homeRates = learnHomeRates(weeks);
  const recentDeviationKg = computeRecentDeviation(weeks, homeRates);
  const totals = accumulateConsumption(typicalDemands, homeRates, recentDeviationKg, dayCount);
  return { ...totals, weeks, recordedDayCount };
}
