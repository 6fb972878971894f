const STATUS_BY_CODE = {
  invalidRequest: 400,
  loginCodeInvalid: 400,
  loginCodeExpired: 400,
  unauthorized: 401,
  proRequired: 402,
  receiptInvalid: 402,
  notMember: 403,
  ownerOnly: 403,
  inviteInvalid: 404,
  notFound: 404,
  alreadyInHousehold: 409,
  ownerCannotLeave: 409,
  purchaseInUse: 409,
  requestTooLarge: 413,
  tooManyRequests: 429,
  internalError: 500,
  serviceUnavailable: 503,
  storeUnavailable: 503,
  emailUnavailable: 503,
};

/** The client receives `code` and `message`. `cause` is only logged. */
export class HttpError extends Error {
  constructor(code, message, { cause, retryAfterMs } = {}) {
    super(message, { cause });
    this.name = "HttpError";
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.retryAfterMs = retryAfterMs;
  }
}
