import {
  findRecordError,
  isNewerVersion,
  isOwnerOnlyChange,
  MAX_RECORD_COUNT,
  SYNC_BATCH_SIZE,
} from "@hopperwise/core";
import { createApiError } from "./errors.js";

/** One household's records, as a log of accepted versions. A cursor names a row of that log. */
export function createRecordTable(householdId) {
  let rows = [];
  let latestRecordsById = new Map();
  // Never rewound, so a cursor from before a restore cannot match a later row.
  let revision = 0;

  function findRejectionCode(record, storedRecord, role) {
    if (findRecordError(record)) return "invalidRecord";
    if (storedRecord && !isNewerVersion(record, storedRecord)) return null;
    if (role !== "owner" && isOwnerOnlyChange(record.type, storedRecord !== null)) {
      return "ownerOnly";
    }
    return !storedRecord && latestRecordsById.size >= MAX_RECORD_COUNT ? "recordLimit" : null;
  }

  /** Returns the rejected changes. */
  function pushChanges(changes, role) {
    const rejectedChanges = [];
    for (const change of changes) {
      const record = { ...change, householdId };
      const storedRecord = latestRecordsById.get(record.id) ?? null;
      const code = findRejectionCode(record, storedRecord, role);
      if (code) {
        const { id, changeId } = record;
        rejectedChanges.push({ id, changeId, code, message: code, record: storedRecord });
      } else if (!storedRecord || isNewerVersion(record, storedRecord)) {
        revision += 1;
        rows.push({ cursor: `${householdId}:${revision}`, record });
        latestRecordsById.set(record.id, record);
      }
    }
    return rejectedChanges;
  }

  function syncRecords({ since, changes }, role) {
    const namedHouseholdIds = [
      since?.split(":")[0],
      ...changes.map((change) => change.householdId),
    ];
    if (namedHouseholdIds.some((id) => id && id !== householdId)) throw createApiError("notMember");
    if (changes.length > SYNC_BATCH_SIZE) throw createApiError("invalidRequest");

    const sinceIndex = rows.findIndex((row) => row.cursor === since);
    if (since !== null && sinceIndex === -1) {
      return {
        cursor: null,
        changes: [],
        rejectedChanges: [],
        hasMore: false,
        resetRequired: true,
      };
    }
    const rejectedChanges = pushChanges(changes, role);
    const unseenRows = rows
      .slice(sinceIndex + 1)
      .filter(({ record }) => latestRecordsById.get(record.id) === record);
    const pageRows = unseenRows.slice(0, SYNC_BATCH_SIZE);
    return {
      cursor: pageRows.at(-1)?.cursor ?? since,
      changes: pageRows.map((row) => row.record),
      rejectedChanges,
      hasMore: unseenRows.length > pageRows.length,
      resetRequired: false,
    };
  }

  function createBackup() {
    const backupRows = [...rows];
    return function restoreBackup() {
      rows = [...backupRows];
      latestRecordsById = new Map(rows.map(({ record }) => [record.id, record]));
    };
  }

  return {
    pushChanges,
    syncRecords,
    createBackup,
    listRecords: () => [...latestRecordsById.values()],
  };
}
