import {
  findRecordError,
  isNewerVersion,
  isOwnerOnlyChange,
  MAX_RECORD_COUNT,
} from "@hopperwise/core";

const toStringOrNull = (value) => (typeof value === "string" ? value : null);

function buildRejection(change, { code, message }, storedRecord = null) {
  const id = toStringOrNull(change?.id);
  const changeId = toStringOrNull(change?.changeId);
  return { id, changeId, code, message, record: storedRecord };
}

/** Splits arbitrary JSON values into valid records and rejections. */
export function validateChanges(changes) {
  const records = [];
  const invalidChanges = [];
  for (const change of changes) {
    const message = findRecordError(change);
    if (message) invalidChanges.push(buildRejection(change, { code: "invalidRecord", message }));
    else records.push(change);
  }
  return { records, invalidChanges };
}

function findTypeViolation(record, currentRecord) {
  if (!currentRecord || currentRecord.type === record.type) return null;
  const message = `type must remain ${currentRecord.type}, received ${record.type}`;
  return { code: "invalidRecord", message };
}

function findWriteViolation(record, { role, isStored, exceedsRecordLimit }) {
  if (role !== "owner" && isOwnerOnlyChange(record.type, isStored)) {
    return { code: "ownerOnly", message: `Only the owner may change this ${record.type} record` };
  }
  if (exceedsRecordLimit) {
    return {
      code: "recordLimit",
      message: `A household holds at most ${MAX_RECORD_COUNT} records`,
    };
  }
  return null;
}

/**
 * Decides the outcome of each pushed record. Versions are compared here, not in SQL, so that the
 * order is the devices' order under any database collation.
 *
 * Returns the records to store (one per id), the stored versions that they replace, the stored
 * versions that are newer than the pushed ones, the rejections, and the resulting record count.
 */
export function planChanges({ records, storedRecords, role, recordCount }) {
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));
  const acceptedById = new Map();
  const newerById = new Map();
  const rejectedChanges = [];
  let nextRecordCount = recordCount;

  for (const record of records) {
    const storedRecord = storedById.get(record.id);
    const currentRecord = acceptedById.get(record.id) ?? storedRecord;
    const typeViolation = findTypeViolation(record, currentRecord);
    // A repeated or outdated version writes nothing, so it needs no permission.
    if (currentRecord && !typeViolation && !isNewerVersion(record, currentRecord)) {
      const isOutdated = storedRecord && isNewerVersion(storedRecord, record);
      if (isOutdated) newerById.set(record.id, storedRecord);
      continue;
    }
    const exceedsRecordLimit = !currentRecord && nextRecordCount >= MAX_RECORD_COUNT;
    const context = { role, isStored: storedById.has(record.id), exceedsRecordLimit };
    const violation = typeViolation ?? findWriteViolation(record, context);
    if (violation) {
      rejectedChanges.push(buildRejection(record, violation, storedRecord));
      continue;
    }
    acceptedById.set(record.id, record);
    if (!currentRecord) nextRecordCount += 1;
  }

  return {
    acceptedRecords: [...acceptedById.values()],
    replacedRecords: storedRecords.filter(({ id }) => acceptedById.has(id)),
    newerRecords: [...newerById.values()].filter(({ id }) => !acceptedById.has(id)),
    rejectedChanges,
    recordCount: nextRecordCount,
  };
}
