import { createStore } from "zustand/vanilla";
import {
  assertRecordCount,
  assertRecordsUnchanged,
  buildRecordsFromDrafts,
  buildUndoDrafts,
} from "./drafts.js";
import { createPersistence } from "./persistence.js";
import { createRecordIndex } from "./recordIndex.js";
import { StorageError } from "./StorageError.js";
import { createTaskQueue } from "./taskQueue.js";

const DEFAULT_PREFERENCES = { appearance: "system", language: "system" };

/**
 * The device's records as a zustand store. Actions run one at a time, and state changes only after
 * the write has been stored.
 */
export function createRecordStore({ keyValueStorage, clock, idGenerator }) {
  const persistence = createPersistence(keyValueStorage);
  const enqueueTask = createTaskQueue();
  let recordIndex = createRecordIndex([]);
  let replacementCount = 0;

  const store = createStore(() => ({
    status: "loading",
    /** While status is "failed": "readFailed", "damagedData" or "newerFormat". */
    failureCode: null,
    ...recordIndex.getDerivedState(),
    preferences: DEFAULT_PREFERENCES,
    householdLink: null,
    purchaseIntent: null,
    load: () => enqueueTask(loadData),
    saveRecords,
    replaceRecords,
    savePreferences,
    exportRawData: () => enqueueTask(persistence.exportRawData),
    listPendingRecords,
    runTransaction,
  }));

  function publishData({ entries, unreadableIds, preferences, householdLink, purchaseIntent }) {
    recordIndex = createRecordIndex(entries, unreadableIds);
    store.setState({
      status: "ready",
      failureCode: null,
      ...recordIndex.getDerivedState(),
      preferences: { ...DEFAULT_PREFERENCES, ...preferences },
      householdLink,
      purchaseIntent,
    });
  }

  /** Does nothing once loaded, and tries again after a failure. */
  async function loadData() {
    if (store.getState().status === "ready") return;
    try {
      publishData(await persistence.readData());
    } catch (error) {
      const failureCode = error instanceof StorageError ? error.code : "readFailed";
      store.setState({ status: "failed", failureCode });
    }
  }

  async function commitChanges(changes, onProgress) {
    const { status } = store.getState();
    if (status !== "ready") {
      throw new StorageError("notLoaded", `status must be "ready" to write, found "${status}"`);
    }
    await persistence.writeChanges(changes, onProgress);
    const { entries = [], ...changedValues } = changes;
    recordIndex.putEntries(entries);
    store.setState({ ...recordIndex.getDerivedState(), ...changedValues });
  }

  async function commitDrafts(drafts, onProgress) {
    const { entriesById } = recordIndex;
    const records = await buildRecordsFromDrafts(drafts, {
      entriesById,
      householdLink: store.getState().householdLink,
      now: clock.getNow(),
      idGenerator,
      onProgress: (fraction) => onProgress?.(fraction / 2),
    });
    const undoDrafts = buildUndoDrafts(records, entriesById);
    const entries = records.map((record) => ({ record, pending: true }));
    await commitChanges({ entries }, (fraction) => onProgress?.((1 + fraction) / 2));
    return { records, undo: () => undoSave(records, undoDrafts) };
  }

  /** Saves all `drafts` or none. `onProgress` receives a fraction from 0 to 1. */
  function saveRecords(drafts, { onProgress } = {}) {
    const expectedReplacementCount = replacementCount;
    return enqueueTask(() => {
      if (replacementCount !== expectedReplacementCount) {
        throw new StorageError("staleData", "replaceRecords ran while the drafts were queued");
      }
      return commitDrafts(drafts, onProgress);
    });
  }

  // The check keeps an undo from overwriting a later edit, or from writing into replaced data.
  function undoSave(savedRecords, undoDrafts) {
    return enqueueTask(() => {
      assertRecordsUnchanged(savedRecords, recordIndex.entriesById);
      return commitDrafts(undoDrafts);
    });
  }

  /**
   * Replaces all data with `records`, which the caller has validated. It also works while status is
   * "failed", so that a backup can replace damaged data.
   */
  function replaceRecords(records, { preferences, householdLink = null } = {}) {
    return enqueueTask(async () => {
      assertRecordCount(records.length);
      const data = {
        entries: records.map((record) => ({ record, pending: householdLink === null })),
        preferences: { ...store.getState().preferences, ...preferences },
        householdLink,
        purchaseIntent: store.getState().purchaseIntent,
      };
      await persistence.replaceData(data);
      replacementCount += 1;
      publishData(data);
    });
  }

  function savePreferences(changedPreferences) {
    return enqueueTask(() =>
      commitChanges({ preferences: { ...store.getState().preferences, ...changedPreferences } }),
    );
  }

  function listPendingRecords() {
    if (store.getState().pendingCount === 0) return [];
    const entries = [...recordIndex.entriesById.values()];
    return entries.filter((entry) => entry.pending).map((entry) => entry.record);
  }

  /**
   * Sync's read-modify-write. `computeChanges({ entriesById, householdLink })` returns
   * `{ entries?, householdLink?, purchaseIntent? }`, or null to write nothing. No save can run in
   * between.
   */
  function runTransaction(computeChanges) {
    return enqueueTask(async () => {
      const { householdLink } = store.getState();
      const changes = computeChanges({ entriesById: recordIndex.entriesById, householdLink });
      if (changes) await commitChanges(changes);
    });
  }

  return store;
}
