import * as Iap from "expo-iap";
import { Platform } from "react-native";
import { fetchProProduct, PRO_PRODUCT_ID } from "./proProduct.js";
import { requestProPurchase } from "./requestProPurchase.js";

const STORE_NAMES = { apple: "appStore", google: "playStore" };
const PENDING_ERROR_CODES = [Iap.ErrorCode.DeferredPayment, Iap.ErrorCode.Pending];

/** `code` is "purchasePending" while a payment awaits approval, otherwise "purchaseFailed". */
function createPurchaseError(code, cause) {
  const message = `The purchase of ${PRO_PRODUCT_ID} did not complete: ${code}`;
  return Object.assign(new Error(message, { cause }), { code });
}

function isPaid(purchase) {
  return purchase?.purchaseState === "purchased";
}

function getReceipt(purchase) {
  return isPaid(purchase)
    ? { store: STORE_NAMES[purchase.store], receipt: purchase.purchaseToken }
    : null;
}

async function finishPurchase(purchase) {
  if (!isPaid(purchase) || purchase.isAcknowledgedAndroid) return;
  try {
    await Iap.finishTransaction({ purchase, isConsumable: false });
  } catch (error) {
    // The user has paid, so the receipt stays usable. The next finishPurchases call retries.
    console.warn(`finishTransaction failed with code ${error.code}`);
  }
}

async function findProPurchase() {
  const purchases = await Iap.getAvailablePurchases();
  const purchase = purchases.find(({ productId }) => productId === PRO_PRODUCT_ID);
  await finishPurchase(purchase);
  return purchase;
}

/** Connects on first use, so the app never contacts the store for someone who uses it alone. */
export function createBilling() {
  let purchaseSubscription = null;

  // initConnection returns at once when connected, and reconnects after Google Play disconnects.
  async function connectToStore() {
    purchaseSubscription ??= Iap.purchaseUpdatedListener(finishPurchase);
    await Iap.initConnection();
  }

  return {
    async getStatus() {
      await connectToStore();
      const [product, purchase] = await Promise.all([fetchProProduct(), findProPurchase()]);
      return { offer: product?.offer ?? null, purchase: getReceipt(purchase) };
    },

    async purchasePro({ userId }) {
      let purchase;
      try {
        await connectToStore();
        purchase = (await findProPurchase()) ?? (await requestProPurchase(userId));
      } catch (error) {
        if (error.code === Iap.ErrorCode.UserCancelled) return null;
        const isPending = PENDING_ERROR_CODES.includes(error.code);
        throw createPurchaseError(isPending ? "purchasePending" : "purchaseFailed", error);
      }
      if (!isPaid(purchase)) throw createPurchaseError("purchasePending");
      return getReceipt(purchase);
    },

    async restore() {
      await connectToStore();
      await Iap.restorePurchases();
      return getReceipt(await findProPurchase());
    },

    async finishPurchases() {
      await connectToStore();
      const purchases = await (Platform.OS === "ios"
        ? Iap.getPendingTransactionsIOS()
        : Iap.getAvailablePurchases());
      await Promise.all(purchases.map(finishPurchase));
    },
  };
}
