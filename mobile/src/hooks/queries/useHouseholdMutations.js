import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime, useServices } from "../../contexts/RuntimeContext.jsx";

/** Refetches the visible queries afterwards. On success it stays pending until they are fresh. */
function useInvalidatingMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries(),
    // A refusal often means that the cache is outdated. Not awaited, so the error shows at once.
    onError() {
      queryClient.invalidateQueries();
    },
  });
}

export const useJoinHouseholdMutation = () =>
  useInvalidatingMutation(useRuntime().householdActions.joinHousehold);

export const useDownloadHouseholdMutation = () =>
  useInvalidatingMutation(useRuntime().householdActions.downloadHousehold);

export const useLeaveHouseholdMutation = () =>
  useInvalidatingMutation(useRuntime().householdActions.leaveHousehold);

export const useDeleteHouseholdMutation = () =>
  useInvalidatingMutation(useRuntime().householdActions.deleteHousehold);

export const useUnlinkHouseholdMutation = () =>
  useInvalidatingMutation(useRuntime().householdActions.unlinkHousehold);

export const useSyncMutation = () => useInvalidatingMutation(useRuntime().syncEngine.retrySync);

/** Resolves to null when the purchase is cancelled or there is nothing to restore. */
export function useAcquireProMutation() {
  const { purchasePro, restorePro } = useRuntime().householdActions;
  return useInvalidatingMutation(({ isRestore }) => (isRestore ? restorePro() : purchasePro()));
}

export function useCreateInviteMutation() {
  const { api } = useServices();
  return useInvalidatingMutation((householdId) => api.createInvite(householdId));
}

export function useRemoveMemberMutation(householdId) {
  const { api } = useServices();
  return useInvalidatingMutation((userId) => api.removeMember(householdId, userId));
}

export function useUpdateDisplayNameMutation() {
  const { api } = useServices();
  return useInvalidatingMutation((displayName) => api.updateAccount({ displayName }));
}
