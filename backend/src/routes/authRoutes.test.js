import { MS_PER_DAY } from "@hopperwise/core";
import { describe, expect, test } from "vitest";
import {
  createAnonymousClient,
  createEmailAddress,
  createOwner,
  formatOutcome,
  requestLoginCode,
  signIn,
  verifyLoginCode,
} from "../../test/apiClient.js";
import { setUpTestBackend } from "../../test/setUpTestBackend.js";
import { MS_PER_MINUTE } from "../utils/time.js";

const backend = setUpTestBackend();

const postCodeRequest = (body) => createAnonymousClient(backend).post("/auth/request").send(body);

describe("POST /auth/request", () => {
  test("emails a 6-digit code in the subject, the text part and the HTML part", async () => {
    const email = createEmailAddress();
    await postCodeRequest({ email }).expect(204);
    const { code, subject, text, html } = await backend.waitForEmail(email);
    expect(code).toMatch(/^\d{6}$/);
    for (const part of [subject, text, html]) expect(part).toContain(code);
  });

  test.each([
    [undefined, "valid for 10 minutes"],
    ["de", "10 Minuten gültig"],
    ["fr", "à usage unique est valable 10 minutes"],
  ])("writes the email for language %s", async (language, expectedText) => {
    const email = createEmailAddress();
    await postCodeRequest({ email, language }).expect(204);
    expect((await backend.waitForEmail(email)).text).toContain(expectedText);
  });

  test("does not reveal whether an account exists", async () => {
    const user = await signIn(backend);
    const known = await postCodeRequest({ email: user.email });
    const unknown = await postCodeRequest({ email: createEmailAddress() });
    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });
});

describe("POST /auth/verify", () => {
  test("creates a user named after the local part of the address", async () => {
    const email = "upstairs@example.com";
    const { body } = await verifyLoginCode(backend, email, await requestLoginCode(backend, email));
    expect(body).toEqual({
      token: expect.any(String),
      user: { id: expect.any(String), email, displayName: "upstairs" },
      household: null,
    });
  });

  test("returns the household of a returning user", async () => {
    const { email, householdId } = await createOwner(backend);
    const { body } = await verifyLoginCode(backend, email, await requestLoginCode(backend, email));
    expect(body.household.id).toBe(householdId);
  });

  test("keeps the display name of a returning user", async () => {
    const user = await signIn(backend);
    await user.client.patch("/me").send({ displayName: "Upstairs" }).expect(200);
    expect((await signIn(backend, user.email)).displayName).toBe("Upstairs");
  });

  test("ignores the case of an address and the spaces around it", async () => {
    const user = await signIn(backend);
    expect((await signIn(backend, ` ${user.email.toUpperCase()} `)).id).toBe(user.id);
  });

  test.each([
    ["a zero-width space", "\u200bcellar@example.com \u200b", "cellar@example.com"],
    ["a soft hyphen", "attic@exam\u00adple.com", "attic@example.com"],
    ["a full-width letter", "garage@\uff45xample.com", "garage@example.com"],
    ["a combining accent", "rene\u0301@example.com", "ren\u00e9@example.com"],
    ["a Punycode domain", "info@xn--mller-kva.example", "info@müller.example"],
  ])("finds the account from an address with %s", async (description, variant, email) => {
    const user = await signIn(backend, email);
    const code = await requestLoginCode(backend, email);
    const { body } = await verifyLoginCode(backend, variant, code).expect(200);
    expect(body.user.id).toBe(user.id);
  });

  test("forbids caching of the response that holds the token", async () => {
    const email = createEmailAddress();
    const response = await verifyLoginCode(backend, email, await requestLoginCode(backend, email));
    expect(response.get("Cache-Control")).toBe("no-store");
  });

  test("refuses a code that was sent to another address", async () => {
    const code = await requestLoginCode(backend, createEmailAddress());
    const response = await verifyLoginCode(backend, createEmailAddress(), code);
    expect(formatOutcome(response)).toBe("400 loginCodeExpired");
  });

  test.each([
    [9, "200"],
    [10, "400 loginCodeExpired"],
  ])("for a code that is %i minutes old, returns %s", async (minuteCount, expectedOutcome) => {
    const email = createEmailAddress();
    const code = await requestLoginCode(backend, email);
    backend.clock.advance(minuteCount * MS_PER_MINUTE);
    expect(formatOutcome(await verifyLoginCode(backend, email, code))).toBe(expectedOutcome);
  });
});

describe("secrets", () => {
  test("a login code is not stored as plain text", async () => {
    const code = await requestLoginCode(backend, createEmailAddress());
    const row = await backend.database("login_codes").orderBy("id", "desc").first();
    expect(JSON.stringify(row)).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  test("a session token is not stored as plain text", async () => {
    const user = await signIn(backend);
    const row = await backend.database("sessions").where({ user_id: user.id }).first();
    expect(JSON.stringify(row)).not.toContain(user.token);
  });
});

describe("sessions", () => {
  test("POST /auth/logout revokes the token", async () => {
    const { client } = await signIn(backend);
    await client.post("/auth/logout").expect(204);
    expect(formatOutcome(await client.get("/me"))).toBe("401 unauthorized");
  });

  test("POST /auth/logout keeps the user's other sessions", async () => {
    const firstSession = await signIn(backend);
    const secondSession = await signIn(backend, firstSession.email);
    await firstSession.client.post("/auth/logout").expect(204);
    expect(formatOutcome(await secondSession.client.get("/me"))).toBe("200");
  });

  test("a session expires after 365 days without a request", async () => {
    const { client } = await signIn(backend);
    backend.clock.advance(365 * MS_PER_DAY);
    expect(formatOutcome(await client.get("/me"))).toBe("401 unauthorized");
  });

  test("a request extends the session", async () => {
    const { client } = await signIn(backend);
    backend.clock.advance(300 * MS_PER_DAY);
    await client.get("/me").expect(200);
    backend.clock.advance(300 * MS_PER_DAY);
    expect(formatOutcome(await client.get("/me"))).toBe("200");
  });
});
