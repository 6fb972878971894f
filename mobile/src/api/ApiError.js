/** A failed request. A timeout or network failure has `status` 0 and `code` "unreachable". */
export class ApiError extends Error {
  constructor({ status, code, message, retryAfterMs = null }) {
    super(message ?? `Request failed with status ${status} and code ${code}`);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}
