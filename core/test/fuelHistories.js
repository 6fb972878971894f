import { buildRefill } from "./builders.js";

/** Returns `count` equal refills, `intervalDays` apart from `startDay` on. */
export function buildRefillSeries({ startDay, count, intervalDays = 1, amountKg }, overrides) {
  return Array.from({ length: count }, (_, index) =>
    buildRefill(startDay + index * intervalDays, amountKg, overrides),
  );
}

/** Returns a daily refill to the top on each of the `dayCount` days up to and including `endDay`. */
export function buildSteadyHistory({ endDay, dayCount, kgPerDay }) {
  const series = { startDay: endDay - dayCount + 1, count: dayCount, amountKg: kgPerDay };
  return buildRefillSeries(series, { levelAfterKg: 150 });
}
