import { describe, expect, test } from "vitest";
import { buildDelivery, getDayDate } from "../../test/builders.js";
import { findLastPricedDelivery } from "./prices.js";

describe("findLastPricedDelivery", () => {
  const sawmillDelivery = buildDelivery(1, 900, { costMinor: 36_000, supplierId: "sawmill" });
  const depotDelivery = buildDelivery(2, 900, { costMinor: 38_000, supplierId: "depot" });
  const deliveries = [depotDelivery, sawmillDelivery];

  test("returns the latest delivery of any supplier", () => {
    expect(findLastPricedDelivery(deliveries)).toBe(depotDelivery);
  });

  test("returns the latest delivery of supplierId", () => {
    expect(findLastPricedDelivery(deliveries, "sawmill")).toBe(sawmillDelivery);
  });

  test("orders deliveries of one date by createdAt", () => {
    const laterDelivery = buildDelivery(3, 15, { costMinor: 700, date: getDayDate(2) });
    expect(findLastPricedDelivery([laterDelivery, ...deliveries])).toBe(laterDelivery);
  });

  test.each([
    ["free", { costMinor: 0 }],
    ["deleted", { deleted: true }],
  ])("returns null when the only delivery is %s", (_, overrides) => {
    expect(findLastPricedDelivery([{ ...depotDelivery, ...overrides }])).toBeNull();
  });
});
