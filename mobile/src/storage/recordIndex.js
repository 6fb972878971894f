import { COLLECTION_BY_RECORD_TYPE, createDataset } from "@hopperwise/core";

/** The in-memory copy of the stored entries, and the state that is derived from them. */
export function createRecordIndex(initialEntries, initialUnreadableIds = []) {
  const entriesById = new Map();
  const unreadableIds = new Set(initialUnreadableIds);
  let dataset = createDataset([]);
  let pendingCount = 0;
  let rejectedCount = 0;

  function adjustCounts(entry, delta) {
    if (entry?.pending) pendingCount += delta;
    if (entry?.rejectionCode && !entry.record.deleted) rejectedCount += delta;
  }

  // Unchanged arrays keep their identity, so selectors that read only those do not run again.
  function rebuildDataset(changedTypes) {
    const nextDataset = createDataset(Array.from(entriesById.values(), (entry) => entry.record));
    for (const [type, collectionName] of Object.entries(COLLECTION_BY_RECORD_TYPE)) {
      if (!changedTypes.has(type)) nextDataset[collectionName] = dataset[collectionName];
    }
    dataset = nextDataset;
  }

  function putEntries(entries) {
    const changedTypes = new Set();
    for (const entry of entries) {
      const previousEntry = entriesById.get(entry.record.id);
      if (previousEntry?.record !== entry.record) {
        changedTypes.add(entry.record.type);
        if (previousEntry) changedTypes.add(previousEntry.record.type);
      }
      adjustCounts(previousEntry, -1);
      adjustCounts(entry, 1);
      entriesById.set(entry.record.id, entry);
      unreadableIds.delete(entry.record.id);
    }
    if (changedTypes.size > 0) rebuildDataset(changedTypes);
  }

  function getDerivedState() {
    return { dataset, pendingCount, rejectedCount, unreadableCount: unreadableIds.size };
  }

  putEntries(initialEntries);
  return { entriesById, putEntries, getDerivedState };
}
