import { SMALL_BATCH_SIZE } from "@hopperwise/core";
import { ApiError } from "../api/ApiError.js";
import { createRecordStore } from "../storage/recordStore.js";
import { buildRefillDrafts } from "../storage/test/openStore.js";
import { createSyncEngine, POLL_INTERVAL_MS } from "./syncEngine.js";
import {
  createSharedHousehold,
  createSoloDevice,
  rejectNextPush,
  removeMember,
  restartDevice,
} from "./test/devices.js";

const ONE_HOUR_MS = 3_600_000;

const advanceTimers = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Returns a household whose member has a started engine and no recorded API call. */
async function createRunningHousehold() {
  const household = await createSharedHousehold();
  household.member.syncEngine.start();
  await advanceTimers();
  household.member.api.calls.length = 0;
  return household;
}

async function bringToForeground(device) {
  device.appState.setActive(true);
  await advanceTimers();
}

test("solo use makes no API or billing call", async () => {
  const device = await createSoloDevice();
  device.syncEngine.start();

  await device.logRefill(15);
  device.network.setOnline(true);
  await bringToForeground(device);
  await advanceTimers(ONE_HOUR_MS);

  expect([...device.api.calls, ...device.billing.calls]).toEqual([]);
});

describe("a started engine", () => {
  test("syncs once the record store has loaded", async () => {
    const { member } = await createSharedHousehold();
    await member.logRefill(15);
    const recordStore = createRecordStore(member.services);
    createSyncEngine({ recordStore, services: member.services }).start();
    await advanceTimers();

    await recordStore.getState().load();
    await advanceTimers();

    expect(recordStore.getState()).toMatchObject({ status: "ready", pendingCount: 0 });
  });

  test("pushes a saved record at once", async () => {
    const { member } = await createRunningHousehold();

    await member.logRefill(15);
    await advanceTimers();

    expect(member.getState().pendingCount).toBe(0);
  });

  test("pushes on reconnect", async () => {
    const { member } = await createRunningHousehold();
    member.network.setOnline(false);
    await member.logRefill(15);
    await advanceTimers();

    member.network.setOnline(true);
    await advanceTimers();

    expect(member.getState().pendingCount).toBe(0);
  });

  test("polls while the app is open", async () => {
    const { member } = await createRunningHousehold();

    await advanceTimers(3 * POLL_INTERVAL_MS);

    expect(member.api.calls).toHaveLength(3);
  });

  test("stops polling in the background", async () => {
    const { member } = await createRunningHousehold();

    member.appState.setActive(false);
    await advanceTimers(POLL_INTERVAL_MS);

    expect(jest.getTimerCount()).toBe(0);
  });

  test("finds a renewal on foreground", async () => {
    const { server, member } = await createRunningHousehold();
    server.expirePro();
    await member.syncNow();

    server.renewPro();
    await bringToForeground(member);

    expect(member.getLink().status).toBe("active");
  });

  test("makes no request after stop", async () => {
    const { member } = await createRunningHousehold();

    member.syncEngine.stop();
    await member.logRefill(15);
    await advanceTimers(ONE_HOUR_MS);

    expect(member.api.calls).toEqual([]);
  });
});

test("lastSyncedAt is the time of the last successful sync", async () => {
  const { member } = await createRunningHousehold();
  const expectedTime = member.clock.getNow();

  member.clock.advance(ONE_HOUR_MS);
  member.api.failAll();
  await member.syncNow();

  expect(member.syncEngine.store.getState().lastSyncedAt).toEqual(expectedTime);
});

describe.each(["unreachable", "internalError", "serviceUnavailable"])("error %s", (code) => {
  test("sets hasLastSyncFailed", async () => {
    const { member } = await createRunningHousehold();

    member.api.failAll(code);
    await member.syncNow();

    expect(member.syncEngine.store.getState().hasLastSyncFailed).toBe(true);
  });

  test("is retried with growing delays", async () => {
    const { member } = await createRunningHousehold();

    member.api.failAll(code);
    await member.syncNow();
    // With any jitter, five retries take at most 62 s and six at least 63 s.
    await advanceTimers(62_500);

    expect(member.api.calls).toHaveLength(1 + 5);
  });
});

test("the sync after a failure pushes small batches", async () => {
  const { member } = await createSharedHousehold();
  await member.getState().saveRecords(buildRefillDrafts(SMALL_BATCH_SIZE + 1));
  member.api.failNext("syncRecords", "unreachable");
  await member.syncNow();
  member.api.calls.length = 0;

  await member.syncNow();

  expect(member.api.calls).toHaveLength(2);
});

test("retrySync pushes a rejected record again", async () => {
  const { owner, member } = await createSharedHousehold();
  await member.logRefill(15);
  rejectNextPush(member, "recordLimit");
  await member.syncNow();

  await member.syncEngine.retrySync();
  await owner.syncNow();

  expect(owner.listRefillAmounts()).toEqual([15]);
});

test("a 403 without an API error code does not end sync", async () => {
  const { member } = await createRunningHousehold();
  const proxyError = new ApiError({ status: 403, code: "serviceUnavailable" });

  member.api.interceptNext("syncRecords", () => Promise.reject(proxyError));
  await member.syncNow();

  expect(member.getLink().status).toBe("active");
});

test.each([
  [ONE_HOUR_MS - 1, 1],
  [ONE_HOUR_MS, 2],
])("%i ms into a Retry-After of one hour, the call count is %i", async (elapsedMs, callCount) => {
  const { member } = await createRunningHousehold();
  member.api.failNext("syncRecords", "tooManyRequests", { retryAfterMs: ONE_HOUR_MS });
  await member.syncNow();

  await member.logRefill(15);
  await bringToForeground(member);
  await advanceTimers(elapsedMs);

  expect(member.api.calls).toHaveLength(callCount);
});

describe.each([
  [401, "signedOut", ({ server }) => server.revokeSessions()],
  [402, "proLapsed", ({ server }) => server.expirePro()],
  [403, "removed", removeMember],
])("status %i", (status, expectedLinkStatus, causeRefusal) => {
  async function createRefusedMember() {
    const household = await createRunningHousehold();
    await causeRefusal(household);
    await household.member.logRefill(15);
    await advanceTimers();
    return household.member;
  }

  test(`sets the link status to ${expectedLinkStatus}`, async () => {
    const member = await createRefusedMember();

    expect(member.getLink().status).toBe(expectedLinkStatus);
  });

  test("keeps the link status after a restart", async () => {
    const member = await restartDevice(await createRefusedMember());

    expect(member.getLink().status).toBe(expectedLinkStatus);
  });

  test("keeps the pending change", async () => {
    const member = await createRefusedMember();

    expect(member.getState().listPendingRecords()).toMatchObject([{ amount: 15 }]);
  });

  test("is not retried by a save or a timer", async () => {
    const member = await createRefusedMember();

    await member.logRefill(30);
    await advanceTimers(ONE_HOUR_MS);

    expect(member.api.calls).toHaveLength(1);
  });
});
