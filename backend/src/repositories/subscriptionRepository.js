const toPurchaseColumns = ({ store, purchaseId }) => ({
  pro_store: store,
  pro_purchase_id: purchaseId,
});

// Knex skips an undefined expiresAt, so a household that once had Pro always keeps an expiry.
const toStatusColumns = ({ isActive, expiresAt, nextCheckAt }) => ({
  pro_active: isActive,
  pro_expires_at: expiresAt,
  pro_next_check_at: nextCheckAt,
});

/**
 * Fails with a unique violation if another household has the purchase.
 *
 * This must be the transaction's only update of the household. A second one would recheck the
 * foreign key to the owner, which deadlocks with the deletion of the owner's account.
 */
export function attachSubscription(transaction, subscription, status) {
  return transaction("households")
    .where({ id: subscription.householdId })
    .update({ ...toPurchaseColumns(subscription), ...toStatusColumns(status) });
}

/** Ends Pro in the household that has the purchase, unless that is `subscription.householdId`. */
export function detachFromOtherHousehold(transaction, subscription) {
  return transaction("households")
    .where(toPurchaseColumns(subscription))
    .whereNot({ id: subscription.householdId })
    .update({ pro_active: false, pro_store: null, pro_purchase_id: null, pro_next_check_at: null });
}

/**
 * Returns one subscription whose check is due, or undefined. Its check moves to `retryAt`, so that
 * other instances skip it and a failed check is repeated.
 */
export async function claimDueSubscription(database, { now, retryAt }) {
  const dueHouseholdId = database("households")
    .where("pro_next_check_at", "<=", now)
    .orderBy("pro_next_check_at")
    .limit(1)
    .select("id")
    .forUpdate()
    .skipLocked();
  const [subscription] = await database("households")
    .where("id", dueHouseholdId)
    .update({ pro_next_check_at: retryAt })
    .returning([
      "id as householdId",
      "pro_store as store",
      "pro_purchase_id as purchaseId",
      "pro_next_check_at as nextCheckAt",
    ]);
  return subscription;
}

/** Does nothing if an activation has stored a newer status since `subscription` was read. */
export function updateSubscriptionStatus(database, subscription, status) {
  return database("households")
    .where({ ...toPurchaseColumns(subscription), pro_next_check_at: subscription.nextCheckAt })
    .update(toStatusColumns(status));
}
