import { randomUUID } from "node:crypto";
import { SYNC_BATCH_SIZE } from "@hopperwise/core";
import { afterAll, beforeAll, expect, test } from "vitest";
import { buildRefill, buildSettings } from "@hopperwise/core/test/builders.js";
import { startTestBackend } from "@hopperwise/dev/backend/startTestBackend.js";
import {
  createSimulatedDevice,
  joinOwnerHousehold,
  throwUnreachable,
} from "./test/simulatedDevice.js";

let backend;

beforeAll(async () => {
  backend = await startTestBackend();
});

afterAll(() => backend.stop());

async function createSignedInDevice(name, records = []) {
  const device = await createSimulatedDevice(backend, { name });
  await device.getState().saveRecords([buildSettings(), ...records]);
  await device.signIn(`${randomUUID()}@example.com`);
  return device;
}

async function createSharedHousehold(records) {
  const owner = await createSignedInDevice("owner", records);
  const { household } = await owner.actions.purchasePro();
  await owner.syncNow();
  const member = await createSignedInDevice("member");
  await joinOwnerHousehold(member, owner);
  return { owner, member, householdId: household.id };
}

test("a member downloads a history that spans several batches", async () => {
  const refills = Array.from({ length: 2 * SYNC_BATCH_SIZE + 1 }, () => buildRefill(0, 15));

  const { member } = await createSharedHousehold(refills);

  expect(member.getState().dataset.refills).toHaveLength(refills.length);
});

test.each(["createHousehold", "activatePro"])(
  "a purchase whose %s response was lost completes after a restart",
  async (method) => {
    const owner = await createSignedInDevice("owner");
    owner.interceptNextResponse(method, () => {
      owner.network.setOnline(false);
      throwUnreachable();
    });
    await expect(owner.actions.purchasePro()).rejects.toMatchObject({ code: "unreachable" });
    await owner.syncNow();

    await owner.restartApp();
    owner.network.setOnline(true);
    await owner.syncNow();

    expect(owner.getState().householdLink).toMatchObject({ role: "owner", status: "active" });
  },
);

test("a receipt that the backend refuses leaves the account without a household", async () => {
  const owner = await createSignedInDevice("owner");
  owner.billing.grantPurchase({ userId: "unknown" });

  await expect(owner.actions.restorePro()).rejects.toMatchObject({ code: "receiptInvalid" });

  expect((await owner.api.getAccount()).household).toBeNull();
});

test("a removed member's link becomes removed", async () => {
  const { owner, member, householdId } = await createSharedHousehold();

  await owner.api.removeMember(householdId, member.getState().householdLink.userId);
  await member.syncNow();

  expect(member.getState().householdLink.status).toBe("removed");
});

test("a revoked session makes the link signedOut", async () => {
  const { member } = await createSharedHousehold();

  await member.api.logOut();
  await member.syncNow();

  expect(member.getState().householdLink.status).toBe("signedOut");
});

test("leaveHousehold succeeds when it is repeated after a lost response", async () => {
  const { member } = await createSharedHousehold();
  member.interceptNextResponse("leaveHousehold", throwUnreachable);
  await expect(member.actions.leaveHousehold()).rejects.toMatchObject({ code: "unreachable" });

  await member.actions.leaveHousehold();

  expect(member.getState().householdLink).toBeNull();
});

test.each(["deleteHousehold", "deleteAccount"])(
  "a member keeps the records after the owner's %s",
  async (action) => {
    const { owner, member } = await createSharedHousehold([buildRefill(0, 15)]);

    await owner.actions[action]();
    await member.syncNow();

    expect(member.getState()).toMatchObject({
      householdLink: { status: "removed" },
      dataset: { refills: [{ amount: 15 }] },
    });
  },
);

test("refreshAccount stores a member's new display name", async () => {
  const { owner, member } = await createSharedHousehold();

  await member.api.updateAccount({ displayName: "Upstairs" });
  await owner.actions.refreshAccount();

  expect(owner.getState().householdLink.members[1].displayName).toBe("Upstairs");
});
