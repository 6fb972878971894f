import { inspect } from "node:util";
import { MS_PER_DAY } from "@hopperwise/core";
import { describe, expect, onTestFinished, test } from "vitest";
import { startLocalSmtpServer } from "@hopperwise/dev/backend/localSmtpServer.js";
import {
  createAnonymousClient,
  createEmailAddress,
  formatOutcome,
  requestLoginCode,
  verifyLoginCode,
} from "../../test/apiClient.js";
import { countOutcomes, countOverlappingOutcomes } from "../../test/concurrency.js";
import { startFailingServer, startInstance } from "../../test/servers.js";
import { setUpTestBackend } from "../../test/setUpTestBackend.js";
import { createMailer } from "../mail/mailer.js";
import { MS_PER_HOUR } from "../utils/time.js";

const backend = setUpTestBackend();

function postCodeRequest(email, instance = backend) {
  return createAnonymousClient(instance).post("/auth/request").send({ email });
}

function buildCodeRequests(requestCount, email, instance) {
  return Array.from({ length: requestCount }, () => postCodeRequest(email, instance));
}

function buildAttempts(attemptCount, email, code) {
  return Array.from({ length: attemptCount }, () => verifyLoginCode(backend, email, code));
}

async function startSignIn() {
  const email = createEmailAddress();
  const code = await requestLoginCode(backend, email);
  return { email, code, wrongCode: code === "000000" ? "000001" : "000000" };
}

describe("attempts", () => {
  test("the correct code is accepted after 4 wrong attempts", async () => {
    const { email, code, wrongCode } = await startSignIn();
    await Promise.all(buildAttempts(4, email, wrongCode));
    expect(formatOutcome(await verifyLoginCode(backend, email, code))).toBe("200");
  });

  test("the correct code is refused after 5 wrong attempts", async () => {
    const { email, code, wrongCode } = await startSignIn();
    await Promise.all(buildAttempts(5, email, wrongCode));
    expect(formatOutcome(await verifyLoginCode(backend, email, code))).toBe("400 loginCodeExpired");
  });

  test("only 5 of 8 concurrent wrong attempts are compared", async () => {
    const { email, wrongCode } = await startSignIn();
    const attempts = buildAttempts(8, email, wrongCode);
    const outcomes = await countOverlappingOutcomes(backend, "login_codes", attempts);
    expect(outcomes).toEqual({ "400 loginCodeInvalid": 5, "400 loginCodeExpired": 3 });
  });

  test("a code signs in once under concurrent attempts", async () => {
    const { email, code } = await startSignIn();
    const attempts = buildAttempts(4, email, code);
    const outcomes = await countOverlappingOutcomes(backend, "login_codes", attempts);
    expect(outcomes).toEqual({ 200: 1, "400 loginCodeExpired": 3 });
  });

  test("an older code stays invalid after the newest one is used", async () => {
    const { email, code: olderCode } = await startSignIn();
    await verifyLoginCode(backend, email, await requestLoginCode(backend, email)).expect(200);
    expect((await verifyLoginCode(backend, email, olderCode)).status).toBe(400);
  });
});

describe("code limits", () => {
  async function exhaustDailyLimit(email) {
    await Promise.all(buildCodeRequests(5, email));
    backend.clock.advance(MS_PER_HOUR);
    expect(await countOutcomes(buildCodeRequests(5, email))).toEqual({ 204: 5 });
  }

  test("concurrent requests on two instances get 5 codes an hour", async () => {
    const email = createEmailAddress();
    const otherInstance = await startInstance(backend);
    const requests = [
      ...buildCodeRequests(4, email),
      ...buildCodeRequests(4, email, otherInstance),
    ];
    const outcomes = await countOverlappingOutcomes(backend, "login_codes", requests);
    expect(outcomes).toEqual({ 204: 5, "429 tooManyRequests": 3 });
  });

  test("another spelling of an address shares its limit", async () => {
    const email = createEmailAddress();
    await Promise.all(buildCodeRequests(5, email));
    const response = await postCodeRequest(email.replace("@", "@\u00ad"));
    expect(formatOutcome(response)).toBe("429 tooManyRequests");
  });

  test("the 11th request of a day is told to retry when the first is a day old", async () => {
    const email = createEmailAddress();
    await exhaustDailyLimit(email);
    backend.clock.advance(MS_PER_HOUR);
    const response = await postCodeRequest(email).expect(429);
    expect(Math.round(response.get("Retry-After") / 3600)).toBe(22);
  });

  test("the daily limit ends after a day", async () => {
    const email = createEmailAddress();
    await exhaustDailyLimit(email);
    backend.clock.advance(MS_PER_DAY - MS_PER_HOUR);
    expect(formatOutcome(await postCodeRequest(email))).toBe("204");
  });
});

describe("SMTP failure", () => {
  function startInstanceWithSmtpUrl(smtpUrl) {
    const mailer = createMailer({ smtpUrl, senderAddress: "sign-in@example.com" });
    onTestFinished(mailer.close);
    return startInstance(backend, { mailer });
  }

  async function startInstanceWithoutEmail() {
    return startInstanceWithSmtpUrl(`smtp://${await startFailingServer()}`);
  }

  test("is reported as emailUnavailable", async () => {
    const response = await postCodeRequest(createEmailAddress(), await startInstanceWithoutEmail());
    expect(formatOutcome(response)).toBe("503 emailUnavailable");
  });

  test("is logged without the address that the SMTP response quotes", async () => {
    const smtpServer = await startLocalSmtpServer(({ address }) => {
      throw new Error(`Mailbox ${address} is unavailable`);
    });
    onTestFinished(smtpServer.stop);
    const email = createEmailAddress();
    await postCodeRequest(email, await startInstanceWithSmtpUrl(smtpServer.url)).expect(503);
    expect(inspect(backend.logger.entries, { depth: null })).not.toContain(email);
  });

  test("does not count towards the address's limit", async () => {
    const email = createEmailAddress();
    await Promise.all(buildCodeRequests(5, email, await startInstanceWithoutEmail()));
    expect(formatOutcome(await postCodeRequest(email))).toBe("204");
  });

  test("leaves the previous code valid", async () => {
    const { email, code } = await startSignIn();
    await postCodeRequest(email, await startInstanceWithoutEmail()).expect(503);
    expect(formatOutcome(await verifyLoginCode(backend, email, code))).toBe("200");
  });

  test("counts towards the limit if codes are guessed while they are being sent", async () => {
    const email = createEmailAddress();
    async function sendEmail() {
      await verifyLoginCode(backend, email, "000000");
      throw new Error("SMTP timeout");
    }
    const instance = await startInstance(backend, { mailer: { sendEmail } });
    for (const request of buildCodeRequests(5, email, instance)) await request.expect(503);
    expect(formatOutcome(await postCodeRequest(email))).toBe("429 tooManyRequests");
  });
});
