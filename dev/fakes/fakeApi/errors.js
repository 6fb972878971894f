import { HttpError } from "@hopperwise/backend/src/errors/HttpError.js";
import { ApiError } from "@hopperwise/mobile/src/api/ApiError.js";

export function createApiError(code, retryAfterMs) {
  const status = code === "unreachable" ? 0 : new HttpError(code).status;
  return new ApiError({ status, code, retryAfterMs });
}
