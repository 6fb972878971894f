import { LOGIN_CODE_LENGTH } from "@hopperwise/core";
import { AppButton } from "../../../components/button/AppButton.jsx";
import { ErrorBanner } from "../../../components/common/ErrorBanner.jsx";
import { ScreenHeading } from "../../../components/layout/ScreenHeading.jsx";
import { StackScreen } from "../../../components/layout/StackScreen.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { CodeInput } from "../CodeInput.jsx";
import { useLoginCodeForm } from "./useLoginCodeForm.js";

export function LoginCodeScreen({ route: { params } }) {
  const { t } = useLocalization();
  const form = useLoginCodeForm(params);

  const footer = (
    <>
      <ErrorBanner message={form.errorMessage} />
      <AppButton
        label={t("signIn.title")}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <StackScreen footer={footer}>
      <ScreenHeading
        title={t("signIn.codeTitle")}
        message={t("signIn.codeMessage", { email: params.email })}
      />
      <CodeInput
        label={t("signIn.code")}
        hint={!form.fieldProps.error && t("signIn.codeHint")}
        length={LOGIN_CODE_LENGTH}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.fieldProps}
      />
      <ErrorBanner tone="primary" icon="email-fast" message={form.resentMessage} />
      <AppButton
        variant="text"
        label={t("signIn.resend")}
        isLoading={form.isResending}
        onPress={form.resendCode}
      />
    </StackScreen>
  );
}
