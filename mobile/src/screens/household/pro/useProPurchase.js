import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useSnackbar } from "../../../contexts/SnackbarContext.jsx";
import { useAcquireProMutation } from "../../../hooks/queries/useHouseholdMutations.js";
import { useBillingStatusQuery } from "../../../hooks/queries/useHouseholdQueries.js";
import { useRecordStore } from "../../../hooks/store/useRecordStore.js";
import { APP_STORE } from "../appStore.js";
import { describeHouseholdError } from "../describeHouseholdError.js";

/** Returns "loading", "owned", "offered" or "unavailable". */
function getOfferState({ data, isFetching, isFetchedAfterMount }) {
  if (!isFetchedAfterMount) return "loading";
  if (data?.purchase) return "owned";
  if (data?.offer) return "offered";
  return isFetching ? "loading" : "unavailable";
}

/** Returns the Banner props for an attempt that did not activate Pro, or null. */
function describeOutcome({ data, error, variables }, hasPurchaseIntent, t) {
  if (data === null) {
    const key = variables.isRestore ? "pro.nothingToRestore" : "pro.cancelled";
    return { tone: "primary", message: t(key, { store: APP_STORE.name }) };
  }
  if (!error) return null;
  const message = describeHouseholdError(error, t, "storeUnavailable");
  if (!hasPurchaseIntent || error.code === "unauthorized") return { tone: "error", message };
  return {
    tone: "primary",
    icon: "timer-sand",
    message: error.code === "purchasePending" ? message : t("pro.unfinished"),
  };
}

export function useProPurchase() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const billingStatus = useBillingStatusQuery();
  const acquisition = useAcquireProMutation();
  const hasPurchaseIntent = useRecordStore((state) => state.purchaseIntent !== null);
  const isLinkActive = useRecordStore((state) => state.householdLink?.status === "active");

  // The link also becomes active when the sync engine completes an interrupted purchase.
  const isProActive = isLinkActive || Boolean(acquisition.data);
  const isRestore = Boolean(acquisition.variables?.isRestore);
  const successMessage = t(isRestore ? "pro.restored" : "pro.purchased");

  useEffect(() => {
    if (!isProActive) return;
    showSnackbar(successMessage);
    navigation.popTo("Household");
  }, [isProActive, navigation, showSnackbar, successMessage]);

  return {
    offerState: getOfferState(billingStatus),
    offer: billingStatus.data?.offer,
    outcome: describeOutcome(acquisition, hasPurchaseIntent, t),
    isPurchasing: acquisition.isPending && !isRestore,
    isPaymentPending: hasPurchaseIntent && acquisition.error?.code === "purchasePending",
    isRestoring: acquisition.isPending && isRestore,
    reloadOffer: () => billingStatus.refetch(),
    purchasePro: () => acquisition.mutate({ isRestore: false }),
    restorePro: () => acquisition.mutate({ isRestore: true }),
  };
}
