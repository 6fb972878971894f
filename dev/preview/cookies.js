// A phone keeps the token and the purchase outside AsyncStorage. In a browser AsyncStorage is
// localStorage, where the raw data export would include them, so the preview uses cookies.

const MAX_AGE_SECONDS = 365 * 24 * 60 * 60;

/** Returns the JSON value of the cookie `name`, or null when it is not set. */
export function readCookie(name) {
  const prefix = `${name}=`;
  const cookie = document.cookie.split("; ").find((entry) => entry.startsWith(prefix));
  return cookie ? JSON.parse(decodeURIComponent(cookie.slice(prefix.length))) : null;
}

export function writeCookie(name, value) {
  const encodedValue = encodeURIComponent(JSON.stringify(value));
  document.cookie = `${name}=${encodedValue}; Max-Age=${MAX_AGE_SECONDS}; Path=/; SameSite=Strict`;
}
