import { ListRow } from "../../../components/list/ListRow.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import {
  useDeleteAccountMutation,
  useSignOutMutation,
} from "../../../hooks/queries/useAccountMutations.js";
import {
  useDeleteHouseholdMutation,
  useLeaveHouseholdMutation,
} from "../../../hooks/queries/useHouseholdMutations.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { APP_STORE } from "../appStore.js";
import { Spinner } from "../Spinner.jsx";
import { useReportOutcome } from "../useReportOutcome.js";

/** Runs `mutation` with `variables` after a confirmation. Its texts are under `account.<name>`. */
function ConfirmedActionRow({ name, messageKey = "message", mutation, variables, ...rowProps }) {
  const { t } = useLocalization();
  const confirmAction = useConfirm();
  const reportOutcome = useReportOutcome();
  const label = t(`account.${name}.action`);

  async function runAction() {
    const isConfirmed = await confirmAction({
      title: t(`account.${name}.title`),
      message: t(`account.${name}.${messageKey}`, { store: APP_STORE.name }),
      confirmLabel: label,
    });
    if (!isConfirmed) return;
    await reportOutcome(mutation.mutateAsync(variables), t(`account.${name}.done`));
  }

  return (
    <ListRow
      tone="error"
      title={label}
      trailing={mutation.isPending && <Spinner />}
      hasChevron={false}
      disabled={mutation.isPending}
      onPress={runAction}
      {...rowProps}
    />
  );
}

export function SignOutRow({ hasHousehold }) {
  return (
    <ConfirmedActionRow
      name="signOut"
      messageKey={hasHousehold ? "linkedMessage" : "message"}
      icon="logout"
      tone="primary"
      mutation={useSignOutMutation()}
    />
  );
}

export function LeaveHouseholdRow({ householdId }) {
  return (
    <ConfirmedActionRow
      name="leave"
      icon="home-export-outline"
      mutation={useLeaveHouseholdMutation()}
      variables={householdId}
    />
  );
}

export function StopSharingRow({ householdId }) {
  return (
    <ConfirmedActionRow
      name="stopSharing"
      icon="account-multiple-remove-outline"
      mutation={useDeleteHouseholdMutation()}
      variables={householdId}
    />
  );
}

export function DeleteAccountRow({ accountRole }) {
  return (
    <ConfirmedActionRow
      name="delete"
      messageKey={accountRole}
      icon="delete-outline"
      mutation={useDeleteAccountMutation()}
    />
  );
}
