import { describe, expect, test } from "vitest";
import { buildDataset, buildReading, buildRefill, getDayInstant } from "../../test/builders.js";
import { buildRefillSeries, buildSteadyHistory } from "../../test/fuelHistories.js";
import { convertToKg } from "../units/index.js";
import { computeFuelStatus } from "./index.js";

const ONE_MINUTE_DAYS = 1 / 1440;
// 6 kg/day
const READINGS = [buildReading(0, 150), buildReading(5, 120)];

const computeStatus = (records, dayIndex) =>
  computeFuelStatus(buildDataset(records), getDayInstant(dayIndex));
const computeRate = (records, dayIndex) => computeStatus(records, dayIndex).burnRateKgPerDay;

describe("burn rate from readings", () => {
  test("is the fall in level per day", () => {
    const expected = { burnRateKgPerDay: 6, burnRateSource: "readings" };
    expect(computeStatus(READINGS, 5)).toMatchObject(expected);
  });

  test.each(["kg", "lb"])("gives 20 hopper days one minute after the reading, in %s", (unit) => {
    const records = [
      buildReading(0, convertToKg(150, unit)),
      buildReading(5, convertToKg(120, unit)),
    ];
    expect(computeStatus(records, 5 + ONE_MINUTE_DAYS).hopperDaysLeft).toBe(20);
  });

  test("excludes a refill after the latest reading", () => {
    expect(computeRate([...READINGS, buildRefill(6, 30)], 6)).toBe(6);
  });

  test("is retained during a gap in logging", () => {
    const expected = { burnRateKgPerDay: 6, hopperLevelKg: 0, hopperAlert: "now" };
    expect(computeStatus(READINGS, 40)).toMatchObject(expected);
  });

  test("follows an edited reading", () => {
    expect(computeRate([READINGS[0], { ...READINGS[1], level: 100 }], 5)).toBe(10);
  });

  test("counts a refill to the top as a reading", () => {
    const topRefill = buildRefill(5, 45, { levelAfterKg: 150 });
    expect(computeRate([buildReading(0, 150), buildRefill(2, 30), topRefill], 5)).toBe(15);
  });

  test("prorates a span that crosses the start of the window", () => {
    const records = [buildReading(0, 150), buildReading(10, 50), buildReading(20, 20)];
    expect(computeRate(records, 20)).toBeCloseTo((4 * 10 + 30) / 14);
  });

  test("drops a span that ends before the window", () => {
    const records = [buildReading(0, 150), buildReading(4, 70), buildReading(18, 0)];
    expect(computeRate(records, 18)).toBe(5);
  });

  test("is null when readings span fewer than 3 days", () => {
    expect(computeRate([buildReading(0, 150), buildReading(2.99, 120)], 3)).toBeNull();
  });

  test("is 0, without days left, when the level rises slightly", () => {
    const expected = { burnRateKgPerDay: 0, hopperDaysLeft: null, totalDaysLeft: null };
    expect(computeStatus([buildReading(0, 100), buildReading(5, 110)], 5)).toMatchObject(expected);
  });
});

describe("a level that rises by over 10% of capacity without a refill", () => {
  const records = [buildReading(0, 100), buildReading(4, 60), buildReading(6, 120)];

  test("is excluded from the burn rate", () => {
    expect(computeRate(records, 6)).toBe(10);
  });

  test("sets isRefillMissing", () => {
    expect(computeStatus(records, 6).isRefillMissing).toBe(true);
  });

  test("clears isRefillMissing when the refill is logged", () => {
    expect(computeStatus([...records, buildRefill(5, 75)], 6).isRefillMissing).toBe(false);
  });

  test("retains the previous rate while other spans cover under 3 days", () => {
    expect(computeRate([...READINGS, buildReading(19, 150), buildReading(20, 100)], 20)).toBe(6);
  });
});

