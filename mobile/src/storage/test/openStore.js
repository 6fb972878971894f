import { buildSettings } from "@hopperwise/core/test/builders.js";
import { createFakeClock } from "@hopperwise/dev/fakes/fakeClock.js";
import { createFakeIdGenerator } from "@hopperwise/dev/fakes/fakeIdGenerator.js";
import { createFakeKeyValueStorage } from "@hopperwise/dev/fakes/fakeKeyValueStorage.js";
import { createRecordStore } from "../recordStore.js";

export const buildRefillDraft = (amount) => ({
  type: "refill",
  at: "2027-01-04T12:00:00.000Z",
  amount,
  levelAfterKg: null,
});

export const buildRefillDrafts = (draftCount) => Array(draftCount).fill(buildRefillDraft(15));

export const listRefillAmounts = (store) =>
  store.getState().dataset.refills.map((refill) => refill.amount);

/** Returns a record store, extended with its fake services, over a copy of `storedValues`. */
export function createUnloadedStore(storedValues) {
  const services = {
    keyValueStorage: createFakeKeyValueStorage(storedValues),
    clock: createFakeClock(),
    idGenerator: createFakeIdGenerator(),
  };
  return { ...createRecordStore(services), ...services };
}

export async function openStore(storedValues) {
  const store = createUnloadedStore(storedValues);
  await store.getState().load();
  return store;
}

/** Returns the store that the app would load after being killed now. */
export const reopenStore = (store) => openStore(store.keyValueStorage.getValues());

export async function openStoreWithRecords(drafts = []) {
  const store = await openStore();
  await store.getState().saveRecords([buildSettings(), ...drafts]);
  return reopenStore(store);
}
