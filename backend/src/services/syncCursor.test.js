import { SYNC_BATCH_SIZE } from "@hopperwise/core";
import { beforeEach, expect, test } from "vitest";
import { createOwner, syncRecords } from "../../test/apiClient.js";
import { buildReadings, listIds } from "../../test/records.js";
import { setUpTestBackend } from "../../test/setUpTestBackend.js";

const HOUSEHOLD_TABLE_NAMES = ["households", "members", "invites", "past_revisions", "records"];

const backend = setUpTestBackend();
let owner;

beforeEach(async () => {
  owner = await createOwner(backend);
});

/** Returns a function that restores every household to its present state. */
async function backUpDatabase() {
  const { database } = backend;
  const rowsByTableName = new Map();
  for (const name of HOUSEHOLD_TABLE_NAMES) rowsByTableName.set(name, await database(name));
  return async () => {
    await database("households").delete();
    for (const [name, rows] of rowsByTableName) await database.batchInsert(name, rows);
  };
}

/** Pushes one record, loses it in a restore, and returns the response to the push. */
async function loseOnePush() {
  const restoreDatabase = await backUpDatabase();
  const response = await syncRecords(owner, { changes: buildReadings(1) });
  await restoreDatabase();
  return response;
}

test("a cursor ahead of the restored database requires a reset", async () => {
  const { cursor } = await loseOnePush();
  expect((await syncRecords(owner, { since: cursor })).resetRequired).toBe(true);
});

test.each([1, 3])(
  "a lost cursor requires a reset after %i new pushes reuse its revision",
  async (pushCount) => {
    const { cursor } = await loseOnePush();
    for (const reading of buildReadings(pushCount)) {
      await syncRecords(owner, { changes: [reading] });
    }
    expect((await syncRecords(owner, { since: cursor })).resetRequired).toBe(true);
  },
);

test("a lost push requires a reset while the device is still reading older pages", async () => {
  await syncRecords(owner, { changes: buildReadings(SYNC_BATCH_SIZE) });
  const { cursor, hasMore } = await loseOnePush();
  expect(hasMore).toBe(true);
  expect((await syncRecords(owner, { since: cursor })).resetRequired).toBe(true);
});

test("a cursor from before the backup stays valid", async () => {
  const { cursor } = await syncRecords(owner);
  await loseOnePush();
  await syncRecords(owner, { changes: buildReadings(1) });
  expect((await syncRecords(owner, { since: cursor })).resetRequired).toBe(false);
});

test("a reset response starts again from the first record", async () => {
  const { cursor } = await loseOnePush();
  expect(listIds((await syncRecords(owner, { since: cursor })).changes)).toEqual(["settings"]);
});
