import { rateLimit } from "express-rate-limit";
import { HttpError } from "../errors/HttpError.js";
import { MS_PER_MINUTE } from "../utils/time.js";

/** Limits per IP address, counted in each instance's memory. */
export const DEFAULT_RATE_LIMITS = {
  allRoutes: { limit: 600, windowMs: MS_PER_MINUTE },
  credentialRoutes: { limit: 60, windowMs: 15 * MS_PER_MINUTE },
};

export function createRateLimiter({ limit, windowMs }) {
  return rateLimit({
    limit,
    windowMs,
    legacyHeaders: false,
    handler(request, response, next) {
      const message = `An IP address may send ${limit} requests per ${windowMs / 1000} s`;
      const retryAfterMs = Math.max(request.rateLimit.resetTime - Date.now(), 1);
      next(new HttpError("tooManyRequests", message, { retryAfterMs }));
    },
  });
}
