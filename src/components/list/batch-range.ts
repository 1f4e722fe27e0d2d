interface IndexRange {
    startIndex: number;
    /** Inclusive. */
    endIndex: number;
}

/**
 * Expands `visibleRange` to at least two batches of `batchSize` items, so that both ends change together, once per
 * batch. The result can reach past either end of the list.
 */
export function expandToBatches(visibleRange: IndexRange, batchSize: number): IndexRange {
    const endIndex = Math.ceil(visibleRange.endIndex / batchSize) * batchSize;
    return { startIndex: Math.min(visibleRange.startIndex, endIndex - 2 * batchSize + 1), endIndex };
}
