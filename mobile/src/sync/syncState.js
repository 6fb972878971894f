// Record store selectors.

/** Number of changes that the server does not have. */
export function getUnsyncedCount({ pendingCount, rejectedCount }) {
  return pendingCount + rejectedCount;
}

/** Returns "local", "pending" or "synced". */
export function getSyncChipState(state) {
  if (state.householdLink?.status !== "active") return "local";
  return getUnsyncedCount(state) > 0 ? "pending" : "synced";
}

/** Whether this device may change settings, service reminders and existing suppliers. */
export function canEditSharedData({ householdLink }) {
  return householdLink?.status !== "active" || householdLink.role === "owner";
}
