import { findHouseholdOfUser } from "../repositories/householdRepository.js";
import { deleteUser, findUser, updateDisplayName } from "../repositories/userRepository.js";

export async function getAccount({ database }, userId) {
  return {
    user: await findUser(database, userId),
    household: await findHouseholdOfUser(database, userId),
  };
}

export async function updateAccount({ database }, userId, { displayName }) {
  await updateDisplayName(database, userId, displayName);
  return getAccount({ database }, userId);
}

export async function deleteAccount({ database }, userId) {
  await deleteUser(database, userId);
}
