import { MAX_RECORD_COUNT } from "@hopperwise/core";
import {
  buildBoilerPause,
  buildDelivery,
  buildReading,
  buildRefill,
  buildServiceReminder,
  buildStorageCount,
  buildSupplier,
} from "@hopperwise/core/test/builders.js";
import { beforeAll, describe, expect, test } from "vitest";
import { createMember, createOwner, findServerRecord, syncRecords } from "../../test/apiClient.js";
import { buildReadings, editRecord } from "../../test/records.js";
import { setUpTestBackend } from "../../test/setUpTestBackend.js";

const backend = setUpTestBackend();
let owner;
let member;

beforeAll(async () => {
  owner = await createOwner(backend);
  member = await createMember(backend, owner);
});

/** Returns the rejections. */
async function pushChanges(user, ...changes) {
  return (await syncRecords(user, { changes })).rejectedChanges;
}

describe.each([
  ["oldest first", (versions) => versions],
  ["newest first", (versions) => versions.toReversed()],
])("two versions that arrive %s", (description, orderVersions) => {
  async function findWinningVersion(olderVersion, newerVersion) {
    for (const version of orderVersions([olderVersion, newerVersion])) {
      await pushChanges(owner, version);
    }
    return findServerRecord(owner, olderVersion.id);
  }

  test("the later updatedAt wins", async () => {
    const reading = buildReading(0, 50, { changeId: "z" });
    const newerReading = editRecord(reading, { level: 60, changeId: "a" });
    expect(await findWinningVersion(reading, newerReading)).toMatchObject({ level: 60 });
  });

  // Linguistic collations order each of these pairs the other way.
  test.each([
    ["B", "a"],
    ["A", "_"],
    ["a-c", "a_b"],
  ])("with equal updatedAt, changeId %s loses to %s", async (lowerId, higherId) => {
    const reading = buildReading(0, 50, { changeId: lowerId });
    const winner = await findWinningVersion(reading, { ...reading, changeId: higherId });
    expect(winner.changeId).toBe(higherId);
  });

  test("the newer one wins within one batch", async () => {
    const reading = buildReading(0, 50);
    await pushChanges(owner, ...orderVersions([reading, editRecord(reading, { level: 60 })]));
    expect(await findServerRecord(owner, reading.id)).toMatchObject({ level: 60 });
  });
});

describe("conflicts", () => {
  test("a losing push receives the newer version even if its cursor has passed it", async () => {
    const reading = buildReading(0, 50);
    const { cursor } = await syncRecords(owner, { changes: [editRecord(reading, { level: 60 })] });
    const body = await syncRecords(owner, { since: cursor, changes: [reading] });
    expect(body).toMatchObject({ changes: [{ id: reading.id, level: 60 }], rejectedChanges: [] });
  });

  test("a losing push receives the newer version once if the page also holds it", async () => {
    const reading = buildReading(0, 50);
    await pushChanges(owner, editRecord(reading));
    const { changes } = await syncRecords(owner, { changes: [reading] });
    expect(changes.filter(({ id }) => id === reading.id)).toHaveLength(1);
  });

  test("a repeated push changes nothing", async () => {
    const changes = buildReadings(2);
    const { cursor } = await syncRecords(owner, { changes });
    const body = await syncRecords(owner, { since: cursor, changes });
    expect(body).toMatchObject({ cursor, changes: [], rejectedChanges: [] });
  });

  test("timestamps in the future are stored without clamping", async () => {
    const timestamp = "2150-01-01T00:00:00.000Z";
    const fields = { at: timestamp, updatedAt: timestamp };
    const reading = buildReading(0, 50, fields);
    await pushChanges(owner, reading);
    expect(await findServerRecord(owner, reading.id)).toMatchObject(fields);
  });
});

