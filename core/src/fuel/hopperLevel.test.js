import { describe, expect, test } from "vitest";
import { buildDataset, buildReading, buildRefill, getDayInstant } from "../../test/builders.js";
import { computeFuelStatus } from "./index.js";

const computeLevel = (records, dayIndex, settings) =>
  computeFuelStatus(buildDataset(records, settings), getDayInstant(dayIndex)).hopperLevelKg;

// 10 kg/day
const READINGS = [buildReading(0, 140), buildReading(5, 90)];

describe("hopperLevelKg", () => {
  test("subtracts what burned since the reading", () => {
    expect(computeLevel(READINGS, 13)).toBe(10);
  });

  test("ignores a later refill", () => {
    expect(computeLevel([...READINGS, buildRefill(14, 30)], 13)).toBe(10);
  });

  test("adds a refill to the level that was left, not to the reading", () => {
    expect(computeLevel([...READINGS, buildRefill(13, 30)], 13)).toBe(40);
  });

  test("clamps the level to 0", () => {
    expect(computeLevel(READINGS, 20)).toBe(0);
  });

  test("adds the whole refill to a hopper that ran empty", () => {
    expect(computeLevel([...READINGS, buildRefill(20, 30)], 20)).toBe(30);
  });

  test("discards the overflow of a refill", () => {
    expect(computeLevel([...READINGS, buildRefill(6, 100)], 7)).toBe(140);
  });

  test("clamps a reading to a capacity that was lowered later", () => {
    expect(computeLevel([buildReading(0, 140)], 0, { hopperCapacity: 100 })).toBe(100);
  });

  test("does not modify a reading above the capacity", () => {
    const reading = buildReading(0, 140);
    computeLevel([reading], 0, { hopperCapacity: 100 });
    expect(reading.level).toBe(140);
  });

  test("accepts a reading of 0", () => {
    expect(computeLevel([...READINGS, buildReading(6, 0)], 6)).toBe(0);
  });

  test("reaches a capacity of 39 kg from 15 kg with 1.6 bags", () => {
    const records = [buildReading(0, 15), buildRefill(1, 1.6 * 15)];
    expect(computeLevel(records, 1, { hopperCapacity: 39 })).toBe(39);
  });

  test("burns nothing without a burn rate", () => {
    expect(computeLevel([buildReading(0, 90), buildRefill(2, 30)], 10)).toBe(120);
  });

  test("treats a refill to the top as a reading", () => {
    expect(computeLevel([...READINGS, buildRefill(6, 15, { levelAfterKg: 150 })], 6)).toBe(150);
  });

  test("treats a refill without levelAfterKg as an ordinary refill", () => {
    const refill = buildRefill(6, 15, { levelAfterKg: undefined });
    expect(computeLevel([...READINGS, refill], 6)).toBe(95);
  });

  test("orders records with equal `at` by createdAt", () => {
    const reading = buildReading(1, 100, { createdAt: getDayInstant(2).toISOString() });
    expect(computeLevel([buildReading(0, 90), reading, buildRefill(1, 30)], 1)).toBe(100);
  });

  test("applies a refill after a reading with equal `at` and createdAt", () => {
    expect(computeLevel([buildRefill(0, 30), buildReading(0, 90)], 0)).toBe(120);
  });

  test("ignores deleted records", () => {
    expect(computeLevel([buildReading(0, 90), buildRefill(1, 30, { deleted: true })], 1)).toBe(90);
  });

  test("returns null before the first reading", () => {
    expect(computeLevel([buildRefill(-2, 30), ...READINGS], -1)).toBeNull();
  });
});
