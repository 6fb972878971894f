import { toCalendarDate } from "@hopperwise/core";
import { useRef } from "react";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useRuntime } from "../../contexts/RuntimeContext.jsx";
import { useSnackbar } from "../../contexts/SnackbarContext.jsx";

/**
 * Returns a function that opens the share sheet with a dated file, whose content is
 * `createText({ dataset, preferences, now })`. A failure shows in the snackbar and resolves to false.
 */
export function useShareFile({ baseName, extension, mimeType, createText }) {
  const { t } = useLocalization();
  const { recordStore, services } = useRuntime();
  const showSnackbar = useSnackbar();
  const isSharing = useRef(false);

  return async function shareFile() {
    // Android rejects a second share request while the first is open.
    if (isSharing.current) return false;
    isSharing.current = true;
    const { dataset, preferences } = recordStore.getState();
    const now = services.clock.getNow();
    try {
      await services.sharing.shareFile({
        fileName: `${baseName}-${toCalendarDate(now)}.${extension}`,
        mimeType,
        text: await createText({ dataset, preferences, now }),
      });
      return true;
    } catch {
      showSnackbar(t("data.shareFailed"));
      return false;
    } finally {
      isSharing.current = false;
    }
  };
}