describe("invalid records", () => {
  test("a rejection names the record and the invalid field", async () => {
    const refill = buildRefill(0, -15);
    const { id, changeId } = refill;
    const message = expect.stringContaining("amount");
    expect(await pushChanges(owner, refill)).toEqual([
      { id, changeId, code: "invalidRecord", message, record: null },
    ]);
  });

  test.each([
    ["a NUL byte in a note", buildDelivery(0, 975, { note: "a\0b" })],
    ["an unpaired surrogate", buildSupplier("\ud83d")],
    ["a NUL byte in its id", buildReading(0, 50, { id: "a\0b" })],
    ["an unknown type", buildReading(0, 50, { type: "unknown" })],
    ["an unknown field", buildReading(0, 50, { unknown: true })],
    ["a __proto__ field", buildReading(0, 50, JSON.parse('{"__proto__":{"text":"\\u0000"}}'))],
    ["the value null", null],
  ])("a change with %s does not block the batch", async (description, change) => {
    const reading = buildReading(0, 50);
    expect(await pushChanges(owner, change, reading)).toMatchObject([{ code: "invalidRecord" }]);
    expect(await findServerRecord(owner, reading.id)).toBeDefined();
  });

  test("a stored record cannot change its type", async () => {
    const reading = buildReading(0, 50);
    await pushChanges(owner, reading);
    const rejections = await pushChanges(owner, buildRefill(1, 15, { id: reading.id }));
    expect(rejections).toMatchObject([{ code: "invalidRecord", record: { type: "reading" } }]);
  });

  test("a record cannot change its type within one batch", async () => {
    const reading = buildReading(0, 50);
    await pushChanges(owner, reading, buildRefill(1, 15, { id: reading.id }));
    expect(await findServerRecord(owner, reading.id)).toMatchObject({ type: "reading" });
  });
});

describe("a member", () => {
  test.each([
    buildReading(0, 50),
    buildRefill(0, 15),
    buildDelivery(0, 975),
    buildStorageCount(0, 500),
    buildBoilerPause(0, null),
    buildSupplier("Sawmill"),
  ])("creates a $type", async (record) => {
    await pushChanges(member, record);
    expect(await findServerRecord(owner, record.id)).toMatchObject({ changeId: record.changeId });
  });

  test("receives the server's version of the settings that it tried to change", async () => {
    const rejections = await pushChanges(member, editRecord(owner.settings, { bagSize: 20 }));
    expect(rejections).toMatchObject([{ code: "ownerOnly", record: owner.settings }]);
  });

  test("cannot change settings", async () => {
    await pushChanges(member, editRecord(owner.settings, { bagSize: 20 }));
    expect(await findServerRecord(owner, "settings")).toEqual(owner.settings);
  });

  test("cannot replace settings with a reading that has their id", async () => {
    await pushChanges(member, buildReading(1, 50, { id: "settings" }));
    expect(await findServerRecord(owner, "settings")).toEqual(owner.settings);
  });

  test("cannot create a service reminder", async () => {
    const rejections = await pushChanges(member, buildServiceReminder("2027-09-01"));
    expect(rejections).toMatchObject([{ code: "ownerOnly", record: null }]);
  });

  test("cannot change an existing supplier", async () => {
    const supplier = buildSupplier("Sawmill");
    await pushChanges(owner, supplier);
    const rejections = await pushChanges(member, editRecord(supplier, { deleted: true }));
    expect(rejections).toMatchObject([{ code: "ownerOnly", record: { deleted: false } }]);
  });

  test("can repeat a supplier's creation after a lost response", async () => {
    const supplier = buildSupplier("Sawmill");
    await pushChanges(member, supplier);
    expect(await pushChanges(member, supplier)).toEqual([]);
  });
});

describe("record limit", () => {
  async function createOwnerWithCapacity(remainingRecordCount) {
    const newOwner = await createOwner(backend);
    // The settings record is already counted.
    const addedCount = MAX_RECORD_COUNT - remainingRecordCount - 1;
    await backend
      .database("households")
      .where({ id: newOwner.householdId })
      .increment("record_count", addedCount);
    return newOwner;
  }

  test("only the records past the limit are rejected", async () => {
    const user = await createOwnerWithCapacity(2);
    const readings = buildReadings(3);
    await pushChanges(user, readings[0]);
    const rejections = await pushChanges(user, readings[1], readings[2]);
    expect(rejections).toMatchObject([{ id: readings[2].id, code: "recordLimit" }]);
  });

  test("an edit does not count towards the limit", async () => {
    const user = await createOwnerWithCapacity(1);
    expect(await pushChanges(user, editRecord(user.settings), buildReading(0, 50))).toEqual([]);
  });

  test("a full household can still edit its records", async () => {
    const user = await createOwnerWithCapacity(0);
    await pushChanges(user, editRecord(user.settings, { bagSize: 20 }));
    expect(await findServerRecord(user, "settings")).toMatchObject({ bagSize: 20 });
  });
});
