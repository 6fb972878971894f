import { INVITE_CODE_LENGTH } from "@hopperwise/core";
import { AppButton } from "../../../components/button/AppButton.jsx";
import { ErrorBanner } from "../../../components/common/ErrorBanner.jsx";
import { ScreenHeading } from "../../../components/layout/ScreenHeading.jsx";
import { StackScreen } from "../../../components/layout/StackScreen.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { CodeInput } from "../CodeInput.jsx";
import { ReplaceWarning } from "./ReplaceWarning.jsx";
import { useJoinForm } from "./useJoinForm.js";

export function JoinHouseholdScreen() {
  const { t } = useLocalization();
  const form = useJoinForm();

  const footer = (
    <>
      <ErrorBanner message={form.errorMessage} />
      <AppButton
        label={t("joinHousehold.action")}
        isLoading={form.isJoining}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <StackScreen footer={footer}>
      <ScreenHeading title={t("joinHousehold.heading")} message={t("joinHousehold.message")} />
      <CodeInput
        label={t("joinHousehold.code")}
        length={INVITE_CODE_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        {...form.fieldProps}
      />
      <ReplaceWarning />
    </StackScreen>
  );
}
