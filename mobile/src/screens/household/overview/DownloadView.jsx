import { AppButton } from "../../../components/button/AppButton.jsx";
import { EmptyView } from "../../../components/common/EmptyView.jsx";
import { StackScreen } from "../../../components/layout/StackScreen.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useDownloadHouseholdMutation } from "../../../hooks/queries/useHouseholdMutations.js";
import { useBackAction } from "../../../hooks/useBackAction.js";
import { getAccountRole } from "../../../sync/account.js";
import { ReplaceWarning } from "../join/ReplaceWarning.jsx";
import { useReplaceConfirmation } from "../join/useReplaceConfirmation.js";
import { useReportOutcome } from "../useReportOutcome.js";
import { AccountSection } from "./AccountSection.jsx";
import { ProLapsedButton } from "./ProLapsedButton.jsx";

function DownloadButton() {
  const { t } = useLocalization();
  const download = useDownloadHouseholdMutation();
  const confirmReplacement = useReplaceConfirmation();
  const reportOutcome = useReportOutcome();

  // The screen stays open, because the replacement would discard a record logged meanwhile.
  useBackAction(download.isPending);

  async function downloadHousehold() {
    if (await confirmReplacement(t("household.download.confirm"))) {
      await reportOutcome(download.mutateAsync(), t("household.download.done"));
    }
  }

  return (
    <AppButton
      label={t("household.download.action")}
      isLoading={download.isPending}
      onPress={downloadHousehold}
    />
  );
}

/** For an account whose household is not on this device, such as on a new phone. */
export function DownloadView({ account }) {
  const { t } = useLocalization();
  const role = getAccountRole(account);

  return (
    <StackScreen>
      {account.household.proActive ? (
        <>
          <EmptyView
            icon="cloud-download-outline"
            title={t("household.download.title")}
            message={t("household.download.message")}
          >
            <DownloadButton />
          </EmptyView>
          <ReplaceWarning />
        </>
      ) : (
        <EmptyView
          icon="pause-circle-outline"
          tone="warning"
          title={t("household.proLapsed.title")}
          message={t(`household.download.lapsed.${role}`)}
        >
          <ProLapsedButton isOwner={role === "owner"} />
        </EmptyView>
      )}
      <AccountSection email={account.user.email} />
    </StackScreen>
  );
}
