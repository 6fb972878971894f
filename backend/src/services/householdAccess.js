import { HttpError } from "../errors/HttpError.js";
import { findHouseholdState, lockHouseholdState } from "../repositories/householdRepository.js";
import { insertMember } from "../repositories/memberRepository.js";

const SNAPSHOT_OPTIONS = { isolationLevel: "repeatable read", readOnly: true };

// The household can be deleted between the session lookup and the transaction.
function requireHousehold(household) {
  if (!household) throw new HttpError("notMember", "The household has been deleted");
  return household;
}

/**
 * Calls `callback(transaction, household)` while holding the household's row lock. Writers take
 * this lock before any other, so they commit in revision order and do not deadlock.
 */
export function runWithHouseholdLock(database, householdId, callback) {
  return database.transaction(async (transaction) => {
    const household = await lockHouseholdState(transaction, householdId);
    return callback(transaction, requireHousehold(household));
  });
}

/** Calls `callback(transaction, household)` on one read-only snapshot, without blocking writers. */
export function runWithHouseholdSnapshot(database, householdId, callback) {
  return database.transaction(async (transaction) => {
    const household = await findHouseholdState(transaction, householdId);
    return callback(transaction, requireHousehold(household));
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
