import {
  computeNextUpdatedAt,
  findRecordError,
  LOCAL_AUTHOR_ID,
  MAX_RECORD_COUNT,
  SETTINGS_ID,
} from "@hopperwise/core";
import { splitIntoBatches } from "./splitIntoBatches.js";
import { StorageError } from "./StorageError.js";

const VALIDATION_BATCH_SIZE = 200;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

const getDraftId = (draft) => (draft.type === "settings" ? SETTINGS_ID : draft.id);

export function assertRecordCount(recordCount) {
  if (recordCount <= MAX_RECORD_COUNT) return;
  const message = `recordCount must be at most ${MAX_RECORD_COUNT}, received ${recordCount}`;
  throw new StorageError("recordLimit", message);
}

function buildRecord(draft, previousRecord, { householdLink, now, idGenerator }) {
  const timestamp = now.toISOString();
  const record = {
    createdBy: householdLink?.userId ?? LOCAL_AUTHOR_ID,
    createdAt: timestamp,
    deleted: false,
    ...previousRecord,
    ...draft,
    id: getDraftId(draft) ?? idGenerator.createId(),
    householdId: householdLink?.householdId ?? null,
    updatedAt: previousRecord ? computeNextUpdatedAt(previousRecord, now) : timestamp,
    changeId: idGenerator.createId(),
  };
  const errorMessage = findRecordError(record);
  if (errorMessage) throw new StorageError("invalidRecord", `${record.type}: ${errorMessage}`);
  return record;
}

/** Merges each draft into its stored record, stamps the sync fields and validates the result. */
export async function buildRecordsFromDrafts(drafts, { entriesById, onProgress, ...context }) {
  const newRecordCount = drafts.filter((draft) => !entriesById.has(getDraftId(draft))).length;
  if (newRecordCount > 0) assertRecordCount(entriesById.size + newRecordCount);

  const recordsById = new Map();
  for (const batch of splitIntoBatches(drafts, VALIDATION_BATCH_SIZE)) {
    if (recordsById.size > 0) await yieldToEventLoop();
    for (const draft of batch) {
      const id = getDraftId(draft);
      const previousRecord = recordsById.get(id) ?? entriesById.get(id)?.record;
      const record = buildRecord(draft, previousRecord, context);
      recordsById.set(record.id, record);
    }
    onProgress(recordsById.size / drafts.length);
  }
  return [...recordsById.values()];
}

/** Returns the drafts that revert a save of `records`. An undo is a new edit, so it syncs. */
export function buildUndoDrafts(records, entriesById) {
  return records.map(({ type, id }) => entriesById.get(id)?.record ?? { type, id, deleted: true });
}

/** Throws unless each of `records` is still the stored version. */
export function assertRecordsUnchanged(records, entriesById) {
  for (const { id, changeId } of records) {
    if (entriesById.get(id)?.record.changeId !== changeId) {
      throw new StorageError("staleData", `Record ${id} no longer has changeId ${changeId}`);
    }
  }
}
