import { describe, expect, test } from "vitest";
import {
  buildBoilerPause,
  buildDataset,
  buildDelivery,
  buildReading,
  buildRefill,
  getDayDate,
  getDayInstant,
} from "../../test/builders.js";
import { convertToKg } from "../units/index.js";
import { computeTrends } from "./computeTrends.js";

/** Returns a daily refill to the top with `amountKg`, for both bounds and the days between. */
function buildDailyRefills(firstDayIndex, lastDayIndex, amountKg) {
  return Array.from({ length: lastDayIndex - firstDayIndex + 1 }, (_, offset) =>
    buildRefill(firstDayIndex + offset, amountKg, { levelAfterKg: 150 }),
  );
}

function runTrends(records, range = "30d", settings = {}) {
  return computeTrends(buildDataset(records, settings), getDayInstant(0), range);
}

describe("computeTrends consumption", () => {
  test("returns empty series after setup", () => {
    expect(runTrends([buildReading(0, 90)])).toMatchObject({
      dailyConsumption: [],
      burnRates: [],
      totalBurnedKg: 0,
      lastYearChangePercent: null,
      priceSeries: [],
    });
  });

  test.each([
    ["30d", "2026-12-06"],
    ["90d", "2026-10-07"],
    ["season", "2026-09-01"],
  ])("starts the %s range on %s", (range, startDate) => {
    const { dailyConsumption } = runTrends(buildDailyRefills(-200, 0, 10), range);
    expect(dailyConsumption[0].date).toBe(startDate);
  });

  test("sums the fuel burned from the start of the range until now", () => {
    expect(runTrends(buildDailyRefills(-60, 0, 10)).totalBurnedKg).toBeCloseTo(295);
  });
});

describe("computeTrends burn rate", () => {
  test("averages 7 days, including those before the range", () => {
    const records = [...buildDailyRefills(-60, -32, 10), ...buildDailyRefills(-31, 0, 20)];
    expect(runTrends(records).burnRates[0].rateKgPerDay).toBeCloseTo(15);
  });

  test("excludes the partial first day and today", () => {
    const { burnRates } = runTrends(buildDailyRefills(-4, 0, 10));
    expect(burnRates.map((point) => point.rateKgPerDay)).toEqual([10, 10, 10]);
  });

  test("ends with the last recorded day", () => {
    expect(runTrends(buildDailyRefills(-60, -20, 30)).burnRates.at(-1)).toEqual({
      date: getDayDate(-20),
      rateKgPerDay: 30,
    });
  });
});

describe("computeTrends comparison with last year", () => {
  const lastYearRefills = buildDailyRefills(-420, -350, 20);

  test("gives the percent change over the same dates", () => {
    const records = [...lastYearRefills, ...buildDailyRefills(-60, 0, 15)];
    expect(runTrends(records).lastYearChangePercent).toBeCloseTo(-25);
  });

  test("excludes the days since the last record from both years", () => {
    const records = [...lastYearRefills, ...buildDailyRefills(-60, -7, 40)];
    expect(runTrends(records).lastYearChangePercent).toBeCloseTo(100);
  });

  test("is null when the records begin within last year's period", () => {
    expect(runTrends(buildDailyRefills(-380, 0, 20)).lastYearChangePercent).toBeNull();
  });

  test("is null when last year's period is a logging gap", () => {
    const records = [...buildDailyRefills(-450, -400, 20), ...buildDailyRefills(-350, 0, 20)];
    expect(runTrends(records).lastYearChangePercent).toBeNull();
  });

  test("is null when the boiler was off last year", () => {
    const records = [
      ...buildDailyRefills(-450, -400, 20),
      buildBoilerPause(-399.9, -350.1),
      ...buildDailyRefills(-350, 0, 20),
    ];
    expect(runTrends(records).lastYearChangePercent).toBeNull();
  });
});

describe("computeTrends costs", () => {
  const deliveries = [
    buildDelivery(-10, 1000, { costMinor: 30_000, currency: "USD" }),
    buildDelivery(-200, 500, { costMinor: 14_000, currency: "USD" }),
    buildDelivery(-100, 1000, { costMinor: 40_000, currency: "CAD" }),
    buildDelivery(-5, 150, { costMinor: 0, currency: "EUR" }),
    buildDelivery(-2, 150, { costMinor: 9000, currency: "USD", deleted: true }),
  ];

  test("totals this season's deliveries per currency", () => {
    expect(runTrends(deliveries).seasonSpend.totals).toEqual([
      { currency: "CAD", costMinor: 40_000 },
      { currency: "USD", costMinor: 30_000 },
    ]);
  });

  test("counts this season's deliveries, free ones included", () => {
    expect(runTrends(deliveries).seasonSpend.deliveryCount).toBe(3);
  });

  test("lists the prices above 0 per currency, the last used currency first", () => {
    expect(runTrends(deliveries).priceSeries).toMatchObject([
      { currency: "USD", points: [{ pricePerTonMinor: 28_000 }, { pricePerTonMinor: 30_000 }] },
      { currency: "CAD", points: [{ pricePerTonMinor: 40_000 }] },
    ]);
  });

  test("prices a short ton and a bag in lb mode", () => {
    const delivery = buildDelivery(0, convertToKg(2000, "lb"), { costMinor: 30_000 });
    const settings = { unit: "lb", bagSize: convertToKg(40, "lb") };
    expect(runTrends([delivery], "30d", settings).priceSeries[0].points).toMatchObject([
      { pricePerTonMinor: expect.closeTo(30_000), pricePerBagMinor: expect.closeTo(600) },
    ]);
  });
});
