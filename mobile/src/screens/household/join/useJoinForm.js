import { INVITE_CODE_LENGTH } from "@hopperwise/core";
import { useNavigation } from "@react-navigation/native";
import Joi from "joi";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useSnackbar } from "../../../contexts/SnackbarContext.jsx";
import { useValidatedForm } from "../../../hooks/forms/useValidatedForm.js";
import { useJoinHouseholdMutation } from "../../../hooks/queries/useHouseholdMutations.js";
import { useSettings } from "../../../hooks/store/useRecordStore.js";
import { describeHouseholdError } from "../describeHouseholdError.js";
import { extractInviteCode } from "../inviteCodeText.js";
import { useReplaceConfirmation } from "./useReplaceConfirmation.js";

const CODE_SCHEMA = Joi.string().length(INVITE_CODE_LENGTH);

export function useJoinForm() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isSetUp = Boolean(useSettings());
  const confirmReplacement = useReplaceConfirmation();
  const join = useJoinHouseholdMutation();

  async function joinHousehold({ code }) {
    if (!(await confirmReplacement(t("joinHousehold.confirm")))) return;
    // Before setup, the arrival of the household's settings opens the Dashboard.
    await join.mutateAsync({ code }, { onSuccess: () => isSetUp && navigation.goBack() });
    showSnackbar(t("joinHousehold.done"));
  }

  const message = t("joinHousehold.codeIncomplete");
  const form = useValidatedForm({
    defaultValues: { code: "" },
    rules: { code: CODE_SCHEMA.messages({ "string.empty": message, "string.length": message }) },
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
