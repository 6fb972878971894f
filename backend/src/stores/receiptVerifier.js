import { HttpError } from "../errors/HttpError.js";
import { createAppStoreClient } from "./appStoreClient.js";
import { createPlayStoreClient } from "./playStoreClient.js";

/**
 * `appStore` and `playStore` hold each store's settings, or null if it is not configured.
 *
 * Both methods resolve to a purchase, or to null if the store has no such purchase of `productId`.
 * They reject with storeUnavailable if the request to the store fails. A purchase has:
 * - purchaseId, and replacedPurchaseId if it replaces an older purchase
 * - accountId: the user id that the app passed to the store, or null
 * - expiresAt, and isEntitled: whether the purchase grants Pro until then
 * - isRenewable: the store's status is active, so a past expiresAt means that a renewal is pending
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
