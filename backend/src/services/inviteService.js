import { HttpError } from "../errors/HttpError.js";
import { findHouseholdOfUser, lockHouseholdState } from "../repositories/householdRepository.js";
import {
  findUsableInvite,
  insertInvite,
  markInviteUsed,
} from "../repositories/inviteRepository.js";
import { generateInviteCode } from "../utils/secrets.js";
import { addMilliseconds, MS_PER_HOUR } from "../utils/time.js";
import { runWithUserLock } from "./accountService.js";
import {
  addMember,
  assertProActive,
  createAlreadyInHouseholdError,
  runWithHouseholdLock,
} from "./householdAccess.js";

const INVITE_LIFETIME_MS = 48 * MS_PER_HOUR;

export async function issueInvite(transaction, householdId, now) {
  const invite = {
    code: generateInviteCode(),
    expiresAt: addMilliseconds(now, INVITE_LIFETIME_MS),
  };
  await insertInvite(transaction, householdId, invite);
  return invite;
}

export function createInvite({ database, clock }, session) {
  return runWithHouseholdLock(database, session, (transaction) =>
    issueInvite(transaction, session.household.id, clock.getNow()),
  );
}

/** Returns the joined household. Any refusal rolls back, which leaves the invite unused. */
export async function redeemInvite({ database, clock }, session, { code }) {
  // Checked first, so that a retry after a lost response is not reported as an invalid invite.
  if (session.household) throw createAlreadyInHouseholdError();
  const { userId } = session;
  const now = clock.getNow();
  return runWithUserLock(database, userId, async (transaction) => {
    const invite = await findUsableInvite(transaction, code, now);
    const household = invite && (await lockHouseholdState(transaction, invite.householdId));
    if (!household || !(await markInviteUsed(transaction, code, now))) {
      throw new HttpError("inviteInvalid", "Invite not valid");
    }
    assertProActive(household);
    await addMember(transaction, { householdId: household.id, userId, role: "member", now });
    return findHouseholdOfUser(transaction, userId);
  });
}
