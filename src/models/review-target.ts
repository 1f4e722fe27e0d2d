import type { Read } from "./read";

/** Either the Read that takes a review, or the reason, written for the reader, that there is none. */
export type ReviewTarget = { readId: string; error?: undefined } | { readId?: undefined; error: string };

/**
 * Chooses where a review goes among one book's `reads`, which are oldest first: the Read with `sourceReadId` when it
 * is one of them, otherwise the latest Read without a review.
 */
export function findReviewTarget(reads: readonly Read[], sourceReadId: string): ReviewTarget {
    const read = reads.find(({ id }) => id === sourceReadId) ?? reads.findLast(({ review }) => !review);
    if (read) {
        return { readId: read.id };
    }
    return reads.length === 0
        ? { error: "Start or finish that book before you review it." }
        : { error: "That book already has a review. Edit or delete it first." };
}