describe("a refill that is logged after the reading that includes it", () => {
  // 20 kg/day, if 120 kg were added before the last reading.
  const readings = [buildReading(0, 150), buildReading(5, 50), buildReading(7, 130)];
  const records = [...readings, buildRefill(7 + ONE_MINUTE_DAYS, 120)];

  test("clears isRefillMissing", () => {
    expect(computeStatus(records, 8).isRefillMissing).toBe(false);
  });

  test("does not count as burned in the next span", () => {
    expect(computeRate([...records, buildReading(10, 70)], 10)).toBe(20);
  });

  test.each([
    ["is logged a day later", [...readings, buildRefill(8, 120)]],
    ["does not explain the rise", [...readings, buildRefill(7 + ONE_MINUTE_DAYS, 45)]],
    [
      "fits on top of the reading",
      [buildReading(5, 50), buildReading(7, 90), buildRefill(7 + ONE_MINUTE_DAYS, 60)],
    ],
  ])("is not assumed for a refill that %s", (_, otherRecords) => {
    expect(computeStatus(otherRecords, 8).isRefillMissing).toBe(true);
  });
});

describe("an idle summer", () => {
  // Day 117 is 1 May and day 270 is 1 October.
  const records = [
    buildReading(112, 120),
    buildReading(117, 80),
    buildRefill(270, 70, { levelAfterKg: 150 }),
  ];

  test("retains the spring rate", () => {
    expect(computeRate(records, 270)).toBe(8);
  });

  test("does not lower the first autumn rate", () => {
    expect(computeRate([...records, buildReading(273, 90)], 273)).toBe(20);
  });
});

describe("burn rate from refills", () => {
  const buildDailyRefills = (count) => buildRefillSeries({ startDay: 10, count, amountKg: 30 });

  test("applies when the latest refill is over 14 days newer than the latest reading", () => {
    const expected = { burnRateKgPerDay: 30, burnRateSource: "refills" };
    expect(computeStatus([...READINGS, ...buildDailyRefills(31)], 40)).toMatchObject(expected);
  });

  test("does not apply at exactly 14 days", () => {
    expect(computeRate([...READINGS, ...buildDailyRefills(10)], 19)).toBe(6);
  });

  test("needs an earlier rate from readings", () => {
    expect(computeRate([buildReading(0, 150), ...buildDailyRefills(31)], 40)).toBeNull();
  });

  test("needs refills that cover 3 days", () => {
    expect(computeRate([...READINGS, buildRefill(30, 30), buildRefill(32, 30)], 32)).toBe(6);
  });

  test("counts each refill as burned by the time of the next", () => {
    expect(computeRate([...READINGS, buildRefill(30, 60), buildRefill(34, 15)], 34)).toBe(15);
  });

  test("treats bags logged minutes apart as one refill", () => {
    const refills = [20, 41].flatMap((startDay) =>
      buildRefillSeries({ startDay, count: 7, intervalDays: ONE_MINUTE_DAYS, amountKg: 15 }),
    );
    expect(computeRate([...READINGS, ...refills], 42)).toBeCloseTo(5);
  });

  test("is retained over an idle summer", () => {
    expect(computeRate([...READINGS, ...buildDailyRefills(31), buildRefill(270, 30)], 270)).toBe(
      30,
    );
  });
});

describe("a reading after months of refills", () => {
  const buildHistory = (earlyKg, lateKg) => [
    buildReading(0, 150),
    ...buildRefillSeries({ startDay: 0.5, count: 40, amountKg: earlyKg }),
    ...buildRefillSeries({ startDay: 40.5, count: 40, amountKg: lateKg }),
    buildReading(80, 150),
  ];

  test("takes the rate of the latest refills when use has risen", () => {
    expect(computeRate(buildHistory(10, 30), 80)).toBeCloseTo(30);
  });

  test("keeps the average of the span when the latest refills are smaller", () => {
    expect(computeRate(buildHistory(30, 10), 80)).toBeCloseTo(20);
  });
});

describe("a history of over MAX_HISTORY_DAYS", () => {
  test("takes its rate from the latest readings", () => {
    const records = [
      ...buildSteadyHistory({ endDay: 1500, dayCount: 1500, kgPerDay: 10 }),
      ...buildSteadyHistory({ endDay: 1507, dayCount: 7, kgPerDay: 20 }),
    ];
    expect(computeRate(records, 1507)).toBe(15);
  });

  test("keeps a rate from refills when all readings are older", () => {
    const refills = buildRefillSeries({ startDay: 10, count: 1500, amountKg: 30 });
    expect(computeRate([...READINGS, ...refills], 1510)).toBe(30);
  });

  test("keeps an old rate when the recent readings give none", () => {
    const readings = Array.from({ length: 30 }, (_, index) => buildReading(1500 + index / 24, 90));
    expect(computeRate([...READINGS, ...readings], 1502)).toBe(6);
  });
});
