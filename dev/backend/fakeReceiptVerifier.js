import { addMilliseconds } from "@hopperwise/backend/src/utils/time.js";
import { MS_PER_DAY } from "@hopperwise/core";
import { parseFakeReceipt } from "../fakes/fakeReceipt.js";

const SUBSCRIPTION_PERIOD_MS = 365 * MS_PER_DAY;

/** The receipt itself is the purchase id, so stored purchases stay valid after a restart. */
export function createFakeReceiptVerifier(clock) {
  const expiryByPurchaseId = new Map();

  async function fetchPurchase({ purchaseId }) {
    const receipt = parseFakeReceipt(purchaseId);
    if (!receipt) return null;
    const expiredAt = expiryByPurchaseId.get(purchaseId);
    return {
      purchaseId,
      accountId: receipt.userId,
      isEntitled: !expiredAt,
      expiresAt: expiredAt ?? addMilliseconds(clock.getNow(), SUBSCRIPTION_PERIOD_MS),
    };
  }

  return {
    fetchPurchase,
    verifyReceipt: ({ receipt }) => fetchPurchase({ purchaseId: receipt }),
    expirePurchase: (purchaseId) => expiryByPurchaseId.set(purchaseId, clock.getNow()),
    renewPurchase: (purchaseId) => expiryByPurchaseId.delete(purchaseId),
  };
}
