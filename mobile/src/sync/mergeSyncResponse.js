import { isNewerVersion } from "@hopperwise/core";

// Such an entry is hidden on this device only, so it is never uploaded and never wins a merge.
const isOwnerOnlyRejection = (entry) => entry.rejectionCode === "ownerOnly";

function markPending(entriesById, shouldUpload) {
  return [...entriesById.values()]
    .filter((entry) => shouldUpload(entry) && !isOwnerOnlyRejection(entry))
    .map(({ record }) => ({ record, pending: true }));
}

/** Returns the entries to store so that every record is uploaded. */
export function markAllPending(entriesById) {
  return markPending(entriesById, (entry) => !entry.pending);
}

/** Returns the entries to store so that every rejected record is uploaded again. */
export function markRejectedPending(entriesById) {
  return markPending(entriesById, (entry) => entry.rejectionCode !== undefined);
}

function buildPushedEntry(record, rejection) {
  if (!rejection) return { record, pending: false };
  if (rejection.code !== "ownerOnly") {
    return { record, pending: false, rejectionCode: rejection.code };
  }
  if (rejection.record) return { record: rejection.record, pending: false };
  // The household has no such record, and a member could neither edit nor delete it.
  return { record: { ...record, deleted: true }, pending: false, rejectionCode: rejection.code };
}

function shouldAdoptPulledRecord(pulledRecord, entry) {
  if (!entry || isOwnerOnlyRejection(entry)) return true;
  if (isNewerVersion(pulledRecord, entry.record)) return true;
  // The server has since accepted a rejected version from another device.
  return entry.rejectionCode !== undefined && pulledRecord.changeId === entry.record.changeId;
}

/** Returns the entries that change when `response` answers a push of `sentRecords`. */
export function mergeSyncResponse({ entriesById, sentRecords, response }) {
  const changedEntriesById = new Map();
  const rejectionsById = new Map(
    response.rejectedChanges.map((rejection) => [rejection.id, rejection]),
  );

  for (const { id, changeId } of sentRecords) {
    const { record } = entriesById.get(id);
    // An edit made during the push has another changeId, and stays pending.
    if (record.changeId !== changeId) continue;
    changedEntriesById.set(id, buildPushedEntry(record, rejectionsById.get(id)));
  }

  for (const record of response.changes) {
    const entry = changedEntriesById.get(record.id) ?? entriesById.get(record.id);
    if (shouldAdoptPulledRecord(record, entry)) {
      changedEntriesById.set(record.id, { record, pending: false });
    }
  }
  return [...changedEntriesById.values()];
}
