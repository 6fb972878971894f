import { describe, expect, test } from "vitest";
import {
  buildBoilerPause,
  buildDataset,
  buildReading,
  buildServiceReminder,
  buildStorageCount,
  getDayDate,
  getDayInstant,
} from "../../test/builders.js";
import { buildRefillSeries } from "../../test/fuelHistories.js";
import { parseCalendarDate, toCalendarDate } from "../dates/index.js";
import { computeSeasonOutlook } from "../forecast/index.js";
import { createDataset } from "../records/index.js";
import { getAlertKind, planAlerts } from "./index.js";

// 100 kg in the hopper at noon on day 0, at 10 kg/day.
const READINGS = [buildReading(-5, 150), buildReading(0, 100)];

function listAlerts(records, dayIndex, settings) {
  const dataset = buildDataset(records, { startingInventoryKg: 300, ...settings });
  return planAlerts(dataset, getDayInstant(dayIndex));
}

const findAlert = (alerts, kind) => alerts.find((alert) => alert.kind === kind);
const listKinds = (alerts, prefix) =>
  alerts.map((alert) => alert.kind).filter((kind) => kind.startsWith(prefix));
const getAlertTime = (dayIndex) => parseCalendarDate(getDayDate(dayIndex), 8);

describe("fuel alerts", () => {
  test("fire at the preferred time on the day that each threshold is crossed", () => {
    expect(listAlerts(READINGS, 0, { levelCheckEnabled: false })).toMatchObject([
      { kind: "hopperSoon", fireAt: getAlertTime(7) },
      { kind: "hopperNow", fireAt: getAlertTime(8) },
      { kind: "orderSoon", fireAt: getAlertTime(18) },
      { kind: "orderNow", fireAt: getAlertTime(32) },
    ]);
  });

  test("move when a reading is edited", () => {
    const editedReadings = [READINGS[0], { ...READINGS[1], level: 110 }];
    expect(findAlert(listAlerts(editedReadings, 0), "hopperSoon").fireAt).toEqual(getAlertTime(11));
  });

  test("carry the hopper's figures at fireAt", () => {
    const alert = findAlert(listAlerts(READINGS, 0, { preferredAlertHour: 18 }), "hopperSoon");
    expect(alert).toMatchObject({ daysLeft: 2, hopperPercent: expect.closeTo((27.5 / 150) * 100) });
  });

  test("carry the inventory's figures at fireAt", () => {
    const alert = findAlert(listAlerts(READINGS, 0, { preferredAlertHour: 18 }), "orderSoon");
    expect(alert).toMatchObject({ daysLeft: 21, totalKg: 217.5, source: "burnRate" });
  });

  test("fire tomorrow when already reached and the preferred time has passed", () => {
    const alerts = listAlerts(READINGS, 0, { startingInventoryKg: 100 });
    expect(findAlert(alerts, "orderSoon").fireAt).toEqual(getAlertTime(1));
  });

  test("fire today when already reached before the preferred time", () => {
    const settings = { startingInventoryKg: 100, preferredAlertHour: 18, preferredAlertMinute: 30 };
    const { fireAt } = findAlert(listAlerts(READINGS, 0, settings), "orderSoon");
    expect(fireAt).toEqual(parseCalendarDate(getDayDate(0), 18, 30));
  });

  test("omit soon when now is already reached", () => {
    expect(listKinds(listAlerts(READINGS, 9), "hopper")).toEqual(["hopperNow"]);
  });

  test("omit soon when it would fire on the same day as now", () => {
    expect(listKinds(listAlerts(READINGS, 7), "hopper")).toEqual(["hopperNow"]);
  });

  test.each([
    [60, 720, ["orderSoon"]],
    [61, 730, []],
  ])("respect the 60-day horizon for a crossing on day %d", (_, startingInventoryKg, expected) => {
    expect(listKinds(listAlerts(READINGS, 0, { startingInventoryKg }), "order")).toEqual(expected);
  });

  test("include no hopper alert during a pause", () => {
    const alerts = listAlerts([...READINGS, buildBoilerPause(9, null)], 10);
    expect(listKinds(alerts, "hopper")).toEqual([]);
  });
});

