import { countCalendarDays } from "../dates/index.js";
import { MAX_HISTORY_DAYS } from "../fuel/recentRecords.js";
import { DAYS_PER_YEAR } from "./annualCurve.js";

export const DAYS_PER_WEEK = 7;
export const WEEKS_PER_YEAR = 52;

/** A cold week below this share of its usual consumption counts as a logging gap or absence. */
const IDLE_WEEK_SHARE = 0.5;

export function sumWeeks(weeks, getValue) {
  return weeks.reduce((total, week) => total + getValue(week), 0);
}

/** True in the half of the year whose typical demand is above the annual mean. */
export const isColdWeek = (week) => week.demand > week.dayCount;

function summarizeWeek(ageWeeks, { days, yesterdayIndex, typicalDemands }) {
  let dayCount = 0;
  let amountKg = 0;
  let demand = 0;
  const startAgeDays = ageWeeks * DAYS_PER_WEEK;
  for (let ageDays = startAgeDays; ageDays < startAgeDays + DAYS_PER_WEEK; ageDays += 1) {
    const day = days[yesterdayIndex - ageDays];
    if (!day || day.isEstimated) continue;
    dayCount += 1;
    amountKg += day.amountKg;
    demand += typicalDemands[DAYS_PER_YEAR - 1 - (ageDays % DAYS_PER_YEAR)];
  }
  const weekIndex = WEEKS_PER_YEAR - 1 - (ageWeeks % WEEKS_PER_YEAR);
  return { ageWeeks, weekIndex, dayCount, amountKg, demand };
}

/**
 * Sums the recorded days before `today` into `{ ageWeeks, weekIndex, dayCount, amountKg, demand }`.
 * `weekIndex` is the number of weeks from `today` until the same time of year recurs.
 * `days` has one entry per date, and the last one is for `lastDate`.
 */
export function groupRecordedWeeks({ days, lastDate }, today, typicalDemands) {
  const todayIndex = days.length - 1 + countCalendarDays(lastDate, today);
  const history = { days, yesterdayIndex: todayIndex - 1, typicalDemands };
  const weekCount = Math.ceil(Math.min(todayIndex, MAX_HISTORY_DAYS) / DAYS_PER_WEEK);
  const weeks = [];
  for (let ageWeeks = 0; ageWeeks < weekCount; ageWeeks += 1) {
    const week = summarizeWeek(ageWeeks, history);
    if (week.dayCount > 0) weeks.push(week);
  }
  return weeks;
}

export function excludeIdleWeeks(weeks) {
  const totalKg = sumWeeks(weeks, (week) => week.amountKg);
  const idleRate = (IDLE_WEEK_SHARE * totalKg) / sumWeeks(weeks, (week) => week.demand);
  return weeks.filter((week) => week.amountKg >= idleRate * week.demand || !isColdWeek(week));
}
