import { MS_PER_DAY } from "@hopperwise/core";
import { isUniqueViolation } from "../errors/databaseErrors.js";
import { HttpError } from "../errors/HttpError.js";
import { findHouseholdOfUser } from "../repositories/householdRepository.js";
import {
  attachSubscription,
  detachSubscription,
  updateSubscription,
} from "../repositories/subscriptionRepository.js";
import { findUser } from "../repositories/userRepository.js";
import { addMilliseconds, MS_PER_HOUR } from "../utils/time.js";
import { uuidSchema } from "../validation/commonValidation.js";
import { runWithHouseholdLock } from "./householdAccess.js";

/** `purchase` is the receipt verifier's result: null if the store does not know the purchase. */
function computeProStatus(purchase, now) {
  const expiresAt = purchase?.expiresAt;
  if (purchase?.isEntitled && expiresAt > now) {
    const nextCheckAt = addMilliseconds(now, Math.min(expiresAt - now, MS_PER_DAY));
    return { isActive: true, expiresAt, nextCheckAt };
  }
  // A store can report a renewal late, so the first day of a lapse is checked hourly.
  const isRecentLapse = expiresAt <= now && now - expiresAt < MS_PER_DAY;
  const nextCheckAt = addMilliseconds(now, isRecentLapse ? MS_PER_HOUR : MS_PER_DAY);
  return { isActive: false, expiresAt, nextCheckAt };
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

async function attachExclusively(transaction, householdId, subscription) {
  try {
    await attachSubscription(transaction, householdId, subscription);
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new HttpError("purchaseInUse", "The purchase already serves another household");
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
  await assertPurchaseOwner(database, { store, accountId: purchase.accountId, userId });

  const subscription = { store, purchaseId: purchase.purchaseId };
  return runWithHouseholdLock(database, session, async (transaction) => {
    if (purchase.replacedPurchaseId) {
      await detachSubscription(transaction, { store, purchaseId: purchase.replacedPurchaseId });
    }
    await attachExclusively(transaction, household.id, subscription);
    await updateSubscription(transaction, subscription, status);
    return findHouseholdOfUser(transaction, userId);
  });
}

/** Only the store's answer changes `proActive`, so a store outage does not end Pro. */
export async function refreshSubscription({ database, clock, receiptVerifier }, subscription) {
  const purchase = await receiptVerifier.fetchPurchase(subscription);
  await updateSubscription(database, subscription, computeProStatus(purchase, clock.getNow()));
}
