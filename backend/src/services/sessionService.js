import { MS_PER_DAY } from "@hopperwise/core";
import {
  deleteSession,
  findSession,
  insertSession,
  updateSessionExpiry,
} from "../repositories/sessionRepository.js";
import { generateSessionToken, hashSecret } from "../utils/secrets.js";
import { addMilliseconds } from "../utils/time.js";

// Long enough for a phone that is not opened between two heating seasons.
const SESSION_IDLE_TIMEOUT_MS = 365 * MS_PER_DAY;

/** Returns the session's bearer token. */
export async function createSession(database, userId, now) {
  const token = generateSessionToken();
  const expiresAt = addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS);
  await insertSession(database, { tokenHash: hashSecret(token), userId, expiresAt });
  return token;
}

/** Returns the session of `token`, or null. Extends its expiry at most once a day. */
export async function resumeSession({ database, clock }, token) {
  const now = clock.getNow();
  const session = await findSession(database, hashSecret(token));
  if (!session || session.expiresAt <= now) return null;
  const extendedExpiry = addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS);
  if (extendedExpiry - session.expiresAt >= MS_PER_DAY) {
    await updateSessionExpiry(database, session.tokenHash, extendedExpiry);
  }
  return session;
}

export async function revokeSession({ database }, session) {
  await deleteSession(database, session.tokenHash);
}
