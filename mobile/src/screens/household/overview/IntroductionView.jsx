import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppButton } from "../../../components/button/AppButton.jsx";
import { Banner } from "../../../components/common/Banner.jsx";
import { ScreenHeading } from "../../../components/layout/ScreenHeading.jsx";
import { StackScreen } from "../../../components/layout/StackScreen.jsx";
import { spacing } from "../../../constants/theme/index.js";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useSettings } from "../../../hooks/store/useRecordStore.js";
import { BenefitList } from "../BenefitList.jsx";
import { AccountSection } from "./AccountSection.jsx";
import { HouseholdIllustration } from "./HouseholdIllustration.jsx";

/** `account` is null when signed out. A household can be created only after setup. */
export function IntroductionView({ account, hasUnfinishedPurchase }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isSetUp = Boolean(useSettings());

  function openAfterSignIn(nextRouteName) {
    if (account) navigation.navigate(nextRouteName);
    else navigation.navigate("SignIn", { nextRouteName });
  }

  const footer = (
    <View style={styles.actions}>
      {isSetUp && (
        <AppButton label={t("household.create")} onPress={() => openAfterSignIn("Pro")} />
      )}
      <AppButton
        variant={isSetUp ? "tonal" : "filled"}
        label={t("household.join")}
        onPress={() => openAfterSignIn("JoinHousehold")}
      />
      {!account && (
        <AppButton
          variant="text"
          label={t("household.introduction.signIn")}
          onPress={() => navigation.navigate("SignIn")}
        />
      )}
    </View>
  );

  return (
    <StackScreen footer={footer}>
      {hasUnfinishedPurchase && <Banner icon="timer-sand" message={t("pro.unfinished")} />}
      {account && !isSetUp && <Banner message={t("household.introduction.noHousehold")} />}
      <View style={styles.introduction}>
        <HouseholdIllustration />
        <ScreenHeading
          isCentered
          title={t(`household.introduction.${isSetUp ? "title" : "setupTitle"}`)}
          message={t(`household.introduction.${isSetUp ? "message" : "setupMessage"}`)}
        />
      </View>
      <BenefitList />
      {account && <AccountSection email={account.user.email} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: "center", gap: spacing.sm },
  actions: { gap: spacing.sm },
});
