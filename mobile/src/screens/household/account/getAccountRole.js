/** Returns "owner", "member" or, without a household, "solo". */
export function getAccountRole({ user, household }) {
  if (!household) return "solo";
  return household.ownerUserId === user.id ? "owner" : "member";
}
