import { describe, expect, test } from "vitest";
import {
  buildDataset,
  buildDelivery,
  buildRefill,
  buildStorageCount,
  getDayInstant,
} from "../../test/builders.js";
import { buildRefillSeries } from "../../test/fuelHistories.js";
import { MAX_AMOUNT_KG } from "../records/index.js";
import { convertToKg } from "../units/index.js";
import { computeRefillLimitKg, computeStorageKg } from "./index.js";

const BAG_KG = convertToKg(40, "lb");

const computeStorage = (records, startingInventoryKg = 0) =>
  computeStorageKg(buildDataset(records, { startingInventoryKg }));
const computeLimit = (records, refill) =>
  computeRefillLimitKg(buildDataset(records, { startingInventoryKg: 0 }), refill);
const getTimestamp = (dayIndex) => getDayInstant(dayIndex).toISOString();
const buildPalletHistory = (usedBagCount) => [
  buildDelivery(0, 150 * BAG_KG),
  ...buildRefillSeries({ startDay: 1, count: usedBagCount, amountKg: BAG_KG }),
];

describe("computeStorageKg", () => {
  test("adds deliveries to the starting inventory and subtracts refills, whatever their dates", () => {
    expect(computeStorage([buildRefill(-9, 130), buildDelivery(-5, 975)], 100)).toBe(945);
  });

  test("never returns less than 0", () => {
    expect(computeStorage([buildRefill(1, 30)], 10)).toBe(0);
  });

  test("ignores deleted records", () => {
    const records = [buildRefill(1, 30), buildDelivery(2, 975), buildStorageCount(3, 5)];
    const deletedRecords = records.map((record) => ({ ...record, deleted: true }));
    expect(computeStorage(deletedRecords, 100)).toBe(100);
  });

  test("returns exactly 0 after 150 bags of 40 lb are used one at a time", () => {
    expect(computeStorage(buildPalletHistory(150))).toBe(0);
  });

  test("returns the difference to storage when a refill is lowered", () => {
    expect(computeStorage([{ ...buildRefill(1, 30), amount: 20 }], 30)).toBe(10);
  });

  test("returns 0 after a count of 0", () => {
    expect(computeStorage([buildStorageCount(1, 0)], 1700)).toBe(0);
  });

  test("applies later records to the latest count", () => {
    const counts = [buildStorageCount(5, 300), buildStorageCount(2, 900)];
    expect(computeStorage([...counts, buildRefill(6, 30), buildDelivery(7, 100)])).toBe(370);
  });

  test("ignores a forgotten refill dated before the count", () => {
    const refill = buildRefill(4, 30, { createdAt: getTimestamp(5.1) });
    expect(computeStorage([buildStorageCount(5, 300), refill])).toBe(300);
  });

  test.each([
    ["ignores", "before", 4.9, 300],
    ["adds", "after", 5.1, 400],
  ])("%s a delivery on the count's date created %s it", (_verb, _order, createdDay, expectedKg) => {
    const delivery = buildDelivery(5, 100, { createdAt: getTimestamp(createdDay) });
    expect(computeStorage([buildStorageCount(5, 300), delivery])).toBe(expectedKg);
  });
});

describe("computeRefillLimitKg", () => {
  test("limits a new refill to the storage", () => {
    expect(computeLimit([buildDelivery(0, 10)], { at: getTimestamp(1) })).toBeCloseTo(10);
  });

  test("accepts the last of 150 bags of 40 lb", () => {
    const limitKg = computeLimit(buildPalletHistory(149), { at: getTimestamp(150) });
    expect(limitKg).toBeGreaterThanOrEqual(BAG_KG);
  });

  test("adds an edited refill's own amount to the storage", () => {
    const refill = buildRefill(1, 30);
    expect(computeLimit([buildDelivery(0, 40), refill], refill)).toBeCloseTo(40);
  });

  test("accepts an edit that does not raise the amount when storage is 0", () => {
    const refill = buildRefill(1, 30);
    expect(computeLimit([refill], refill)).toBeCloseTo(30);
  });

  test("does not limit a refill dated before the latest count", () => {
    expect(computeLimit([buildStorageCount(5, 0)], { at: getTimestamp(4) })).toBe(MAX_AMOUNT_KG);
  });

  test("limits a new refill at the instant of the count", () => {
    expect(computeLimit([buildStorageCount(5, 20)], { at: getDayInstant(5) })).toBeCloseTo(20);
  });

  test("does not add the amount of a refill that is moved from before the count to after it", () => {
    const refill = buildRefill(4, 30);
    const movedRefill = { id: refill.id, at: getTimestamp(6) };
    expect(computeLimit([refill, buildStorageCount(5, 100)], movedRefill)).toBeCloseTo(100);
  });
});
