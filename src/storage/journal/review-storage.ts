import type { Read } from "@/models/read";
import { findReviewTarget } from "@/models/review-target";
import { UserFacingError } from "@/models/user-facing-error";
import { listReadsByBookId } from "@/storage/book-detail-storage";
import { findRecord, getRecord } from "@/storage/record-queries";
import { updateRecord } from "@/storage/record-writes";
import type { Connection, Transaction } from "@/storage/transaction";

export type ReadReview = Pick<Read, "id" | "review">;

/** Returns the id of the Read of `bookId` that takes the review of `sourceReadId`. Throws when no Read can. */
export async function getReviewReadId(connection: Connection, bookId: string, sourceReadId: string): Promise<string> {
    const readsByBookId = await listReadsByBookId(connection, [bookId]);
    const { readId, error } = findReviewTarget(readsByBookId.get(bookId) ?? [], sourceReadId);
    if (readId === undefined) {
        throw new UserFacingError(error);
    }
    return readId;
}

/** Clears the review of the Read with `readId`, which keeps its dates and ratings. `addReview` on the result is Undo. */
export async function removeReview(transaction: Transaction, readId: string): Promise<ReadReview> {
    const read = await findRecord(transaction.connection, "read", readId);
    if (read) {
        await updateRecord(transaction, "read", { id: readId, review: null });
    }
    return { id: readId, review: read?.review ?? null };
}

/** Stores `review` on the Read with `id`. Throws when that would overwrite another review. */
export async function addReview(transaction: Transaction, { id, review }: ReadReview): Promise<void> {
    const read = await getRecord(transaction.connection, "read", id);
    if (read.review) {
        throw new UserFacingError("That read has a new review, so nothing was changed.");
    }
    await updateRecord(transaction, "read", { id, review });
}

/** Replaces the review of the Read with `id`, and moves it when that Read does not belong to `bookId`. */
export async function saveReview(transaction: Transaction, { id, review }: ReadReview, bookId: string): Promise<void> {
    const readId = await getReviewReadId(transaction.connection, bookId, id);
    if (readId !== id) {
        await removeReview(transaction, id);
    }
    await updateRecord(transaction, "read", { id: readId, review });
}
