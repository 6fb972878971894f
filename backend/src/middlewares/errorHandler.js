import { isTransientDatabaseError } from "../errors/databaseErrors.js";
import { HttpError } from "../errors/HttpError.js";

function toHttpError(error) {
  if (error instanceof HttpError) return error;
  // Express and its body parser set `status` on the errors that a request causes.
  if (error.status === 413) {
    return new HttpError("requestTooLarge", `Request body must not exceed ${error.limit} bytes`);
  }
  if (error.status >= 400 && error.status < 500) {
    return new HttpError("invalidRequest", error.message);
  }
  if (isTransientDatabaseError(error)) {
    return new HttpError("serviceUnavailable", "The database is unavailable");
  }
  return new HttpError("internalError", "Internal server error");
}

export function rejectUnknownRoute(request) {
  throw new HttpError("notFound", `No route matches ${request.method} ${request.path}`);
}

export function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);
  const { status, code, message, retryAfterMs } = toHttpError(error);
  if (status >= 500) {
    const { method, path } = request;
    request.app.locals.logger.error({ err: error, method, path }, "Request failed");
  }
  if (status === 401) response.set("WWW-Authenticate", "Bearer");
  if (retryAfterMs) response.set("Retry-After", Math.ceil(retryAfterMs / 1000));
  response.status(status).json({ code, message });
}
