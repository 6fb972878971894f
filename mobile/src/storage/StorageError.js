/** `code` is "damagedData", "newerFormat", "notLoaded", "invalidRecord" or "recordLimit". */
export class StorageError extends Error {
  constructor(code, message) {
    super(message);
    this.name = "StorageError";
    this.code = code;
  }
}
