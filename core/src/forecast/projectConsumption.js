import { listTypicalDemands } from "./annualCurve.js";
import {
  computeMeanRate,
  DAYS_PER_WEEK,
  excludeIdleWeeks,
  groupRecordedWeeks,
  sumWeeks,
  WEEKS_PER_YEAR,
} from "./weeklyHistory.js";

export const MIN_RECORDED_DAYS = 21;

/** A recorded week informs the home's pattern this many weeks before and after its time of year. */
const SMOOTHING_RADIUS_WEEKS = 4;
/** The typical curve weighs as much as this many recorded days at the same time of year. */
const TYPICAL_CURVE_WEIGHT_DAYS = 14;
const ANNUAL_RATE_HALF_LIFE_WEEKS = 9;
const RECENT_WEEK_COUNT = 2;
const DEVIATION_HALF_LIFE_DAYS = 21;

/** Running out costs more than ordering early, so the projection assumes this much more fuel. */
export const SAFETY_MARGIN = 0.15;
const RANGE_FACTOR = 1.35;

/** Returns, for each weekIndex, the home's consumption as a multiple of the typical curve. */
function learnHomeFactors(weeks) {
  const meanRate = computeMeanRate(weeks);
  const totals = Array.from({ length: WEEKS_PER_YEAR }, () => ({
    dayCount: 0,
    amountKg: 0,
    typicalKg: 0,
  }));
  for (let offset = -SMOOTHING_RADIUS_WEEKS; offset <= SMOOTHING_RADIUS_WEEKS; offset += 1) {
    const weight = 1 - Math.abs(offset) / (SMOOTHING_RADIUS_WEEKS + 1);
    for (const week of weeks) {
      const total = totals[(week.weekIndex + offset + WEEKS_PER_YEAR) % WEEKS_PER_YEAR];
      total.dayCount += weight * week.dayCount;
      total.amountKg += weight * week.amountKg;
      total.typicalKg += weight * week.demand * meanRate;
    }
  }
  return totals.map(({ dayCount, amountKg, typicalKg }) => {
    if (typicalKg === 0) return 1;
    const confidence = dayCount / (dayCount + TYPICAL_CURVE_WEIGHT_DAYS);
    return 1 + confidence * (amountKg / typicalKg - 1);
  });
}

/** Returns the annual mean in kg per day. Recent weeks and cold weeks weigh the most. */
function estimateAnnualRate(weeks, homeFactors) {
  let amountKg = 0;
  let demand = 0;
  for (const week of weeks) {
    const recency = 0.5 ** (week.ageWeeks / ANNUAL_RATE_HALF_LIFE_WEEKS);
    const weight = (recency * week.demand) / week.dayCount;
    amountKg += weight * week.amountKg;
    demand += weight * week.demand * homeFactors[week.weekIndex];
  }
  return amountKg / demand;
}

/** Returns the kg per day burned above the model in the recent weeks. Unrecorded days count as 0. */
function computeRecentDeviation(weeks, homeRates) {
  const recentWeeks = weeks.filter((week) => week.ageWeeks < RECENT_WEEK_COUNT);
  const deviationKg = sumWeeks(
    recentWeeks,
    (week) => week.amountKg - week.demand * homeRates[week.weekIndex],
  );
  return deviationKg / (RECENT_WEEK_COUNT * DAYS_PER_WEEK);
}

/**
 * Returns `{ dailyAmountsKg, lowFactor, highFactor }` for the 365 days from `today`, or null with
 * fewer than MIN_RECORDED_DAYS. The factors scale the amounts to the ends of the likely range.
 */
export function projectConsumption({ dailyConsumption, today, seasonStartMonth }) {
  const typicalDemands = listTypicalDemands(today, seasonStartMonth);
  const recordedWeeks = groupRecordedWeeks(dailyConsumption, today, typicalDemands);
  if (sumWeeks(recordedWeeks, (week) => week.dayCount) < MIN_RECORDED_DAYS) return null;

  const weeks = excludeIdleWeeks(recordedWeeks);
  const homeFactors = learnHomeFactors(weeks);
  const annualRate = estimateAnnualRate(weeks, homeFactors);
  const homeRates = homeFactors.map((factor) => factor * annualRate);
  const deviationKg = computeRecentDeviation(weeks, homeRates);

  const dailyAmountsKg = typicalDemands.map((demand, dayIndex) => {
    const usualKg = demand * homeRates[Math.floor(dayIndex / DAYS_PER_WEEK) % WEEKS_PER_YEAR];
    const decay = 0.5 ** (dayIndex / DEVIATION_HALF_LIFE_DAYS);
    return (1 + SAFETY_MARGIN) * Math.max(0, usualKg + decay * deviationKg);
  });
  return {
    dailyAmountsKg,
    lowFactor: 1 / RANGE_FACTOR / (1 + SAFETY_MARGIN),
    highFactor: RANGE_FACTOR / (1 + SAFETY_MARGIN),
  };
}