describe("order alerts of an owner who logs only bags", () => {
  const refills = buildRefillSeries({ startDay: -29, count: 30, amountKg: 30 });
  const records = [buildReading(-30, 90), ...refills, buildStorageCount(0, 900)];

  test("carry the total that the outlook projects for fireAt", () => {
    const { totalKg, fireAt } = findAlert(listAlerts(records, 0), "orderNow");
    const { projectedInventory } = computeSeasonOutlook(buildDataset(records), getDayInstant(0));
    const point = projectedInventory.find(({ date }) => date === toCalendarDate(fireAt));
    expect(totalKg).toBe(point.totalKg);
  });

  test("come from the forecast", () => {
    expect(listAlerts(records, 0)).toMatchObject([
      { kind: "orderSoon", source: "forecast", daysLeft: 21 },
      { kind: "orderNow", source: "forecast", daysLeft: 7 },
    ]);
  });
});

describe("the level check", () => {
  test("fires 7 days after the latest reading", () => {
    const alerts = listAlerts(READINGS, 3, { levelCheckEnabled: undefined });
    expect(findAlert(alerts, "levelCheck").fireAt).toEqual(getAlertTime(7));
  });

  test("is not planned again after its time", () => {
    expect(findAlert(listAlerts(READINGS, 7), "levelCheck")).toBeUndefined();
  });

  test("is not planned during a pause", () => {
    const alerts = listAlerts([...READINGS, buildBoilerPause(1, null)], 2);
    expect(findAlert(alerts, "levelCheck")).toBeUndefined();
  });

  test("is not planned when switched off", () => {
    const alerts = listAlerts(READINGS, 0, { levelCheckEnabled: false });
    expect(findAlert(alerts, "levelCheck")).toBeUndefined();
  });
});

describe("service alerts", () => {
  test("fire 7 days before and on a due date beyond the horizon", () => {
    expect(listAlerts([buildServiceReminder(getDayDate(200))], 0)).toMatchObject([
      { kind: "service", fireAt: getAlertTime(193), daysUntilDue: 7 },
      { kind: "service", fireAt: getAlertTime(200), daysUntilDue: 0 },
    ]);
  });

  test("fire only on a due date that is 3 days away", () => {
    const alerts = listAlerts([buildServiceReminder(getDayDate(3))], 0);
    expect(alerts).toMatchObject([{ fireAt: getAlertTime(3) }]);
  });

  test("identify their reminder", () => {
    const reminder = buildServiceReminder("2027-02-01", { title: "Empty the ash" });
    const expected = { reminderId: reminder.id, title: "Empty the ash", dueDate: "2027-02-01" };
    expect(listAlerts([reminder], 0)[0]).toMatchObject(expected);
  });

  test.each([
    ["completed", { lastDoneAt: getDayDate(0) }],
    ["deleted", { deleted: true }],
    ["past", { dueDate: getDayDate(-1) }],
  ])("are not planned for a %s reminder", (_, overrides) => {
    expect(listAlerts([buildServiceReminder(getDayDate(30), overrides)], 0)).toEqual([]);
  });
});

describe("planAlerts", () => {
  const reminders = Array.from({ length: 40 }, (_, index) =>
    buildServiceReminder(getDayDate(400 - 10 * index)),
  );

  test("returns at most 60 notifications", () => {
    expect(listAlerts(reminders, 0)).toHaveLength(60);
  });

  test("keeps the earliest notifications", () => {
    expect(listAlerts(reminders, 0).at(-1).fireAt).toEqual(getAlertTime(300));
  });

  test("gives each notification its own key", () => {
    const keys = listAlerts([...READINGS, ...reminders], 0).map((alert) => alert.key);
    expect(new Set(keys).size).toBe(60);
  });

  test("gives keys from which getAlertKind recovers the kind", () => {
    const alerts = listAlerts([...READINGS, reminders[0]], 0);
    expect(alerts.map(({ key }) => getAlertKind(key))).toEqual(alerts.map(({ kind }) => kind));
  });

  test("returns no alerts before setup", () => {
    expect(planAlerts(createDataset([]), getDayInstant(0))).toEqual([]);
  });
});
