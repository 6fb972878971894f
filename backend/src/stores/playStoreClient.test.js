import { generateKeyPairSync } from "node:crypto";
import express, { urlencoded } from "express";
import { jwtVerify } from "jose";
import { expect, test } from "vitest";
import { serveApp } from "../../test/servers.js";
import { createReceiptVerifier } from "./receiptVerifier.js";

const { privateKey, publicKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
const CREDENTIALS = {
  packageName: "com.example.app",
  serviceAccount: { clientEmail: "verifier@example.com", privateKey },
};
const PURCHASE_PATH =
  "/androidpublisher/v3/applications/com.example.app/purchases/subscriptionsv2/tokens/:token";
const SUBSCRIPTION = {
  subscriptionState: "SUBSCRIPTION_STATE_ACTIVE",
  linkedPurchaseToken: "older-token",
  externalAccountIdentifiers: { obfuscatedExternalAccountId: "user-id" },
  lineItems: [{ productId: "pro", expiryTime: "2028-01-04T12:00:00.123456789Z" }],
};

const buildErrorBody = (reason) => ({ error: { errors: [{ reason }] } });

/** Starts a mock of Google's token and purchase endpoints, and a verifier that uses it. */
async function startPlayStore({
  status = 200,
  body = SUBSCRIPTION,
  tokenStatus = 200,
  tokenLifetimeSeconds = 3600,
} = {}) {
  const tokenRequests = [];
  const purchaseTokens = [];
  const app = express()
    .post("/token", urlencoded(), (request, response) => {
      tokenRequests.push(request.body);
      response
        .status(tokenStatus)
        .json({ access_token: "access", expires_in: tokenLifetimeSeconds });
    })
    .get(PURCHASE_PATH, (request, response) => {
      purchaseTokens.push(request.params.token);
      response.status(request.get("Authorization") === "Bearer access" ? status : 401).json(body);
    });
  const apiUrl = await serveApp(app);
  const tokenUrl = `${apiUrl}/token`;
  const verifier = createReceiptVerifier({
    productId: "pro",
    playStore: { ...CREDENTIALS, apiUrl, tokenUrl },
  });
  const verifyToken = (receipt = "token") =>
    verifier.verifyReceipt({ store: "playStore", receipt });
  return { verifyToken, tokenUrl, tokenRequests, purchaseTokens };
}

async function verifyReceipt(options) {
  return (await startPlayStore(options)).verifyToken();
}

const verifySubscription = (overrides) =>
  verifyReceipt({ body: { ...SUBSCRIPTION, ...overrides } });

test("returns an active subscription", async () => {
  expect(await verifyReceipt()).toEqual({
    purchaseId: "token",
    replacedPurchaseId: "older-token",
    accountId: "user-id",
    isEntitled: true,
    isRenewable: true,
    expiresAt: new Date("2028-01-04T12:00:00.123Z"),
  });
});

test("exchanges an RS256 assertion for the access token", async () => {
  const { verifyToken, tokenRequests, tokenUrl } = await startPlayStore();
  await verifyToken();
  const [{ grant_type: grantType, assertion }] = tokenRequests;
  const { payload } = await jwtVerify(assertion, publicKey, { algorithms: ["RS256"] });
  expect(grantType).toBe("urn:ietf:params:oauth:grant-type:jwt-bearer");
  expect(payload).toMatchObject({
    iss: "verifier@example.com",
    aud: tokenUrl,
    scope: "https://www.googleapis.com/auth/androidpublisher",
  });
});

test.each([
  ["reuses a valid access token", 3600, 1],
  ["replaces an access token that is about to expire", 30, 2],
])("%s", async (description, tokenLifetimeSeconds, expectedRequestCount) => {
  const { verifyToken, tokenRequests } = await startPlayStore({ tokenLifetimeSeconds });
  await verifyToken();
  await verifyToken();
  expect(tokenRequests).toHaveLength(expectedRequestCount);
});

test("sends the receipt as one path segment", async () => {
  const { verifyToken, purchaseTokens } = await startPlayStore();
  await verifyToken("a/../b?c#d");
  expect(purchaseTokens).toEqual(["a/../b?c#d"]);
});

test("returns null for a receipt that is a relative path segment", async () => {
  expect(await (await startPlayStore()).verifyToken("..")).toBeNull();
});

test.each([
  ["IN_GRACE_PERIOD", true],
  ["CANCELED", true],
  ["PENDING", false],
  ["PAUSED", false],
  ["ON_HOLD", false],
  ["EXPIRED", false],
])("state %s sets isEntitled to %s", async (state, expectedIsEntitled) => {
  const purchase = await verifySubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });
  expect(purchase.isEntitled).toBe(expectedIsEntitled);
});

test("a cancelled subscription is not renewable", async () => {
  const purchase = await verifySubscription({ subscriptionState: "SUBSCRIPTION_STATE_CANCELED" });
  expect(purchase.isRenewable).toBe(false);
});

test("accountId is null for a purchase made outside the app", async () => {
  expect(
    (await verifySubscription({ externalAccountIdentifiers: undefined })).accountId,
  ).toBeNull();
});

test.each([
  ["another product", { ...SUBSCRIPTION.lineItems[0], productId: "other" }],
  ["a purchase without an expiry time", { productId: "pro" }],
])("returns null for %s", async (description, lineItem) => {
  expect(await verifySubscription({ lineItems: [lineItem] })).toBeNull();
});

test.each([
  [400, "invalid"],
  [404, "notFound"],
  [410, "subscriptionNoLongerAvailable"],
])("returns null after status %i with reason %s", async (status, reason) => {
  expect(await verifyReceipt({ status, body: buildErrorBody(reason) })).toBeNull();
});

test.each([
  ["an unknown package name", { status: 404, body: buildErrorBody("applicationNotFound") }],
  ["missing permission", { status: 401, body: buildErrorBody("permissionDenied") }],
  ["an outage", { status: 503, body: buildErrorBody("backendError") }],
  ["a 404 that is not from the API", { status: 404, body: {} }],
  ["a refused service account", { tokenStatus: 400 }],
])("reports storeUnavailable for %s", async (description, options) => {
  await expect(verifyReceipt(options)).rejects.toMatchObject({ code: "storeUnavailable" });
});
