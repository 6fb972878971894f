import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useServices } from "../../../contexts/RuntimeContext.jsx";
import { useSettings } from "../../../hooks/store/useRecordStore.js";
import { useShareBackup } from "../../data/useShareBackup.js";

/** Returns a function that resolves to true if the device's data may be replaced. */
export function useReplaceConfirmation() {
  const { t } = useLocalization();
  const { dialogs } = useServices();
  const settings = useSettings();
  const shareBackup = useShareBackup();

  return async function confirmReplacement(confirmLabel) {
    if (!settings) return true;
    const choice = await dialogs.showDialog({
      title: t("household.replace.title"),
      message: t("household.replace.message"),
      buttons: [
        { label: t("common.cancel"), value: "cancel", style: "cancel" },
        { label: t("household.replace.backup"), value: "backup" },
        { label: confirmLabel, value: "replace", style: "destructive" },
      ],
    });
    if (choice !== "backup") return choice === "replace";
    // The share sheet does not report whether the file was saved, so the user decides again.
    return (await shareBackup()) && confirmReplacement(confirmLabel);
  };
}
