import { useNavigation } from "@react-navigation/native";
import { AppButton } from "../../../components/button/AppButton.jsx";
import { EmptyView } from "../../../components/common/EmptyView.jsx";
import { StackScreen } from "../../../components/layout/StackScreen.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useUnlinkHouseholdMutation } from "../../../hooks/queries/useHouseholdMutations.js";
import { useReportOutcome } from "../useReportOutcome.js";

export function RemovedView() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const reportOutcome = useReportOutcome();
  const unlink = useUnlinkHouseholdMutation();

  // If the join is refused, Household must offer sign-in or the account's new household.
  async function openJoinForm() {
    await unlink.mutateAsync();
    navigation.navigate("JoinHousehold");
  }

  return (
    <StackScreen>
      <EmptyView
        icon="account-off-outline"
        title={t("household.removed.title")}
        message={t("household.removed.message")}
      >
        <AppButton
          label={t("household.removed.unlink")}
          onPress={() => reportOutcome(unlink.mutateAsync())}
        />
        <AppButton
          variant="text"
          label={t("household.join")}
          onPress={() => reportOutcome(openJoinForm())}
        />
      </EmptyView>
    </StackScreen>
  );
}
