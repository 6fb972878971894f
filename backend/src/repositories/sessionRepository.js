const FIND_SESSION_SQL = `
  SELECT sessions.user_id, sessions.expires_at, members.role, members.household_id,
    households.pro_active, households.revision, households.revision_token
  FROM sessions
  LEFT JOIN members ON members.user_id = sessions.user_id
  LEFT JOIN households ON households.id = members.household_id
  WHERE sessions.token_hash = ?`;

/**
 * Includes the membership, Pro state and revision, so that a poll with nothing new needs no other
 * query. The statement is prepared, because planning the joins takes longer than running them.
 */
export async function findSession(database, tokenHash) {
  const { rows } = await database
    .raw(FIND_SESSION_SQL, [tokenHash])
    .options({ name: "find_session" });
  const [row] = rows;
  if (!row) return null;
  const household = row.household_id && {
    id: row.household_id,
    proActive: row.pro_active,
    revision: row.revision,
    revisionToken: row.revision_token,
  };
  return { tokenHash, userId: row.user_id, expiresAt: row.expires_at, role: row.role, household };
}

export function insertSession(database, { tokenHash, userId, expiresAt }) {
  return database("sessions").insert({
    token_hash: tokenHash,
    user_id: userId,
    expires_at: expiresAt,
  });
}

export function updateSessionExpiry(database, tokenHash, expiresAt) {
  return database("sessions").where({ token_hash: tokenHash }).update({ expires_at: expiresAt });
}

export function deleteSession(database, tokenHash) {
  return database("sessions").where({ token_hash: tokenHash }).delete();
}

export function deleteExpiredSessions(database, now) {
  return database("sessions").where("expires_at", "<=", now).delete();
}
