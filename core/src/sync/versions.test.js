import { describe, expect, test } from "vitest";
import { computeNextUpdatedAt, isNewerVersion } from "./index.js";

const version = { updatedAt: "2027-01-04T12:00:00.000Z", changeId: "b" };

describe("isNewerVersion", () => {
  test.each([
    [true, "a later updatedAt", { updatedAt: "2027-01-04T12:00:00.001Z", changeId: "a" }],
    [false, "an earlier updatedAt", { updatedAt: "2027-01-04T11:59:59.999Z", changeId: "c" }],
    [true, "an equal updatedAt and a greater changeId", { ...version, changeId: "c" }],
    [false, "an equal updatedAt and a smaller changeId", { ...version, changeId: "a" }],
    [false, "the same version", version],
  ])("returns %s for %s", (expected, _, record) => {
    expect(isNewerVersion(record, version)).toBe(expected);
  });
});

describe("computeNextUpdatedAt", () => {
  test("returns now when it is later than the previous version", () => {
    const now = new Date("2027-01-05T00:00:00.000Z");
    expect(computeNextUpdatedAt(version, now)).toBe("2027-01-05T00:00:00.000Z");
  });

  test("supersedes the previous version when the clock is slow", () => {
    const now = new Date("2027-01-01T00:00:00.000Z");
    expect(computeNextUpdatedAt(version, now)).toBe("2027-01-04T12:00:00.001Z");
  });
});
