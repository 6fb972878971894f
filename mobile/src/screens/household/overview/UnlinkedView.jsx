import { StyleSheet } from "react-native";
import { AppButton } from "../../../components/button/AppButton.jsx";
import { EmptyView } from "../../../components/common/EmptyView.jsx";
import { StackScreen } from "../../../components/layout/StackScreen.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useAccountQuery } from "../../../hooks/queries/useHouseholdQueries.js";
import { useRecordStore } from "../../../hooks/store/useRecordStore.js";
import { describeHouseholdError } from "../describeHouseholdError.js";
import { Spinner } from "../Spinner.jsx";
import { DownloadView } from "./DownloadView.jsx";
import { IntroductionView } from "./IntroductionView.jsx";

// A household whose creation is unfinished holds only the first batch of its owner's records.
function isDownloadable(household, purchaseIntent) {
  return Boolean(household?.proExpiresAt) && household.id !== purchaseIntent?.householdId;
}

export function UnlinkedView() {
  const { t } = useLocalization();
  const {
    data: account,
    error,
    isPending,
    isFetching,
    isFetchedAfterMount,
    refetch,
  } = useAccountQuery();
  const purchaseIntent = useRecordStore((state) => state.purchaseIntent);

  // The cached account can still name a household that this device has just left.
  if (isPending || !isFetchedAfterMount) {
    return <Spinner size="large" style={styles.spinner} />;
  }
  if (error) {
    return (
      <StackScreen>
        <EmptyView
          icon="cloud-off-outline"
          tone="neutral"
          title={t("household.loadFailed")}
          message={describeHouseholdError(error, t)}
        >
          <AppButton label={t("common.retry")} isLoading={isFetching} onPress={() => refetch()} />
        </EmptyView>
      </StackScreen>
    );
  }
  if (isDownloadable(account?.household, purchaseIntent)) return <DownloadView account={account} />;
  const hasUnfinishedPurchase = account !== null && purchaseIntent?.userId === account.user.id;
  return <IntroductionView account={account} hasUnfinishedPurchase={hasUnfinishedPurchase} />;
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
