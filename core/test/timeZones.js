import { afterEach, beforeEach, vi } from "vitest";

/** The 2027 dates on which each zone's clocks go forward and back. */
export const TIME_ZONES = [
  { timeZone: "Europe/Vienna", forwardDate: "2027-03-28", backDate: "2027-10-31" },
  { timeZone: "America/New_York", forwardDate: "2027-03-14", backDate: "2027-11-07" },
  { timeZone: "Pacific/Auckland", forwardDate: "2027-09-26", backDate: "2027-04-04" },
];

/** `hourCount` is the length of the day `changeDate`. */
export const CLOCK_CHANGES = TIME_ZONES.flatMap(({ timeZone, forwardDate, backDate }) => [
  { timeZone, changeDate: forwardDate, hourCount: 23 },
  { timeZone, changeDate: backDate, hourCount: 25 },
]);

/** Runs each test of the enclosing suite in `timeZone`. */
export function stubTimeZone(timeZone) {
  beforeEach(() => {
    vi.stubEnv("TZ", timeZone);
  });
  afterEach(() => {
    vi.unstubAllEnvs();
  });
}
