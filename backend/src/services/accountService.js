import { HttpError } from "../errors/HttpError.js";
import { findHouseholdOfUser } from "../repositories/householdRepository.js";
import { deleteUser, lockUser, updateDisplayName } from "../repositories/userRepository.js";

/** Calls `callback(transaction, user)`, unless another request has just deleted the account. */
export function runWithUserLock(database, userId, callback) {
  return database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user) throw new HttpError("unauthorized", "The account has been deleted");
    return callback(transaction, user);
  });
}

export function getAccount({ database }, userId) {
  return runWithUserLock(database, userId, async (transaction, user) => ({
    user,
    household: await findHouseholdOfUser(transaction, userId),
  }));
}

export async function updateAccount({ database }, userId, { displayName }) {
  await updateDisplayName(database, userId, displayName);
  return getAccount({ database }, userId);
}

export async function deleteAccount({ database }, userId) {
  await deleteUser(database, userId);
}
