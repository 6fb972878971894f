import { listRecords } from "@hopperwise/core";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useRuntime } from "../../../contexts/RuntimeContext.jsx";
import { useShareBackup } from "../useShareBackup.js";
import { useShareFile } from "../useShareFile.js";

/** A record store selector. Data that cannot be read counts too, since a restore deletes it. */
export function hasDataToReplace({ status, dataset, unreadableCount }) {
  return status === "failed" || unreadableCount > 0 || listRecords(dataset).length > 0;
}

/** Returns a function that resolves to true if a backup may replace the device's data. */
export function useRestoreConfirmation() {
  const { t } = useLocalization();
  const { recordStore, services } = useRuntime();
  const shareBackup = useShareBackup();
  const shareRawData = useShareFile({
    baseName: "hopperwise-raw-data",
    extension: "json",
    mimeType: "application/json",
    createText: () => recordStore.getState().exportRawData(),
  });

  return async function confirmRestore() {
    const state = recordStore.getState();
    if (!hasDataToReplace(state)) return true;
    const canBackUp = state.dataset.settings !== null;
    const choice = await services.dialogs.showDialog({
      title: t("restore.confirm.title"),
      message: t(canBackUp ? "restore.confirm.message" : "restore.confirm.unreadableMessage"),
      buttons: [
        { label: t("common.cancel"), value: "cancel", style: "cancel" },
        { label: t(canBackUp ? "restore.confirm.backup" : "recovery.saveRawData"), value: "save" },
        { label: t("restore.confirm.replace"), value: "replace", style: "destructive" },
      ],
    });
    if (choice !== "save") return choice === "replace";
    const isShared = await (canBackUp ? shareBackup() : shareRawData());
    if (!isShared) return false;
    // The share sheet does not report whether the file was saved, so the dialog opens again.
    return confirmRestore();
  };
}
