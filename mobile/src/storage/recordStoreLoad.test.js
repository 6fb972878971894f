import { listRecords } from "@hopperwise/core";
import { buildSettings } from "@hopperwise/core/test/builders.js";
import VERSION_1_VALUES from "../../test/fixtures/deviceStorageV1.json";
import { buildRefillDraft, createUnloadedStore, openStore, reopenStore } from "./test/openStore.js";

const POINTER_KEY = "hopperwise:pointer";
const SETTINGS_KEY = "hopperwise:data:2:record:settings";
const REFILL_KEY = "hopperwise:data:2:record:refill-1";

const openWithValue = (key, value) => openStore({ ...VERSION_1_VALUES, [key]: value });

describe("format version 1", () => {
  test("opens with every record", async () => {
    const expectedRecords = Object.entries(VERSION_1_VALUES)
      .filter(([key]) => key.includes(":record:"))
      .map(([, text]) => JSON.parse(text).record);

    const store = await openStore(VERSION_1_VALUES);

    expect(expectedRecords).toHaveLength(9);
    expect(listRecords(store.getState().dataset)).toEqual(expectedRecords);
  });

  test("opens with its preferences and sync state", async () => {
    const store = await openStore(VERSION_1_VALUES);

    expect(store.getState()).toMatchObject({
      pendingCount: 2,
      rejectedCount: 1,
      preferences: { appearance: "dark", language: "de" },
      householdLink: { role: "owner", status: "proLapsed", syncCursor: "cursor-7" },
      purchaseIntent: { userId: "user-1" },
    });
  });
});

describe("load", () => {
  test("opens a new installation without settings", async () => {
    const store = await openStore();

    expect(store.getState()).toMatchObject({ status: "ready", dataset: { settings: null } });
  });

  test("reads storage once for repeated calls", async () => {
    const store = createUnloadedStore(VERSION_1_VALUES);
    const getAllKeys = jest.spyOn(store.keyValueStorage, "getAllKeys");

    await Promise.all([store.getState().load(), store.getState().load()]);

    expect(getAllKeys).toHaveBeenCalledTimes(1);
  });

  test("fails when storage cannot be read", async () => {
    const store = createUnloadedStore(VERSION_1_VALUES);
    store.keyValueStorage.failReads();

    await store.getState().load();

    expect(store.getState()).toMatchObject({ status: "failed", failureCode: "readFailed" });
  });

  test("succeeds when it is repeated after a failed read", async () => {
    const store = createUnloadedStore(VERSION_1_VALUES);
    store.keyValueStorage.failReads();
    await store.getState().load();
    store.keyValueStorage.stopFailing();

    await store.getState().load();

    expect(store.getState()).toMatchObject({ status: "ready", failureCode: null });
  });

  test.each([
    ["a newer format", POINTER_KEY, '{"formatVersion":2,"generation":2}', "newerFormat"],
    ["a truncated pointer", POINTER_KEY, '{"formatVersion":1,', "damagedData"],
    ["a pointer to no data", POINTER_KEY, '{"formatVersion":1,"generation":9}', "damagedData"],
    ["unreadable settings", SETTINGS_KEY, "{", "damagedData"],
  ])("fails for %s", async (description, key, value, failureCode) => {
    const store = await openWithValue(key, value);

    expect(store.getState()).toMatchObject({ status: "failed", failureCode });
  });

  test.each([POINTER_KEY, SETTINGS_KEY])("fails when %s is missing beside records", async (key) => {
    const store = createUnloadedStore(VERSION_1_VALUES);
    await store.keyValueStorage.removeItem(key);

    await store.getState().load();

    expect(store.getState()).toMatchObject({ status: "failed", failureCode: "damagedData" });
  });
});

describe("an unreadable record", () => {
  const refillText = VERSION_1_VALUES[REFILL_KEY];

  test.each([
    ["truncated JSON", refillText.slice(0, 40)],
    ["null", "null"],
    ["an unknown type", refillText.replace('"type":"refill"', '"type":"constructor"')],
    ["another record's id", refillText.replace('"id":"refill-1"', '"id":"refill-2"')],
  ])("with %s is counted while the rest load", async (description, value) => {
    const store = await openWithValue(REFILL_KEY, value);

    expect(store.getState().unreadableCount).toBe(1);
    expect(listRecords(store.getState().dataset)).toHaveLength(8);
  });

  test("stays in the raw export after a save", async () => {
    const store = await openWithValue(REFILL_KEY, "damaged text");

    await store.getState().saveRecords([buildRefillDraft(15)]);

    expect(JSON.parse(await store.getState().exportRawData())[REFILL_KEY]).toBe("damaged text");
  });
});

describe("after a failed load", () => {
  test("saveRecords writes nothing", async () => {
    const store = await openWithValue(SETTINGS_KEY, "{");

    const result = store.getState().saveRecords([buildSettings()]);

    await expect(result).rejects.toMatchObject({ code: "notLoaded" });
    expect(store.keyValueStorage.writtenKeys).toEqual([]);
  });

  test("replaceRecords replaces the damaged data", async () => {
    const store = await openWithValue(POINTER_KEY, "{");
    const records = [buildSettings()];

    await store.getState().replaceRecords(records);

    expect(listRecords((await reopenStore(store)).getState().dataset)).toEqual(records);
  });
});
