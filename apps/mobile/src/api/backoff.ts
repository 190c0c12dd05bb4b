const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that phones do not all return at once after an outage. */
export function getBackoffDelay(failureCount: number): number {
  const maxDelay = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** failureCount);
  return maxDelay * (0.5 + Math.random() / 2);
}
