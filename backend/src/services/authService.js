import { MAX_NAME_LENGTH, MS_PER_DAY } from "@hopperwise/core";
import { HttpError } from "../errors/HttpError.js";
import { buildLoginCodeEmail } from "../mail/loginCodeEmail.js";
import {
  deleteUnattemptedLoginCode,
  insertLoginCode,
  listNewestLoginCodes,
  lockLoginCodes,
  recordLoginAttempt,
} from "../repositories/loginCodeRepository.js";
import { upsertUser } from "../repositories/userRepository.js";
import { generateLoginCode, hashSecret } from "../utils/secrets.js";
import { addMilliseconds, MS_PER_HOUR, MS_PER_MINUTE } from "../utils/time.js";
import { getAccount } from "./accountService.js";
import { createSession } from "./sessionService.js";

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
// Longest window first, so that Retry-After covers the daily limit when both are reached.
const CODE_LIMITS = [
  { limit: 10, windowMs: MS_PER_DAY },
  { limit: 5, windowMs: MS_PER_HOUR },
];

const hashLoginCode = (email, code) => hashSecret(`${email}:${code}`);

async function assertWithinCodeLimits(transaction, email, now) {
  for (const { limit, windowMs } of CODE_LIMITS) {
    const loginCodes = await listNewestLoginCodes(transaction, email, limit);
    if (loginCodes.length < limit) continue;
    const retryAfterMs = addMilliseconds(loginCodes.at(-1).createdAt, windowMs) - now;
    if (retryAfterMs > 0) {
      const message = `An address may request ${limit} codes per ${windowMs / MS_PER_HOUR} h`;
      throw new HttpError("tooManyRequests", message, { retryAfterMs });
    }
  }
}

export async function requestLoginCode({ database, clock, mailer }, { email, language }) {
  const now = clock.getNow();
  const code = generateLoginCode();
  const codeHash = hashLoginCode(email, code);
  const expiresAt = addMilliseconds(now, CODE_LIFETIME_MINUTES * MS_PER_MINUTE);
  const loginCodeId = await database.transaction(async (transaction) => {
    await lockLoginCodes(transaction, email);
    await assertWithinCodeLimits(transaction, email, now);
    return insertLoginCode(transaction, { email, codeHash, now, expiresAt });
  });

  const content = buildLoginCodeEmail({ code, language, lifetimeMinutes: CODE_LIFETIME_MINUTES });
  try {
    await mailer.sendEmail(email, content);
  } catch (cause) {
    // An undelivered code counts towards the limits only if someone has tried to guess it.
    await deleteUnattemptedLoginCode(database, loginCodeId);
    throw new HttpError("emailUnavailable", "The SMTP server did not accept the email", { cause });
  }
}

function isUsableLoginCode(loginCode, now) {
  return !loginCode.used && loginCode.attemptCount < MAX_ATTEMPT_COUNT && loginCode.expiresAt > now;
}

/** Counts one attempt against the address's newest code and returns whether `code` matches it. */
async function attemptLoginCode(transaction, { email, code }, now) {
  await lockLoginCodes(transaction, email);
  const [loginCode] = await listNewestLoginCodes(transaction, email, 1);
  if (!loginCode || !isUsableLoginCode(loginCode, now)) {
    throw new HttpError("loginCodeExpired", "code is expired, used or out of attempts");
  }
  const isMatch = loginCode.codeHash === hashLoginCode(email, code);
  await recordLoginAttempt(transaction, loginCode.id, { isMatch });
  return isMatch;
}

export async function verifyLoginCode({ database, clock }, { email, code }) {
  const now = clock.getNow();
  const login = await database.transaction(async (transaction) => {
    // Throwing here would roll back the failed attempt's count.
    if (!(await attemptLoginCode(transaction, { email, code }, now))) return null;
    const displayName = email.split("@")[0].slice(0, MAX_NAME_LENGTH);
    const userId = await upsertUser(transaction, { email, displayName, now });
    return { userId, token: await createSession(transaction, userId, now) };
  });
  if (!login) throw new HttpError("loginCodeInvalid", "code does not match the newest code sent");
  return { token: login.token, ...(await getAccount({ database }, login.userId)) };
}
