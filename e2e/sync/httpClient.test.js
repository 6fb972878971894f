import { once } from "node:events";
import { createServer } from "node:http";
import { inspect } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { createFakeTokenStore } from "@hopperwise/dev/fakes/fakeTokenStore.js";
import { createHttpClient } from "@hopperwise/mobile/src/api/httpClient.js";

const SESSION_TOKEN = "session-token";

/** Sends one request to a loopback server that answers with `handleRequest`. */
async function sendRequest(handleRequest, { token = SESSION_TOKEN, requestConfig } = {}) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  await once(server, "listening");
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  const httpClient = createHttpClient({ baseUrl, tokenStore: createFakeTokenStore(token) });
  return httpClient.get("/me", requestConfig);
}

function echoAuthorization({ headers }, response) {
  response.end(JSON.stringify({ authorization: headers.authorization ?? null }));
}

const respondWith = (status, body, headers) => (request, response) =>
  response.writeHead(status, headers).end(body);

test("a request carries the stored token as a bearer token", async () => {
  const body = await sendRequest(echoAuthorization);

  expect(body).toEqual({ authorization: `Bearer ${SESSION_TOKEN}` });
});

test("a request has no Authorization header when no token is stored", async () => {
  const body = await sendRequest(echoAuthorization, { token: null });

  expect(body).toEqual({ authorization: null });
});

test("an error response rejects with its status, code and Retry-After", async () => {
  const result = sendRequest(respondWith(429, '{"code":"tooManyRequests"}', { "Retry-After": 30 }));

  await expect(result).rejects.toMatchObject({
    status: 429,
    code: "tooManyRequests",
    retryAfterMs: 30_000,
  });
});

test.each([200, 403])("an HTML page with status %i is serviceUnavailable", async (status) => {
  const result = sendRequest(respondWith(status, "<html>Sign in to this network</html>"));

  await expect(result).rejects.toMatchObject({ status, code: "serviceUnavailable" });
});

test("a dropped connection rejects with unreachable", async () => {
  const result = sendRequest((request) => request.destroy());

  await expect(result).rejects.toMatchObject({ status: 0, code: "unreachable" });
});

test("a timeout rejects with unreachable", async () => {
  const result = sendRequest(() => {}, { requestConfig: { timeout: 20 } });

  await expect(result).rejects.toMatchObject({ status: 0, code: "unreachable" });
});

test("the timeout is 15 seconds", () => {
  const httpClient = createHttpClient({ tokenStore: createFakeTokenStore() });

  expect(httpClient.defaults.timeout).toBe(15_000);
});

test("an error does not contain the session token", async () => {
  const [{ reason }] = await Promise.allSettled([sendRequest(respondWith(500, "{}"))]);

  expect(reason.status).toBe(500);
  expect(inspect(reason, { depth: null })).not.toContain(SESSION_TOKEN);
});
