import { buildRefill, buildSettings } from "@hopperwise/core/test/builders.js";
import {
  buildRefillDraft,
  buildRefillDrafts,
  listRefillAmounts,
  openStore,
  openStoreWithRecords,
  reopenStore,
} from "./test/openStore.js";

const openUsedStore = () => openStoreWithRecords([buildRefillDraft(15)]);

const NEW_RECORDS = [buildSettings({ bagSize: 20 }), buildRefill(0, 30), buildRefill(0, 45)];

const saveNewRecords = (store) => store.getState().saveRecords(NEW_RECORDS);

const replaceWithNewRecords = (store) =>
  store.getState().replaceRecords(NEW_RECORDS, { preferences: { appearance: "dark" } });

function summarizeStore(store) {
  const { status, dataset, preferences } = store.getState();
  const bagSize = dataset.settings?.bagSize;
  return { status, bagSize, appearance: preferences.appearance, amounts: listRefillAmounts(store) };
}

/** Runs `runOperation` once for each of its key writes, with that write and all later ones failing. */
async function interruptAtEveryWrite(createStore, runOperation) {
  const referenceStore = await createStore();
  const oldSummary = summarizeStore(referenceStore);
  await runOperation(referenceStore);
  const newSummary = summarizeStore(referenceStore);

  const results = [];
  for (const writeIndex of referenceStore.keyValueStorage.writtenKeys.keys()) {
    const store = await createStore();
    store.keyValueStorage.failAfterWrites(writeIndex);
    const [{ status }] = await Promise.allSettled([runOperation(store)]);
    store.keyValueStorage.stopFailing();
    results.push({ store, expectedSummary: status === "fulfilled" ? newSummary : oldSummary });
  }
  return results;
}

// A large save yields through setTimeout.
beforeEach(() => jest.useRealTimers());

describe.each([
  ["saveRecords", "a new installation", saveNewRecords, openStore],
  ["saveRecords", "existing data", saveNewRecords, openUsedStore],
  ["replaceRecords", "a new installation", replaceWithNewRecords, openStore],
  ["replaceRecords", "existing data", replaceWithNewRecords, openUsedStore],
])("%s on %s, interrupted at any write,", (action, description, runOperation, createStore) => {
  test("is all or nothing in state", async () => {
    const results = await interruptAtEveryWrite(createStore, runOperation);

    expect(results.length).toBeGreaterThan(NEW_RECORDS.length);
    for (const { store, expectedSummary } of results) {
      expect(summarizeStore(store)).toEqual(expectedSummary);
    }
  });

  test("is all or nothing after a restart", async () => {
    const results = await interruptAtEveryWrite(createStore, runOperation);

    for (const { store, expectedSummary } of results) {
      expect(summarizeStore(await reopenStore(store))).toEqual(expectedSummary);
    }
  });

  test.each([
    ["the same run", (store) => store],
    ["the next run", reopenStore],
  ])("is all or nothing after another save in %s", async (timing, getNextStore) => {
    const results = await interruptAtEveryWrite(createStore, runOperation);

    for (const { store, expectedSummary } of results) {
      const nextStore = await getNextStore(store);
      await nextStore.getState().saveRecords([buildSettings(), buildRefillDraft(60)]);
      const amounts = listRefillAmounts(await reopenStore(nextStore));
      expect(amounts).toEqual([...expectedSummary.amounts, 60]);
    }
  });
});

test("a failed save of one record leaves state unchanged", async () => {
  const store = await openUsedStore();
  store.keyValueStorage.failWrites();

  await expect(store.getState().saveRecords([buildRefillDraft(30)])).rejects.toThrow();

  expect(listRefillAmounts(store)).toEqual([15]);
});

test("a save that fails in its third batch is rolled back after a restart", async () => {
  const store = await openUsedStore();
  store.keyValueStorage.failAfterWrites(900);

  await expect(store.getState().saveRecords(buildRefillDrafts(1000))).rejects.toThrow();

  expect(listRefillAmounts(await reopenStore(store))).toEqual([15]);
});

test("a rollback that is itself interrupted is complete after a restart", async () => {
  const store = await openUsedStore();
  store.keyValueStorage.failAfterWrites(900);
  await expect(store.getState().saveRecords(buildRefillDrafts(1000))).rejects.toThrow();

  store.keyValueStorage.failAfterWrites(500);
  await expect(store.getState().saveRecords([buildRefillDraft(30)])).rejects.toThrow();

  expect(listRefillAmounts(await reopenStore(store))).toEqual([15]);
});

test("a committed save whose journal was not deleted survives a later rollback", async () => {
  const store = await openUsedStore();
  jest.spyOn(store.keyValueStorage, "multiRemove").mockRejectedValueOnce(new Error("I/O error"));
  await store.getState().saveRecords(buildRefillDrafts(1000));
  const nextStore = await reopenStore(store);

  nextStore.keyValueStorage.failAfterWrites(4);
  await expect(nextStore.getState().saveRecords(buildRefillDrafts(10))).rejects.toThrow();

  expect(listRefillAmounts(await reopenStore(nextStore))).toHaveLength(1001);
});
