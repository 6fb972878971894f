const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Doubles with each failure. The jitter keeps devices from retrying together after an outage. */
export function computeRetryDelayMs(failureCount, randomFraction = Math.random()) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + randomFraction)) / 2;
}
