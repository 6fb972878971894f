/**
 * An in-memory AsyncStorage. As on iOS, a multi-key write is applied key by key, so a failure can
 * leave part of it behind. `initialValues` maps keys to strings.
 */
export function createFakeKeyValueStorage(initialValues = {}) {
  const valuesByKey = new Map(Object.entries(initialValues));
  const writtenKeys = [];
  let isReadFailing = false;
  let remainingWriteCount = Infinity;

  function assertReadable() {
    if (isReadFailing) throw new Error("Simulated storage read failure");
  }

  function readKey(key) {
    assertReadable();
    return valuesByKey.get(key) ?? null;
  }

  function writeKey(key, value) {
    if (remainingWriteCount <= 0) throw new Error(`Simulated storage write failure for ${key}`);
    remainingWriteCount -= 1;
    writtenKeys.push(key);
    if (value === null) valuesByKey.delete(key);
    else valuesByKey.set(key, value);
  }

  function failAfterWrites(keyWriteCount) {
    remainingWriteCount = keyWriteCount;
  }

  return {
    async getAllKeys() {
      assertReadable();
      return [...valuesByKey.keys()];
    },
    getItem: async (key) => readKey(key),
    multiGet: async (keys) => keys.map((key) => [key, readKey(key)]),
    setItem: async (key, value) => writeKey(key, value),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => writeKey(key, value)),
    removeItem: async (key) => writeKey(key, null),
    multiRemove: async (keys) => keys.forEach((key) => writeKey(key, null)),
    clear: async () => [...valuesByKey.keys()].forEach((key) => writeKey(key, null)),

    /** Every key that was set or removed, in order. */
    writtenKeys,
    getValues: () => Object.fromEntries(valuesByKey),
    failReads() {
      isReadFailing = true;
    },
    failWrites: () => failAfterWrites(0),
    failAfterWrites,
    stopFailing() {
      isReadFailing = false;
      remainingWriteCount = Infinity;
    },
  };
}
