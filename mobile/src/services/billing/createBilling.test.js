import { Platform } from "react-native";
import { createFakeTokenStore } from "@hopperwise/dev/fakes/fakeTokenStore.js";
import { createBilling } from "./createBilling.js";
import { finishOutstandingPurchases } from "./finishOutstandingPurchases.js";
import { buildPurchase, createNativeStore } from "./test/nativeStore.js";

// expo-iap caches its native module, so each test refills this one object.
const mockStore = {};
jest.mock("expo-modules-core", () => {
  const actual = jest.requireActual("expo-modules-core");
  return {
    ...actual,
    requireNativeModule: (name) =>
      name === "ExpoIap" ? mockStore : actual.requireNativeModule(name),
  };
});

const USER_ID = "7b0c3f0e-5a54-4d4b-9a36-0d6f1f6f3c11";
const EXPECTED_RECEIPT = {
  store: Platform.select({ ios: "appStore", android: "playStore" }),
  receipt: "receipt-1",
};

function mockPurchaseEvent(eventName, payload) {
  mockStore.requestPurchase.mockImplementation(async () => {
    mockStore.emitEvent(eventName, payload);
    return [];
  });
}

function purchasePro() {
  return createBilling().purchasePro({ userId: USER_ID });
}

beforeEach(() => Object.assign(mockStore, createNativeStore()));

describe("getStatus", () => {
  test("returns the store's recurring price and period", async () => {
    expect(await createBilling().getStatus()).toEqual({
      offer: { displayPrice: "€9.99", periodUnit: "year", periodCount: 1 },
      purchase: null,
    });
  });

  test("returns no offer when the store does not list the product", async () => {
    mockStore.fetchProducts.mockResolvedValue([]);

    expect(await createBilling().getStatus()).toMatchObject({ offer: null });
  });

  test("returns the receipt of an active subscription", async () => {
    mockStore.getAvailableItems.mockResolvedValue([buildPurchase()]);

    expect(await createBilling().getStatus()).toMatchObject({ purchase: EXPECTED_RECEIPT });
  });

  test("returns no receipt for a pending payment", async () => {
    mockStore.getAvailableItems.mockResolvedValue([buildPurchase({ purchaseState: "pending" })]);

    expect(await createBilling().getStatus()).toMatchObject({ purchase: null });
  });
});

describe("purchasePro", () => {
  beforeEach(() => mockPurchaseEvent("purchase-updated", buildPurchase()));

  test("requests the subscription bound to userId", async () => {
    await purchasePro();

    const expectedRequest = Platform.select({
      ios: {
        type: "subs",
        request: { apple: { sku: "hopperwise_pro", appAccountToken: USER_ID } },
      },
      android: {
        type: "subs",
        obfuscatedAccountId: USER_ID,
        subscriptionOffers: [{ sku: "hopperwise_pro", offerToken: "yearly-token" }],
      },
    });
    expect(mockStore.requestPurchase).toHaveBeenCalledWith(
      expect.objectContaining(expectedRequest),
    );
  });

  test("returns the receipt", async () => {
    expect(await purchasePro()).toEqual(EXPECTED_RECEIPT);
  });

  test("returns the receipt when the store repeats a transaction", async () => {
    await purchasePro();

    expect(await purchasePro()).toEqual(EXPECTED_RECEIPT);
  });

  test("finishes the transaction", async () => {
    await purchasePro();

    expect(mockStore.finishTransaction).toHaveBeenCalledTimes(1);
  });

  test("returns the receipt when finishing fails", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    mockStore.finishTransaction.mockRejectedValue({ code: "service-error" });

    expect(await purchasePro()).toEqual(EXPECTED_RECEIPT);
  });

  test("opens no payment sheet when the subscription is already active", async () => {
    mockStore.getAvailableItems.mockResolvedValue([buildPurchase()]);

    await purchasePro();

    expect(mockStore.requestPurchase).not.toHaveBeenCalled();
  });

  test("returns null when the user cancels", async () => {
    mockPurchaseEvent("purchase-error", { code: "user-cancelled" });

    expect(await purchasePro()).toBeNull();
  });

  test.each([
    ["purchasePending", "deferred-payment"],
    ["purchaseFailed", "network-error"],
  ])("rejects with %s for the store error %s", async (expectedCode, code) => {
    mockPurchaseEvent("purchase-error", { code });

    await expect(purchasePro()).rejects.toMatchObject({ code: expectedCode });
  });

  test("rejects with purchaseFailed when the request is refused without an event", async () => {
    mockStore.requestPurchase.mockRejectedValue({ code: "not-prepared" });

    await expect(purchasePro()).rejects.toMatchObject({ code: "purchaseFailed" });
  });

  test("leaves a pending payment unfinished", async () => {
    mockPurchaseEvent("purchase-updated", buildPurchase({ purchaseState: "pending" }));

    await expect(purchasePro()).rejects.toMatchObject({ code: "purchasePending" });
    expect(mockStore.finishTransaction).not.toHaveBeenCalled();
  });

  test("keeps only the listener that finishes later purchases", async () => {
    await purchasePro();

    expect(mockStore.getListenerCount()).toBe(1);
  });
});

describe("restore", () => {
  test("returns the receipt of an earlier purchase", async () => {
    mockStore.getAvailableItems.mockResolvedValue([buildPurchase()]);

    expect(await createBilling().restore()).toEqual(EXPECTED_RECEIPT);
  });

  test("returns null when the store account has no subscription", async () => {
    expect(await createBilling().restore()).toBeNull();
  });
});

test("a purchase that the store delivers later is finished", async () => {
  await createBilling().getStatus();

  mockStore.emitEvent("purchase-updated", buildPurchase());

  expect(mockStore.finishTransaction).toHaveBeenCalledTimes(1);
});

describe("finishOutstandingPurchases", () => {
  function finishWithToken(token) {
    return finishOutstandingPurchases({
      billing: createBilling(),
      tokenStore: createFakeTokenStore(token),
    });
  }

  test("finishes a purchase that was paid while the app was closed", async () => {
    mockStore.getAvailableItems.mockResolvedValue([buildPurchase()]);

    await finishWithToken("token");

    expect(mockStore.finishTransaction).toHaveBeenCalledTimes(1);
  });

  test("skips a purchase that is already acknowledged", async () => {
    mockStore.getAvailableItems.mockResolvedValue([buildPurchase({ isAcknowledgedAndroid: true })]);

    await finishWithToken("token");

    expect(mockStore.finishTransaction).not.toHaveBeenCalled();
  });

  test("does not connect to the store while nobody is signed in", async () => {
    await finishWithToken(null);

    expect(mockStore.initConnection).not.toHaveBeenCalled();
  });
});
