/** Resolves to `{ user, household }`, or null when signed out. Deletes a token that gets a 401. */
export async function fetchAccount({ api, tokenStore }) {
  const token = await tokenStore.getToken();
  if (!token) return null;
  try {
    return await api.getAccount();
  } catch (error) {
    if (error.code !== "unauthorized") throw error;
    // A sign-in may have stored a new token during the request.
    if ((await tokenStore.getToken()) === token) await tokenStore.deleteToken();
    return null;
  }
}

/** Returns "owner", "member" or, without a household, "solo". */
export function getAccountRole({ user, household }) {
  if (!household) return "solo";
  return household.ownerUserId === user.id ? "owner" : "member";
}
