import { excludeDeleted } from "@hopperwise/core";
import { afterAll, beforeAll, test } from "vitest";
import { startTestBackend } from "@hopperwise/dev/backend/startTestBackend.js";
import { runSchedule } from "./test/runSchedule.js";

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 50);
const SEEDS = Array.from({ length: SCHEDULE_COUNT }, (_, index) => index + 1);
const SCHEDULE_TIMEOUT_MS = 120_000;

let backend;

beforeAll(async () => {
  backend = await startTestBackend();
});

afterAll(() => backend.stop());

// Independent of the app's own comparison, so that a fault in it cannot hide here.
const getVersionKey = ({ updatedAt, changeId }) => `${updatedAt} ${changeId}`;

function listNewestVersions(versions) {
  const sortedVersions = versions.toSorted((first, second) =>
    getVersionKey(first) < getVersionKey(second) ? -1 : 1,
  );
  return [...new Map(sortedVersions.map((record) => [record.id, record])).values()];
}

// A record that was logged before the household existed has no householdId on its own device.
function indexVisibleRecords(records) {
  return Object.fromEntries(
    excludeDeleted(records).map((record) => [record.id, { ...record, householdId: null }]),
  );
}

test.concurrent.for(SEEDS)(
  "three devices and the server converge on the newest version of every record (seed %i)",
  { timeout: SCHEDULE_TIMEOUT_MS },
  async (seed, { expect }) => {
    const { devices, householdId, permittedVersions } = await runSchedule(backend, seed);

    const expectedRecords = indexVisibleRecords(listNewestVersions(permittedVersions));
    const serverRecords = await backend
      .database("records")
      .where({ household_id: householdId })
      .pluck("data");
    expect(indexVisibleRecords(serverRecords)).toEqual(expectedRecords);
    for (const device of devices) {
      expect(indexVisibleRecords(device.listRecords())).toEqual(expectedRecords);
      expect(device.getState().pendingCount).toBe(0);
    }
  },
);
