import { hashSecret } from "../utils/secrets.js";

/** Serializes transactions per address. A row lock would not cover an address's first code. */
export function lockLoginCodes(transaction, email) {
  return transaction.raw("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", [email]);
}

/** Returns the newest `limit` codes of `email`, newest first. */
export function listNewestLoginCodes(database, email, limit) {
  return database("login_codes")
    .where({ email_hash: hashSecret(email) })
    .orderBy("id", "desc")
    .limit(limit)
    .select("id", "used", {
      codeHash: "code_hash",
      attemptCount: "attempt_count",
      createdAt: "created_at",
      expiresAt: "expires_at",
    });
}

/** Stores a hash of `email`, because the code limits need the row after an account is deleted. */
export async function insertLoginCode(database, { email, codeHash, now, expiresAt }) {
  const [loginCode] = await database("login_codes")
    .insert({
      email_hash: hashSecret(email),
      code_hash: codeHash,
      created_at: now,
      expires_at: expiresAt,
    })
    .returning("id");
  return loginCode.id;
}

export function recordLoginAttempt(database, loginCodeId, { isMatch }) {
  return database("login_codes")
    .where({ id: loginCodeId })
    .update({ used: isMatch })
    .increment("attempt_count");
}

export function deleteUnattemptedLoginCode(database, loginCodeId) {
  return database("login_codes").where({ id: loginCodeId, attempt_count: 0 }).delete();
}

export function deleteLoginCodesCreatedBefore(database, cutoff) {
  return database("login_codes").where("created_at", "<", cutoff).delete();
}
