// Shared by all generators, so that several fake devices in one test never create the same id.
let idCount = 0;

export function createFakeIdGenerator() {
  return {
    createId() {
      idCount += 1;
      return `fake-id-${String(idCount).padStart(8, "0")}`;
    },
  };
}
