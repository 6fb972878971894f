import { describe, expect, test } from "vitest";
import { stubTimeZone, TIME_ZONES } from "../../test/timeZones.js";
import { getSeason } from "./index.js";

describe.each(TIME_ZONES)("getSeason in $timeZone", ({ timeZone }) => {
  stubTimeZone(timeZone);

  test.each([
    ["2027-08-31", 9, "2026-09-01", "2027-08-31"],
    ["2027-09-01", 9, "2027-09-01", "2028-08-31"],
    ["2027-06-15", 1, "2027-01-01", "2027-12-31"],
    ["2027-06-15", 3, "2027-03-01", "2028-02-29"],
  ])("puts %s with start month %d between %s and %s", (date, startMonth, startDate, endDate) => {
    expect(getSeason(date, startMonth)).toEqual({ startDate, endDate });
  });
});
