import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppButton } from "../../components/button/AppButton.jsx";
import { AppText, Caption } from "../../components/common/AppText.jsx";
import { ErrorBanner } from "../../components/common/ErrorBanner.jsx";
import { StepIndicator } from "../../components/common/StepIndicator.jsx";
import { StackScreen } from "../../components/layout/StackScreen.jsx";
import { spacing } from "../../constants/theme/index.js";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { describeSaveError } from "../../hooks/store/useRecordActions.js";
import { LIVE_REGION_PROPS, useAnnouncement } from "../../hooks/useAnnouncement.js";

/** Frame of the setup step whose texts are under `setup.<name>`. */
export function SetupStep({ name, wizard, form, children }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const title = t(`setup.${name}.title`);
  useAnnouncement(title);

  const footer = (
    <>
      <ErrorBanner message={form.submitError && describeSaveError(form.submitError, t)} />
      <View style={styles.actions}>
        <AppButton
          variant="tonal"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
          style={styles.backButton}
        />
        <AppButton
          label={t(wizard.isLastStep ? "setup.finish" : "common.next")}
          onPress={form.submitForm}
          style={styles.nextButton}
        />
      </View>
    </>
  );

  return (
    <StackScreen footer={footer}>
      <View {...LIVE_REGION_PROPS} style={styles.header}>
        <StepIndicator stepIndex={wizard.stepIndex} stepCount={wizard.stepCount} />
        <AppText role="heading" variant="screenTitle">
          {title}
        </AppText>
        <Caption variant="body">{t(`setup.${name}.message`)}</Caption>
      </View>
      {children}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  actions: { flexDirection: "row", gap: spacing.md },
  backButton: { flexGrow: 1 },
  nextButton: { flexGrow: 4 },
});
