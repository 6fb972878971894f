/** Returns false if the user already belongs to a household. */
export async function insertMember(database, { householdId, userId, role, now }) {
  const { rowCount } = await database("members")
    .insert({ household_id: householdId, user_id: userId, role, joined_at: now })
    .onConflict("user_id")
    .ignore();
  return rowCount === 1;
}

/** Returns false if the user is not a member of the household. */
export async function deleteMember(database, householdId, userId) {
  const rowCount = await database("members")
    .where({ household_id: householdId, user_id: userId })
    .delete();
  return rowCount === 1;
}
