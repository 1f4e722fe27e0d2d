/** Resolves to true, because a phone never evicts an app's documents. */
export async function requestPersistentStorage(): Promise<boolean> {
    return true;
}
