import { describe, expect, test } from "vitest";
import {
  buildDataset,
  buildReading,
  buildRefill,
  buildStorageCount,
  getDayInstant,
} from "../../test/builders.js";
import { buildRefillSeries } from "../../test/fuelHistories.js";
import { previewRefill } from "./index.js";

const READING = buildReading(0, 90);

function computePreview(records, dayIndex, draft, settings) {
  return previewRefill(buildDataset(records, settings), { at: getDayInstant(dayIndex), ...draft });
}

describe("previewRefill", () => {
  test("moves the amount from the storage to the hopper", () => {
    expect(computePreview([READING], 1, { amountKg: 30 })).toEqual({
      percentBefore: 60,
      percentAfter: 80,
      overflowKg: 0,
      storageBeforeKg: 1000,
      storageAfterKg: 970,
    });
  });

  test("starts a backdated refill from the level at its time", () => {
    const records = [READING, buildReading(2, 30)];
    expect(computePreview(records, 1, { amountKg: 15 }).percentBefore).toBe(60);
  });

  test("excludes the saved version of an edited refill", () => {
    const refill = buildRefill(1, 45);
    const preview = computePreview([READING, refill], 1, { id: refill.id, amountKg: 30 });
    expect(preview).toEqual(computePreview([READING], 1, { amountKg: 30 }));
  });

  test("does not change the storage for a refill before the latest count", () => {
    const records = [READING, buildStorageCount(2, 300)];
    expect(computePreview(records, 1, { amountKg: 30 }).storageAfterKg).toBe(300);
  });

  test.each([15, 90])("gives a full hopper without overflow for %d kg to the top", (amountKg) => {
    const preview = computePreview([READING], 1, { amountKg, isFilledToTop: true });
    expect(preview).toMatchObject({ percentAfter: 100, overflowKg: 0 });
  });
});

describe("previewRefill overflowKg", () => {
  const bagHistory = [READING, ...buildRefillSeries({ startDay: 1, count: 10, amountKg: 30 })];

  test("is the amount above the capacity", () => {
    expect(computePreview([READING], 1, { amountKg: 75 }).overflowKg).toBe(15);
  });

  test("is 0 when 1.6 bags raise 15 kg to a capacity of 39 kg", () => {
    const settings = { hopperCapacity: 39 };
    const preview = computePreview([buildReading(0, 15)], 1, { amountKg: 1.6 * 15 }, settings);
    expect(preview.overflowKg).toBe(0);
  });

  test("is 0 for the usual refill of an owner who logs only bags", () => {
    expect(computePreview(bagHistory, 11, { amountKg: 30 }).overflowKg).toBe(0);
  });

  test("is above 0 for an oversized refill of an owner who logs only bags", () => {
    expect(computePreview(bagHistory, 11, { amountKg: 150 }).overflowKg).toBe(60);
  });
});
