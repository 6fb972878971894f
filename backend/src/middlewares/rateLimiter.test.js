import { expect, test } from "vitest";
import { createAnonymousClient, formatOutcome } from "../../test/apiClient.js";
import { startInstance } from "../../test/servers.js";
import { setUpTestBackend } from "../../test/setUpTestBackend.js";
import { DEFAULT_RATE_LIMITS } from "./rateLimiter.js";

const backend = setUpTestBackend();

/** Returns a client of an instance where `limitName` allows one request a minute. */
async function createLimitedClient(limitName, trustedProxyCount) {
  const rateLimits = { ...DEFAULT_RATE_LIMITS, [limitName]: { limit: 1, windowMs: 60_000 } };
  return createAnonymousClient(await startInstance(backend, { rateLimits, trustedProxyCount }));
}

const sendForwardedRequest = (client, addresses) =>
  client.get("/me").set("X-Forwarded-For", addresses);

test("a request over the limit returns tooManyRequests with Retry-After", async () => {
  const client = await createLimitedClient("allRoutes");
  await client.post("/sync").expect(401);
  const response = await client.post("/sync").expect("Retry-After", /^\d{1,2}$/);
  expect(formatOutcome(response)).toBe("429 tooManyRequests");
});

test.each(["/auth/request", "/auth/verify", "/households/join", "/households/id/pro"])(
  "POST %s has the credential limit",
  async (path) => {
    const client = await createLimitedClient("credentialRoutes");
    await client.post(path);
    expect(formatOutcome(await client.post(path))).toBe("429 tooManyRequests");
  },
);

test("GET /health is not limited", async () => {
  const client = await createLimitedClient("allRoutes");
  await client.get("/health");
  expect(formatOutcome(await client.get("/health"))).toBe("200");
});

test("clients behind a trusted proxy have separate limits", async () => {
  const client = await createLimitedClient("allRoutes", 1);
  await sendForwardedRequest(client, "192.0.2.1");
  expect((await sendForwardedRequest(client, "192.0.2.2")).status).toBe(401);
});

test("an address that the client adds before the trusted proxy's is ignored", async () => {
  const client = await createLimitedClient("allRoutes", 1);
  await sendForwardedRequest(client, "192.0.2.1");
  expect((await sendForwardedRequest(client, "192.0.2.2, 192.0.2.1")).status).toBe(429);
});

test("X-Forwarded-For is ignored by default", async () => {
  const client = await createLimitedClient("allRoutes");
  await sendForwardedRequest(client, "192.0.2.1");
  expect((await sendForwardedRequest(client, "192.0.2.2")).status).toBe(429);
});
