import { MS_PER_DAY } from "@hopperwise/core";
import { isUniqueViolation } from "../errors/databaseErrors.js";
import { HttpError } from "../errors/HttpError.js";
import { findHouseholdOfUser } from "../repositories/householdRepository.js";
import {
  attachSubscription,
  detachFromOtherHousehold,
  updateSubscriptionStatus,
} from "../repositories/subscriptionRepository.js";
import { findUser } from "../repositories/userRepository.js";
import { addMilliseconds, MS_PER_HOUR } from "../utils/time.js";
import { uuidSchema } from "../validation/commonValidation.js";
import { runWithHouseholdLock } from "./householdAccess.js";

// A store can report a renewal this long after the previous period's expiry.
const MAX_RENEWAL_DELAY_MS = MS_PER_DAY;

/** `purchase` is the receipt verifier's result: null if the store has no such purchase. */
function computeProStatus(purchase, now) {
  const nextDay = addMilliseconds(now, MS_PER_DAY);
  if (!purchase) return { isActive: false, nextCheckAt: nextDay };

  const { isEntitled, isRenewable = false, expiresAt } = purchase;
  if (now < expiresAt) {
    const nextCheckAt = expiresAt < nextDay ? expiresAt : nextDay;
    return { isActive: isEntitled, expiresAt, nextCheckAt };
  }
  if (now < addMilliseconds(expiresAt, MAX_RENEWAL_DELAY_MS)) {
    return { isActive: isRenewable, expiresAt, nextCheckAt: addMilliseconds(now, MS_PER_HOUR) };
  }
  return { isActive: false, expiresAt, nextCheckAt: nextDay };
}

async function assertPurchaseOwner(database, { store, accountId, userId }) {
  if (accountId === userId) return;
  // Resubscribing inside Google Play binds no account, but the token is secret and so proves
  // ownership. An App Store transaction id can be guessed.
  if (accountId === null && store === "playStore") return;
  if (uuidSchema.validate(accountId).error) {
    throw new HttpError("receiptInvalid", "The purchase is not bound to a user id");
  }
  // A purchase outlives a deleted account, so its buyer may then use it with a new account.
  if (await findUser(database, accountId)) {
    throw new HttpError("purchaseInUse", "The purchase is bound to another user");
  }
}

async function attachExclusively(transaction, subscription, status) {
  try {
    await attachSubscription(transaction, subscription, status);
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new HttpError("purchaseInUse", "The purchase is attached to another household");
  }
}

export async function activatePro(dependencies, session, { store, receipt }) {
  const { userId, household } = session;
  const { database, clock, receiptVerifier } = dependencies;
  const purchase = await receiptVerifier.verifyReceipt({ store, receipt });
  const status = computeProStatus(purchase, clock.getNow());
  if (!status.isActive) {
    throw new HttpError("receiptInvalid", `receipt is not an active Pro subscription in ${store}`);
  }
  const { accountId, purchaseId, replacedPurchaseId } = purchase;
  await assertPurchaseOwner(database, { store, accountId, userId });

  const subscription = { householdId: household.id, store, purchaseId };
  return runWithHouseholdLock(database, session, async (transaction) => {
    if (replacedPurchaseId) {
      const replacedSubscription = { ...subscription, purchaseId: replacedPurchaseId };
      await detachFromOtherHousehold(transaction, replacedSubscription);
    }
    // Resubscribing in the App Store under a new account keeps purchaseId and changes accountId.
    if (accountId === userId) await detachFromOtherHousehold(transaction, subscription);
    await attachExclusively(transaction, subscription, status);
    return findHouseholdOfUser(transaction, userId);
  });
}

/** Only a response from the store changes `proActive`, so a store outage does not end Pro. */
export async function refreshSubscription({ database, clock, receiptVerifier }, subscription) {
  const purchase = await receiptVerifier.fetchPurchase(subscription);
  const status = computeProStatus(purchase, clock.getNow());
  await updateSubscriptionStatus(database, subscription, status);
}
