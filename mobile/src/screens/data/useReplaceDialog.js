import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useServices } from "../../contexts/RuntimeContext.jsx";

/**
 * Returns a function that asks before the device's data is replaced, and resolves to true if it
 * may be. `shareCopy()` saves the current data and resolves to false if that fails.
 */
export function useReplaceDialog() {
  const { t } = useLocalization();
  const { dialogs } = useServices();

  return async function showReplaceDialog(options) {
    const { title, message, copyLabel, replaceLabel, shareCopy } = options;
    const choice = await dialogs.showDialog({
      title,
      message,
      buttons: [
        { label: t("common.cancel"), value: "cancel", style: "cancel" },
        { label: copyLabel, value: "copy" },
        { label: replaceLabel, value: "replace", style: "destructive" },
      ],
    });
    if (choice !== "copy") return choice === "replace";
    // The share sheet does not report whether the file was saved, so the dialog opens again.
    return (await shareCopy()) && showReplaceDialog(options);
  };
}
