import { expect, test } from "vitest";
import { buildReading, buildRefill, buildSettings } from "../../test/builders.js";
import { createDataset, excludeDeleted, listRecords } from "./index.js";

const settings = buildSettings();
const reading = buildReading(0, 90);
const deletedRefill = buildRefill(1, 15, { deleted: true });

test("createDataset groups records by type", () => {
  const expected = { settings, readings: [reading], refills: [deletedRefill], deliveries: [] };
  expect(createDataset([deletedRefill, reading, settings])).toMatchObject(expected);
});

test("createDataset has null settings before setup", () => {
  expect(createDataset([]).settings).toBeNull();
});

test("listRecords returns every record, settings first", () => {
  const dataset = createDataset([deletedRefill, reading, settings]);
  expect(listRecords(dataset)).toEqual([settings, reading, deletedRefill]);
});

test("listRecords omits null settings", () => {
  expect(listRecords(createDataset([reading]))).toEqual([reading]);
});

test("excludeDeleted drops soft-deleted records", () => {
  expect(excludeDeleted([reading, deletedRefill])).toEqual([reading]);
});
