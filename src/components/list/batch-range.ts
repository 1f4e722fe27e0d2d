interface IndexRange {
    startIndex: number;
    /** Inclusive. */
    endIndex: number;
}

/** The batches that are mounted ahead of the viewport. */
const OVERSCAN_BATCH_COUNT = 2;

/** Two batches fill the viewport, and it moves through a third before the range changes. */
const VISIBLE_BATCH_COUNT = 3;

/**
 * Expands `visibleRange` to whole batches of `batchSize` items, so that both ends change together, once per batch.
 * The overscan is after it, or before it when `isBackward`. The result can reach past either end of the list.
 */
export function expandToBatches(visibleRange: IndexRange, batchSize: number, isBackward: boolean): IndexRange {
    // The adjacent item on each side is included, so that Tab and a change of direction can reach it.
    const endIndex = Math.ceil((visibleRange.endIndex + 1) / batchSize) * batchSize;
    const startIndex = Math.min(visibleRange.startIndex - 1, endIndex - VISIBLE_BATCH_COUNT * batchSize);
    const overscanCount = OVERSCAN_BATCH_COUNT * batchSize;
    return isBackward
        ? { startIndex: startIndex - overscanCount, endIndex }
        : { startIndex, endIndex: endIndex + overscanCount };
}
