import { addCalendarDays, getSeason, parseCalendarDate, toCalendarDate } from "../dates/index.js";
import { sumConsumptionKg } from "../fuel/consumptionSegments.js";
import { listConsumptionDays, toDailyConsumption } from "../fuel/dailyConsumption.js";
import { buildRecentTimeline, getRecordCutoffMs } from "../fuel/timeline.js";
import {
  compareWithLastYear,
  COMPARISON_OFFSET_DAYS,
  listRollingRates,
} from "./consumptionStatistics.js";
import { listPriceSeries } from "./prices.js";
import { computeSeasonSpend, listPastSeasons } from "./seasonTotals.js";

export const TREND_RANGES = ["30d", "90d", "season"];

const DAY_COUNT_BY_RANGE = { "30d": 30, "90d": 90 };

/** Returns the daily consumption from the day before last year's `startDate` until `now`. */
function listDaysSinceLastYear(dataset, startDate, now) {
  const firstDate = addCalendarDays(startDate, -COMPARISON_OFFSET_DAYS - 1);
  const timeline = buildRecentTimeline(dataset, getRecordCutoffMs(now));
  const firstMs = parseCalendarDate(firstDate).getTime();
  return toDailyConsumption(listConsumptionDays(timeline, firstMs, now.getTime()));
}

/**
 * Returns the figures of the Trends screen for `range`, one of TREND_RANGES:
 * - startDate, endDate: the inclusive bounds of the range, which ends today
 * - dailyConsumption: `[{ date, amountKg, isEstimated }]`, empty when there is too little data
 * - burnRates: `[{ date, rateKgPerDay }]`, the 7-day mean on each recorded date
 * - totalBurnedKg: the sum of dailyConsumption
 * - lastYearChangePercent: negative when less was burned than last year; null when unknown
 * - seasonSpend: `{ totals: [{ currency, costMinor }], deliveryCount }`, for every range
 * - priceSeries: see listPriceSeries, for every range
 * - pastSeasons: see listPastSeasons; empty unless `range` is "season"
 */
export function computeTrends(dataset, now, range) {
  const today = toCalendarDate(now);
  const season = getSeason(today, dataset.settings.seasonStartMonth);
  const startDate =
    range === "season" ? season.startDate : addCalendarDays(today, 1 - DAY_COUNT_BY_RANGE[range]);

  const allDays = listDaysSinceLastYear(dataset, startDate, now);
  const dailyConsumption = allDays.filter(({ date }) => date >= startDate);
  // The first date and today can cover part of a day, and would lower a mean.
  const completeDays = allDays.slice(1).filter(({ date }) => date < today);
  return {
    startDate,
    endDate: today,
    dailyConsumption,
    burnRates: listRollingRates(completeDays, startDate),
    totalBurnedKg: sumConsumptionKg(dailyConsumption),
    lastYearChangePercent: compareWithLastYear(completeDays, startDate, today),
    seasonSpend: computeSeasonSpend(dataset.deliveries, season),
    priceSeries: listPriceSeries(dataset),
    pastSeasons: range === "season" ? listPastSeasons(dataset, now) : [],
  };
}
