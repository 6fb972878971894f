import { describe, expect, test } from "vitest";
import {
  buildDataset,
  buildDelivery,
  buildReading,
  buildRefill,
  buildStorageCount,
  buildSupplier,
} from "../../test/builders.js";
import { computeFuelStatus, computeStorageKg } from "../fuel/index.js";
import { MAX_RECORD_COUNT } from "../records/index.js";
import { applyDrafts, NOW, planTextImport } from "./test/importSupport.js";

const DELIVERY_ROW = "delivery,2025-10-01,900,350,Mill";
const REFILL_ROW = "refill,2025-10-02,30";
const buildCsv = (...rows) => ["Type,Date,kg,Cost,Supplier", ...rows].join("\n");
const CSV = buildCsv(DELIVERY_ROW, REFILL_ROW, "reading,2025-10-03,80");

const importText = (dataset, text, options) =>
  applyDrafts(dataset, planTextImport(dataset, text, options).drafts);

describe("duplicates", () => {
  test("a second import of a file adds nothing", () => {
    const plan = planTextImport(importText(buildDataset(), CSV), CSV);
    expect(plan).toMatchObject({ drafts: [], newCount: 0, duplicateCount: 3 });
  });

  test("two identical rows are two records", () => {
    expect(importText(buildDataset(), buildCsv(REFILL_ROW, REFILL_ROW)).refills).toHaveLength(2);
  });

  test("a stored record matches only one of two identical rows", () => {
    const plan = planTextImport(importText(buildDataset(), CSV), buildCsv(REFILL_ROW, REFILL_ROW));
    expect(plan).toMatchObject({ newCount: 1, duplicateCount: 1 });
  });

  test("a file imports again after an undo", () => {
    const { drafts } = planTextImport(buildDataset(), CSV);
    const deletedDrafts = drafts.map((draft) => ({ ...draft, deleted: true }));
    const plan = planTextImport(applyDrafts(buildDataset(), deletedDrafts), CSV);
    expect(plan).toMatchObject({ newCount: 3, newSupplierCount: 1, storageAfterKg: 1000 });
  });

  test("a row without a time matches a refill at any time of that day", () => {
    const dataset = buildDataset([buildRefill(0.25, 30)]);
    expect(planTextImport(dataset, buildCsv("refill,2027-01-04,30")).duplicateCount).toBe(1);
  });

  test("a refill at another time of the same day is new", () => {
    const dataset = buildDataset([buildRefill(0, 30)]);
    expect(planTextImport(dataset, buildCsv("refill,2027-01-04 18:00,30")).newCount).toBe(1);
  });

  test("a delivery with another cost is new", () => {
    const text = buildCsv(DELIVERY_ROW.replace("350", "360"));
    expect(planTextImport(importText(buildDataset(), CSV), text).newCount).toBe(1);
  });

  test("a delivery matches one that was logged without a cost", () => {
    const dataset = importText(buildDataset(), buildCsv("delivery,2025-10-01,900"));
    expect(planTextImport(dataset, buildCsv(DELIVERY_ROW)).duplicateCount).toBe(1);
  });

  test("a delivery still matches after the default currency changed", () => {
    const dataset = importText(buildDataset(), CSV);
    expect(planTextImport(dataset, CSV, { currency: "CHF" }).drafts).toEqual([]);
  });

  test("a delivery still matches after its supplier was renamed", () => {
    const dataset = importText(buildDataset(), CSV);
    dataset.suppliers[0].name = "Sawmill";
    expect(planTextImport(dataset, CSV).drafts).toEqual([]);
  });
});

describe("suppliers", () => {
  test("an existing supplier is reused", () => {
    const supplier = buildSupplier("MILL", { archived: true });
    expect(importText(buildDataset([supplier]), CSV)).toMatchObject({
      suppliers: [supplier],
      deliveries: [{ supplierId: supplier.id }],
    });
  });

  test("a new supplier is created once", () => {
    const dataset = importText(buildDataset(), buildCsv(DELIVERY_ROW, DELIVERY_ROW));
    expect(dataset.suppliers).toMatchObject([
      { id: dataset.deliveries[1].supplierId, name: "Mill" },
    ]);
  });
});

describe("storage", () => {
  test("stays as it is by default", () => {
    expect(computeStorageKg(importText(buildDataset(), CSV))).toBe(1000);
  });

  test("stays as it is with a delivery of today", () => {
    const dataset = importText(buildDataset(), buildCsv("delivery,2027-01-20,900"));
    expect(computeStorageKg(dataset)).toBe(1000);
  });

  test("follows the imported rows if keepStorage is false", () => {
    const plan = planTextImport(buildDataset(), CSV, { keepStorage: false });
    expect(plan).toMatchObject({ storageBeforeKg: 1000, storageAfterKg: 1870 });
  });

  test("refills imported into empty storage do not reduce the next delivery", () => {
    const dataset = importText(buildDataset([], { startingInventoryKg: 0 }), buildCsv(REFILL_ROW));
    expect(computeStorageKg({ ...dataset, deliveries: [buildDelivery(20, 900)] })).toBe(900);
  });

  test("needs no count if an existing count is later than every row", () => {
    expect(importText(buildDataset([buildStorageCount(0, 300)]), CSV).storageCounts).toHaveLength(
      1,
    );
  });

  test("refuses to keep more storage than a count can hold", () => {
    const plan = planTextImport(buildDataset([buildDelivery(0, 100_000)]), CSV);
    expect(plan).toMatchObject({ drafts: [], error: { code: "storageTooLarge" } });
  });
});

test.each([
  [["reading,2027-01-20,50", "refill,2027-01-20,30"], 80],
  [["refill,2027-01-20,30", "reading,2027-01-20,50"], 50],
  [["refill,2027-01-20,30", "reading,2027-01-20,50", "reading,2027-01-19,60"], 80],
])("simultaneous rows %j apply in the file's order", (rows, expectedLevelKg) => {
  const dataset = importText(buildDataset(), buildCsv(...rows));
  expect(computeFuelStatus(dataset, NOW).hopperLevelKg).toBe(expectedLevelKg);
});

test.each([
  [2, null],
  [1, { code: "recordLimit" }],
])("a refill and its count with %i records left give the error %j", (remainingCount, error) => {
  const readings = Array(MAX_RECORD_COUNT - 1 - remainingCount).fill(buildReading(0, 90));
  expect(planTextImport(buildDataset(readings), buildCsv(REFILL_ROW)).error).toEqual(error);
});
