import { useAccountQuery } from "../../../hooks/queries/useHouseholdQueries.js";
import { useRecordStore } from "../../../hooks/store/useRecordStore.js";
import { getAccountRole } from "../../../sync/account.js";
import { findAuthorName } from "../../../sync/householdLink.js";

/**
 * Returns `{ email, displayName, role, householdId }`, or null when signed out. Until the server
 * has answered, the values come from the stored link.
 */
export function useProfile() {
  const { data: account } = useAccountQuery();
  const link = useRecordStore((state) => state.householdLink);

  if (account) {
    const { email, displayName } = account.user;
    return {
      email,
      displayName,
      role: getAccountRole(account),
      householdId: account.household?.id,
    };
  }
  if (account === null || !link) return null;
  return {
    email: link.email,
    displayName: findAuthorName(link, link.userId),
    role: link.role,
    householdId: link.householdId,
  };
}
