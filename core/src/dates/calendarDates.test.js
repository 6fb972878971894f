import { expect, test } from "vitest";
import { addCalendarDays, countCalendarDays, parseCalendarDate, toCalendarDate } from "./index.js";

test("toCalendarDate pads the month and the day", () => {
  expect(toCalendarDate(new Date(2027, 0, 4, 23, 59))).toBe("2027-01-04");
});

test("parseCalendarDate defaults to local midnight", () => {
  expect(parseCalendarDate("2027-01-04")).toEqual(new Date(2027, 0, 4));
});

test.each([
  ["2027-12-31", 1, "2028-01-01"],
  ["2028-03-01", -1, "2028-02-29"],
])("addCalendarDays(%s, %d) returns %s", (calendarDate, dayCount, expected) => {
  expect(addCalendarDays(calendarDate, dayCount)).toBe(expected);
});

test("countCalendarDays is negative when endDate precedes startDate", () => {
  expect(countCalendarDays("2027-03-01", "2027-02-27")).toBe(-2);
});
