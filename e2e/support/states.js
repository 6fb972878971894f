/** Options for openApp: two seasons of history, seen on a January morning. */
export const MIDWINTER = { scenario: "midwinter", now: "2027-01-09T09:41" };
