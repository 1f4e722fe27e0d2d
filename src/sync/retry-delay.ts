const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/**
 * Returns the milliseconds to wait after `failureCount` consecutive failures: 2 s, doubling up to 5 minutes.
 * A random reduction of up to a quarter spreads out the devices that one outage disconnected.
 */
export function getRetryDelay(failureCount: number): number {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    return delayMs * (1 - Math.random() / 4);
}
