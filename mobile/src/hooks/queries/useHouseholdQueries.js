import { useQuery } from "@tanstack/react-query";
import { useRuntime, useServices } from "../../contexts/RuntimeContext.jsx";
import { POLL_INTERVAL_MS } from "../../sync/syncEngine.js";

export const ACCOUNT_QUERY_KEY = ["account"];

/** `data` is `{ user, household }`, or null when signed out. A fetch also updates the link. */
export function useAccountQuery({ isPolling = false } = {}) {
  const { householdActions } = useRuntime();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: householdActions.refreshAccount,
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });
}

/** `data` is the newest usable invite, or null. It polls to detect that the invite was used. */
export function useInviteQuery(householdId) {
  const { api } = useServices();
  return useQuery({
    queryKey: ["invite", householdId],
    queryFn: async () => (await api.getHousehold(householdId)).invite,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** `data` is the app store's `{ offer, purchase }`. */
export function useBillingStatusQuery() {
  const { billing } = useServices();
  return useQuery({ queryKey: ["billingStatus"], queryFn: () => billing.getStatus() });
}
