import { listRecords } from "@hopperwise/core";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useRuntime } from "../../../contexts/RuntimeContext.jsx";
import { useReplaceDialog } from "../useReplaceDialog.js";

/** A record store selector. Data that cannot be read counts too, since a restore deletes it. */
export function hasDataToReplace({ status, dataset, unreadableCount }) {
  return status === "failed" || unreadableCount > 0 || listRecords(dataset).length > 0;
}

/** Returns a function that resolves to true if a backup may replace the device's data. */
export function useRestoreConfirmation() {
  const { t } = useLocalization();
  const { recordStore } = useRuntime();
  const showReplaceDialog = useReplaceDialog();

  return async function confirmRestore() {
    const state = recordStore.getState();
    if (!hasDataToReplace(state)) return true;
    const canBackUp = state.dataset.settings !== null;
    return showReplaceDialog({
      title: t("restore.confirm.title"),
      message: t(canBackUp ? "restore.confirm.message" : "restore.confirm.unreadableMessage"),
      copyLabel: t(canBackUp ? "restore.confirm.backup" : "recovery.saveRawData"),
      replaceLabel: t("restore.confirm.replace"),
    });
  };
}
