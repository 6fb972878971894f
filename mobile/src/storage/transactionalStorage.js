import { splitIntoBatches } from "./splitIntoBatches.js";

const JOURNAL_KEY_PREFIX = "hopperwise:journal:";
// A transaction is uncommitted while this key exists.
const FIRST_JOURNAL_KEY = `${JOURNAL_KEY_PREFIX}0`;
// AsyncStorage.multiGet takes quadratic time in its key count, and the journal value of one batch
// must stay below Android's 2 MB row limit.
const BATCH_SIZE = 400;

/**
 * Adds atomic multi-key writes to AsyncStorage, whose multiSet is not atomic on iOS. A rollback
 * journal holds the previous values until the write commits. Calls must not overlap.
 */
export function createTransactionalStorage(keyValueStorage) {
  let rollbackPairs = [];
  let journalKeys = [];

  async function applyPairs(pairs) {
    const removedKeys = pairs.filter(([, value]) => value === null).map(([key]) => key);
    const storedPairs = pairs.filter(([, value]) => value !== null);
    if (removedKeys.length > 0) await keyValueStorage.multiRemove(removedKeys);
    if (storedPairs.length > 0) await keyValueStorage.multiSet(storedPairs);
  }

  async function readPairs(keys) {
    const pairs = [];
    for (const batch of splitIntoBatches(keys, BATCH_SIZE)) {
      pairs.push(...(await keyValueStorage.multiGet(batch)));
    }
    return pairs;
  }

  async function readRawPairs() {
    const pairs = await readPairs(await keyValueStorage.getAllKeys());
    // iOS removes a large value's file before its key, so a crash can leave a key without a value.
    return pairs.filter(([, value]) => value !== null);
  }

  /** Returns a Map of the committed values. It writes nothing, so it works on a full disk. */
  async function readCommittedValues() {
    const valuesByKey = new Map(await readRawPairs());
    journalKeys = [...valuesByKey.keys()].filter((key) => key.startsWith(JOURNAL_KEY_PREFIX));
    if (valuesByKey.has(FIRST_JOURNAL_KEY)) {
      rollbackPairs = journalKeys.flatMap((key) => JSON.parse(valuesByKey.get(key)));
    }
    for (const [key, value] of rollbackPairs) {
      if (value === null) valuesByKey.delete(key);
      else valuesByKey.set(key, value);
    }
    return valuesByKey;
  }

  async function commitTransaction() {
    if (journalKeys.includes(FIRST_JOURNAL_KEY)) {
      await keyValueStorage.removeItem(FIRST_JOURNAL_KEY);
    }
    journalKeys = journalKeys.filter((key) => key !== FIRST_JOURNAL_KEY);
    rollbackPairs = [];
  }

  async function deleteJournal() {
    if (journalKeys.length > 0) await keyValueStorage.multiRemove(journalKeys);
    journalKeys = [];
  }

  async function rollBackFailedTransaction() {
    await applyPairs(rollbackPairs);
    await commitTransaction();
    await deleteJournal();
  }

  async function appendToJournal(previousPairs) {
    const journalKey = `${JOURNAL_KEY_PREFIX}${journalKeys.length}`;
    journalKeys.push(journalKey);
    await keyValueStorage.setItem(journalKey, JSON.stringify(previousPairs));
  }

  /** Stores every `[key, value]` of `pairs`, or none. A null value removes its key. */
  async function writeAtomically(pairs, onProgress) {
    await rollBackFailedTransaction();
    for (const batch of splitIntoBatches(pairs, BATCH_SIZE)) {
      const previousPairs = await readPairs(batch.map(([key]) => key));
      rollbackPairs.push(...previousPairs);
      // A write of one key is atomic by itself.
      if (pairs.length > 1) await appendToJournal(previousPairs);
      await applyPairs(batch);
      onProgress?.(rollbackPairs.length / pairs.length);
    }
    await commitTransaction();
    // The write is committed, and the next write repeats a deletion that fails.
    await deleteJournal().catch(() => {});
  }

  return { readRawPairs, readCommittedValues, writeAtomically };
}
