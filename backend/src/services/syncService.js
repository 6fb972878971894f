import { randomUUID } from "node:crypto";
import { SYNC_BATCH_SIZE } from "@hopperwise/core";
import { HttpError } from "../errors/HttpError.js";
import {
  deleteStoredVersions,
  insertRecords,
  listRecordsByRevision,
  listStoredVersions,
} from "../repositories/recordRepository.js";
import { advanceRevision, hasPastRevision } from "../repositories/revisionRepository.js";
import { planChanges, validateChanges } from "./changeRules.js";
import {
  assertProActive,
  runWithHouseholdLock,
  runWithHouseholdSnapshot,
} from "./householdAccess.js";
import { formatCursor, parseCursor } from "./syncCursor.js";

function assertSameHousehold({ householdId }, household) {
  if (householdId !== null && householdId !== household.id) {
    throw new HttpError("notMember", `The user is not a member of household ${householdId}`);
  }
}

/** False if the cursor's revision was lost when the database was restored from a backup. */
async function isKnownCursor(transaction, household, cursor) {
  if (cursor.revisionToken === household.revisionToken) return true;
  return hasPastRevision(transaction, household.id, cursor);
}

/** Stores valid `records`. The caller must hold the household's row lock unless there are none. */
export async function pushRecords(transaction, household, { records, role }) {
  const { acceptedRecords, replacedRecords, recordCount, ...outcome } = planChanges({
    records: records.map((record) => ({ ...record, householdId: household.id })),
    storedRecords: await listStoredVersions(transaction, household.id, records),
    role,
    recordCount: household.recordCount,
  });
  if (acceptedRecords.length === 0) return { ...outcome, nextHousehold: household };

  const revision = household.revision + acceptedRecords.length;
  const nextHousehold = { ...household, revision, revisionToken: randomUUID(), recordCount };
  // Faster than ON CONFLICT, which probes the index again for every new record.
  await deleteStoredVersions(transaction, household.id, replacedRecords);
  await insertRecords(transaction, household, acceptedRecords);
  await advanceRevision(transaction, household, nextHousehold);
  return { ...outcome, nextHousehold };
}

/**
 * Reads one page up to `household.revision`, which precedes the request's own push, so that the
 * pushed records are not sent back. The versions that the push lost to share the page's size.
 */
async function pullRecords(transaction, household, { afterRevision, push }) {
  const pageSize = SYNC_BATCH_SIZE - push.newerRecords.length;
  const range = { afterRevision, maxRevision: household.revision, limit: pageSize + 1 };
  const rows = await listRecordsByRevision(transaction, household.id, range);
  const hasMore = rows.length > pageSize;
  const pulledRevision = hasMore ? rows[pageSize].revision - 1 : push.nextHousehold.revision;

  const pageRecords = rows.slice(0, pageSize).map((row) => row.data);
  const pageIds = new Set(pageRecords.map((record) => record.id));
  const changes = [...pageRecords, ...push.newerRecords.filter(({ id }) => !pageIds.has(id))];
  return { cursor: formatCursor(push.nextHousehold, pulledRevision), changes, hasMore };
}

export async function syncRecords({ database }, session, { since, changes }) {
  assertProActive(session.household);
  if (changes.length === 0 && since === formatCursor(session.household)) {
    return { cursor: since, changes, rejectedChanges: [], hasMore: false, resetRequired: false };
  }

  const cursor = since === null ? null : parseCursor(since);
  const { records, invalidChanges } = validateChanges(changes);
  if (cursor) assertSameHousehold(cursor, session.household);
  for (const record of records) assertSameHousehold(record, session.household);

  const runTransaction = records.length > 0 ? runWithHouseholdLock : runWithHouseholdSnapshot;
  return runTransaction(database, session, async (transaction, household) => {
    const resetRequired = cursor !== null && !(await isKnownCursor(transaction, household, cursor));
    const afterRevision = cursor === null || resetRequired ? 0 : cursor.pulledRevision;
    const push = await pushRecords(transaction, household, { records, role: session.role });
    const page = await pullRecords(transaction, household, { afterRevision, push });
    return {
      ...page,
      rejectedChanges: [...invalidChanges, ...push.rejectedChanges],
      resetRequired,
    };
  });
}
