import { SETTINGS_ID } from "@hopperwise/core";
import { hasReadableShape } from "../storage/recordShape.js";
import { applyMembers, findAuthorName, runIfLinkUnchanged } from "./householdLink.js";
import { markAllPending, mergeSyncResponse } from "./mergeSyncResponse.js";

const SYNCABLE_STATUSES = ["active", "proLapsed"];

// Keyed by code, because a 401 or 403 from a proxy or captive portal must not end sync.
const LINK_STATUS_BY_ERROR_CODE = {
  unauthorized: "signedOut",
  proRequired: "proLapsed",
  notMember: "removed",
};

// Failing the request keeps the cursor before the record, so an updated app still receives it.
async function requestPage(api, body) {
  const response = await api.syncRecords(body);
  const serverVersions = response.rejectedChanges.map(({ record }) => record).filter(Boolean);
  const pulledRecords = [...response.changes, ...serverVersions];
  const unreadableRecord = pulledRecords.find((record) => !hasReadableShape(record));
  if (unreadableRecord) throw new Error(`Pulled record ${unreadableRecord.id} is not readable`);
  return response;
}

/** Returns the household's members if an author of `records` is unknown, otherwise null. */
async function fetchMembersIfOutdated(api, householdLink, records) {
  const authorIds = [...new Set(records.map((record) => record.createdBy))];
  if (authorIds.every((authorId) => findAuthorName(householdLink, authorId) !== null)) return null;
  const { household } = await api.getHousehold(householdLink.householdId);
  return household.members;
}

function computePageChanges({ entriesById, householdLink }, { sentRecords, response, members }) {
  const syncCursor = response.resetRequired ? null : response.cursor;
  const entries = response.resetRequired
    ? markAllPending(entriesById)
    : mergeSyncResponse({ entriesById, sentRecords, response });

  if (!members && syncCursor === householdLink.syncCursor && householdLink.status === "active") {
    return entries.length > 0 ? { entries } : null;
  }
  const link = members ? applyMembers(householdLink, members) : householdLink;
  return { entries, householdLink: { ...link, syncCursor, status: "active" } };
}

/** Pushes one batch and pulls one page. Resolves to true when the server has more to send. */
async function exchangePage({ recordStore, api, batchSize }, requestLink) {
  const { householdId, syncCursor } = requestLink;
  const sentRecords = recordStore.getState().listPendingRecords().slice(0, batchSize);
  // The server refuses records that name a household other than the account's current one.
  const changes = sentRecords.map((record) => ({ ...record, householdId }));
  const response = await requestPage(api, { since: syncCursor, changes });
  const members = await fetchMembersIfOutdated(api, requestLink, response.changes);
  // One transaction, so the cursor is never stored without the records that precede it.
  await runIfLinkUnchanged(recordStore, requestLink, (data) =>
    computePageChanges(data, { sentRecords, response, members }),
  );
  return response.hasMore;
}

/**
 * Pushes and pulls until the device and the server agree, and then resolves to true. Resolves to
 * false when there is no usable link, and rejects on a failure that a retry can fix.
 */
export async function exchangeRecords({ recordStore, api, batchSize }) {
  const getLink = () => recordStore.getState().householdLink;
  while (SYNCABLE_STATUSES.includes(getLink()?.status)) {
    const requestLink = getLink();
    try {
      const hasMore = await exchangePage({ recordStore, api, batchSize }, requestLink);
      const isLinkUnchanged = getLink()?.linkId === requestLink.linkId;
      if (isLinkUnchanged && !hasMore && recordStore.getState().pendingCount === 0) return true;
    } catch (error) {
      const status = LINK_STATUS_BY_ERROR_CODE[error.code];
      if (!status) throw error;
      await runIfLinkUnchanged(recordStore, requestLink, ({ householdLink }) =>
        householdLink.status === status ? null : { householdLink: { ...householdLink, status } },
      );
      return false;
    }
  }
  return false;
}

/** Pulls every record of the account's household, and stores nothing. */
export async function downloadRecords(api) {
  const recordsById = new Map();
  let response = { cursor: null, hasMore: true };
  while (response.hasMore) {
    response = await requestPage(api, { since: response.cursor, changes: [] });
    if (response.resetRequired) throw new Error("The sync cursor was reset during the download");
    for (const record of response.changes) recordsById.set(record.id, record);
  }
  if (!recordsById.has(SETTINGS_ID)) throw new Error("The download has no settings record");
  return { records: [...recordsById.values()], syncCursor: response.cursor };
}
