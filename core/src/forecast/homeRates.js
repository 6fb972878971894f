import { WEEKS_PER_YEAR } from "./weeklyHistory.js";

/** A recorded week informs the home's pattern this many weeks before and after its time of year. */
const SMOOTHING_RADIUS_WEEKS = 4;
/** The typical curve weighs as much as this many recorded days at the same time of year. */
const TYPICAL_CURVE_WEIGHT_DAYS = 14;
const RECENCY_HALF_LIFE_WEEKS = 9;

const NEUTRAL_FACTORS = new Array(WEEKS_PER_YEAR).fill(1);

/**
 * Returns the kg burned per unit of demand, where each week's demand is scaled by `factors`.
 * A week weighs the square of its daily demand, because hot water says little about heating.
 */
function fitRate(weeks, factors, halfLifeWeeks) {
  let totalKg = 0;
  let totalDemand = 0;
  for (const week of weeks) {
    const demand = week.demand * factors[week.weekIndex];
    const weight = 0.5 ** (week.ageWeeks / halfLifeWeeks) * (demand / week.dayCount) ** 2;
    totalKg += weight * week.amountKg;
    totalDemand += weight * demand;
  }
  return totalKg / totalDemand;
}

function sumByWeekIndex(weeks) {
  const totals = Array.from({ length: WEEKS_PER_YEAR }, () => ({
    dayCount: 0,
    amountKg: 0,
    demand: 0,
  }));
  for (const week of weeks) {
    const total = totals[week.weekIndex];
    total.dayCount += week.dayCount;
    total.amountKg += week.amountKg;
    total.demand += week.demand;
  }
  return totals;
}

function sumNearbyWeeks(totals, weekIndex) {
  let dayCount = 0;
  let amountKg = 0;
  let demand = 0;
  for (let offset = -SMOOTHING_RADIUS_WEEKS; offset <= SMOOTHING_RADIUS_WEEKS; offset += 1) {
    const weight = 1 - Math.abs(offset) / (SMOOTHING_RADIUS_WEEKS + 1);
    const total = totals[(weekIndex + offset + WEEKS_PER_YEAR) % WEEKS_PER_YEAR];
    dayCount += weight * total.dayCount;
    amountKg += weight * total.amountKg;
    demand += weight * total.demand;
  }
  return { dayCount, amountKg, demand };
}

/** Returns, for each weekIndex, the home's consumption as a multiple of the typical curve. */
function learnHomeFactors(weeks) {
  const overallRate = fitRate(weeks, NEUTRAL_FACTORS, Infinity);
  if (overallRate === 0) return NEUTRAL_FACTORS;
  const totals = sumByWeekIndex(weeks);
  return totals.map((_, weekIndex) => {
    const { dayCount, amountKg, demand } = sumNearbyWeeks(totals, weekIndex);
    if (dayCount === 0) return 1;
    const confidence = dayCount / (dayCount + TYPICAL_CURVE_WEIGHT_DAYS);
    return 1 + confidence * (amountKg / (demand * overallRate) - 1);
  });
}

/** Returns, for each weekIndex, the kg that this home burns per unit of typical demand. */
export function learnHomeRates(weeks) {
  const homeFactors = learnHomeFactors(weeks);
  const currentRate = fitRate(weeks, homeFactors, RECENCY_HALF_LIFE_WEEKS);
  return homeFactors.map((factor) => factor * currentRate);
}
