/** Returns the number of bytes that remain of the origin's storage quota. */
export async function getFreeByteCount(): Promise<number> {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
}
