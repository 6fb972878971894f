import { createAccountActions } from "./accountActions.js";
import { createMembershipActions } from "./membershipActions.js";
import { createPurchaseActions } from "./purchaseActions.js";

/**
 * The Household screens' operations that change both the server and the device. For the others,
 * such as creating an invite, call `services.api` and then `refreshAccount`.
 */
export function createHouseholdActions({ recordStore, syncEngine, services }) {
  const context = { recordStore, syncEngine, services };
  return {
    ...createAccountActions(context),
    ...createPurchaseActions(context),
    ...createMembershipActions(context),
  };
}
