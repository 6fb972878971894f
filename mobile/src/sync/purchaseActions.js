import { getAccountRole } from "./account.js";
import { HouseholdError } from "./HouseholdError.js";
import { activateHousehold, savePurchaseIntent } from "./proActivation.js";

function assertCanUsePro({ user, household }, dataset) {
  if (getAccountRole({ user, household }) === "member") {
    throw new HouseholdError("ownerOnly", `User ${user.id} does not own household ${household.id}`);
  }
  if (!household && !dataset.settings) {
    throw new HouseholdError("setupRequired", "dataset.settings is required to create a household");
  }
}

/**
 * Both actions create the household or renew its Pro, and resolve to `{ user, household }`. They
 * resolve to null when the purchase is cancelled or there is nothing to restore.
 */
export function createPurchaseActions({ recordStore, syncEngine, services }) {
  const { api, billing, clock } = services;

  // The intent is stored first, because the app can be killed while the purchase sheet is open.
  async function requestPurchaseWithIntent(userId, requestPurchase) {
    const previousIntent = recordStore.getState().purchaseIntent;
    const startedAt = clock.getNow().toISOString();
    await savePurchaseIntent(recordStore, { ...previousIntent, userId, startedAt });
    try {
      const purchase = await requestPurchase(userId);
      if (!purchase) await savePurchaseIntent(recordStore, previousIntent);
      return purchase;
    } catch (error) {
      if (error.code !== "purchasePending") await savePurchaseIntent(recordStore, previousIntent);
      throw error;
    }
  }

  async function acquirePro(requestPurchase) {
    try {
      return await syncEngine.runPurchaseTask(async () => {
        // This also proves, before any payment, that the server is reachable and the session valid.
        const account = await api.getAccount();
        assertCanUsePro(account, recordStore.getState().dataset);
        const purchase = await requestPurchaseWithIntent(account.user.id, requestPurchase);
        return purchase ? activateHousehold({ recordStore, services }, purchase) : null;
      });
    } catch (error) {
      // The engine retries a purchase that was paid for but not activated.
      if (recordStore.getState().purchaseIntent) syncEngine.syncNow();
      throw error;
    }
  }

  return {
    purchasePro: () => acquirePro((userId) => billing.purchasePro({ userId })),
    restorePro: () => acquirePro(() => billing.restore()),
  };
}
