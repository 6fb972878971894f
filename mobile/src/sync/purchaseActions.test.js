import { MS_PER_DAY } from "@hopperwise/core";
import { buildRefill } from "@hopperwise/core/test/builders.js";
import { POLL_INTERVAL_MS } from "./syncEngine.js";
import {
  createEmptyDevice,
  createSharedHousehold,
  createSignedInDevice,
  MEMBER_EMAIL,
  OWNER_EMAIL,
  restartDevice,
  signIn,
} from "./test/devices.js";

const listServerRefills = (server) => server.listRecords().filter(({ type }) => type === "refill");

async function createPendingPurchase() {
  const device = await createSignedInDevice();
  device.billing.setNextOutcome("pending");
  await expect(device.actions.purchasePro()).rejects.toMatchObject({ code: "purchasePending" });
  await device.syncNow();
  return { device, userId: device.getState().purchaseIntent.userId };
}

describe("purchasePro", () => {
  test("links the device to a new household as its owner", async () => {
    const device = await createSignedInDevice();

    const { household } = await device.actions.purchasePro();

    expect(device.getState()).toMatchObject({
      householdLink: { householdId: household.id, role: "owner", status: "active" },
      purchaseIntent: null,
    });
  });

  test("flags the records of an earlier household for upload", async () => {
    const { member } = await createSharedHousehold([buildRefill(0, 15)]);
    await member.actions.leaveHousehold();

    await member.actions.purchasePro();

    expect(member.getState().pendingCount).toBe(2);
  });

  test.each(["cancelled", "failed"])("changes nothing when it is %s", async (outcome) => {
    const device = await createSignedInDevice();
    const previousState = device.getState();
    device.billing.setNextOutcome(outcome);

    await Promise.allSettled([device.actions.purchasePro()]);

    expect(device.getState()).toEqual(previousState);
    expect((await device.api.getAccount()).household).toBeNull();
  });

  test("changes nothing when the receipt is refused", async () => {
    const device = await createSignedInDevice();
    const previousState = device.getState();
    device.api.failNext("activatePro", "receiptInvalid");

    await expect(device.actions.purchasePro()).rejects.toMatchObject({ code: "receiptInvalid" });

    expect(device.getState()).toEqual(previousState);
    expect((await device.api.getAccount()).household).toBeNull();
  });

  test("renews a lapsed household and keeps its cursor", async () => {
    const { server, owner } = await createSharedHousehold();
    const { householdId, syncCursor } = owner.getLink();
    server.expirePro();
    await owner.syncNow();

    await owner.actions.purchasePro();

    expect(owner.getLink()).toMatchObject({ householdId, syncCursor, status: "active" });
  });

  test("on a new phone does not merge that phone's data into the household", async () => {
    const { server } = await createSharedHousehold([buildRefill(0, 15)]);
    server.expirePro();
    const newPhone = await createSignedInDevice(OWNER_EMAIL, { fakeServer: server });
    await newPhone.logRefill(99);

    await newPhone.actions.purchasePro();
    await newPhone.syncNow();

    expect(listServerRefills(server)).toMatchObject([{ amount: 15 }]);
  });

  test("creates one household when a sync runs during the purchase", async () => {
    const device = await createSignedInDevice();
    device.api.interceptNext("activatePro", (sendToServer) => device.syncNow().then(sendToServer));

    await device.actions.purchasePro();

    expect(device.api.calls.filter(({ method }) => method === "createHousehold")).toHaveLength(1);
  });
});

describe("purchasePro takes no payment", () => {
  async function expectRefusal(device, code) {
    await expect(device.actions.purchasePro()).rejects.toMatchObject({ code });
    expect(device.billing.calls).toEqual([]);
  }

  test("while the backend is unreachable", async () => {
    const device = await createSignedInDevice();
    device.api.failAll();

    await expectRefusal(device, "unreachable");
  });

  test("from a member", async () => {
    const { member } = await createSharedHousehold();

    await expectRefusal(member, "ownerOnly");
  });

  test("before setup", async () => {
    const device = await createEmptyDevice();
    await signIn(device, OWNER_EMAIL);

    await expectRefusal(device, "setupRequired");
  });
});

describe("restorePro", () => {
  test("resolves to null when the store has no purchase", async () => {
    const device = await createSignedInDevice();

    expect(await device.actions.restorePro()).toBeNull();
  });

  test("creates a new household with the purchase of a deleted one", async () => {
    const { owner } = await createSharedHousehold();
    await owner.actions.deleteHousehold();

    await owner.actions.restorePro();

    expect(owner.getLink().status).toBe("active");
  });
});

describe("an unfinished purchase", () => {
  test.each([
    ["failNext", "createHousehold"],
    ["dropNextResponse", "createHousehold"],
    ["failNext", "activatePro"],
    ["dropNextResponse", "activatePro"],
  ])("completes after %s of %s", async (fault, method) => {
    const device = await createSignedInDevice();
    device.api[fault](method);
    await expect(device.actions.purchasePro()).rejects.toMatchObject({ code: "unreachable" });

    await device.syncNow();

    expect(device.getLink()).toMatchObject({ role: "owner", status: "active" });
  });

  test("completes on the next start when the app was killed after the payment", async () => {
    const device = await createSignedInDevice();
    await new Promise((resolve) => {
      device.api.interceptNext("createHousehold", () => new Promise(() => resolve()));
      device.actions.purchasePro();
    });

    const restartedDevice = await restartDevice(device);
    await restartedDevice.syncNow();

    expect(restartedDevice.getLink()).toMatchObject({ role: "owner", status: "active" });
  });

  test("completes when its pending payment settles", async () => {
    const { device, userId } = await createPendingPurchase();

    device.billing.grantPurchase({ userId });
    await device.syncNow();

    expect(device.getLink()).toMatchObject({ role: "owner", status: "active" });
  });

  test("is polled while its payment is pending", async () => {
    const { device, userId } = await createPendingPurchase();
    device.syncEngine.start();
    await device.syncNow();

    device.billing.grantPurchase({ userId });
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    expect(device.getLink()).toMatchObject({ status: "active" });
  });

  test("is not completed for another account", async () => {
    const { device, userId } = await createPendingPurchase();
    await signIn(device, MEMBER_EMAIL);

    device.billing.grantPurchase({ userId });
    await device.syncNow();

    expect(device.api.calls.map(({ method }) => method)).not.toContain("createHousehold");
  });

  test("expires when its payment has not settled after 7 days", async () => {
    const { device } = await createPendingPurchase();

    device.clock.advance(7 * MS_PER_DAY + 1);
    await device.syncNow();

    expect(device.getState().purchaseIntent).toBeNull();
  });
});
