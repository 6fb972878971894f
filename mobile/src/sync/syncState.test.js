import { canEditSharedData, getSyncChipState } from "./syncState.js";

test.each([
  [null, 3, "local"],
  [{ status: "active" }, 0, "synced"],
  [{ status: "active" }, 3, "pending"],
  [{ status: "proLapsed" }, 3, "local"],
  [{ status: "signedOut" }, 3, "local"],
  [{ status: "removed" }, 0, "local"],
])("getSyncChipState for link %j and %i pending is %s", (householdLink, pendingCount, expected) => {
  expect(getSyncChipState({ householdLink, pendingCount })).toBe(expected);
});

test.each([
  [null, true],
  [{ role: "owner", status: "active" }, true],
  [{ role: "member", status: "active" }, false],
  [{ role: "member", status: "proLapsed" }, true],
  [{ role: "member", status: "removed" }, true],
])("canEditSharedData for link %j is %s", (householdLink, expected) => {
  expect(canEditSharedData({ householdLink })).toBe(expected);
});
