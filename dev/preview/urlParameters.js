const DEFAULT_API_URL = "http://localhost:4000";
const LOOPBACK_URL_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?\/?$/;
const PERMISSIONS = ["granted", "denied", "undetermined"];

/** Parses the preview's query string, such as `?scenario=midwinter&now=2027-01-04T12:00`. */
export function parseUrlParameters(queryString) {
  const parameters = Object.fromEntries(new URLSearchParams(queryString));
  const { scenario, now, api = DEFAULT_API_URL, permission = "granted" } = parameters;

  if (now !== undefined && Number.isNaN(Date.parse(now))) {
    throw new Error(`URL parameter now must be an ISO 8601 date and time, received "${now}"`);
  }
  if (api !== "fake" && !LOOPBACK_URL_PATTERN.test(api)) {
    throw new Error(`URL parameter api must be "fake" or a loopback origin, received "${api}"`);
  }
  if (!PERMISSIONS.includes(permission)) {
    throw new Error(
      `URL parameter permission must be one of ${PERMISSIONS.join(", ")}, received "${permission}"`,
    );
  }
  return { scenario, now, api, permission };
}

export function removeUrlParameter(name) {
  const url = new URL(window.location.href);
  url.searchParams.delete(name);
  window.history.replaceState(null, "", url);
}
