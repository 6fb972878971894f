import { describe, expect, test } from "vitest";
import {
  buildBoilerPause,
  buildDataset,
  buildDelivery,
  buildReading,
  buildRefill,
  buildStorageCount,
  getDayInstant,
} from "../../test/builders.js";
import { buildRefillSeries, buildSteadyHistory } from "../../test/fuelHistories.js";
import { computeFuelStatus } from "./index.js";

// 10 kg/day
const READINGS = [buildReading(0, 150), buildReading(5, 100)];

const computeStatus = (records, dayIndex, settings) =>
  computeFuelStatus(buildDataset(records, settings), getDayInstant(dayIndex));

describe("computeFuelStatus", () => {
  test("returns the level and the total, but no estimates, after setup", () => {
    expect(computeStatus([buildReading(0, 90)], 0)).toEqual({
      hopperLevelKg: 90,
      hopperPercent: 60,
      storageKg: 1000,
      totalKg: 1090,
      burnRateKgPerDay: null,
      burnRateSource: null,
      hopperDaysLeft: null,
      totalDaysLeft: null,
      hopperAlert: "ok",
      inventoryAlert: "ok",
      inventoryAlertSource: null,
      inventoryAlertDaysLeft: null,
      forecastDaysLeft: null,
      lastReadingAt: getDayInstant(0),
      isPaused: false,
      isLevelStale: false,
      hasRefillAfterReading: false,
      isRefillMissing: false,
      unloggedKg: 0,
    });
  });

  test("returns no level and no hopper alert without a reading", () => {
    const expected = { hopperLevelKg: null, hopperPercent: null, hopperAlert: "ok", totalKg: 1000 };
    expect(computeStatus([], 0)).toMatchObject(expected);
  });

  test("rounds days left down", () => {
    expect(computeStatus(READINGS, 5.1)).toMatchObject({ hopperDaysLeft: 9, totalDaysLeft: 109 });
  });

  test("includes a record that is a minute newer than now", () => {
    const records = [buildReading(0, 90), buildRefill(1 + 1 / 1440, 30)];
    expect(computeStatus(records, 1).hopperLevelKg).toBe(120);
  });

  test("ignores a reading that is days newer than now", () => {
    expect(computeStatus([...READINGS, buildReading(400, 150)], 6).hopperLevelKg).toBe(90);
  });

  test.each([
    [6.9, false],
    [7, true],
  ])("%d days after the reading, isLevelStale is %s", (ageDays, expected) => {
    expect(computeStatus(READINGS, 5 + ageDays).isLevelStale).toBe(expected);
  });
});

describe("hopperAlert", () => {
  test.each([
    ["ok", "3 days left", 12],
    ["soon", "2 days left", 12.1],
    ["now", "10% of capacity", 13.5],
  ])("is %s at %s", (expected, _, dayIndex) => {
    expect(computeStatus(READINGS, dayIndex).hopperAlert).toBe(expected);
  });

  test("is now at a low level even without a burn rate", () => {
    expect(computeStatus([buildReading(0, 15)], 0).hopperAlert).toBe("now");
  });
});

describe("inventoryAlert from the burn rate", () => {
  test.each([
    ["ok", 220],
    ["soon", 210],
    ["soon", 80],
    ["now", 70],
  ])("is %s with %d kg at 10 kg/day", (expected, totalKg) => {
    const settings = { startingInventoryKg: totalKg - 50 };
    expect(computeStatus(READINGS, 10, settings).inventoryAlert).toBe(expected);
  });

  test("keeps counting down after the hopper is projected empty", () => {
    expect(computeStatus(READINGS, 40, { startingInventoryKg: 300 })).toMatchObject({
      totalDaysLeft: 30,
      inventoryAlert: "now",
      inventoryAlertSource: "burnRate",
      inventoryAlertDaysLeft: 5,
    });
  });

  test.each([
    ["storage count", buildStorageCount(100, 300)],
    ["delivery", buildDelivery(100, 300)],
  ])("restarts from the total at a %s", (_, record) => {
    const status = computeStatus([...READINGS, record], 100, { startingInventoryKg: 0 });
    expect(status.inventoryAlert).toBe("ok");
  });

  test.each([
    ["null", [buildReading(5, 0)]],
    ["0", [buildReading(0, 0), buildReading(5, 0)]],
  ])("is now with no fuel at all when the burn rate is %s", (_, records) => {
    expect(computeStatus(records, 5, { startingInventoryKg: 0 }).inventoryAlert).toBe("now");
  });

  test("is ok with an empty storage while the level is unknown", () => {
    expect(computeStatus([], 0, { startingInventoryKg: 0 }).inventoryAlert).toBe("ok");
  });

  test("applies during a pause when there is no forecast", () => {
    const records = [...READINGS, buildBoilerPause(5, null)];
    expect(computeStatus(records, 50, { startingInventoryKg: 100 }).inventoryAlert).toBe("soon");
  });
});

