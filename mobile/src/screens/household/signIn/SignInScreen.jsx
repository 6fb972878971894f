import { EMAIL_SCHEMA } from "@hopperwise/core";
import { AppButton } from "../../../components/button/AppButton.jsx";
import { ErrorBanner } from "../../../components/common/ErrorBanner.jsx";
import { TextField } from "../../../components/input/TextField.jsx";
import { ScreenHeading } from "../../../components/layout/ScreenHeading.jsx";
import { StackScreen } from "../../../components/layout/StackScreen.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useValidatedForm } from "../../../hooks/forms/useValidatedForm.js";
import { useRequestLoginCodeMutation } from "../../../hooks/queries/useAccountMutations.js";
import { describeHouseholdError } from "../describeHouseholdError.js";

/** Route parameters: an `email` to start with, and the `nextRouteName` to open after sign-in. */
export function SignInScreen({ navigation, route: { params } }) {
  const { t } = useLocalization();
  const codeRequest = useRequestLoginCodeMutation();

  function requestCode(values) {
    const email = values.email.trim();
    const onSuccess = () => navigation.navigate("LoginCode", { ...params, email });
    return codeRequest.mutateAsync(email, { onSuccess });
  }

  const form = useValidatedForm({
    defaultValues: { email: params?.email ?? "" },
    rules: { email: EMAIL_SCHEMA.messages({ "string.email": t("signIn.emailInvalid") }) },
    onSubmit: requestCode,
  });

  const footer = (
    <>
      <ErrorBanner message={describeHouseholdError(form.submitError, t)} />
      <AppButton
        label={t("signIn.sendCode")}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <StackScreen footer={footer}>
      <ScreenHeading title={t("signIn.emailTitle")} message={t("signIn.emailMessage")} />
      <TextField
        label={t("signIn.email")}
        hint={t("signIn.emailHint")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps("email")}
      />
    </StackScreen>
  );
}
