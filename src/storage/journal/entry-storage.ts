import type { EntryDraft } from "@/models/entry-draft";
import { toNoteFields, toQuoteFields } from "@/models/entry-form";
import type { EntryKind } from "@/models/journal-entry";
import { UserFacingError } from "@/models/user-facing-error";
import { findRecord, getRecord } from "@/storage/record-queries";
import { updateRecord, upsertRecord } from "@/storage/record-writes";
import type { Transaction } from "@/storage/transaction";

import { addReview, getReviewReadId, removeReview, saveReview } from "./review-storage";

export type EntrySubmission = Pick<EntryDraft, "kind" | "entryId" | "values">;

/** Moves the entry with `entryId` to the book with `bookId`. */
export interface EntryMove {
    kind: EntryKind;
    entryId: string;
    bookId: string;
    /** The Read that takes a review. Defaults to the book's latest Read without one. */
    readId?: string;
}

async function assertBookExists({ connection }: Transaction, bookId: string): Promise<void> {
    if (!(await findRecord(connection, "book", bookId))) {
        throw new UserFacingError("That book is no longer in your library. Choose another.");
    }
}

/** Creates or updates the entry with `entryId` from valid `values`. */
export async function saveEntry(transaction: Transaction, { kind, entryId, values }: EntrySubmission): Promise<void> {
    await assertBookExists(transaction, values.bookId);
    switch (kind) {
        case "quote":
            return upsertRecord(transaction, "quote", { ...toQuoteFields(values), id: entryId });
        case "note":
            return upsertRecord(transaction, "note", { ...toNoteFields(values), id: entryId });
        case "review":
            return saveReview(transaction, { id: entryId, review: values.text }, values.bookId);
    }
}

/** Applies `move`, and returns the move that undoes it. A review never replaces another review. */
export async function moveEntry(transaction: Transaction, move: EntryMove): Promise<EntryMove> {
    const { kind, entryId, bookId } = move;
    await assertBookExists(transaction, bookId);
    if (kind === "review") {
        const sourceRead = await getRecord(transaction.connection, "read", entryId);
        const readId = move.readId ?? (await getReviewReadId(transaction.connection, bookId, entryId));
        await removeReview(transaction, entryId);
        await addReview(transaction, { id: readId, review: sourceRead.review });
        return { kind, entryId: readId, bookId: sourceRead.bookId, readId: entryId };
    }
    const record = await getRecord(transaction.connection, kind, entryId);
    await updateRecord(transaction, kind, { id: entryId, bookId });
    return { kind, entryId, bookId: record.bookId };
}
