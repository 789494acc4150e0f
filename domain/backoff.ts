const INITIAL_RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];
export const MAX_RETRY_DELAY_MS = 1_800_000;

/** Returns the delay that follows failed attempt number `attemptCount`, counted from 1. */
export function getRetryDelayMs(attemptCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[attemptCount - 1] ?? MAX_RETRY_DELAY_MS;
}
