import { SYNC_BATCH_SIZE } from "@hopperwise/core";
import { buildDelivery, buildReading } from "@hopperwise/core/test/builders.js";
import { beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import {
  createMember,
  createOwner,
  findServerRecord,
  formatOutcome,
  postSync,
  pullAllPages,
  syncRecords,
} from "../../test/apiClient.js";
import {
  countOverlappingOutcomes,
  lockTable,
  waitForBlockedQueries,
} from "../../test/concurrency.js";
import { buildReadings, editRecord, listIds } from "../../test/records.js";
import { setUpTestBackend } from "../../test/setUpTestBackend.js";
import { lockHouseholdState } from "../repositories/householdRepository.js";
import { pushRecords } from "./syncService.js";

const backend = setUpTestBackend();
let owner;
let initialCursor;

beforeEach(async () => {
  owner = await createOwner(backend);
  initialCursor = (await syncRecords(owner)).cursor;
});

const pushChanges = (changes, since = initialCursor) => syncRecords(owner, { since, changes });

const pullNewIds = async () => listIds((await pullAllPages(owner, initialCursor)).records);

describe("pull", () => {
  test("a member's record reaches the owner unchanged, apart from its householdId", async () => {
    const delivery = buildDelivery(0, 0.1 + 0.2, { note: `"Säcke" \\ 🔥 ? :records $1 '` });
    await syncRecords(await createMember(backend, owner), { changes: [delivery] });
    expect(await syncRecords(owner, { since: initialCursor })).toEqual({
      cursor: expect.any(String),
      changes: [{ ...delivery, householdId: owner.householdId }],
      rejectedChanges: [],
      hasMore: false,
      resetRequired: false,
    });
  });

  test("a soft deletion is delivered", async () => {
    const reading = buildReading(0, 50);
    const { cursor } = await pushChanges([reading]);
    await pushChanges([editRecord(reading, { deleted: true })]);
    const { changes } = await syncRecords(owner, { since: cursor });
    expect(changes).toMatchObject([{ id: reading.id, deleted: true }]);
  });

  test("a record with an old updatedAt is delivered after a newer cursor", async () => {
    const reading = buildReading(-400, 50);
    await pushChanges([reading]);
    expect(await pullNewIds()).toEqual([reading.id]);
  });

  test("a push returns other devices' records but not its own", async () => {
    const [otherReading, ownReading] = buildReadings(2);
    await pushChanges([otherReading]);
    expect(listIds((await pushChanges([ownReading])).changes)).toEqual([otherReading.id]);
  });

  test("a current cursor returns no change", async () => {
    const body = await syncRecords(owner, { since: initialCursor });
    expect(body).toMatchObject({ cursor: initialCursor, changes: [], hasMore: false });
  });

  test("a current cursor needs one database query", async () => {
    const onQuery = vi.fn();
    backend.database.on("query", onQuery);
    onTestFinished(() => backend.database.removeListener("query", onQuery));
    await syncRecords(owner, { since: initialCursor });
    expect(onQuery).toHaveBeenCalledOnce();
  });
});

describe("concurrency", () => {
  test("overlapping pushes are all stored and delivered", async () => {
    const readings = buildReadings(5);
    const requests = readings.map((reading) => postSync(owner, { changes: [reading] }));
    expect(await countOverlappingOutcomes(backend, "records", requests)).toEqual({ 200: 5 });
    expect((await pullNewIds()).sort()).toEqual(listIds(readings).sort());
  });

  test("devices that push concurrently each receive every other record", async () => {
    async function pushOneByOne(readings) {
      const knownIds = listIds(readings);
      let cursor = initialCursor;
      for (const reading of readings) {
        const page = await pushChanges([reading], cursor);
        knownIds.push(...listIds(page.changes));
        cursor = page.cursor;
      }
      return { knownIds, cursor };
    }
    const readingsByDevice = Array.from({ length: 4 }, () => buildReadings(10));
    const expectedIds = listIds(readingsByDevice.flat()).sort();
    for (const { knownIds, cursor } of await Promise.all(readingsByDevice.map(pushOneByOne))) {
      const { records } = await pullAllPages(owner, cursor);
      expect([...knownIds, ...listIds(records)].sort()).toEqual(expectedIds);
    }
  });

  test("a download includes a record that is edited while it is being read", async () => {
    const transaction = await lockTable(backend, "records");
    const download = syncRecords(owner);
    await waitForBlockedQueries(backend, 1);
    const household = await lockHouseholdState(transaction, owner.householdId);
    const records = [editRecord(owner.settings, { bagSize: 20 })];
    await pushRecords(transaction, household, { records, role: "owner" });
    await transaction.commit();
    expect((await download).changes).toEqual([owner.settings]);
  });
});

describe("paging", () => {
  async function pushTwoPages() {
    const readings = buildReadings(1400);
    await pushChanges(readings.slice(0, 700));
    await pushChanges(readings.slice(700));
    return readings;
  }

  test("a page holds at most the batch size", async () => {
    await pushTwoPages();
    const { changes, hasMore } = await syncRecords(owner, { since: initialCursor });
    expect([changes.length, hasMore]).toEqual([SYNC_BATCH_SIZE, true]);
  });

  test("an exactly full page is the last one", async () => {
    await pushChanges(buildReadings(SYNC_BATCH_SIZE));
    expect((await syncRecords(owner, { since: initialCursor })).hasMore).toBe(false);
  });

  test("pages deliver each record once", async () => {
    const readings = await pushTwoPages();
    expect(await pullNewIds()).toEqual(listIds(readings));
  });

  test("a push during paging skips no record", async () => {
    const readings = await pushTwoPages();
    const pushedReading = buildReading(0, 50);
    const firstPage = await pushChanges([pushedReading]);
    const { records } = await pullAllPages(owner, firstPage.cursor);
    expect(listIds([...firstPage.changes, ...records])).toEqual(
      listIds([...readings, pushedReading]),
    );
  });

  test("a page that is filled by newer versions skips no record", async () => {
    const reading = buildReading(0, 50);
    const outdatedReadings = buildReadings(SYNC_BATCH_SIZE);
    const { cursor } = await pushChanges(outdatedReadings.map((record) => editRecord(record)));
    await pushChanges([reading], cursor);
    const page = await pushChanges(outdatedReadings, cursor);
    expect([page.changes.length, page.hasMore]).toEqual([SYNC_BATCH_SIZE, true]);
    expect(listIds((await pullAllPages(owner, page.cursor)).records)).toEqual([reading.id]);
  });
});

describe("household isolation", () => {
  test("equal record ids in two households are separate records", async () => {
    const otherOwner = await createOwner(backend);
    await pushChanges([editRecord(owner.settings, { bagSize: 20 })]);
    expect((await pullAllPages(otherOwner)).records).toEqual([otherOwner.settings]);
  });

  test("a cursor of another household returns 403", async () => {
    const response = await postSync(await createOwner(backend), { since: initialCursor });
    expect(formatOutcome(response)).toBe("403 notMember");
  });

  test("a record of another household returns 403", async () => {
    const { householdId } = await createOwner(backend);
    const changes = [buildReading(0, 60, { householdId })];
    expect(formatOutcome(await postSync(owner, { changes }))).toBe("403 notMember");
  });

  test("a batch with a record of another household stores nothing", async () => {
    const { householdId } = await createOwner(backend);
    await postSync(owner, { changes: [buildReading(0, 50), buildReading(0, 60, { householdId })] });
    expect(await pullNewIds()).toEqual([]);
  });
});

describe("Pro lapse", () => {
  test("a poll with a current cursor returns 402", async () => {
    await backend.expirePro(owner.householdId);
    expect(formatOutcome(await postSync(owner, { since: initialCursor }))).toBe("402 proRequired");
  });

  test("a push stores nothing", async () => {
    const reading = buildReading(0, 50);
    await backend.expirePro(owner.householdId);
    await postSync(owner, { changes: [reading] }).expect(402);
    await backend.renewPro(owner.householdId);
    expect(await findServerRecord(owner, reading.id)).toBeUndefined();
  });

  test("a cursor from before the lapse continues after renewal", async () => {
    const reading = buildReading(0, 50);
    await pushChanges([reading]);
    await backend.expirePro(owner.householdId);
    await backend.renewPro(owner.householdId);
    const body = await syncRecords(owner, { since: initialCursor });
    expect(body).toMatchObject({ changes: [{ id: reading.id }], resetRequired: false });
  });
});
