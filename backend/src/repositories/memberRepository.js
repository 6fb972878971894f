function queryMember(database, householdId, userId) {
  return database("members").where({ household_id: householdId, user_id: userId });
}

export async function isMember(database, householdId, userId) {
  return (await queryMember(database, householdId, userId).first("role")) !== undefined;
}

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
  return (await queryMember(database, householdId, userId).delete()) === 1;
}
