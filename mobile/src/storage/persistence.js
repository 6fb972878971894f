import { splitIntoBatches } from "./splitIntoBatches.js";
import {
  FIRST_GENERATION,
  parseData,
  parseKeyGeneration,
  parsePointer,
  serializeData,
  serializePointer,
} from "./storageFormat.js";
import { createTransactionalStorage } from "./transactionalStorage.js";

const REPLACEMENT_BATCH_SIZE = 2000;

/**
 * Reads and writes `{ entries, preferences, householdLink, purchaseIntent }`, where an entry is
 * `{ record, pending }`. Calls must not overlap.
 */
export function createPersistence(keyValueStorage) {
  const storage = createTransactionalStorage(keyValueStorage);
  let generation = FIRST_GENERATION;
  let isNewInstallation = false;

  async function readData() {
    const valuesByKey = await storage.readCommittedValues();
    const storedGeneration = parsePointer(valuesByKey);
    isNewInstallation = storedGeneration === null;
    generation = storedGeneration ?? FIRST_GENERATION;
    return parseData(valuesByKey, generation);
  }

  async function switchGeneration(nextGeneration) {
    await storage.writeAtomically([serializePointer(nextGeneration)]);
    generation = nextGeneration;
    isNewInstallation = false;
  }

  // Data without a pointer reads as damage, so the pointer is always written first.
  async function ensurePointer() {
    if (isNewInstallation) await switchGeneration(FIRST_GENERATION);
  }

  /** Stores the parts that are present in `changes`, all or nothing. */
  async function writeChanges(changes, onProgress) {
    await ensurePointer();
    await storage.writeAtomically(serializeData(generation, changes), onProgress);
  }

  async function findUnusedGeneration() {
    const keys = await keyValueStorage.getAllKeys();
    return keys.reduce((max, key) => Math.max(max, parseKeyGeneration(key) ?? 0), generation) + 1;
  }

  async function deleteGenerations(isObsolete) {
    const obsoleteKeys = (await keyValueStorage.getAllKeys()).filter((key) => {
      const keyGeneration = parseKeyGeneration(key);
      return keyGeneration !== null && isObsolete(keyGeneration);
    });
    if (obsoleteKeys.length > 0) await keyValueStorage.multiRemove(obsoleteKeys);
  }

  async function writeGeneration(nextGeneration, data) {
    const pairs = serializeData(nextGeneration, data);
    try {
      for (const batch of splitIntoBatches(pairs, REPLACEMENT_BATCH_SIZE)) {
        await keyValueStorage.multiSet(batch);
      }
    } catch (error) {
      // The partial copy may be what filled the disk.
      await deleteGenerations((keyGeneration) => keyGeneration === nextGeneration);
      throw error;
    }
  }

  /** Replaces everything with `data`. Switching the pointer is the one write that commits. */
  async function replaceData(data) {
    await ensurePointer();
    const nextGeneration = await findUnusedGeneration();
    await writeGeneration(nextGeneration, data);
    await switchGeneration(nextGeneration);
    // Obsolete keys are never loaded, and the next replacement repeats a deletion that fails.
    await deleteGenerations((keyGeneration) => keyGeneration !== nextGeneration).catch(() => {});
  }

  async function exportRawData() {
    return JSON.stringify(Object.fromEntries(await storage.readRawPairs()), null, 2);
  }

  return { readData, writeChanges, replaceData, exportRawData };
}
