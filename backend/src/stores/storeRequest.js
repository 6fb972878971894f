// A verification makes up to two requests, and both must fit in the app's 15 s request timeout.
const STORE_TIMEOUT_MS = 6000;

/** Returns `{ status, body }`. `body` is null unless the response is JSON. */
export async function sendStoreRequest(url, options) {
  const response = await fetch(url, { ...options, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });
  const text = await response.text();
  const isJson = response.headers.get("Content-Type")?.includes("json");
  return { status: response.status, body: isJson && text ? JSON.parse(text) : null };
}

export function fetchStoreResource(url, bearerToken) {
  return sendStoreRequest(url, { headers: { Authorization: `Bearer ${bearerToken}` } });
}

export function assertSuccess({ status, body }, apiName) {
  if (status !== 200) {
    throw new Error(`${apiName} returned status ${status} with body ${JSON.stringify(body)}`);
  }
}
