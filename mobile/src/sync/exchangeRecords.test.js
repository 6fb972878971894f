import { MS_PER_DAY, SYNC_BATCH_SIZE } from "@hopperwise/core";
import { buildRefill } from "@hopperwise/core/test/builders.js";
import { buildRefillDrafts } from "../storage/test/openStore.js";
import { findAuthorName } from "./householdLink.js";
import {
  createSharedHousehold,
  MEMBER_EMAIL,
  restartDevice,
  runDuringNextSync,
  signIn,
  syncInOrder,
} from "./test/devices.js";

const REFILL = buildRefill(0, 15);

// A large save yields through setTimeout.
beforeEach(() => jest.useRealTimers());

test("a member's record reaches the owner", async () => {
  const { owner, member } = await createSharedHousehold();

  const refill = await member.logRefill(15);
  await syncInOrder(member, owner);

  expect(owner.getState().dataset.refills).toEqual([refill]);
});

test("one sync pushes or pulls every batch", async () => {
  const { owner, member } = await createSharedHousehold();

  await member.getState().saveRecords(buildRefillDrafts(SYNC_BATCH_SIZE + 1));
  await syncInOrder(member, owner);

  expect(owner.listRefillAmounts()).toHaveLength(SYNC_BATCH_SIZE + 1);
});

test("a sync that finds no change writes nothing", async () => {
  const { member } = await createSharedHousehold();
  const writeCount = member.keyValueStorage.writtenKeys.length;

  await member.syncNow();

  expect(member.keyValueStorage.writtenKeys).toHaveLength(writeCount);
});

test("a push keeps the identity of the dataset", async () => {
  const { member } = await createSharedHousehold();
  await member.logRefill(15);
  const { dataset } = member.getState();

  await member.syncNow();

  expect(member.getState().dataset).toBe(dataset);
});

test("the later edit wins although it is pushed first", async () => {
  const { owner, member } = await createSharedHousehold([REFILL]);
  owner.clock.advance(1000);
  member.clock.advance(2000);

  await owner.editRefill(REFILL, 20);
  await member.editRefill(REFILL, 30);
  await syncInOrder(member, owner, member);

  expect([owner.listRefillAmounts(), member.listRefillAmounts()]).toEqual([[30], [30]]);
});

test("a device with a slow clock can correct a record", async () => {
  const { owner, member } = await createSharedHousehold([REFILL]);
  member.clock.advance(-MS_PER_DAY);

  await member.editRefill(REFILL, 30);
  await syncInOrder(member, owner);

  expect(owner.listRefillAmounts()).toEqual([30]);
});

test("edits with equal timestamps converge", async () => {
  const { owner, member } = await createSharedHousehold([REFILL]);

  const ownerVersion = await owner.editRefill(REFILL, 20);
  const memberVersion = await member.editRefill(REFILL, 30);
  await syncInOrder(owner, member, owner);

  expect(ownerVersion.updatedAt).toBe(memberVersion.updatedAt);
  expect(owner.listRefillAmounts()).toEqual(member.listRefillAmounts());
});

test("an edit made during a push is pushed too", async () => {
  const { owner, member } = await createSharedHousehold();
  const refill = await member.logRefill(15);
  runDuringNextSync(member, () => member.editRefill(refill, 30));

  await syncInOrder(member, owner);

  expect(owner.listRefillAmounts()).toEqual([30]);
});

test("a push whose response was lost is repeated without a duplicate", async () => {
  const { owner, member } = await createSharedHousehold();
  await member.logRefill(15);
  member.api.dropNextResponse("syncRecords");

  await syncInOrder(member, member, owner);

  expect(owner.listRefillAmounts()).toEqual([15]);
});

test("edits made during a lapse merge after renewal", async () => {
  const { server, owner, member } = await createSharedHousehold();
  server.expirePro();
  await member.syncNow();
  await member.logRefill(15);

  server.renewPro();
  await syncInOrder(member, owner);

  expect(owner.listRefillAmounts()).toEqual([15]);
});

test("a lapse keeps the cursor", async () => {
  const { server, member } = await createSharedHousehold();
  const { syncCursor } = member.getLink();

  server.expirePro();
  await member.syncNow();

  expect(member.getLink().syncCursor).toBe(syncCursor);
});

test("a record lost in a database restore is uploaded again", async () => {
  const { server, owner, member } = await createSharedHousehold();
  const restoreBackup = server.createBackup();
  await member.logRefill(15);
  await member.syncNow();

  restoreBackup();
  await syncInOrder(member, owner);

  expect(owner.listRefillAmounts()).toEqual([15]);
});

test.each([0, 1, 2, 3, 4])("a pull interrupted after %i writes is repeated", async (writeCount) => {
  const { owner, member } = await createSharedHousehold();
  await member.getState().saveRecords(buildRefillDrafts(2));
  owner.keyValueStorage.failAfterWrites(writeCount);
  await syncInOrder(member, owner);
  owner.keyValueStorage.stopFailing();

  const restartedOwner = await restartDevice(owner);
  await restartedOwner.syncNow();

  expect(restartedOwner.listRefillAmounts()).toEqual([15, 15]);
});

test("the cursor does not pass a pulled record that the app cannot read", async () => {
  const { member } = await createSharedHousehold();
  const { syncCursor } = member.getLink();
  member.api.interceptNext("syncRecords", async (sendToServer) => ({
    ...(await sendToServer()),
    cursor: "later",
    changes: [{ ...REFILL, type: "unknownType" }],
  }));

  await member.syncNow();

  expect((await restartDevice(member)).getLink().syncCursor).toBe(syncCursor);
});

test("a response that arrives after the link changed is dropped", async () => {
  const { owner, member } = await createSharedHousehold();
  await owner.logRefill(15);
  runDuringNextSync(member, async () => {
    await member.api.leaveHousehold(member.getLink().householdId);
    await member.actions.purchasePro();
  });

  await syncInOrder(owner, member);

  expect(member.getState()).toMatchObject({
    householdLink: { role: "owner" },
    dataset: { refills: [] },
  });
});

test("a 401 that arrives after a new sign-in is dropped", async () => {
  const { server, member } = await createSharedHousehold();
  server.revokeSessions();
  runDuringNextSync(member, () => signIn(member, MEMBER_EMAIL));

  await member.syncNow();

  expect(member.getLink().status).toBe("active");
});

test("a record by an unknown author refreshes the stored members", async () => {
  const { owner, member } = await createSharedHousehold();

  const { createdBy } = await member.logRefill(15);
  await syncInOrder(member, owner);

  expect(findAuthorName((await restartDevice(owner)).getLink(), createdBy)).toBe("upstairs");
});
