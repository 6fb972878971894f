import { fetchAccount } from "./account.js";
import { HouseholdError } from "./HouseholdError.js";
import { applyAccount, runIfLinkUnchanged } from "./householdLink.js";

// An account that was deleted and created again has the same address and another id.
function canContinueLink(householdLink, { user, household }) {
  return user.email === householdLink.email || household?.id === householdLink.householdId;
}

const markSignedOut = (householdLink) => ({ ...householdLink, status: "signedOut" });

export function createAccountActions({ recordStore, syncEngine, services }) {
  const { api, idGenerator, tokenStore } = services;
  const { runTransaction } = recordStore.getState();

  const buildLinkChange = (link) => ({
    householdLink: { ...link, linkId: idGenerator.createId() },
  });

  function updateLink(computeLink) {
    return runTransaction(({ householdLink }) =>
      householdLink ? buildLinkChange(computeLink(householdLink)) : null,
    );
  }

  /** Resolves to `{ user, household }`, or null when signed out, and updates the link from it. */
  async function refreshAccount() {
    const requestLink = recordStore.getState().householdLink;
    const account = await fetchAccount(services);
    if (!requestLink) return account;
    await runIfLinkUnchanged(recordStore, requestLink, ({ householdLink }) => {
      const link = account ? applyAccount(householdLink, account) : markSignedOut(householdLink);
      return JSON.stringify(link) === JSON.stringify(householdLink) ? null : buildLinkChange(link);
    });
    return account;
  }

  /**
   * Resolves to `{ user, household }`. An account outside the linked household is refused with code
   * "differentAccount", because it could never upload the device's pending changes.
   */
  async function signIn({ email, code }) {
    const { token, ...account } = await api.verifyLoginCode({ email, code });
    const { householdLink } = recordStore.getState();
    if (householdLink && !canContinueLink(householdLink, account)) {
      const message = `User ${account.user.id} is not in household ${householdLink.householdId}`;
      throw new HouseholdError("differentAccount", message);
    }
    await tokenStore.saveToken(token);
    await updateLink((link) => applyAccount(link, account));
    return account;
  }

  /** Keeps the link, so changes made while signed out are uploaded after the next sign-in. */
  async function signOut() {
    await syncEngine.syncNow();
    // Signing out must work offline. The server expires a session that it could not revoke.
    await api.logOut().catch(() => {});
    await tokenStore.deleteToken();
    await updateLink(markSignedOut);
  }

  async function deleteAccount() {
    await syncEngine.syncNow();
    await api.deleteAccount();
    await runTransaction(() => ({ householdLink: null, purchaseIntent: null }));
    await tokenStore.deleteToken();
  }

  return { refreshAccount, signIn, signOut, deleteAccount };
}
