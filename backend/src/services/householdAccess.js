import { HttpError } from "../errors/HttpError.js";
import { findHouseholdState, lockHouseholdState } from "../repositories/householdRepository.js";
import { insertMember, isMember } from "../repositories/memberRepository.js";

const SNAPSHOT_OPTIONS = { isolationLevel: "repeatable read", readOnly: true };

// The membership can end after the session lookup, while the request uploads or awaits the lock.
async function assertStillMember(transaction, { userId, household }) {
  if (!(await isMember(transaction, household.id, userId))) {
    throw new HttpError("notMember", "The user is no longer a member of this household");
  }
}

/**
 * Calls `callback(transaction, household)` while holding the household's row lock. Writers take
 * it before the household's other rows, so they commit in revision order and do not deadlock.
 */
export function runWithHouseholdLock(database, session, callback) {
  return database.transaction(async (transaction) => {
    const household = await lockHouseholdState(transaction, session.household.id);
    await assertStillMember(transaction, session);
    return callback(transaction, household);
  });
}

/** Calls `callback(transaction, household)` on one read-only snapshot, without blocking writers. */
export function runWithHouseholdSnapshot(database, session, callback) {
  return database.transaction(async (transaction) => {
    const household = await findHouseholdState(transaction, session.household.id);
    await assertStillMember(transaction, session);
    return callback(transaction, household);
  }, SNAPSHOT_OPTIONS);
}

export function assertProActive(household) {
  if (!household.proActive) throw new HttpError("proRequired", "household.proActive is false");
}

export function createAlreadyInHouseholdError() {
  return new HttpError("alreadyInHousehold", "The user already belongs to a household");
}

export async function addMember(transaction, member) {
  if (!(await insertMember(transaction, member))) throw createAlreadyInHouseholdError();
}
