import { decodeJwt, SignJWT } from "jose";
import { assertSuccess, fetchStoreResource } from "./storeRequest.js";

const API_NAME = "App Store Server API";
const TRANSACTION_ID_PATTERN = /^\d{1,32}$/;
const TRANSACTION_ID_INVALID = 4000006;
const TRANSACTION_ID_NOT_FOUND = 4040010;
const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;

/** The device's JWS is not trusted: it only identifies the subscription to query. */
function extractPurchaseId(receipt) {
  try {
    const { originalTransactionId } = decodeJwt(receipt);
    return TRANSACTION_ID_PATTERN.exec(originalTransactionId)?.[0] ?? null;
  } catch {
    return null;
  }
}

function isUnknownTransaction({ body }) {
  return [TRANSACTION_ID_INVALID, TRANSACTION_ID_NOT_FOUND].includes(body?.errorCode);
}

function signApiToken({ keyId, issuerId, bundleId, privateKey }) {
  return new SignJWT({ bid: bundleId })
    .setProtectedHeader({ alg: "ES256", kid: keyId, typ: "JWT" })
    .setIssuer(issuerId)
    .setAudience("appstoreconnect-v1")
    .setIssuedAt()
    .setExpirationTime("5 minutes")
    .sign(privateKey);
}

/** Returns the customer's subscription groups, which are empty for an unknown `purchaseId`. */
async function fetchSubscriptionGroups({ productionUrl, sandboxUrl, ...credentials }, purchaseId) {
  const token = await signApiToken(credentials);
  const path = `/inApps/v1/subscriptions/${purchaseId}`;
  let response = await fetchStoreResource(productionUrl + path, token);
  // App Review buys in the sandbox, and production returns 401 until the app's first release.
  if (response.status === 401 || isUnknownTransaction(response)) {
    const sandboxResponse = await fetchStoreResource(sandboxUrl + path, token);
    // The sandbox has no production purchases, so its not-found must not replace a 401.
    if (!isUnknownTransaction(sandboxResponse)) response = sandboxResponse;
  }
  if (isUnknownTransaction(response)) return [];
  assertSuccess(response, API_NAME);
  return response.body.data;
}

// These JWS values come directly from Apple over TLS, so their signatures need no verification.
function toPurchase({ status, signedTransactionInfo, signedRenewalInfo }, { bundleId, productId }) {
  const transaction = decodeJwt(signedTransactionInfo);
  if (transaction.bundleId !== bundleId || transaction.productId !== productId) return null;
  const isGracePeriod = status === STATUS_GRACE_PERIOD;
  const expiryMs = isGracePeriod
    ? decodeJwt(signedRenewalInfo).gracePeriodExpiresDate
    : (transaction.revocationDate ?? transaction.expiresDate);
  return {
    purchaseId: transaction.originalTransactionId,
    accountId: transaction.appAccountToken?.toLowerCase() ?? null,
    isEntitled: status === STATUS_ACTIVE || isGracePeriod,
    isRenewable: status === STATUS_ACTIVE,
    expiresAt: new Date(expiryMs),
  };
}

export function createAppStoreClient({
  productionUrl = "https://api.storekit.apple.com",
  sandboxUrl = "https://api.storekit-sandbox.apple.com",
  ...settings
}) {
  const options = { productionUrl, sandboxUrl, ...settings };

  async function fetchPurchase(purchaseId) {
    const groups = await fetchSubscriptionGroups(options, purchaseId);
    const lastTransaction = groups
      .flatMap((group) => group.lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === purchaseId);
    return lastTransaction ? toPurchase(lastTransaction, options) : null;
  }

  return { extractPurchaseId, fetchPurchase };
}
