import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useSettings } from "../../../hooks/store/useRecordStore.js";
import { useReplaceDialog } from "../../data/useReplaceDialog.js";

/** Returns a function that resolves to true if a household's data may replace the device's. */
export function useReplaceConfirmation() {
  const { t } = useLocalization();
  const settings = useSettings();
  const showReplaceDialog = useReplaceDialog();

  return async function confirmReplacement(replaceLabel) {
    if (!settings) return true;
    return showReplaceDialog({
      title: t("household.replace.title"),
      message: t("household.replace.message"),
      copyLabel: t("household.replace.backup"),
      replaceLabel,
    });
  };
}
