import { useNavigation } from "@react-navigation/native";
import { AppButton } from "../../../components/button/AppButton.jsx";
import { EmptyView } from "../../../components/common/EmptyView.jsx";
import { StackScreen } from "../../../components/layout/StackScreen.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useUnlinkHouseholdMutation } from "../../../hooks/queries/useHouseholdMutations.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useReportOutcome } from "../useReportOutcome.js";

export function SignedOutView({ link: { email } }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const reportOutcome = useReportOutcome();
  const unlink = useUnlinkHouseholdMutation();

  async function unlinkHousehold() {
    const isConfirmed = await confirmAction({
      title: t("household.signedOut.unlinkTitle"),
      message: t("household.signedOut.unlinkMessage"),
      confirmLabel: t("household.signedOut.unlinkConfirm"),
    });
    if (isConfirmed) await reportOutcome(unlink.mutateAsync());
  }

  return (
    <StackScreen>
      <EmptyView
        icon="account-alert-outline"
        tone="warning"
        title={t("household.signedOut.title")}
        message={t("household.signedOut.message", { email })}
      >
        <AppButton
          label={t("signIn.title")}
          onPress={() => navigation.navigate("SignIn", { email })}
        />
        <AppButton
          variant="text"
          label={t("household.signedOut.unlink")}
          onPress={unlinkHousehold}
        />
      </EmptyView>
    </StackScreen>
  );
}
