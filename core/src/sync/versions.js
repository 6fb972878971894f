/** Last writer wins: orders two versions of one record by `updatedAt`, then by `changeId`. */
export function isNewerVersion(record, otherRecord) {
  if (record.updatedAt !== otherRecord.updatedAt) return record.updatedAt > otherRecord.updatedAt;
  return record.changeId > otherRecord.changeId;
}

/** Returns an `updatedAt` that supersedes `previousRecord`, even when the device clock is slow. */
export function computeNextUpdatedAt(previousRecord, now) {
  return new Date(Math.max(now.getTime(), Date.parse(previousRecord.updatedAt) + 1)).toISOString();
}
