/** Asks the browser not to evict the library when disk space is low. Resolves to whether it agreed. */
export function requestPersistentStorage(): Promise<boolean> {
    return navigator.storage.persist();
}
