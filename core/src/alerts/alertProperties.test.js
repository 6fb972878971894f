import { endOfDay } from "date-fns/endOfDay";
import { describe, expect, test } from "vitest";
import { assertProperty } from "../../test/assertProperty.js";
import { historyArbitrary } from "../../test/fuelArbitraries.js";
import { stubTimeZone, TIME_ZONES } from "../../test/timeZones.js";
import { addCalendarDays, parseCalendarDate, toCalendarDate } from "../dates/index.js";
import { computeFuelStatus } from "../fuel/index.js";
import { planAlerts } from "./index.js";

/** Returns the banners of an owner who opens the app at the end of each day of the horizon. */
function listDailyBanners(dataset, now) {
  return Array.from({ length: 61 }, (_, dayIndex) => {
    const date = addCalendarDays(toCalendarDate(now), dayIndex);
    const status = computeFuelStatus(dataset, endOfDay(parseCalendarDate(date)));
    return { date, hopper: status.hopperAlert, order: status.inventoryAlert };
  });
}

function listExpectedDates(dataset, now) {
  const banners = listDailyBanners(dataset, now);
  const findFireDate = (subject, state) => {
    const date = banners.find((banner) => banner[subject] === state)?.date;
    const hasTimePassed =
      date && parseCalendarDate(date, dataset.settings.preferredAlertHour) <= now;
    return hasTimePassed ? addCalendarDays(date, 1) : date;
  };
  return ["hopper", "order"].flatMap((subject) => {
    const soonDate = findFireDate(subject, "soon");
    const nowDate = findFireDate(subject, "now");
    return [
      [`${subject}Soon`, nowDate <= soonDate ? undefined : soonDate],
      [`${subject}Now`, nowDate],
    ];
  });
}

function expectScheduleToMatchBanners({ dataset, now }) {
  const fireDates = planAlerts(dataset, now)
    .filter(({ kind }) => kind !== "levelCheck")
    .map(({ kind, fireAt }) => [kind, toCalendarDate(fireAt)]);
  const expectedDates = listExpectedDates(dataset, now);
  expect(Object.fromEntries(fireDates)).toEqual(Object.fromEntries(expectedDates));
}

describe.each(TIME_ZONES)("planAlerts in $timeZone", ({ timeZone }) => {
  stubTimeZone(timeZone);

  test("schedules each alert for the day on which its banner first shows", () => {
    assertProperty(historyArbitrary, expectScheduleToMatchBanners, 60);
  });

  test("schedules nothing in the past", () => {
    assertProperty(historyArbitrary, ({ dataset, now }) => {
      expect(planAlerts(dataset, now).filter(({ fireAt }) => fireAt <= now)).toEqual([]);
    });
  });
});
