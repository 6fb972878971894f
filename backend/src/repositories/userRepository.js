export function findUser(database, userId) {
  return database("users")
    .where({ id: userId })
    .first("id", "email", "display_name as displayName");
}

/** Like findUser, and delays the user's deletion until the transaction ends. */
export function lockUser(transaction, userId) {
  return findUser(transaction, userId).forKeyShare();
}

/** Returns the id of the user with `email`. `displayName` applies only to a new user. */
export async function upsertUser(database, { email, displayName, now }) {
  const [user] = await database("users")
    .insert({ email, display_name: displayName, created_at: now })
    .onConflict("email")
    .merge(["email"])
    .returning("id");
  return user.id;
}

export function updateDisplayName(database, userId, displayName) {
  return database("users").where({ id: userId }).update({ display_name: displayName });
}

/** Cascades to the user's sessions, membership and owned household. */
export function deleteUser(database, userId) {
  return database("users").where({ id: userId }).delete();
}
