import { addCalendarDays, getSeason, toCalendarDate } from "../dates/index.js";
import { computeDailyConsumption } from "../fuel/index.js";
import { excludeDeleted } from "../records/index.js";
import { sumCostsByCurrency } from "../units/index.js";
import { compareWithLastYear, listRollingRates, sumAmounts } from "./consumptionStatistics.js";
import { listPriceSeries } from "./prices.js";

export const TREND_RANGES = ["30d", "90d", "season"];

const DAY_COUNT_BY_RANGE = { "30d": 30, "90d": 90 };

function computeSeasonSpend(deliveries, season) {
  const seasonDeliveries = excludeDeleted(deliveries).filter(
    ({ date }) => date >= season.startDate && date <= season.endDate,
  );
  return { totals: sumCostsByCurrency(seasonDeliveries), deliveryCount: seasonDeliveries.length };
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
 */
export function computeTrends(dataset, now, range) {
  const today = toCalendarDate(now);
  const season = getSeason(today, dataset.settings.seasonStartMonth);
  const startDate =
    range === "season" ? season.startDate : addCalendarDays(today, 1 - DAY_COUNT_BY_RANGE[range]);

  const allDays = computeDailyConsumption(dataset, now);
  const dailyConsumption = allDays.filter(({ date }) => date >= startDate);
  // The first date and today cover part of a day, and would lower a mean.
  const completeDays = allDays.slice(1).filter(({ date }) => date < today);
  return {
    startDate,
    endDate: today,
    dailyConsumption,
    burnRates: listRollingRates(completeDays, startDate),
    totalBurnedKg: sumAmounts(dailyConsumption),
    lastYearChangePercent: compareWithLastYear(completeDays, startDate, today),
    seasonSpend: computeSeasonSpend(dataset.deliveries, season),
    priceSeries: listPriceSeries(dataset),
  };
}
