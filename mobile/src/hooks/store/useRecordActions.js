import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useServices } from "../../contexts/RuntimeContext.jsx";
import { useSnackbar } from "../../contexts/SnackbarContext.jsx";
import { useConfirm } from "../useConfirm.js";
import { useRecordStore } from "./useRecordStore.js";

const DESCRIBED_ERROR_CODES = ["recordLimit", "staleData"];

export function describeSaveError({ code }, t) {
  return t(`errors.${DESCRIBED_ERROR_CODES.includes(code) ? code : "saveFailed"}`);
}

export function useRecordActions() {
  const { t } = useLocalization();
  const { haptics } = useServices();
  const showSnackbar = useSnackbar();
  const confirmAction = useConfirm();
  const saveRecords = useRecordStore((state) => state.saveRecords);

  const showSaveError = (error) => showSnackbar(describeSaveError(error, t));

  /** Stores `drafts`, then shows `message` with Undo. Rejects if the write fails. */
  async function saveWithUndo(drafts, message) {
    const { undo } = await saveRecords(drafts);
    haptics.playSuccess();
    showSnackbar(message, { label: t("common.undo"), onPress: () => undo().catch(showSaveError) });
  }

  /** For actions outside a form: a failed write shows in the snackbar and resolves to false. */
  async function trySaveWithUndo(drafts, message) {
    try {
      await saveWithUndo(drafts, message);
      return true;
    } catch (error) {
      showSaveError(error);
      return false;
    }
  }

  /** Asks for confirmation. Resolves to true if `record` was deleted; rejects if the write fails. */
  async function deleteRecord({ type, id }) {
    const isConfirmed = await confirmAction({
      title: t(`records.${type}.deleteTitle`),
      message: t(`records.${type}.deleteMessage`),
      confirmLabel: t("common.delete"),
    });
    if (isConfirmed) {
      await saveWithUndo([{ type, id, deleted: true }], t(`records.${type}.deleted`));
    }
    return isConfirmed;
  }

  return { saveWithUndo, trySaveWithUndo, deleteRecord, showSaveError };
}
