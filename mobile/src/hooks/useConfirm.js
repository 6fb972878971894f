import { useLocalization } from "../contexts/LocalizationContext.jsx";
import { useServices } from "../contexts/RuntimeContext.jsx";

/** Returns a function that shows a native confirmation dialog and resolves to a boolean. */
export function useConfirm() {
  const { t } = useLocalization();
  const { dialogs } = useServices();

  return async function confirmAction({
    title,
    message,
    confirmLabel,
    cancelLabel = t("common.cancel"),
    isDestructive = true,
  }) {
    const buttons = [
      { label: cancelLabel, value: false, style: "cancel" },
      { label: confirmLabel, value: true, style: isDestructive ? "destructive" : undefined },
    ];
    return Boolean(await dialogs.showDialog({ title, message, buttons }));
  };
}
