/** Without this header, a phone's HTTP cache can write the session token to disk. */
export function disableCaching(request, response, next) {
  response.set("Cache-Control", "no-store");
  next();
}
