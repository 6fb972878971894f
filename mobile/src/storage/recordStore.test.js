import { excludeDeleted, MAX_RECORD_COUNT, MS_PER_DAY } from "@hopperwise/core";
import { buildReading, buildRefill, buildSettings } from "@hopperwise/core/test/builders.js";
import {
  buildRefillDraft,
  buildRefillDrafts,
  listRefillAmounts,
  openStoreWithRecords,
  reopenStore,
} from "./test/openStore.js";

const REFILL = { ...buildRefillDraft(15), id: "refill" };
const buildEdit = (fields) => ({ type: "refill", id: REFILL.id, ...fields });

// A large save yields through setTimeout.
beforeEach(() => jest.useRealTimers());

describe("saveRecords", () => {
  test("stamps the sync fields of a new record", async () => {
    const store = await openStoreWithRecords();
    const timestamp = store.clock.getNow().toISOString();

    const { records } = await store.getState().saveRecords([buildRefillDraft(15)]);

    expect(records).toEqual([
      {
        ...buildRefillDraft(15),
        id: expect.any(String),
        changeId: expect.any(String),
        householdId: null,
        createdBy: "local",
        createdAt: timestamp,
        updatedAt: timestamp,
        deleted: false,
      },
    ]);
  });

  test("stores a record and its pending flag across a restart", async () => {
    const store = await openStoreWithRecords();

    const { records } = await store.getState().saveRecords([REFILL]);

    const { dataset, pendingCount } = (await reopenStore(store)).getState();
    expect(dataset.refills).toEqual(records);
    expect(pendingCount).toBe(2);
  });

  test("writes one key for one record", async () => {
    const store = await openStoreWithRecords(buildRefillDrafts(10));

    await store.getState().saveRecords([REFILL]);

    expect(store.keyValueStorage.writtenKeys).toEqual(["hopperwise:data:1:record:refill"]);
  });

  test("applies concurrent edits of one record in call order", async () => {
    const store = await openStoreWithRecords([REFILL]);
    const { saveRecords } = store.getState();

    await Promise.all([
      saveRecords([buildEdit({ amount: 20, levelAfterKg: 150 })]),
      saveRecords([buildEdit({ amount: 30 })]),
    ]);

    expect(store.getState().dataset.refills).toMatchObject([{ amount: 30, levelAfterKg: 150 }]);
  });

  test("gives an edit a later updatedAt when the clock is slow", async () => {
    const store = await openStoreWithRecords([REFILL]);
    const [previousRecord] = store.getState().dataset.refills;
    store.clock.advance(-MS_PER_DAY);

    const { records } = await store.getState().saveRecords([buildEdit({ amount: 30 })]);

    expect(Date.parse(records[0].updatedAt)).toBe(Date.parse(previousRecord.updatedAt) + 1);
  });

  test("keeps the identity of arrays whose records did not change", async () => {
    const store = await openStoreWithRecords([buildReading(0, 90)]);
    const { readings } = store.getState().dataset;

    await store.getState().saveRecords([REFILL]);

    expect(store.getState().dataset.readings).toBe(readings);
  });

  test("saves nothing when one draft is invalid", async () => {
    const store = await openStoreWithRecords();

    const result = store.getState().saveRecords([REFILL, buildRefillDraft(-15)]);

    await expect(result).rejects.toThrow('refill: "amount" must be greater than 0');
    expect(store.keyValueStorage.writtenKeys).toEqual([]);
  });

  test("rejects with recordLimit past MAX_RECORD_COUNT", async () => {
    const store = await openStoreWithRecords();

    const result = store.getState().saveRecords(buildRefillDrafts(MAX_RECORD_COUNT));

    await expect(result).rejects.toMatchObject({ code: "recordLimit" });
  });

  test("reports increasing progress up to 1 for a large save", async () => {
    const store = await openStoreWithRecords();
    const fractions = [];

    await store.getState().saveRecords(buildRefillDrafts(1000), {
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(fractions).toEqual([0.1, 0.2, 0.3, 0.4, 0.5, 0.7, 0.9, 1]);
  });

  test("lets timers run during a large save", async () => {
    const store = await openStoreWithRecords();
    const handleTimeout = jest.fn();
    setTimeout(handleTimeout, 0);

    await store.getState().saveRecords(buildRefillDrafts(1000));

    expect(handleTimeout).toHaveBeenCalled();
  });
});

describe("undo", () => {
  test("deletes a created record", async () => {
    const store = await openStoreWithRecords();
    const { undo } = await store.getState().saveRecords([REFILL]);

    await undo();

    expect(excludeDeleted(store.getState().dataset.refills)).toEqual([]);
  });

  test.each([{ amount: 30 }, { deleted: true }])("reverts the edit %j", async (fields) => {
    const store = await openStoreWithRecords([REFILL]);
    const { undo } = await store.getState().saveRecords([buildEdit(fields)]);

    await undo();

    expect(store.getState().dataset.refills).toMatchObject([{ amount: 15, deleted: false }]);
  });

  test("is refused after a later edit", async () => {
    const store = await openStoreWithRecords([REFILL]);
    const { undo } = await store.getState().saveRecords([buildEdit({ amount: 30 })]);
    await store.getState().saveRecords([buildEdit({ amount: 45 })]);

    await expect(undo()).rejects.toMatchObject({ code: "staleData" });
  });
});

describe("replaceRecords", () => {
  test("refuses a save that was queued during the replacement", async () => {
    const store = await openStoreWithRecords();
    store.getState().replaceRecords([buildSettings()]);

    const save = store.getState().saveRecords([REFILL]);

    await expect(save).rejects.toMatchObject({ code: "staleData" });
  });

  test("replaces every record", async () => {
    const store = await openStoreWithRecords([REFILL]);

    await store.getState().replaceRecords([buildSettings(), buildRefill(0, 45)]);

    expect(listRefillAmounts(store)).toEqual([45]);
  });

  test("deletes the keys of the replaced data", async () => {
    const store = await openStoreWithRecords([REFILL]);

    await store.getState().replaceRecords([buildSettings()]);

    expect(await store.getState().exportRawData()).not.toContain("hopperwise:data:1:");
  });

  test("keeps the preferences that it is not given", async () => {
    const store = await openStoreWithRecords();
    await store.getState().savePreferences({ language: "de" });

    await store
      .getState()
      .replaceRecords([buildSettings()], { preferences: { appearance: "dark" } });

    const { preferences } = (await reopenStore(store)).getState();
    expect(preferences).toEqual({ appearance: "dark", language: "de" });
  });
});
