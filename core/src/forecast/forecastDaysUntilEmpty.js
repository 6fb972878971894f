import { projectConsumption, RANGE_FACTOR } from "./projectConsumption.js";

/** Returns the number of whole days before the cumulative `totalsKg` reach `inventoryKg`. */
function countCoveredDays(totalsKg, inventoryKg) {
  const emptyDayIndex = totalsKg.findIndex((totalKg) => totalKg >= inventoryKg);
  return emptyDayIndex === -1 ? totalsKg.length : emptyDayIndex;
}

export function countDaysUntilEmpty({ modelTotalsKg, expectedTotalsKg }, inventoryKg) {
  return {
    expectedDays: countCoveredDays(expectedTotalsKg, inventoryKg),
    minDays: countCoveredDays(modelTotalsKg, inventoryKg / RANGE_FACTOR),
    maxDays: countCoveredDays(modelTotalsKg, inventoryKg * RANGE_FACTOR),
  };
}

/**
 * Returns `{ expectedDays, minDays, maxDays }` from `today` (YYYY-MM-DD) until `inventoryKg` is
 * used up, each capped at 365, or null with fewer than 21 recorded days. Entries of
 * `dailyConsumption` that are estimated, or dated `today` or later, are ignored.
 */
export function forecastDaysUntilEmpty({ dailyConsumption, inventoryKg, today, seasonStartMonth }) {
  const projection = projectConsumption({ dailyConsumption, today, seasonStartMonth });
  return projection && countDaysUntilEmpty(projection, inventoryKg);
}
