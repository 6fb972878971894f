import { matchQuery, useMutation, useQueryClient } from "@tanstack/react-query";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useRuntime, useServices } from "../../contexts/RuntimeContext.jsx";
import { ACCOUNT_QUERY_KEY } from "./useHouseholdQueries.js";

const isAccountQuery = (query) => matchQuery({ queryKey: ACCOUNT_QUERY_KEY }, query);

/** Clears the previous account's cache. `mutationFn` resolves to the next account, if any. */
function useSessionMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    async onSuccess(account = null) {
      await queryClient.cancelQueries();
      // The account query is overwritten instead, because removing it would detach its observers.
      queryClient.removeQueries({ predicate: (query) => !isAccountQuery(query) });
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
    },
  });
}

export const useSignInMutation = () => useSessionMutation(useRuntime().householdActions.signIn);

export const useSignOutMutation = () => useSessionMutation(useRuntime().householdActions.signOut);

export const useDeleteAccountMutation = () =>
  useSessionMutation(useRuntime().householdActions.deleteAccount);

export function useRequestLoginCodeMutation() {
  const { api } = useServices();
  const { language } = useLocalization();
  return useMutation({ mutationFn: (email) => api.requestLoginCode({ email, language }) });
}

/** A refetch that the user asks for, with its own pending state and error. */
export function useRefreshAccountMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: useRuntime().householdActions.refreshAccount,
    onSuccess: (account) => queryClient.setQueryData(ACCOUNT_QUERY_KEY, account),
  });
}
