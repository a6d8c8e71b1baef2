const INITIAL_BACKOFF_MS = 1_000;
export const MAX_BACKOFF_MS = 30_000;

/** Exponential backoff. The jitter spreads the clients' retries after a server restart. */
export function computeBackoffMs(failureCount: number): number {
  const limitMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return limitMs * (0.5 + Math.random() / 2);
}
