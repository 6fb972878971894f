import { describe, expect, test } from "vitest";
import {
  buildBoilerPause,
  buildDelivery,
  buildReading,
  buildRefill,
  buildServiceReminder,
  buildSettings,
  buildStorageCount,
  buildSupplier,
} from "../../test/builders.js";
import { findRecordError } from "./index.js";

describe("findRecordError", () => {
  test.each([
    ["settings", buildSettings()],
    ["a reading of 0", buildReading(0, 0)],
    ["a refill to the top", buildRefill(0, 15, { levelAfterKg: 150 })],
    ["a delivery of 100,000 kg", buildDelivery(0, 100_000)],
    ["a note of 500 characters", buildDelivery(0, 15, { note: "x".repeat(500) })],
    ["a supplier name with accents and an emoji", buildSupplier("Granulés 🌲")],
    ["a reminder due on a leap day", buildServiceReminder("2028-02-29")],
    ["a storage count of 0", buildStorageCount(0, 0)],
    ["an open pause", buildBoilerPause(0, null)],
  ])("accepts %s", (_, record) => {
    expect(findRecordError(record)).toBeNull();
  });

  test.each([
    ["amount", "0", buildRefill(0, 0)],
    ["amount", "over 100,000 kg", buildDelivery(0, 100_001)],
    ["amount", "a string", buildRefill(0, "15")],
    ["level", "negative", buildReading(0, -1)],
    ["level", "NaN", buildReading(0, NaN)],
    ["costMinor", "negative", buildDelivery(0, 15, { costMinor: -1 })],
    ["costMinor", "fractional", buildDelivery(0, 15, { costMinor: 19.99 })],
    ["currency", "lower case", buildDelivery(0, 15, { currency: "eur" })],
    ["note", "over 500 characters", buildDelivery(0, 15, { note: "x".repeat(501) })],
    ["name", "empty", buildSupplier("")],
    ["name", "over 60 characters", buildSupplier("x".repeat(61))],
    ["name", "text with NUL", buildSupplier("a\0b")],
    ["name", "text with an unpaired surrogate", buildSupplier("a\uD83C")],
    ["dueDate", "a nonexistent date", buildServiceReminder("2027-02-30")],
    ["at", "hour 24", buildReading(0, 90, { at: "2027-01-04T24:00:00.000Z" })],
    ["at", "month 13", buildReading(0, 90, { at: "2027-13-04T12:00:00.000Z" })],
    ["at", "not in UTC", buildReading(0, 90, { at: "2027-01-04T12:00:00.000+01:00" })],
    ["at", "unparsable", buildReading(0, 90, { at: "yesterday" })],
    ["changeId", "missing", buildReading(0, 90, { changeId: undefined })],
    ["id", "not the fixed id of settings", buildSettings({ id: "other" })],
    ["id", "the id of settings on another type", buildReading(0, 90, { id: "settings" })],
    ["type", "unknown", buildReading(0, 90, { type: "constructor" })],
    ["extra", "an unknown field", buildReading(0, 90, { extra: 1 })],
  ])("names %s when it is %s", (fieldName, _, record) => {
    expect(findRecordError(record)).toMatch(`"${fieldName}"`);
  });

  test("rejects fields that are nested under a __proto__ key", () => {
    const record = JSON.parse(
      `{"type":"reading","__proto__":${JSON.stringify(buildReading(0, 90))}}`,
    );
    expect(findRecordError(record)).toMatch('"__proto__"');
  });

  test.each([null, undefined, "text", 5])("rejects the non-object %s", (value) => {
    expect(findRecordError(value)).toEqual(expect.any(String));
  });
});
