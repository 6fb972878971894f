import { useNavigation } from "@react-navigation/native";
import { AppButton } from "../../../components/button/AppButton.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useSnackbar } from "../../../contexts/SnackbarContext.jsx";
import { useRefreshAccountMutation } from "../../../hooks/queries/useAccountMutations.js";
import { useReportOutcome } from "../useReportOutcome.js";

/** The owner can renew. A member can only check whether the owner has. */
export function ProLapsedButton({ isOwner }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const reportOutcome = useReportOutcome();
  const refresh = useRefreshAccountMutation();

  async function checkForRenewal() {
    const account = await refresh.mutateAsync();
    if (account?.household?.proActive === false) showSnackbar(t("household.proLapsed.stillLapsed"));
  }

  return isOwner ? (
    <AppButton
      label={t("household.proLapsed.renew")}
      onPress={() => navigation.navigate("Pro", { isRenewal: true })}
    />
  ) : (
    <AppButton
      variant="tonal"
      label={t("household.proLapsed.check")}
      isLoading={refresh.isPending}
      onPress={() => reportOutcome(checkForRenewal())}
    />
  );
}
