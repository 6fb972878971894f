import { jest } from "@jest/globals";
import { Platform } from "react-native";

const PRODUCTS = {
  ios: {
    id: "hopperwise_pro",
    platform: "ios",
    displayPrice: "€9.99",
    subscriptionPeriodUnitIOS: "year",
    subscriptionPeriodNumberIOS: "1",
  },
  android: {
    id: "hopperwise_pro",
    platform: "android",
    subscriptionOffers: [
      {
        id: "trial",
        basePlanIdAndroid: "yearly",
        displayPrice: "Free",
        period: { unit: "week", value: 2 },
        offerTokenAndroid: "trial-token",
      },
      {
        id: "yearly",
        basePlanIdAndroid: "yearly",
        displayPrice: "€9.99",
        period: { unit: "year", value: 1 },
        offerTokenAndroid: "yearly-token",
      },
    ],
  },
};

let transactionCount = 0;

export function buildPurchase(overrides) {
  transactionCount += 1;
  return {
    id: String(transactionCount),
    transactionId: String(transactionCount),
    productId: "hopperwise_pro",
    purchaseState: "purchased",
    purchaseToken: "receipt-1",
    store: Platform.select({ ios: "apple", android: "google" }),
    transactionDate: 0,
    quantity: 1,
    isAutoRenewing: true,
    ...overrides,
  };
}

/** Mocks expo-iap's native module, so that tests run the library's own JavaScript. */
export function createNativeStore() {
  const subscriptions = new Set();
  const finishTransaction = jest.fn(async () => true);
  const getAvailableItems = jest.fn(async () => []);
  return {
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => [PRODUCTS[Platform.OS]]),
    requestPurchase: jest.fn(async () => []),
    syncIOS: async () => true,
    getAvailableItems,
    getPendingTransactionsIOS: getAvailableItems,
    finishTransaction,
    acknowledgePurchaseAndroid: finishTransaction,
    addListener(eventName, listener) {
      const subscription = {
        eventName,
        listener,
        remove: () => subscriptions.delete(subscription),
      };
      subscriptions.add(subscription);
      return subscription;
    },

    getListenerCount: () => subscriptions.size,
    emitEvent(eventName, payload) {
      for (const subscription of subscriptions) {
        if (subscription.eventName === eventName) subscription.listener(payload);
      }
    },
  };
}
