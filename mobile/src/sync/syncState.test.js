import { canEditSharedData, getSyncChipState } from "./syncState.js";

test.each([
  [null, 3, "local"],
  [{ status: "active" }, 0, "synced"],
  [{ status: "active" }, 3, "pending"],
  [{ status: "proLapsed" }, 3, "local"],
  [{ status: "signedOut" }, 3, "local"],
  [{ status: "removed" }, 0, "local"],
])("getSyncChipState for link %j and %i pending is %s", (householdLink, pendingCount, expected) => {
  expect(getSyncChipState({ householdLink, pendingCount, rejectedCount: 0 })).toBe(expected);
});

test("getSyncChipState is pending while the server rejects a record", () => {
  const state = { householdLink: { status: "active" }, pendingCount: 0, rejectedCount: 1 };

  expect(getSyncChipState(state)).toBe("pending");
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
