import { addCalendarDays, getSeason, toCalendarDate } from "../dates/index.js";
import { sumConsumptionKg } from "../fuel/consumptionSegments.js";
import { computeDailyConsumption } from "../fuel/dailyConsumption.js";
import { excludeDeleted } from "../records/index.js";
import { sumCostsByCurrency } from "../units/index.js";

function filterBySeason(datedItems, { startDate, endDate }) {
  return datedItems.filter(({ date }) => date >= startDate && date <= endDate);
}

/** Returns `{ totals: [{ currency, costMinor }], deliveryCount }`. */
export function computeSeasonSpend(deliveries, season) {
  const seasonDeliveries = filterBySeason(excludeDeleted(deliveries), season);
  return { totals: sumCostsByCurrency(seasonDeliveries), deliveryCount: seasonDeliveries.length };
}

/**
 * Returns `[{ startDate, endDate, burnedKg, totals, deliveryCount }]` for each ended season with
 * consumption or a delivery, newest first.
 */
export function listPastSeasons(dataset, now) {
  const { deliveries, settings } = dataset;
  const days = computeDailyConsumption(dataset, now);
  const datedItems = [...days.slice(0, 1), ...excludeDeleted(deliveries)];
  const hasEarlierItem = ({ startDate }) => datedItems.some(({ date }) => date < startDate);

  const pastSeasons = [];
  let season = getSeason(toCalendarDate(now), settings.seasonStartMonth);
  while (hasEarlierItem(season)) {
    season = getSeason(addCalendarDays(season.startDate, -1), settings.seasonStartMonth);
    const burnedKg = sumConsumptionKg(filterBySeason(days, season));
    pastSeasons.push({ ...season, burnedKg, ...computeSeasonSpend(deliveries, season) });
  }
  return pastSeasons.filter(({ burnedKg, deliveryCount }) => burnedKg > 0 || deliveryCount > 0);
}
