import { findFirstIndex } from "./binarySearch.js";
import { projectConsumption, RANGE_FACTOR } from "./projectConsumption.js";

/**
 * Returns the first index from `fromIndex` at which the cumulative `totalsKg` reach `inventoryKg`,
 * or their length if they never do.
 */
export function findRunOutIndex(totalsKg, inventoryKg, fromIndex = 0) {
  return findFirstIndex(fromIndex, totalsKg.length, (index) => totalsKg[index] >= inventoryKg);
}

export function countDaysUntilEmpty({ modelTotalsKg, expectedTotalsKg }, inventoryKg) {
  return {
    expectedDays: findRunOutIndex(expectedTotalsKg, inventoryKg),
    minDays: findRunOutIndex(modelTotalsKg, inventoryKg / RANGE_FACTOR),
    maxDays: findRunOutIndex(modelTotalsKg, inventoryKg * RANGE_FACTOR),
  };
}

/**
 * Returns `{ expectedDays, minDays, maxDays }` from `today` (YYYY-MM-DD) until `inventoryKg` is
 * used up, each capped at 365, or null with fewer than 21 recorded days. Entries of
 * `dailyConsumption` that are estimated, or dated `today` or later, are ignored.
 */
export function forecastDaysUntilEmpty({ dailyConsumption, inventoryKg, today, seasonStartMonth }) {
  if (dailyConsumption.length === 0) return null;
  const history = { days: dailyConsumption, lastDate: dailyConsumption.at(-1).date };
  const consumption = projectConsumption({ history, today, seasonStartMonth });
  return consumption && countDaysUntilEmpty(consumption, inventoryKg);
}
