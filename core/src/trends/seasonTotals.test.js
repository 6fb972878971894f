import { expect, test } from "vitest";
import { buildDataset, buildDelivery, buildReading, getDayInstant } from "../../test/builders.js";
import { listPastSeasons } from "./seasonTotals.js";

const listSeasons = (records) => listPastSeasons(buildDataset(records), getDayInstant(0));

test("listPastSeasons is empty during the first season", () => {
  expect(listSeasons([buildDelivery(-10, 975)])).toEqual([]);
});

test("listPastSeasons sums a season's consumption", () => {
  const seasons = listSeasons([buildReading(-365, 150), buildReading(-355, 0)]);

  expect(seasons).toMatchObject([{ startDate: "2025-09-01", burnedKg: expect.closeTo(150) }]);
});

test("listPastSeasons sums a season's costs", () => {
  const price = { costMinor: 38_000, currency: "EUR" };

  const seasons = listSeasons([buildDelivery(-365, 975, price), buildDelivery(-300, 975, price)]);

  expect(seasons).toMatchObject([{ deliveryCount: 2, totals: [{ costMinor: 76_000 }] }]);
});

test("listPastSeasons omits a season without records", () => {
  const seasons = listSeasons([buildDelivery(-3 * 365, 975), buildDelivery(-365, 975)]);

  expect(seasons.map(({ startDate }) => startDate)).toEqual(["2025-09-01", "2023-09-01"]);
});
