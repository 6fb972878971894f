import { purchaseErrorListener, purchaseUpdatedListener, requestPurchase } from "expo-iap";
import { fetchProProduct, PRO_PRODUCT_ID } from "./proProduct.js";

// The backend accepts a receipt only from the user whose id the store recorded with the purchase.
function buildPurchaseRequest({ userId, offerToken }) {
  return {
    type: "subs",
    request: {
      apple: { sku: PRO_PRODUCT_ID, appAccountToken: userId },
      google: {
        skus: [PRO_PRODUCT_ID],
        subscriptionOffers: [{ sku: PRO_PRODUCT_ID, offerToken }],
        obfuscatedAccountId: userId,
      },
    },
  };
}

/** Opens the store's payment sheet. Resolves to expo-iap's purchase, or rejects with its error. */
export async function requestProPurchase(userId) {
  const product = await fetchProProduct();
  if (!product) throw new Error(`The store does not offer product ${PRO_PRODUCT_ID}`);

  // expo-iap reports the outcome as an event, not as the result of requestPurchase.
  const subscriptions = [];
  const outcome = new Promise((resolve, reject) => {
    subscriptions.push(
      // By default iOS drops the event for a transaction that it has delivered before.
      purchaseUpdatedListener(resolve, { dedupeTransactionIOS: false }),
      purchaseErrorListener(reject),
    );
    requestPurchase(buildPurchaseRequest({ userId, offerToken: product.offerToken })).catch(reject);
  });
  return outcome.finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}
