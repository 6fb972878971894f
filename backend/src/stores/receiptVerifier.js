import { HttpError } from "../errors/HttpError.js";
import { createAppStoreClient } from "./appStoreClient.js";
import { createPlayStoreClient } from "./playStoreClient.js";

/**
 * `appStore` and `playStore` hold each store's settings, or null if it is not configured.
 *
 * Both methods resolve to `{ purchaseId, replacedPurchaseId, accountId, isEntitled, expiresAt }`,
 * or to null if the store has no such purchase of `productId`. They reject with storeUnavailable
 * whenever the store gives no verdict.
 */
export function createReceiptVerifier({ productId, appStore, playStore }) {
  const clientByStore = {
    appStore: appStore && createAppStoreClient({ ...appStore, productId }),
    playStore: playStore && createPlayStoreClient({ ...playStore, productId }),
  };

  function getClient(store) {
    const client = clientByStore[store];
    if (!client) throw new HttpError("storeUnavailable", `${store} credentials are not configured`);
    return client;
  }

  async function fetchPurchase({ store, purchaseId }) {
    const client = getClient(store);
    try {
      return await client.fetchPurchase(purchaseId);
    } catch (cause) {
      throw new HttpError("storeUnavailable", `The request to ${store} failed`, { cause });
    }
  }

  async function verifyReceipt({ store, receipt }) {
    const purchaseId = getClient(store).extractPurchaseId(receipt);
    return purchaseId === null ? null : fetchPurchase({ store, purchaseId });
  }

  return { fetchPurchase, verifyReceipt };
}
