import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useRuntime } from "../../contexts/RuntimeContext.jsx";
import { useShareBackup } from "./useShareBackup.js";
import { useShareRawData } from "./useShareRawData.js";

/** Returns a function that offers a copy of the device's data, and resolves to true on Replace. */
export function useReplaceDialog() {
  const { t } = useLocalization();
  const { recordStore, services } = useRuntime();
  const shareBackup = useShareBackup();
  const shareRawData = useShareRawData();

  // A backup holds only readable records, so unreadable ones are shared as raw data.
  async function shareCopy() {
    const { dataset, unreadableCount } = recordStore.getState();
    if (!dataset.settings) return shareRawData();
    const isShared = await shareBackup();
    return isShared && unreadableCount > 0 ? shareRawData() : isShared;
  }

  return async function showReplaceDialog(texts) {
    const choice = await services.dialogs.showDialog({
      title: texts.title,
      message: texts.message,
      buttons: [
        { label: t("common.cancel"), value: "cancel", style: "cancel" },
        { label: texts.copyLabel, value: "copy" },
        { label: texts.replaceLabel, value: "replace", style: "destructive" },
      ],
    });
    if (choice !== "copy") return choice === "replace";
    // The share sheet does not report whether the file was saved, so the dialog opens again.
    return (await shareCopy()) && showReplaceDialog(texts);
  };
}
