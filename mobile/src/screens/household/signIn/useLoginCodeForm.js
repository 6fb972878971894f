import { LOGIN_CODE_LENGTH } from "@hopperwise/core";
import { useNavigation } from "@react-navigation/native";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useValidatedForm } from "../../../hooks/forms/useValidatedForm.js";
import {
  useRequestLoginCodeMutation,
  useSignInMutation,
} from "../../../hooks/queries/useAccountMutations.js";
import { buildCodeRule } from "../buildCodeRule.js";
import { describeHouseholdError } from "../describeHouseholdError.js";

const FIELD_ERROR_CODES = ["loginCodeInvalid", "loginCodeExpired"];

export function useLoginCodeForm({ email, nextRouteName }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const signIn = useSignInMutation();
  const codeRequest = useRequestLoginCodeMutation();

  function openNextScreen({ household }) {
    navigation.popTo("Household");
    if (nextRouteName && !household) navigation.navigate(nextRouteName);
  }

  const form = useValidatedForm({
    defaultValues: { code: "" },
    rules: { code: buildCodeRule(LOGIN_CODE_LENGTH, t("signIn.codeIncomplete")) },
    onSubmit: ({ code }) => signIn.mutateAsync({ email, code }, { onSuccess: openNextScreen }),
  });
  const field = form.getFieldProps("code");

  function changeCode(text) {
    const code = text.replace(/\D/g, "").slice(0, LOGIN_CODE_LENGTH);
    // A code allows few attempts, so a surplus digit must not submit it again.
    if (code === field.value) return;
    form.setSubmitError(null);
    field.onChange(code);
    if (code.length === LOGIN_CODE_LENGTH) form.submitForm();
  }

  function resendCode() {
    form.setSubmitError(null);
    codeRequest.mutate(email, {
      onSuccess: () => field.onChange(""),
      onError: form.setSubmitError,
    });
  }

  const errorMessage = describeHouseholdError(form.submitError, t);
  const isFieldError = FIELD_ERROR_CODES.includes(form.submitError?.code);

  return {
    fieldProps: {
      ...field,
      onChange: changeCode,
      error: isFieldError ? errorMessage : field.error,
    },
    errorMessage: isFieldError ? null : errorMessage,
    isSubmitting: form.isSubmitting,
    submitForm: form.submitForm,
    isResending: codeRequest.isPending,
    resentMessage: codeRequest.isSuccess ? t("signIn.resent") : null,
    resendCode,
  };
}
