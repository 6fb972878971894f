import { INVITE_CODE_LENGTH } from "@hopperwise/core";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useSnackbar } from "../../../contexts/SnackbarContext.jsx";
import { useValidatedForm } from "../../../hooks/forms/useValidatedForm.js";
import { useJoinHouseholdMutation } from "../../../hooks/queries/useHouseholdMutations.js";
import { useBackAction } from "../../../hooks/useBackAction.js";
import { buildCodeRule } from "../buildCodeRule.js";
import { describeHouseholdError } from "../describeHouseholdError.js";
import { extractInviteCode } from "../inviteCodeText.js";
import { useReplaceConfirmation } from "./useReplaceConfirmation.js";

export function useJoinForm() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const confirmReplacement = useReplaceConfirmation();
  const join = useJoinHouseholdMutation();

  // The screen stays open, because the replacement would discard a record logged meanwhile.
  useBackAction(join.isPending);

  // Before setup, the arrival of the household's settings has already opened the Dashboard.
  useEffect(() => {
    if (join.isSuccess) navigation.goBack();
  }, [join.isSuccess, navigation]);

  async function joinHousehold({ code }) {
    if (!(await confirmReplacement(t("joinHousehold.confirm")))) return;
    await join.mutateAsync({ code });
    showSnackbar(t("joinHousehold.done"));
  }

  const form = useValidatedForm({
    defaultValues: { code: "" },
    rules: { code: buildCodeRule(INVITE_CODE_LENGTH, t("joinHousehold.codeIncomplete")) },
    onSubmit: joinHousehold,
  });
  const field = form.getFieldProps("code");

  function changeCode(text) {
    form.setSubmitError(null);
    field.onChange(extractInviteCode(text));
  }

  const errorMessage = describeHouseholdError(form.submitError, t);
  const isInviteInvalid = form.submitError?.code === "inviteInvalid";

  return {
    fieldProps: {
      value: field.value,
      onChange: changeCode,
      error: isInviteInvalid ? errorMessage : field.error,
      hint: isInviteInvalid && t("joinHousehold.invalidHint"),
    },
    errorMessage: isInviteInvalid ? null : errorMessage,
    isJoining: join.isPending,
    submitForm: form.submitForm,
  };
}
