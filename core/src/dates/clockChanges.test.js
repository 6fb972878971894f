import { describe, expect, test } from "vitest";
import { buildDataset, buildReading, buildServiceReminder } from "../../test/builders.js";
import { CLOCK_CHANGES, stubTimeZone } from "../../test/timeZones.js";
import { completeServiceReminder, planAlerts } from "../alerts/index.js";
import { computeDailyConsumption, computeFuelStatus } from "../fuel/index.js";
import { addCalendarDays, countCalendarDays, parseCalendarDate, toCalendarDate } from "./index.js";

describe.each(CLOCK_CHANGES)("$timeZone on $changeDate", ({ timeZone, changeDate, hourCount }) => {
  stubTimeZone(timeZone);

  const getDate = (dayOffset) => addCalendarDays(changeDate, dayOffset);
  const getMorning = (dayOffset) => parseCalendarDate(getDate(dayOffset), 8);
  // 1 kg per hour over three local days.
  const buildReadings = () => [
    buildReading(0, 150, { at: getMorning(-2).toISOString() }),
    buildReading(0, 150 - 48 - hourCount, { at: getMorning(1).toISOString() }),
  ];

  test(`parseCalendarDate puts the midnights ${hourCount} hours apart`, () => {
    expect(parseCalendarDate(getDate(1)) - parseCalendarDate(changeDate)).toBe(
      hourCount * 3_600_000,
    );
  });

  test.each([0, 2, 23])("toCalendarDate returns the local date at %d:30", (hour) => {
    expect(toCalendarDate(parseCalendarDate(changeDate, hour, 30))).toBe(changeDate);
  });

  test("countCalendarDays returns whole days", () => {
    expect(countCalendarDays(getDate(-2), getDate(1))).toBe(3);
  });

  test("readings three local days apart give a burn rate", () => {
    const status = computeFuelStatus(buildDataset(buildReadings()), getMorning(1));
    expect(status.burnRateKgPerDay).toBeCloseTo(24);
  });

  test("daily consumption has one entry per date, in proportion to its hours", () => {
    expect(computeDailyConsumption(buildDataset(buildReadings()), getMorning(1))).toMatchObject([
      { date: getDate(-2), amountKg: 16 },
      { date: getDate(-1), amountKg: 24 },
      { date: changeDate, amountKg: hourCount },
      { date: getDate(1), amountKg: 8 },
    ]);
  });

  test("fuel alerts keep the preferred wall-clock time", () => {
    const dataset = buildDataset([buildReading(0, 10, { at: getMorning(-1).toISOString() })]);
    expect(planAlerts(dataset, getMorning(-1))).toMatchObject([
      { kind: "hopperNow", fireAt: getMorning(0) },
      { kind: "levelCheck", fireAt: getMorning(6) },
    ]);
  });

  test("service alerts keep the preferred wall-clock time", () => {
    const alerts = planAlerts(buildDataset([buildServiceReminder(getDate(3))]), getMorning(-10));
    expect(alerts.map(({ fireAt }) => fireAt)).toEqual([getMorning(-4), getMorning(3)]);
  });

  test("an alert at 02:30 fires once on the day of the change", () => {
    const settings = { preferredAlertHour: 2, preferredAlertMinute: 30 };
    const dataset = buildDataset([buildServiceReminder(changeDate)], settings);
    const alerts = planAlerts(dataset, getMorning(-1));
    expect(alerts.map(({ fireAt }) => toCalendarDate(fireAt))).toEqual([changeDate]);
  });

  test.each([0, 23])("Done at %d:30 uses the local date", (hour) => {
    const reminder = buildServiceReminder(changeDate, { repeatMonths: 12 });
    expect(completeServiceReminder(reminder, parseCalendarDate(changeDate, hour, 30))).toEqual({
      lastDoneAt: changeDate,
      dueDate: changeDate.replace("2027", "2028"),
    });
  });
});
