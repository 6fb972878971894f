import { expect, test } from "vitest";
import { isOwnerOnlyChange, normalizeInviteCode } from "./index.js";

test("normalizeInviteCode accepts lower case, spaces and hyphens", () => {
  expect(normalizeInviteCode(" ab2c-de3f\n")).toBe("AB2CDE3F");
});

test.each(["reading", "refill", "delivery", "storageCount", "boilerPause"])(
  "isOwnerOnlyChange lets a member edit a %s",
  (recordType) => {
    expect(isOwnerOnlyChange(recordType, true)).toBe(false);
  },
);

test.each(["settings", "serviceReminder"])(
  "isOwnerOnlyChange reserves a new %s record for the owner",
  (recordType) => {
    expect(isOwnerOnlyChange(recordType, false)).toBe(true);
  },
);

test("isOwnerOnlyChange lets a member create a supplier", () => {
  expect(isOwnerOnlyChange("supplier", false)).toBe(false);
});

test("isOwnerOnlyChange reserves an existing supplier for the owner", () => {
  expect(isOwnerOnlyChange("supplier", true)).toBe(true);
});
