import { countCalendarDays } from "../dates/index.js";
import { DAYS_PER_YEAR } from "./annualCurve.js";

export const DAYS_PER_WEEK = 7;
export const WEEKS_PER_YEAR = 52;

const MAX_HISTORY_DAYS = 3 * WEEKS_PER_YEAR * DAYS_PER_WEEK;
/** A cold week below this share of its expected consumption is a logging gap or an absence. */
const IDLE_WEEK_SHARE = 0.25;

export function sumWeeks(weeks, getValue) {
  return weeks.reduce((total, week) => total + getValue(week), 0);
}

/** Returns the fuel burned per unit of typical demand, which estimates the annual mean rate. */
export function computeMeanRate(weeks) {
  return sumWeeks(weeks, (week) => week.amountKg) / sumWeeks(weeks, (week) => week.demand);
}

/** True in the half of the year whose typical demand is above the annual mean. */
export const isColdWeek = (week) => week.demand > week.dayCount;

/**
 * Sums the recorded days before `today` into `{ ageWeeks, weekIndex, dayCount, amountKg, demand }`.
 * `weekIndex` is the number of weeks from `today` until the same time of year recurs.
 * `dailyConsumption` has one entry per date, so only its last date is parsed.
 */
export function groupRecordedWeeks(dailyConsumption, today, typicalDemands) {
  if (dailyConsumption.length === 0) return [];
  const lastIndex = dailyConsumption.length - 1;
  const yesterdayIndex = lastIndex + countCalendarDays(dailyConsumption[lastIndex].date, today) - 1;
  const startIndex = Math.max(0, yesterdayIndex - MAX_HISTORY_DAYS + 1);
  const endIndex = Math.min(lastIndex, yesterdayIndex);

  const weeks = [];
  let week = null;
  for (let index = startIndex; index <= endIndex; index += 1) {
    const { amountKg, isEstimated } = dailyConsumption[index];
    if (isEstimated) continue;
    const ageDays = yesterdayIndex - index;
    const ageWeeks = Math.floor(ageDays / DAYS_PER_WEEK);
    if (week?.ageWeeks !== ageWeeks) {
      const weekIndex = WEEKS_PER_YEAR - 1 - (ageWeeks % WEEKS_PER_YEAR);
      week = { ageWeeks, weekIndex, dayCount: 0, amountKg: 0, demand: 0 };
      weeks.push(week);
    }
    week.dayCount += 1;
    week.amountKg += amountKg;
    week.demand += typicalDemands[DAYS_PER_YEAR - 1 - (ageDays % DAYS_PER_YEAR)];
  }
  return weeks;
}

export function excludeIdleWeeks(weeks) {
  const idleRate = IDLE_WEEK_SHARE * computeMeanRate(weeks);
  return weeks.filter((week) => !isColdWeek(week) || week.amountKg >= idleRate * week.demand);
}
