import { countCalendarDays } from "../dates/index.js";
import { sumConsumptionKg } from "../fuel/consumptionSegments.js";
import { AMOUNT_TOLERANCE_KG } from "../units/index.js";

const ROLLING_WINDOW_DAYS = 7;
export const COMPARISON_OFFSET_DAYS = 365;
/** Leaves room in a 30-day period for the estimated days after a weekly reading. */
const MIN_COMPARED_SHARE = 0.7;

/**
 * Returns, for each recorded date from `startDate`, the mean of the recorded days in the week that
 * ends on it. Estimated days are left out, since they fall to 0 once the hopper would be empty.
 */
export function listRollingRates(days, startDate) {
  return days.flatMap(({ date, isEstimated }, index) => {
    if (date < startDate || isEstimated) return [];
    const windowDays = days
      .slice(Math.max(0, index + 1 - ROLLING_WINDOW_DAYS), index + 1)
      .filter((day) => !day.isEstimated);
    return [{ date, rateKgPerDay: sumConsumptionKg(windowDays) / windowDays.length }];
  });
}

/**
 * Returns the percent change in consumption from last year, over the dates from `startDate` until
 * yesterday that are recorded in both years. Returns null when those dates are too few, or when
 * nothing was burned on them last year. `days` has one entry per date.
 */
export function compareWithLastYear(days, startDate, today) {
  const currentDays = [];
  const lastYearDays = [];
  for (let index = COMPARISON_OFFSET_DAYS; index < days.length; index += 1) {
    const day = days[index];
    const lastYearDay = days[index - COMPARISON_OFFSET_DAYS];
    if (day.date < startDate || day.isEstimated || lastYearDay.isEstimated) continue;
    currentDays.push(day);
    lastYearDays.push(lastYearDay);
  }
  const lastYearKg = sumConsumptionKg(lastYearDays);
  const minDayCount = MIN_COMPARED_SHARE * countCalendarDays(startDate, today);
  if (currentDays.length < minDayCount || lastYearKg < AMOUNT_TOLERANCE_KG) return null;
  return 100 * (sumConsumptionKg(currentDays) / lastYearKg - 1);
}
