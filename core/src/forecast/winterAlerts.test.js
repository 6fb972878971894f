import { describe, expect, test } from "vitest";
import { OWNERS, simulateWinter } from "../../test/simulateWinter.js";
import { MS_PER_DAY } from "../dates/index.js";

describe.each(Object.keys(OWNERS))("a winter of the %s owner", (ownerName) => {
  test.each([
    { seed: 1, storageKg: 600 },
    { seed: 2, storageKg: 1500 },
    { seed: 3, storageKg: 2400 },
    { seed: 4, storageKg: 3600 },
  ])("gives Order soon 14 days before $storageKg kg run out", ({ seed, storageKg }) => {
    const { orderSoonAt, runOutAt } = simulateWinter({ owner: OWNERS[ownerName], seed, storageKg });
    const leadDays = (runOutAt.getTime() - orderSoonAt.getTime()) / MS_PER_DAY;
    expect(leadDays).toBeGreaterThanOrEqual(14);
    // An alert that shows all winter would meet the lower bound too.
    expect(leadDays).toBeLessThanOrEqual(42);
  });
});

test.each([
  ["dailyReadings", 0.98],
  ["weeklyReadings", 0.9],
  ["filledToTopOnly", 0.85],
])("the %s owner gets a hopper alert in a share of %f of refill cycles", (ownerName, minShare) => {
  const cycles = [1, 2, 3].flatMap(
    (seed) => simulateWinter({ owner: OWNERS[ownerName], seed, storageKg: 6000 }).refillCycles,
  );
  const alertedCount = cycles.filter((cycle) => cycle.hasHopperAlert).length;
  expect(alertedCount / cycles.length).toBeGreaterThanOrEqual(minShare);
});
