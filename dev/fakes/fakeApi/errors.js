import { ApiError } from "@hopperwise/mobile/src/api/ApiError.js";

const STATUS_BY_ERROR_CODE = {
  unreachable: 0,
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

export function createApiError(code, retryAfterMs) {
  return new ApiError({ status: STATUS_BY_ERROR_CODE[code], code, retryAfterMs });
}
