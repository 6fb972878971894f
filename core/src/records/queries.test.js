import { describe, expect, test } from "vitest";
import { buildDelivery, buildRefill, buildSupplier, getDayDate } from "../../test/builders.js";
import {
  findLastSupplier,
  findNewest,
  findSupplierByName,
  sortNewestFirst,
  sumAmountsKg,
} from "./index.js";

describe("sortNewestFirst", () => {
  test.each([
    ["timeField", buildDelivery(9, 15, { date: getDayDate(1) }), buildDelivery(2, 15)],
    ["createdAt on one date", buildDelivery(1, 15), buildDelivery(2, 15, { date: getDayDate(1) })],
    ["id at equal createdAt", buildDelivery(1, 15, { id: "a" }), buildDelivery(1, 15, { id: "b" })],
  ])("orders by %s", (_, olderRecord, newerRecord) => {
    expect(sortNewestFirst([olderRecord, newerRecord], "date")).toEqual([newerRecord, olderRecord]);
  });

  test("does not modify its input", () => {
    const refills = [buildRefill(1, 15), buildRefill(2, 30)];
    sortNewestFirst(refills, "at");
    expect(refills.map((refill) => refill.amount)).toEqual([15, 30]);
  });
});

describe("findNewest", () => {
  test("returns the record with the latest timeField", () => {
    const refills = [buildRefill(1, 15), buildRefill(3, 45), buildRefill(2, 30)];
    expect(findNewest(refills, "at")).toBe(refills[1]);
  });

  test("returns null when every record is deleted", () => {
    expect(findNewest([buildRefill(1, 15, { deleted: true })], "at")).toBeNull();
  });
});

test("sumAmountsKg adds the amounts of the records", () => {
  expect(sumAmountsKg([buildRefill(1, 15), buildRefill(2, 22.5)])).toBe(37.5);
});

describe("findSupplierByName", () => {
  const supplier = buildSupplier("Farm shop");

  test("ignores letter case and white space", () => {
    expect(findSupplierByName([supplier], " FARM  shop ")).toBe(supplier);
  });

  test("matches a decomposed accent with a composed one", () => {
    const composedSupplier = buildSupplier("M\u00FCller");
    expect(findSupplierByName([composedSupplier], "Mu\u0308ller")).toBe(composedSupplier);
  });

  test("returns null for a deleted supplier", () => {
    expect(findSupplierByName([{ ...supplier, deleted: true }], "Farm shop")).toBeNull();
  });
});

describe("findLastSupplier", () => {
  const depot = buildSupplier("Depot");
  const sawmill = buildSupplier("Sawmill");
  const deliveries = [
    buildDelivery(2, 15, { supplierId: sawmill.id }),
    buildDelivery(1, 15, { supplierId: depot.id }),
    buildDelivery(3, 15),
  ];

  test("returns the supplier of the latest delivery that has one", () => {
    expect(findLastSupplier({ deliveries, suppliers: [depot, sawmill] })).toBe(sawmill);
  });

  test.each(["archived", "deleted"])("skips a supplier that is %s", (fieldName) => {
    const suppliers = [depot, { ...sawmill, [fieldName]: true }];
    expect(findLastSupplier({ deliveries, suppliers })).toBe(depot);
  });

  test("returns null without a delivery", () => {
    expect(findLastSupplier({ deliveries: [], suppliers: [depot] })).toBeNull();
  });
});
