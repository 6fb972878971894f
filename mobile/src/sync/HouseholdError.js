/** A refusal made on the device. Like ApiError, it has a `code` for the app to translate. */
export class HouseholdError extends Error {
  constructor(code, message) {
    super(message);
    this.name = "HouseholdError";
    this.code = code;
  }
}
