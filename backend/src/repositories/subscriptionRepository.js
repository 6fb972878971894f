function queryByPurchase(database, { store, purchaseId }) {
  return database("households").where({ pro_store: store, pro_purchase_id: purchaseId });
}

/** Fails with a unique violation if another household has the purchase. */
export function attachSubscription(database, householdId, { store, purchaseId }) {
  return database("households")
    .where({ id: householdId })
    .update({ pro_store: store, pro_purchase_id: purchaseId });
}

export function detachSubscription(database, subscription) {
  return queryByPurchase(database, subscription).update({
    pro_active: false,
    pro_store: null,
    pro_purchase_id: null,
    pro_next_check_at: null,
  });
}

/** An undefined field keeps its stored value. */
export function updateSubscription(database, subscription, { isActive, expiresAt, nextCheckAt }) {
  return queryByPurchase(database, subscription).update({
    pro_active: isActive,
    pro_expires_at: expiresAt,
    pro_next_check_at: nextCheckAt,
  });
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
    .returning(["id as householdId", "pro_store as store", "pro_purchase_id as purchaseId"]);
  return subscription;
}
