import { MAX_BACKUP_BYTES, parseBackup } from "@hopperwise/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useRuntime } from "../../../contexts/RuntimeContext.jsx";
import { useSnackbar } from "../../../contexts/SnackbarContext.jsx";
import { useRecordStore } from "../../../hooks/store/useRecordStore.js";
import { useBackAction } from "../../../hooks/useBackAction.js";
import { describeFileError, FileError } from "../FileError.js";
import { pickTextFile } from "../pickTextFile.js";
import { useTask } from "../useTask.js";
import { hasDataToReplace, useRestoreConfirmation } from "./useRestoreConfirmation.js";

/**
 * Returns "owner", "member" or "signedOut" for a device in a household, otherwise null. A link that
 * is signed out or has no Pro still counts: it can sync again, and may hold pending changes.
 */
function getRefusalReason({ householdLink }) {
  if (!householdLink || householdLink.status === "removed") return null;
  return householdLink.status === "signedOut" ? "signedOut" : householdLink.role;
}

export function useRestoreFlow() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { recordStore, services } = useRuntime();
  const showSnackbar = useSnackbar();
  const confirmRestore = useRestoreConfirmation();
  const refusalReason = useRecordStore(getRefusalReason);
  const willReplaceData = useRecordStore(hasDataToReplace);
  const task = useTask();
  const [backup, setBackup] = useState(null);

  // The screen stays open until it can show the task's outcome.
  useBackAction(task.isRunning);

  async function readBackup(onProgress) {
    const file = await pickTextFile(services.documentPicker, {
      maxBytes: MAX_BACKUP_BYTES,
      onProgress,
    });
    if (!file) return;
    const { error, ...contents } = await parseBackup(file.text, { onProgress });
    if (error) throw new FileError(error);
    setBackup({ ...contents, fileName: file.name });
  }

  function pickBackup() {
    // An error about the next file must not appear beside the summary of the previous one.
    setBackup(null);
    const describeError = (error) => describeFileError(error, "restore.errors", t);
    return task.runTask(readBackup, { label: t("data.reading"), describeError });
  }

  async function replaceData() {
    if (!(await confirmRestore())) return;
    const state = recordStore.getState();
    // An interrupted purchase can link the device while the dialog is open.
    if (getRefusalReason(state)) return;
    await state.replaceRecords(backup.records, { preferences: backup.preferences });
    services.haptics.playSuccess();
    showSnackbar(t("restore.done"));
    // Without previous settings the app changes phase, which opens the Dashboard by itself.
    if (state.dataset.settings) navigation.popTo("Tabs", { screen: "Dashboard" });
  }

  const restoreBackup = () =>
    task.runTask(replaceData, { describeError: () => t("restore.failed") });

  return { task, backup, refusalReason, willReplaceData, pickBackup, restoreBackup };
}
