import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { describeSaveError, useRecordActions } from "../store/useRecordActions.js";
import { useDiscardConfirmation } from "./useDiscardConfirmation.js";
import { useValidatedForm } from "./useValidatedForm.js";

/**
 * A form route that stores `createDrafts(values)` and closes. It stays open if the write fails,
 * and asks before changes are discarded. Pass the edited `record` to enable Delete.
 */
export function useRecordForm({ record, defaultValues, rules, createDrafts, getSavedMessage }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { saveWithUndo, deleteRecord } = useRecordActions();
  const [isFinished, setIsFinished] = useState(false);
  const isSaved = useRef(false);

  async function saveValues(values) {
    // Save stays on screen during the closing animation.
    if (isSaved.current) return;
    const drafts = createDrafts(values);
    await saveWithUndo(drafts, getSavedMessage(drafts));
    isSaved.current = true;
    setIsFinished(true);
  }

  const form = useValidatedForm({ defaultValues, rules, onSubmit: saveValues });
  useDiscardConfirmation(form.isDirty && !isFinished);

  // Closing in an effect lets the discard confirmation be disabled first.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const deleteEditedRecord = () => deleteRecord(record).then(setIsFinished, form.setSubmitError);

  return {
    ...form,
    errorMessage: form.submitError && describeSaveError(form.submitError, t),
    deleteRecord: record ? deleteEditedRecord : undefined,
  };
}
