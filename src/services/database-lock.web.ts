const LOCK_NAME = "deckle.database";

// After a reload, the previous page releases its lock within this time.
const BLOCKED_DELAY_MS = 400;

let lockRequest: Promise<void> | undefined;

/** Takes the database lock for the life of this tab. Calls `onBlocked` when another tab holds it. */
export function acquireDatabaseLock(onBlocked: () => void): Promise<void> {
    lockRequest ??= new Promise((resolve, reject) => {
        navigator.locks
            .request(LOCK_NAME, () => {
                resolve();
                // The lock is held until this promise settles, which is never.
                return new Promise<never>(() => undefined);
            })
            .catch(reject);
    });
    const timeoutId = setTimeout(onBlocked, BLOCKED_DELAY_MS);
    return lockRequest.finally(() => clearTimeout(timeoutId));
}
