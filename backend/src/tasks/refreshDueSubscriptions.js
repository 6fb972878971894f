import { claimDueSubscription } from "../repositories/subscriptionRepository.js";
import { refreshSubscription } from "../services/proService.js";
import { addMilliseconds, MS_PER_MINUTE } from "../utils/time.js";

const RETRY_DELAY_MS = 15 * MS_PER_MINUTE;

/** Queries the store for each subscription that is due, until none is left or `signal` aborts. */
export async function refreshDueSubscriptions(dependencies, signal) {
  const { database, clock, logger } = dependencies;
  while (!signal?.aborted) {
    const now = clock.getNow();
    const retryAt = addMilliseconds(now, RETRY_DELAY_MS);
    const subscription = await claimDueSubscription(database, { now, retryAt });
    if (!subscription) return;
    try {
      await refreshSubscription(dependencies, subscription);
    } catch (error) {
      const { householdId, store } = subscription;
      logger.error({ err: error, householdId, store }, "Subscription check failed");
    }
  }
}
