import { assignImportColumn, MAX_IMPORT_BYTES } from "@hopperwise/core";
import { useState } from "react";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useServices } from "../../../contexts/RuntimeContext.jsx";
import { describeSaveError } from "../../../hooks/store/useRecordActions.js";
import { useRecordStore } from "../../../hooks/store/useRecordStore.js";
import { useBackAction } from "../../../hooks/useBackAction.js";
import { describeFileError, FileError } from "../FileError.js";
import { pickTextFile } from "../pickTextFile.js";
import { useTask } from "../useTask.js";
import { useImportOperations } from "./useImportOperations.js";

const PREVIOUS_STEP_BY_STEP = { columns: "pick", preview: "columns", rowErrors: "preview" };

const INITIAL_STATE = {
  step: "pick",
  recordType: "delivery",
  file: null,
  mapping: {},
  formatOverrides: {},
  keepStorage: true,
  parseResult: null,
  plan: null,
  savedRecords: [],
  hasKeptSuppliers: false,
};

/** The state and the actions of all import steps. */
export function useImportFlow() {
  const { t } = useLocalization();
  const { documentPicker, haptics } = useServices();
  const saveRecords = useRecordStore((store) => store.saveRecords);
  const { parseText, planRecords, planUndo } = useImportOperations();
  const task = useTask();
  const [state, setState] = useState(INITIAL_STATE);
  const { recordType, mapping, keepStorage } = state;
  const previousStep = PREVIOUS_STEP_BY_STEP[state.step];

  const updateState = (changes) => setState((current) => ({ ...current, ...changes }));

  function openStep(step) {
    if (task.isRunning) return;
    task.clearError();
    updateState({ step });
  }

  useBackAction(Boolean(previousStep) || task.isRunning, () => openStep(previousStep));

  function runReadTask(labelKey, performTask) {
    const describeError = (error) => describeFileError(error, "import.fileErrors", t);
    return task.runTask(performTask, { label: t(labelKey), describeError });
  }

  function runWriteTask(labelKey, performTask) {
    const describeError = (error) => describeSaveError(error, t);
    return task.runTask(performTask, { label: t(labelKey), describeError });
  }

  async function readFile(onProgress) {
    const file = await pickTextFile(documentPicker, { maxBytes: MAX_IMPORT_BYTES, onProgress });
    if (!file) return;
    const parseResult = await parseText(file.text, { recordType, onProgress });
    const { error } = parseResult;
    // Missing columns are mapped in the next step.
    if (error && error.code !== "missingColumns") throw new FileError(error);
    setState({
      ...INITIAL_STATE,
      step: "columns",
      recordType,
      file,
      parseResult,
      mapping: parseResult.mapping,
    });
  }

  async function buildPreview(formatOverrides, onProgress) {
    const options = { recordType, mapping, ...formatOverrides, onProgress };
    const parseResult = await parseText(state.file.text, options);
    await onProgress(1);
    const plan = planRecords(parseResult.records, keepStorage);
    updateState({ step: "preview", mapping, formatOverrides, parseResult, plan });
  }

  function setKeepStorage(value) {
    if (task.isRunning) return;
    updateState({ keepStorage: value, plan: planRecords(state.parseResult.records, value) });
  }

  async function saveImport(onProgress) {
    await onProgress(0);
    // A sync may have changed the dataset since the preview was planned.
    const plan = planRecords(state.parseResult.records, keepStorage);
    updateState({ plan });
    if (plan.drafts.length === 0) return;
    const { records } = await saveRecords(plan.drafts, { onProgress });
    haptics.playSuccess();
    updateState({ step: "imported", savedRecords: records });
  }

  async function saveUndo(onProgress) {
    await onProgress(0);
    const drafts = planUndo(state.savedRecords);
    await saveRecords(drafts, { onProgress });
    updateState({ step: "undone", hasKeptSuppliers: drafts.length < state.savedRecords.length });
  }

  return {
    ...state,
    task,
    openStep,
    setKeepStorage,
    selectRecordType: (value) => updateState({ recordType: value }),
    pickFile: () => runReadTask("data.reading", readFile),
    // An override describes the previous columns, so a new mapping discards it.
    assignColumn: (columnIndex, field) =>
      updateState({
        mapping: assignImportColumn(mapping, columnIndex, field),
        formatOverrides: {},
      }),
    openPreview: () =>
      runReadTask("data.reading", (onProgress) => buildPreview(state.formatOverrides, onProgress)),
    overrideFormat: (name, value) =>
      runReadTask("import.preview.updating", (onProgress) =>
        buildPreview({ ...state.formatOverrides, [name]: value }, onProgress),
      ),
    confirmImport: () => runWriteTask("import.preview.saving", saveImport),
    undoImport: () => runWriteTask("import.result.undoing", saveUndo),
  };
}
