import { SYNC_BATCH_SIZE } from "@hopperwise/core";
import { buildRefill } from "@hopperwise/core/test/builders.js";
import { buildRefillDrafts } from "../storage/test/openStore.js";
import {
  createEmptyDevice,
  createInvitedMember,
  createSharedHousehold,
  OWNER_EMAIL,
  removeMember,
  restartDevice,
  signIn,
} from "./test/devices.js";

const HOUSEHOLD_RECORDS = [buildRefill(0, 15)];

// A large save yields through setTimeout.
beforeEach(() => jest.useRealTimers());

describe("joinHousehold", () => {
  async function failJoinAfterInvite(drafts, injectFault) {
    const { member, code } = await createInvitedMember(drafts);
    await member.logRefill(99);
    injectFault(member.api);
    const result = member.actions.joinHousehold({ code });
    await expect(result).rejects.toMatchObject({ code: "unreachable" });
    return { member, code };
  }

  const failDownload = (api) => api.failNext("syncRecords");

  test("replaces the local data with the household's", async () => {
    const { member, code } = await createInvitedMember(HOUSEHOLD_RECORDS);
    await member.logRefill(99);

    await member.actions.joinHousehold({ code });

    expect(member.getState()).toMatchObject({
      dataset: { refills: [{ amount: 15 }] },
      pendingCount: 0,
      householdLink: { role: "member", status: "active" },
    });
  });

  test("keeps the local data when the second page of the download fails", async () => {
    const { member } = await failJoinAfterInvite(buildRefillDrafts(SYNC_BATCH_SIZE), (api) => {
      api.interceptNext("syncRecords", (sendToServer) => sendToServer());
      failDownload(api);
    });

    expect(member.getState()).toMatchObject({
      dataset: { refills: [{ amount: 99 }] },
      householdLink: null,
    });
  });

  test.each([
    ["a failed download", failDownload],
    ["a lost response", (api) => api.dropNextResponse("joinHousehold")],
  ])("can be repeated with the used code after %s", async (description, injectFault) => {
    const { member, code } = await failJoinAfterInvite(HOUSEHOLD_RECORDS, injectFault);

    await member.actions.joinHousehold({ code });

    expect(member.listRefillAmounts()).toEqual([15]);
  });

  test("can be completed by downloadHousehold after a restart", async () => {
    const { member } = await failJoinAfterInvite(HOUSEHOLD_RECORDS, failDownload);
    const restartedMember = await restartDevice(member);

    await restartedMember.actions.downloadHousehold();

    expect(restartedMember.listRefillAmounts()).toEqual([15]);
  });

  test("repeats a refusal instead of treating it as an unfinished join", async () => {
    const { owner, code } = await createInvitedMember();
    await Promise.allSettled([owner.actions.joinHousehold({ code })]);

    const result = owner.actions.joinHousehold({ code });

    await expect(result).rejects.toMatchObject({ code: "alreadyInHousehold" });
  });
});

describe("downloadHousehold", () => {
  test("gives the owner's new phone the data without setup", async () => {
    const { server } = await createSharedHousehold(HOUSEHOLD_RECORDS);
    const newPhone = await createEmptyDevice({ fakeServer: server });
    await signIn(newPhone, OWNER_EMAIL);

    await newPhone.actions.downloadHousehold();

    expect(newPhone.getState()).toMatchObject({
      dataset: { settings: { bagSize: 15 }, refills: [{ amount: 15 }] },
      householdLink: { role: "owner", status: "active" },
    });
  });

  test("keeps the pending changes of a device that is already linked", async () => {
    const { member } = await createSharedHousehold();
    await member.logRefill(30);

    await member.actions.downloadHousehold();

    expect(member.listRefillAmounts()).toEqual([30]);
  });
});

test.each([
  ["member", "leaveHousehold"],
  ["member", "deleteAccount"],
  ["owner", "deleteHousehold"],
  ["owner", "deleteAccount"],
])("the %s keeps a solo copy after %s", async (role, action) => {
  const device = (await createSharedHousehold(HOUSEHOLD_RECORDS))[role];

  await device.actions[action]();

  expect((await restartDevice(device)).getState()).toMatchObject({
    dataset: { refills: [{ amount: 15 }] },
    householdLink: null,
  });
});

test("a removed member keeps a solo copy after unlinkHousehold", async () => {
  const { owner, member } = await createSharedHousehold(HOUSEHOLD_RECORDS);
  await removeMember({ owner, member });
  await member.syncNow();

  await member.actions.unlinkHousehold();

  expect(member.getState()).toMatchObject({
    dataset: { refills: [{ amount: 15 }] },
    householdLink: null,
  });
});

test.each(["leaveHousehold", "signOut", "deleteAccount"])(
  "%s first pushes the member's pending changes",
  async (action) => {
    const { owner, member } = await createSharedHousehold();
    await member.logRefill(30);

    await member.actions[action]();
    await owner.syncNow();

    expect(owner.listRefillAmounts()).toEqual([30]);
  },
);

test("deleteHousehold discards an unfinished purchase", async () => {
  const { owner } = await createSharedHousehold();
  owner.billing.setNextOutcome("pending");
  await Promise.allSettled([owner.actions.purchasePro()]);
  owner.billing.revokePurchase();

  await owner.actions.deleteHousehold();

  expect(owner.getState().purchaseIntent).toBeNull();
});

test("leaveHousehold keeps the link when the request fails", async () => {
  const { member } = await createSharedHousehold();
  member.network.setOnline(false);

  await expect(member.actions.leaveHousehold()).rejects.toMatchObject({ code: "unreachable" });

  expect(member.getLink().status).toBe("active");
});
