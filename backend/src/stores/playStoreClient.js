import { SignJWT } from "jose";
import { assertSuccess, fetchStoreResource, sendStoreRequest } from "./storeRequest.js";

const TOKEN_EXPIRY_MARGIN_MS = 60_000;
// A leading dot could turn the token into a relative path segment.
const PURCHASE_TOKEN_PATTERN = /^[^.].{0,2000}$/;
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];
const STATE_ACTIVE = "SUBSCRIPTION_STATE_ACTIVE";
const ENTITLED_STATES = [
  STATE_ACTIVE,
  "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
  "SUBSCRIPTION_STATE_CANCELED",
];

const extractPurchaseId = (receipt) => (PURCHASE_TOKEN_PATTERN.test(receipt) ? receipt : null);

async function fetchAccessToken(tokenUrl, { clientEmail, privateKey }) {
  const assertion = await new SignJWT({ scope: "https://www.googleapis.com/auth/androidpublisher" })
    .setProtectedHeader({ alg: "RS256", typ: "JWT" })
    .setIssuer(clientEmail)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime("5 minutes")
    .sign(privateKey);
  const form = { grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer", assertion };
  const response = await sendStoreRequest(tokenUrl, {
    method: "POST",
    body: new URLSearchParams(form),
  });
  assertSuccess(response, "Google OAuth");
  const { access_token: value, expires_in: lifetimeSeconds } = response.body;
  return { value, refreshAtMs: Date.now() + lifetimeSeconds * 1000 - TOKEN_EXPIRY_MARGIN_MS };
}

function isUnknownPurchase({ status, body }) {
  if (!UNKNOWN_PURCHASE_STATUSES.includes(status) || !body?.error) return false;
  // applicationNotFound means that packageName is wrong, which must not end Pro.
  return body.error.errors?.[0]?.reason !== "applicationNotFound";
}

function toPurchase(subscription, { purchaseId, productId }) {
  const lineItem = subscription.lineItems.find((item) => item.productId === productId);
  // A subscription whose first payment is pending has no expiry time.
  if (!lineItem?.expiryTime) return null;
  return {
    purchaseId,
    replacedPurchaseId: subscription.linkedPurchaseToken,
    accountId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    isEntitled: ENTITLED_STATES.includes(subscription.subscriptionState),
    isRenewable: subscription.subscriptionState === STATE_ACTIVE,
    expiresAt: new Date(lineItem.expiryTime),
  };
}

export function createPlayStoreClient({
  apiUrl = "https://androidpublisher.googleapis.com",
  tokenUrl = "https://oauth2.googleapis.com/token",
  packageName,
  serviceAccount,
  productId,
}) {
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;
  let accessToken = { refreshAtMs: 0 };

  async function fetchPurchase(purchaseId) {
    if (accessToken.refreshAtMs <= Date.now()) {
      accessToken = await fetchAccessToken(tokenUrl, serviceAccount);
    }
    const url = `${purchasesUrl}/subscriptionsv2/tokens/${encodeURIComponent(purchaseId)}`;
    const response = await fetchStoreResource(url, accessToken.value);
    if (isUnknownPurchase(response)) return null;
    assertSuccess(response, "Google Play Developer API");
    return toPurchase(response.body, { purchaseId, productId });
  }

  return { extractPurchaseId, fetchPurchase };
}
