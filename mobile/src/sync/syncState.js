/** Returns "local", "active", "offline", "signedOut", "proLapsed" or "removed". */
export function getConnectionState({ householdLink, hasLastSyncFailed }) {
  if (!householdLink) return "local";
  return householdLink.status === "active" && hasLastSyncFailed ? "offline" : householdLink.status;
}

/** Returns "local", "pending" or "synced". It can be used as a record store selector. */
export function getSyncChipState({ householdLink, pendingCount }) {
  if (householdLink?.status !== "active") return "local";
  return pendingCount > 0 ? "pending" : "synced";
}

/**
 * Whether this device may change settings, service reminders and existing suppliers. It can be used
 * as a record store selector.
 */
export function canEditSharedData({ householdLink }) {
  return householdLink?.status !== "active" || householdLink.role === "owner";
}
