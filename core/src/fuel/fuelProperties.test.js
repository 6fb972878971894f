import * as fc from "fast-check";
import { expect, test } from "vitest";
import { assertProperty } from "../../test/assertProperty.js";
import { buildDataset, buildReading, buildRefill, getDayInstant } from "../../test/builders.js";
import { historyArbitrary } from "../../test/fuelArbitraries.js";
import { planAlerts } from "../alerts/index.js";
import { addCalendarDays } from "../dates/index.js";
import { computeSeasonOutlook } from "../forecast/index.js";
import { createDataset, listRecords } from "../records/index.js";
import { computeTrends } from "../trends/index.js";
import { computeDailyConsumption, computeFuelStatus } from "./index.js";

const computeResults = (dataset, now) => [
  computeFuelStatus(dataset, now),
  computeDailyConsumption(dataset, now),
  planAlerts(dataset, now),
  computeSeasonOutlook(dataset, now),
  computeTrends(dataset, now, "season"),
];

/** Returns every number and Date that is nested in `value`, as numbers. */
function listFigures(value) {
  if (typeof value === "number" || value instanceof Date) return [Number(value)];
  return value && typeof value === "object" ? Object.values(value).flatMap(listFigures) : [];
}

const burnStep = fc.record({
  gapDays: fc.constantFrom(0.01, 1, 4, 20),
  burnedPercent: fc.nat(100),
  refillKg: fc.integer({ min: 1, max: 50 }),
  hasReading: fc.boolean(),
});

/** Simulates a hopper whose refills are all logged and whose readings are exact. */
function simulateConsistentHistory(steps) {
  const records = [buildReading(0, 100)];
  let dayIndex = 0;
  let levelKg = 100;
  let totalBurnedKg = 0;
  for (const { gapDays, burnedPercent, refillKg, hasReading } of steps) {
    const burnedKg = (levelKg * burnedPercent) / 100;
    dayIndex += gapDays;
    totalBurnedKg += burnedKg;
    if (hasReading) records.push(buildReading(dayIndex, levelKg - burnedKg));
    records.push(buildRefill(dayIndex, refillKg));
    levelKg += refillKg - burnedKg;
  }
  records.push(buildReading(dayIndex + 1, levelKg));
  const dataset = buildDataset(records, { hopperCapacity: 1000 });
  return { dataset, now: getDayInstant(dayIndex + 1), totalBurnedKg };
}

test("the hopper level stays between 0 and the capacity", () => {
  assertProperty(historyArbitrary, ({ dataset, now }) => {
    const { hopperLevelKg } = computeFuelStatus(dataset, now);
    fc.pre(hopperLevelKg !== null);
    expect(hopperLevelKg).toBeGreaterThanOrEqual(0);
    expect(hopperLevelKg).toBeLessThanOrEqual(dataset.settings.hopperCapacity);
  });
});

test("record order does not change a result", () => {
  const shuffledHistory = historyArbitrary.chain((history) => {
    const records = listRecords(history.dataset);
    return fc
      .shuffledSubarray(records, { minLength: records.length })
      .map((shuffledRecords) => ({ ...history, shuffledDataset: createDataset(shuffledRecords) }));
  });
  assertProperty(shuffledHistory, ({ dataset, shuffledDataset, now }) => {
    expect(computeResults(shuffledDataset, now)).toEqual(computeResults(dataset, now));
  });
});

test("no figure is NaN or infinite", () => {
  assertProperty(historyArbitrary, ({ dataset, now }) => {
    const figures = listFigures(computeResults(dataset, now));
    expect(figures.filter((figure) => !Number.isFinite(figure))).toEqual([]);
  });
});

test("the calculations do not read the type of a record", () => {
  const omitType = (key, value) => (key === "type" ? undefined : value);
  assertProperty(historyArbitrary, ({ dataset, now }) => {
    const untypedDataset = JSON.parse(JSON.stringify(dataset, omitType));
    expect(computeResults(untypedDataset, now)).toEqual(computeResults(dataset, now));
  });
});

test("the calculations do not modify the dataset", () => {
  assertProperty(historyArbitrary, ({ dataset, now }) => {
    const expectedJson = JSON.stringify(dataset);
    computeResults(dataset, now);
    expect(JSON.stringify(dataset)).toBe(expectedJson);
  });
});

test("daily consumption is never negative", () => {
  assertProperty(historyArbitrary, ({ dataset, now }) => {
    expect(computeDailyConsumption(dataset, now).filter((day) => day.amountKg < 0)).toEqual([]);
  });
});

test("daily consumption has consecutive dates", () => {
  assertProperty(historyArbitrary, ({ dataset, now }) => {
    const dates = computeDailyConsumption(dataset, now).map((day) => day.date);
    expect(dates).toEqual(dates.map((_, index) => addCalendarDays(dates[0], index)));
  });
});

test("daily consumption between consistent readings sums to the fuel burned", () => {
  const consistentHistory = fc.array(burnStep, { maxLength: 15 }).map(simulateConsistentHistory);
  assertProperty(consistentHistory, ({ dataset, now, totalBurnedKg }) => {
    const days = computeDailyConsumption(dataset, now);
    expect(days.reduce((sumKg, day) => sumKg + day.amountKg, 0)).toBeCloseTo(totalBurnedKg, 6);
  });
});
