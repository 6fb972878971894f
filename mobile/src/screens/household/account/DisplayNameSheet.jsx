import { FIELD_SCHEMAS } from "@hopperwise/core";
import { useEffect } from "react";
import { FormActions } from "../../../components/button/FormActions.jsx";
import { TextField } from "../../../components/input/TextField.jsx";
import { BottomSheet } from "../../../components/sheet/BottomSheet.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useSnackbar } from "../../../contexts/SnackbarContext.jsx";
import { useDiscardConfirmation } from "../../../hooks/forms/useDiscardConfirmation.js";
import { useValidatedForm } from "../../../hooks/forms/useValidatedForm.js";
import { useUpdateDisplayNameMutation } from "../../../hooks/queries/useHouseholdMutations.js";
import { describeHouseholdError } from "../describeHouseholdError.js";

export function DisplayNameSheet({ navigation, route: { params } }) {
  const { t } = useLocalization();
  const showSnackbar = useSnackbar();
  const update = useUpdateDisplayNameMutation();

  async function saveDisplayName({ displayName }) {
    await update.mutateAsync(displayName.trim());
    showSnackbar(t("account.nameSaved"));
  }

  const form = useValidatedForm({
    defaultValues: { displayName: params.displayName },
    rules: { displayName: FIELD_SCHEMAS.name.trim() },
    onSubmit: saveDisplayName,
  });
  const errorMessage = describeHouseholdError(form.submitError, t);
  useDiscardConfirmation(form.isDirty && !update.isSuccess);

  useEffect(() => {
    if (update.isSuccess) navigation.goBack();
  }, [update.isSuccess, navigation]);

  return (
    <BottomSheet
      title={t("account.name")}
      footer={<FormActions form={{ ...form, errorMessage }} />}
    >
      <TextField
        label={t("account.nameField")}
        hint={t("account.nameHint")}
        autoCapitalize="words"
        autoComplete="given-name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps("displayName")}
      />
    </BottomSheet>
  );
}
