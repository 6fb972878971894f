import {
  buildBoilerPause,
  buildDelivery,
  buildReading,
  buildRefill,
  buildServiceReminder,
  buildSettings,
  buildStorageCount,
  buildSupplier,
} from "@hopperwise/core/test/builders.js";
import { RECORD_TYPES } from "@hopperwise/core";
import { hasReadableShape } from "./recordShape.js";

const RECORDS = [
  buildSettings(),
  buildReading(0, 0),
  buildRefill(0, 15, { levelAfterKg: 150 }),
  buildDelivery(0, 975, { date: "2028-02-29" }),
  buildSupplier("Pellet depot"),
  buildServiceReminder("2027-08-31", { repeatMonths: 12, lastDoneAt: "2026-08-31" }),
  buildStorageCount(0, 300),
  buildBoilerPause(0, 3),
];

// These are only compared or tested for truthiness, so no value of theirs breaks a calculation.
const UNCHECKED_FIELDS = ["id", "householdId", "createdBy", "deleted", "supplierId", "archived"];

test.each(RECORD_TYPES)("hasReadableShape accepts a valid %s", (type) => {
  expect(hasReadableShape(RECORDS.find((record) => record.type === type))).toBe(true);
});

test.each(RECORDS)("hasReadableShape refuses a $type with a field of the wrong type", (record) => {
  const acceptedFields = Object.keys(record)
    .filter((field) => !UNCHECKED_FIELDS.includes(field))
    .filter((field) => hasReadableShape({ ...record, [field]: {} }));

  expect(acceptedFields).toEqual([]);
});

test.each([
  { date: "2027-02-29" },
  { date: "2027-13-01" },
  { date: "0027-01-04" },
  { updatedAt: "2027-01-04T25:00:00.000Z" },
  { amount: -975 },
  { currency: "€" },
])("hasReadableShape refuses a delivery with %j", (fields) => {
  expect(hasReadableShape(buildDelivery(0, 975, fields))).toBe(false);
});