test("inventoryAlert follows the refills before there is a burn rate or a forecast", () => {
  const refills = buildRefillSeries({ startDay: 1, count: 7, amountKg: 15 });

  const status = computeStatus([buildReading(0, 15), ...refills], 7, { startingInventoryKg: 300 });

  expect(status).toMatchObject({ inventoryAlert: "soon", inventoryAlertDaysLeft: 14 });
});

describe("inventoryAlert from the forecast", () => {
  const MAY_FIRST = 117;
  const OCTOBER_TWENTIETH = 289;
  const buildHistory = (endDay, totalKg) => [
    ...buildSteadyHistory({ endDay, dayCount: 40, kgPerDay: 30 }),
    buildStorageCount(endDay, totalKg - 150),
  ];

  test("is soon before the burn rate's threshold in autumn", () => {
    expect(computeStatus(buildHistory(OCTOBER_TWENTIETH, 690), OCTOBER_TWENTIETH)).toMatchObject({
      totalDaysLeft: 23,
      inventoryAlert: "soon",
      inventoryAlertSource: "forecast",
    });
  });

  test("does not raise now while there is a burn rate", () => {
    const records = buildHistory(OCTOBER_TWENTIETH, 690);
    const status = computeStatus(records, OCTOBER_TWENTIETH, {
      orderSoonDays: 22,
      orderNowDays: 21,
    });
    expect(status.forecastDaysLeft).toBeLessThanOrEqual(21);
    expect(status.inventoryAlert).toBe("soon");
  });

  test("does not delay soon in spring", () => {
    const status = computeStatus(buildHistory(MAY_FIRST, 630), MAY_FIRST);
    expect(status.forecastDaysLeft).toBeGreaterThan(21);
    expect(status).toMatchObject({ inventoryAlert: "soon", inventoryAlertSource: "burnRate" });
  });

  test.each([
    ["soon", 300],
    ["now", 0],
  ])("supplies %s without a burn rate", (expected, storageKg) => {
    const refills = buildRefillSeries({ startDay: 1, count: 30, amountKg: 30 });
    const records = [buildReading(0, 90), ...refills, buildStorageCount(30, storageKg)];
    expect(computeStatus(records, 30)).toMatchObject({
      burnRateKgPerDay: null,
      inventoryAlert: expected,
      inventoryAlertSource: "forecast",
    });
  });

  test("counts down one day per day after the last event", () => {
    const records = buildHistory(40, 1500);
    const expectedDays = computeStatus(records, 40).forecastDaysLeft - 10;
    expect(computeStatus(records, 50).forecastDaysLeft).toBe(expectedDays);
  });

  test("is ok 350 days after the last record when the inventory lasts for years", () => {
    expect(computeStatus(buildHistory(0, 20_000), 350).inventoryAlert).toBe("ok");
  });

  test("does not assume a full hopper when only refills are logged", () => {
    // 100 kg in the hopper and 440 kg in storage last 18 days.
    const refills = buildRefillSeries({ startDay: 1, count: 30, amountKg: 30 });
    const records = [buildReading(0, 100), ...refills, buildStorageCount(30, 440)];
    expect(computeStatus(records, 30, { hopperCapacity: 500 }).inventoryAlert).toBe("soon");
  });

  test("does not count paused days toward the minimum history", () => {
    const records = [...READINGS, buildBoilerPause(5, null), buildDelivery(60, 15)];
    expect(computeStatus(records, 60, { startingInventoryKg: 0 }).forecastDaysLeft).toBeNull();
  });

  describe("during a pause from May with 600 kg", () => {
    const records = [...buildHistory(MAY_FIRST, 600), buildBoilerPause(MAY_FIRST, null)];

    test("is ok in August, because the fuel is still there", () => {
      expect(computeStatus(records, 220).inventoryAlert).toBe("ok");
    });

    test("is soon in December, because a restart would use it up in three weeks", () => {
      const expected = { inventoryAlert: "soon", inventoryAlertSource: "forecast" };
      expect(computeStatus(records, 335)).toMatchObject(expected);
    });
  });
});
