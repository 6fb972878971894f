import { buildSettings } from "@hopperwise/core/test/builders.js";
import { createFakeServices } from "@hopperwise/dev/fakes/createFakeServices.js";
import { createRecordStore } from "../../storage/recordStore.js";
import { buildRefillDraft, listRefillAmounts } from "../../storage/test/openStore.js";
import { createHouseholdActions } from "../householdActions.js";
import { createSyncEngine } from "../syncEngine.js";

export const OWNER_EMAIL = "downstairs@example.com";
export const MEMBER_EMAIL = "upstairs@example.com";

/** Loads the app's storage and sync code on `services`. The sync engine is not started. */
async function openDevice(services) {
  const recordStore = createRecordStore(services);
  const syncEngine = createSyncEngine({ recordStore, services });
  const { getState } = recordStore;
  await getState().load();

  async function saveRecord(draft) {
    const { records } = await getState().saveRecords([draft]);
    return records[0];
  }

  return {
    ...services,
    services,
    syncEngine,
    actions: createHouseholdActions({ recordStore, syncEngine, services }),
    getState,
    saveRecord,
    syncNow: syncEngine.syncNow,
    getLink: () => getState().householdLink,
    listRefillAmounts: () => listRefillAmounts(recordStore),
    logRefill: (amount) => saveRecord(buildRefillDraft(amount)),
    editRefill: ({ id }, amount) => saveRecord({ type: "refill", id, amount }),
  };
}

export const restartDevice = (device) => openDevice(device.services);

export const createEmptyDevice = (overrides) => openDevice(createFakeServices(overrides));

export async function createSoloDevice(overrides) {
  const device = await createEmptyDevice(overrides);
  await device.saveRecord(buildSettings());
  return device;
}

export async function signIn(device, email) {
  await device.api.requestLoginCode({ email });
  return device.actions.signIn({ email, code: device.fakeServer.getLoginCode(email) });
}

export async function createSignedInDevice(email = OWNER_EMAIL, overrides = {}) {
  const device = await createSoloDevice(overrides);
  await signIn(device, email);
  return device;
}

/** Returns an owner who has uploaded `drafts`, and a signed-in user who holds an invite `code`. */
export async function createInvitedMember(drafts = []) {
  const owner = await createSignedInDevice();
  await owner.getState().saveRecords(drafts);
  const { household } = await owner.actions.purchasePro();
  await owner.syncNow();
  const server = owner.fakeServer;
  const member = await createSignedInDevice(MEMBER_EMAIL, { fakeServer: server });
  const { invite } = await owner.api.getHousehold(household.id);
  return { server, owner, member, code: invite.code };
}

export async function createSharedHousehold(drafts) {
  const { code, ...participants } = await createInvitedMember(drafts);
  await participants.member.actions.joinHousehold({ code });
  return participants;
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.syncNow();
}

/** Runs `runTask` after the server has handled the next sync, before the device sees the outcome. */
export function runDuringNextSync(device, runTask) {
  device.api.interceptNext("syncRecords", (sendToServer) => sendToServer().finally(runTask));
}

/** Makes the server reject every change of the device's next sync with `code`. */
export function rejectNextPush({ api }, code) {
  api.interceptNext("syncRecords", (_sendToServer, { since, changes }) => ({
    cursor: since,
    changes: [],
    rejectedChanges: changes.map(({ id, changeId }) => ({ id, changeId, code })),
  }));
}

export function removeMember({ owner, member }) {
  return owner.api.removeMember(owner.getLink().householdId, member.getLink().userId);
}
