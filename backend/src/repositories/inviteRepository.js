function queryUsableInvites(database, now) {
  return database("invites").where({ used: false }).where("expires_at", ">", now);
}

export function findUsableInvite(database, code, now) {
  return queryUsableInvites(database, now).where({ code }).first({ householdId: "household_id" });
}

export function findNewestUsableInvite(database, householdId, now) {
  return queryUsableInvites(database, now)
    .where({ household_id: householdId })
    .orderBy("expires_at", "desc")
    .first("code", { expiresAt: "expires_at" });
}

export function insertInvite(database, householdId, { code, expiresAt }) {
  return database("invites").insert({ code, household_id: householdId, expires_at: expiresAt });
}

/** Returns false if the invite is no longer usable. */
export async function markInviteUsed(database, code, now) {
  const rowCount = await queryUsableInvites(database, now).where({ code }).update({ used: true });
  return rowCount === 1;
}

export function deleteUnusedInvites(database, householdId) {
  return database("invites").where({ household_id: householdId, used: false }).delete();
}

export function deleteExpiredInvites(database, now) {
  return database("invites").where("expires_at", "<=", now).delete();
}
