import { generateKeyPairSync } from "node:crypto";
import express from "express";
import { jwtVerify, UnsecuredJWT } from "jose";
import { describe, expect, test } from "vitest";
import { serveApp } from "../../test/servers.js";
import { createReceiptVerifier } from "./receiptVerifier.js";

const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
const CREDENTIALS = { bundleId: "com.example.app", issuerId: "issuer", keyId: "key", privateKey };
const EXPIRY = new Date("2028-01-04T12:00:00Z");
const GRACE_PERIOD_EXPIRY = new Date("2028-01-20T12:00:00Z");
const TRANSACTION = {
  originalTransactionId: "2000000000000001",
  transactionId: "2000000000000002",
  bundleId: CREDENTIALS.bundleId,
  productId: "pro",
  appAccountToken: "7e3fb20b-4cdb-47cc-936d-99d65f608138",
  expiresDate: EXPIRY.getTime(),
};

const encodeJws = (payload) => new UnsecuredJWT(payload).encode();

const sendNotFound = (request, response) => response.status(404).json({ errorCode: 4040010 });
const sendUnauthorized = (request, response) => response.status(401).send("Unauthenticated");

function buildLastTransaction({ status = 1, ...overrides } = {}) {
  const transaction = { ...TRANSACTION, ...overrides };
  return {
    status,
    originalTransactionId: transaction.originalTransactionId,
    signedTransactionInfo: encodeJws(transaction),
    signedRenewalInfo: encodeJws({ gracePeriodExpiresDate: GRACE_PERIOD_EXPIRY.getTime() }),
  };
}

function createStatusHandler(...transactionOverrides) {
  const data = transactionOverrides.map((overrides) => ({
    lastTransactions: [buildLastTransaction(overrides)],
  }));
  return (request, response) => response.json({ data });
}

/** Verifies `receipt` against a mock App Store that has one Express handler per environment. */
async function verifyReceipt({
  production,
  sandbox = sendNotFound,
  receipt = encodeJws(TRANSACTION),
}) {
  const path = `/inApps/v1/subscriptions/${TRANSACTION.originalTransactionId}`;
  const productionUrl = await serveApp(express().get(path, production));
  const sandboxUrl = await serveApp(express().get(path, sandbox));
  const appStore = { ...CREDENTIALS, productionUrl, sandboxUrl };
  const verifier = createReceiptVerifier({ productId: "pro", appStore });
  return verifier.verifyReceipt({ store: "appStore", receipt });
}

test("returns an active subscription", async () => {
  expect(await verifyReceipt({ production: createStatusHandler({}) })).toEqual({
    purchaseId: TRANSACTION.originalTransactionId,
    accountId: TRANSACTION.appAccountToken,
    isEntitled: true,
    isRenewable: true,
    expiresAt: EXPIRY,
  });
});

describe("the API token", () => {
  async function captureApiToken() {
    let token;
    function recordToken(request, response, next) {
      token = request.get("Authorization").replace("Bearer ", "");
      next();
    }
    await verifyReceipt({ production: [recordToken, sendNotFound] });
    return jwtVerify(token, publicKey);
  }

  test("is signed with the ES256 key that its header names", async () => {
    const { protectedHeader } = await captureApiToken();
    expect(protectedHeader).toEqual({ alg: "ES256", kid: "key", typ: "JWT" });
  });

  test("has the claims that the App Store requires", async () => {
    const { payload } = await captureApiToken();
    expect(payload).toMatchObject({
      iss: "issuer",
      aud: "appstoreconnect-v1",
      bid: "com.example.app",
    });
  });

  test("expires within an hour", async () => {
    const { payload } = await captureApiToken();
    expect(payload.exp - payload.iat).toBeLessThanOrEqual(3600);
  });
});

test("reads only the id from the device's receipt", async () => {
  const receipt = encodeJws({ ...TRANSACTION, expiresDate: 9e12, appAccountToken: "forged" });
  const purchase = await verifyReceipt({ production: createStatusHandler({}), receipt });
  expect(purchase).toMatchObject({ expiresAt: EXPIRY, accountId: TRANSACTION.appAccountToken });
});

test("a grace period entitles until it ends", async () => {
  const purchase = await verifyReceipt({ production: createStatusHandler({ status: 4 }) });
  expect(purchase).toMatchObject({ isEntitled: true, expiresAt: GRACE_PERIOD_EXPIRY });
});

test.each([2, 3, 5])("status %i does not entitle", async (status) => {
  const purchase = await verifyReceipt({ production: createStatusHandler({ status }) });
  expect(purchase.isEntitled).toBe(false);
});

test.each([2, 3, 4, 5])("status %i is not renewable", async (status) => {
  const purchase = await verifyReceipt({ production: createStatusHandler({ status }) });
  expect(purchase.isRenewable).toBe(false);
});

test("ignores the customer's other subscriptions", async () => {
  const production = createStatusHandler({ originalTransactionId: "7" }, { status: 2 });
  expect((await verifyReceipt({ production })).isEntitled).toBe(false);
});

test.each(["bundleId", "productId"])("returns null for another %s", async (fieldName) => {
  const production = createStatusHandler({ [fieldName]: "other" });
  expect(await verifyReceipt({ production })).toBeNull();
});

test.each([
  ["is not a JWS", "receipt"],
  ["has no transaction id", encodeJws({})],
  ["has a path as its transaction id", encodeJws({ originalTransactionId: "../1" })],
])("returns null for a receipt that %s", async (description, receipt) => {
  expect(await verifyReceipt({ production: createStatusHandler({}), receipt })).toBeNull();
});

test.each([
  ["error 4040010", sendNotFound],
  ["status 401", sendUnauthorized],
])("queries the sandbox after %s in production", async (description, production) => {
  const purchase = await verifyReceipt({ production, sandbox: createStatusHandler({}) });
  expect(purchase.isEntitled).toBe(true);
});

test("returns null when neither environment knows the transaction", async () => {
  expect(await verifyReceipt({ production: sendNotFound })).toBeNull();
});

test.each([
  ["status 401 and a not-found in the sandbox", sendUnauthorized],
  ["status 429", (request, response) => response.status(429).json({ errorCode: 4290000 })],
  ["status 500", (request, response) => response.sendStatus(500)],
  ["an HTML page", (request, response) => response.send("<html></html>")],
  ["a dropped connection", (request) => request.socket.destroy()],
  ["a timeout", () => {}],
])("reports storeUnavailable after %s", async (description, production) => {
  await expect(verifyReceipt({ production })).rejects.toMatchObject({ code: "storeUnavailable" });
});
