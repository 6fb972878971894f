import { findPauseEndedBy } from "@hopperwise/core";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useServices } from "../../contexts/RuntimeContext.jsx";
import { useFieldRules } from "../../hooks/forms/useFieldRules.js";
import { useRecordForm } from "../../hooks/forms/useRecordForm.js";
import { useDataset } from "../../hooks/store/useRecordStore.js";

/**
 * The form of a refill or a reading. It adds the `at` field, and ends a boiler pause when the
 * entry shows that the boiler is running. `getFields(values)` returns the other record fields.
 */
export function useHopperEntryForm({ type, record, defaultValues, rules, getFields }) {
  const { t } = useLocalization();
  const { clock } = useServices();
  const { pastTime } = useFieldRules();
  const dataset = useDataset();

  function createDrafts(values) {
    const at = (values.at ?? clock.getNow()).toISOString();
    const draft = { type, id: record?.id, at, ...getFields(values) };
    const pause = findPauseEndedBy(dataset, draft);
    return pause ? [draft, { type: "boilerPause", id: pause.id, endedAt: at }] : [draft];
  }

  return useRecordForm({
    record,
    defaultValues: { at: record ? new Date(record.at) : null, ...defaultValues },
    rules: { at: pastTime, ...rules },
    createDrafts,
    getSavedMessage: (drafts) =>
      t(`records.${type}.${drafts.length > 1 ? "savedAndResumed" : "saved"}`),
  });
}
