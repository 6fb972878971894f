import { describe, expect, test } from "vitest";
import {
  buildBoilerPause,
  buildDataset,
  buildReading,
  buildRefill,
  buildStorageCount,
  getDayDate,
  getDayInstant,
} from "../../test/builders.js";
import { buildRefillSeries } from "../../test/fuelHistories.js";
import { computeDailyConsumption } from "./index.js";

// 10 kg/day
const READINGS = [buildReading(0, 150), buildReading(5, 100)];

const computeDays = (records, nowDayIndex) =>
  computeDailyConsumption(buildDataset(records), getDayInstant(nowDayIndex));
const sumAmountsKg = (days) => days.reduce((sumKg, day) => sumKg + day.amountKg, 0);

function expectDay(days, dayIndex, { amountKg, isEstimated }) {
  const date = getDayDate(dayIndex);
  const expected = { date, amountKg: expect.closeTo(amountKg), isEstimated };
  expect(days.find((day) => day.date === date)).toEqual(expected);
}

describe("computeDailyConsumption from readings", () => {
  test("does not flag the day of a reading that a refill follows within minutes", () => {
    const days = computeDays([...READINGS, buildRefill(5.001, 30), buildRefill(8, 30)], 8);
    expectDay(days, 5, { amountKg: 10, isEstimated: false });
  });

  test("is empty with a single reading", () => {
    expect(computeDays([buildReading(0, 90)], 3)).toEqual([]);
  });

  test("distributes the fuel evenly between two readings at noon", () => {
    expect(computeDays(READINGS, 5).map((day) => day.amountKg)).toEqual([5, 10, 10, 10, 10, 5]);
  });

  test("includes the refills between two readings", () => {
    expect(sumAmountsKg(computeDays([...READINGS, buildRefill(2, 30)], 5))).toBeCloseTo(80);
  });

  test("does not flag the day of the last event", () => {
    expectDay(computeDays(READINGS, 8), 5, { amountKg: 10, isEstimated: false });
  });

  test("estimates the days after the last event at the burn rate", () => {
    expectDay(computeDays(READINGS, 8), 6, { amountKg: 10, isEstimated: true });
  });

  test("estimates no more than the hopper held", () => {
    expect(sumAmountsKg(computeDays(READINGS, 100))).toBeCloseTo(150);
  });

  test("does not accumulate the noise of readings that rise and fall", () => {
    const records = [100, 95, 100, 95, 100, 90].map((level, day) => buildReading(day, level));
    expect(sumAmountsKg(computeDays(records, 5))).toBeCloseTo(10);
  });

  test("estimates a span with a missing refill at the earlier rate", () => {
    const days = computeDays([...READINGS, buildReading(8, 150)], 8);
    expectDay(days, 6, { amountKg: 10, isEstimated: true });
  });

  test("is unchanged by a storage count", () => {
    expect(computeDays([...READINGS, buildStorageCount(3, 0)], 8)).toEqual(
      computeDays(READINGS, 8),
    );
  });
});

describe("computeDailyConsumption between readings over 14 days apart", () => {
  const records = [
    buildReading(0, 60),
    ...buildRefillSeries({ startDay: 2, count: 10, amountKg: 15 }),
    ...buildRefillSeries({ startDay: 12, count: 10, amountKg: 30 }),
  ];

  test.each([
    [5, 15],
    [15, 30],
  ])("follows the refills on day %d, at %d kg", (dayIndex, amountKg) => {
    const days = computeDays([...records, buildReading(22, 40)], 22);
    expectDay(days, dayIndex, { amountKg, isEstimated: false });
  });

  test.each([0, 150])("sums to the fuel burned when the level ends at %d kg", (level) => {
    const days = computeDays([...records, buildReading(22, level)], 22);
    expect(sumAmountsKg(days)).toBeCloseTo(60 + 450 - level);
  });
});

describe("computeDailyConsumption from refills alone", () => {
  const buildBagHistory = (...series) => [
    buildReading(0, 90),
    ...series.flatMap((options) => buildRefillSeries(options)),
  ];
  const threeWeeklyRefills = { startDay: 10, count: 4, intervalDays: 21, amountKg: 126 };
  const dailyRefills = { startDay: 1, count: 20, amountKg: 30 };

  test("measures refills that are three weeks apart", () => {
    const days = computeDays(buildBagHistory(threeWeeklyRefills), 80);
    expectDay(days, 60, { amountKg: 6, isEstimated: false });
  });

  test("treats refills two hours apart as one", () => {
    const mainRefills = { startDay: 5, count: 4, intervalDays: 5, amountKg: 90 };
    const extraRefills = { ...mainRefills, startDay: 5 + 2 / 24, amountKg: 15 };
    const days = computeDays(buildBagHistory(mainRefills, extraRefills), 21);
    expectDay(days, 10, { amountKg: 21, isEstimated: false });
  });

  test("estimates the days before the first refill", () => {
    const days = computeDays(buildBagHistory(threeWeeklyRefills), 80);
    expectDay(days, 5, { amountKg: 9, isEstimated: true });
  });

  test("estimates the days after the last refill at the rate of the refills", () => {
    const days = computeDays(buildBagHistory(threeWeeklyRefills), 80);
    expectDay(days, 78, { amountKg: 6, isEstimated: true });
  });

  test("measures refills dated before the first reading", () => {
    const days = computeDays(buildBagHistory({ ...dailyRefills, startDay: -30 }), 0);
    expectDay(days, -20, { amountKg: 30, isEstimated: false });
  });

  test("flags weeks without a record as estimated", () => {
    const days = computeDays(buildBagHistory(dailyRefills, { ...dailyRefills, startDay: 35 }), 54);
    expectDay(days, 27, { amountKg: 2, isEstimated: true });
  });

  test("flags weeks without a record right after the first refill", () => {
    const records = [...buildBagHistory({ ...dailyRefills, startDay: 31 }), buildRefill(1, 30)];
    expectDay(computeDays(records, 50), 15, { amountKg: 1, isEstimated: true });
  });

  test("measures low use that is logged repeatedly", () => {
    const days = computeDays(
      buildBagHistory(dailyRefills, { ...threeWeeklyRefills, startDay: 21 }),
      84,
    );
    expectDay(days, 70, { amountKg: 6, isEstimated: false });
  });
});

describe("computeDailyConsumption with a pause", () => {
  const records = [buildReading(0, 150), buildBoilerPause(2, 30), buildReading(32, 110)];

  test("reports a paused day as a measured 0", () => {
    expectDay(computeDays(records, 32), 15, { amountKg: 0, isEstimated: false });
  });

  test("distributes the fuel over the days on which the boiler ran", () => {
    expectDay(computeDays(records, 32), 31, { amountKg: 10, isEstimated: false });
  });

  test("reports a day of an open pause as a measured 0", () => {
    const days = computeDays([...READINGS, buildBoilerPause(7, null)], 20);
    expectDay(days, 15, { amountKg: 0, isEstimated: false });
  });

  test("does not count a hopper that is emptied within a pause", () => {
    const days = computeDays([...READINGS, buildBoilerPause(5, 30), buildReading(10, 0)], 20);
    expect(sumAmountsKg(days)).toBeCloseTo(50);
  });
});
