/**
 * `code` is "damagedData", "newerFormat", "notLoaded", "invalidRecord", "recordLimit" or
 * "staleData".
 */
export class StorageError extends Error {
  constructor(code, message) {
    super(message);
    this.name = "StorageError";
    this.code = code;
  }
}
