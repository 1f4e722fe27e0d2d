/** Resolves when this instance of the app may open the database. A phone runs one instance, so it never waits. */
export function acquireDatabaseLock(_onBlocked: () => void): Promise<void> {
    return Promise.resolve();
}
