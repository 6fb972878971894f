import { listRecords } from "@hopperwise/core";
import { createFakeAppState } from "@hopperwise/dev/fakes/fakeAppState.js";
import { createFakeBilling } from "@hopperwise/dev/fakes/fakeBilling.js";
import { createFakeClock } from "@hopperwise/dev/fakes/fakeClock.js";
import { createFakeKeyValueStorage } from "@hopperwise/dev/fakes/fakeKeyValueStorage.js";
import { createFakeNetwork } from "@hopperwise/dev/fakes/fakeNetwork.js";
import { createFakeTokenStore } from "@hopperwise/dev/fakes/fakeTokenStore.js";
import { ApiError } from "@hopperwise/mobile/src/api/ApiError.js";
import { createApi } from "@hopperwise/mobile/src/api/createApi.js";
import { createRecordStore } from "@hopperwise/mobile/src/storage/recordStore.js";
import { createHouseholdActions } from "@hopperwise/mobile/src/sync/householdActions.js";
import { createSyncEngine } from "@hopperwise/mobile/src/sync/syncEngine.js";

export function throwUnreachable() {
  throw new ApiError({ status: 0, code: "unreachable" });
}

// The ids depend only on the schedule, and their order is unrelated to the order of the edits.
function createDeviceIdGenerator(deviceName) {
  let idCount = 0;
  return {
    createId() {
      idCount += 1;
      return `${idCount % 7}-${deviceName}-${idCount}`;
    },
  };
}

/** The real axios client behind a network that can be offline or interfere with a response. */
function createUnreliableApi({ baseUrl, tokenStore, network, responseHooksByMethod }) {
  const methodEntries = Object.entries(createApi({ baseUrl, tokenStore }));
  const wrapRequest =
    (method, sendRequest) =>
    async (...args) => {
      const handleResponse = responseHooksByMethod.get(method);
      responseHooksByMethod.delete(method);
      if (!network.isOnline()) throwUnreachable();
      const response = await sendRequest(...args);
      await handleResponse?.();
      return response;
    };
  return Object.fromEntries(
    methodEntries.map(([method, sendRequest]) => [method, wrapRequest(method, sendRequest)]),
  );
}

/** The app's real storage, sync and API code on one fake phone. */
export async function createSimulatedDevice(backend, { name, clockOffsetMs = 0 }) {
  const responseHooksByMethod = new Map();
  const network = createFakeNetwork();
  const tokenStore = createFakeTokenStore();
  const services = {
    api: createUnreliableApi({ baseUrl: backend.url, tokenStore, network, responseHooksByMethod }),
    appState: createFakeAppState(),
    billing: createFakeBilling(),
    clock: createFakeClock(),
    idGenerator: createDeviceIdGenerator(name),
    keyValueStorage: createFakeKeyValueStorage(),
    network,
    tokenStore,
  };
  services.clock.advance(clockOffsetMs);

  const device = {
    ...services,
    getState: () => device.recordStore.getState(),
    listRecords: () => listRecords(device.getState().dataset),
    syncNow: () => device.syncEngine.syncNow(),
    /** Calls `handleResponse` after the server has answered, before the app sees the answer. */
    interceptNextResponse: (method, handleResponse) =>
      responseHooksByMethod.set(method, handleResponse),
    /** Discards everything in memory, as when the app is killed. */
    async restartApp() {
      const recordStore = createRecordStore(services);
      const syncEngine = createSyncEngine({ recordStore, services });
      const actions = createHouseholdActions({ recordStore, syncEngine, services });
      Object.assign(device, { recordStore, syncEngine, actions });
      await recordStore.getState().load();
    },
    async signIn(email) {
      await services.api.requestLoginCode({ email });
      return device.actions.signIn({ email, code: await backend.waitForLoginCode(email) });
    },
  };
  await device.restartApp();
  return device;
}

export async function joinOwnerHousehold(member, owner) {
  const { invite } = await owner.api.createInvite(owner.getState().householdLink.householdId);
  await member.actions.joinHousehold({ code: invite.code });
}
