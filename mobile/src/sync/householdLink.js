import { LOCAL_AUTHOR_ID } from "@hopperwise/core";
import { getAccountRole } from "./account.js";

/** Former members are kept so that their entries still have an author. */
export function applyMembers(householdLink, members) {
  const isCurrentMember = ({ userId }) => members.some((member) => member.userId === userId);
  const knownMembers = [...householdLink.members, ...householdLink.formerMembers];
  const formerMembers = knownMembers.filter((member) => !isCurrentMember(member));
  return { ...householdLink, members, formerMembers };
}

/** Returns `householdLink` updated from the server's view of the signed-in account. */
export function applyAccount(householdLink, { user, household }) {
  if (household?.id !== householdLink.householdId) return { ...householdLink, status: "removed" };
  return {
    ...applyMembers(householdLink, household.members),
    userId: user.id,
    email: user.email,
    role: getAccountRole({ user, household }),
    status: household.proActive ? "active" : "proLapsed",
  };
}

/**
 * A link ties the device's data to one household and account. `linkId` changes whenever an action
 * changes the link, which identifies the responses to earlier requests as stale.
 */
export function buildHouseholdLink(account, linkId) {
  const householdId = account.household.id;
  const emptyLink = { linkId, householdId, members: [], formerMembers: [], syncCursor: null };
  return applyAccount(emptyLink, account);
}

/** Returns the display name for a record's `createdBy`, or null when it is unknown. */
export function findAuthorName(householdLink, createdBy) {
  if (!householdLink) return null;
  const { members, formerMembers = [] } = householdLink;
  // Only the owner's records from before the household reach its members.
  const author =
    createdBy === LOCAL_AUTHOR_ID
      ? members.find((member) => member.role === "owner")
      : [...members, ...formerMembers].find((member) => member.userId === createdBy);
  return author?.displayName ?? null;
}

/** Runs a record store transaction, unless the link has changed since `requestLink` was read. */
export function runIfLinkUnchanged(recordStore, requestLink, computeChanges) {
  return recordStore
    .getState()
    .runTransaction((data) =>
      data.householdLink?.linkId === requestLink.linkId ? computeChanges(data) : null,
    );
}
