import { createFakeReceipt } from "./fakeReceipt.js";

const DEFAULT_OFFER = { displayPrice: "€9.99", periodUnit: "year", periodCount: 1 };

/** Stands in for the app store. `purchase` is what the store account already holds. */
export function createFakeBilling({
  offer = DEFAULT_OFFER,
  purchase = null,
  onPurchaseChange,
} = {}) {
  const state = { offer, purchase, nextOutcome: "purchased", isAvailable: true, delayMs: 0 };
  const calls = [];

  async function callStore(call) {
    calls.push(call);
    if (state.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, state.delayMs));
    if (!state.isAvailable) throw new Error("The fake store is unavailable");
  }

  function setPurchase(nextPurchase) {
    state.purchase = nextPurchase;
    onPurchaseChange?.(nextPurchase);
  }

  function grantPurchase({ userId, purchaseId = `purchase-${userId}` }) {
    setPurchase({ store: "appStore", receipt: createFakeReceipt({ userId, purchaseId }) });
    return state.purchase;
  }

  return {
    async getStatus() {
      await callStore({ method: "getStatus" });
      return { offer: state.offer, purchase: state.purchase };
    },
    async purchasePro({ userId }) {
      await callStore({ method: "purchasePro", userId });
      const outcome = state.nextOutcome;
      state.nextOutcome = "purchased";
      if (outcome === "purchased") return grantPurchase({ userId });
      if (outcome === "cancelled") return null;
      const code = outcome === "pending" ? "purchasePending" : "purchaseFailed";
      throw Object.assign(new Error(`The fake purchase outcome is "${outcome}"`), { code });
    },
    async restore() {
      await callStore({ method: "restore" });
      return state.purchase;
    },

    calls,
    /** Adds a purchase made earlier, on another phone or after a pending payment. */
    grantPurchase,
    revokePurchase: () => setPurchase(null),
    /** `outcome` is "cancelled", "failed" or "pending", and applies to one `purchasePro` call. */
    setNextOutcome(outcome) {
      state.nextOutcome = outcome;
    },
    setOffer(nextOffer) {
      state.offer = nextOffer;
    },
    setAvailable(isAvailable) {
      state.isAvailable = isAvailable;
    },
    setDelay(delayMs) {
      state.delayMs = delayMs;
    },
  };
}
