/** `pickFile` returns the file set by `setNextFile` once, and otherwise null (cancelled). */
export function createFakeDocumentPicker() {
  let nextFile = null;
  return {
    async pickFile() {
      const file = nextFile;
      nextFile = null;
      return file;
    },

    /** Takes the content as `text`, which is encoded as UTF-8, or as `bytes`. */
    setNextFile({ name, text, bytes = new TextEncoder().encode(text), sizeBytes = bytes.length }) {
      nextFile = { name, sizeBytes, readBytes: async () => bytes };
    },
  };
}
