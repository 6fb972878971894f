const STATE_COLUMNS = [
  "id",
  "pro_active as proActive",
  "revision",
  "revision_token as revisionToken",
  "record_count as recordCount",
];

/** Returns the fields that sync and access rules read. */
export function findHouseholdState(database, householdId) {
  return database("households").where({ id: householdId }).first(STATE_COLUMNS);
}

export function lockHouseholdState(transaction, householdId) {
  return findHouseholdState(transaction, householdId).forUpdate();
}

/** Returns the user's household with its members, in the API's shape, or null. */
export async function findHouseholdOfUser(database, userId) {
  const household = await database("households")
    .join("members", "members.household_id", "households.id")
    .where({ user_id: userId })
    .first("id", {
      ownerUserId: "owner_user_id",
      proActive: "pro_active",
      proExpiresAt: "pro_expires_at",
      createdAt: "created_at",
    });
  if (!household) return null;
  const members = await database("members")
    .join("users", "users.id", "members.user_id")
    .where({ household_id: household.id })
    .orderByRaw("role = 'owner' DESC, joined_at, user_id")
    .select({
      userId: "user_id",
      displayName: "display_name",
      role: "role",
      joinedAt: "joined_at",
    });
  // The membership can end between the two queries.
  return members.some((member) => member.userId === userId) ? { ...household, members } : null;
}

export async function insertHousehold(database, { ownerUserId, now }) {
  const [household] = await database("households")
    .insert({ owner_user_id: ownerUserId, created_at: now })
    .returning(STATE_COLUMNS);
  return household;
}

export function deleteHouseholdById(database, householdId) {
  return database("households").where({ id: householdId }).delete();
}

/** Deletes households created before `cutoff` that never had Pro. */
export function deleteUnactivatedHouseholds(database, cutoff) {
  return database("households")
    .whereNull("pro_expires_at")
    .where("created_at", "<", cutoff)
    .delete();
}
