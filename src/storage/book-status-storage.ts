import type { BookStatus } from "@/models/book";
import { deriveStatus, planStatusChange } from "@/models/book-status";
import { orderReads } from "@/models/read-order";
import { toCalendarDate } from "@/utils/dates";

import { listBookDetails, listReadsByBookId } from "./book-detail-storage";
import { deleteTimers } from "./reading-timer-storage";
import { getRecord } from "./record-queries";
import { deleteRecords, insertRecords, updateRecord, updateRecords } from "./record-writes";
import type { Transaction } from "./transaction";

/** Updates `readIndex` and `isReread` on the Reads of `bookIds` where they no longer hold. */
export async function reorderReads(transaction: Transaction, bookIds: readonly string[]): Promise<void> {
    const readsByBookId = await listReadsByBookId(transaction.connection, bookIds);
    const changedReads = [...readsByBookId.values()].flatMap((reads) =>
        orderReads(reads).filter(
            ({ id, readIndex, isReread }) =>
                !reads.some((read) => read.id === id && read.readIndex === readIndex && read.isReread === isReread),
        ),
    );
    await updateRecords(transaction, "read", changedReads);
}

/** Moves the books with `bookIds` to `status`, opening or closing their Reads to match. A timer ends with its Read. */
export async function changeBookStatuses(
    transaction: Transaction,
    bookIds: readonly string[],
    status: BookStatus,
): Promise<void> {
    const today = toCalendarDate(transaction.now);
    const details = await listBookDetails(transaction.connection, bookIds);
    const changes = details.map((detail) => planStatusChange(detail, status, today));
    const newReads = changes.flatMap((change) => change.newRead ?? []);
    const closedReads = changes.flatMap((change) => change.closedRead ?? []);
    const deletedReadIds = changes.flatMap((change) => change.deletedReadId ?? []);
    const bookChanges = details.flatMap(({ book }) => (book.status === status ? [] : { id: book.id, status }));
    const endedBookIds = details.flatMap(({ book }, index) =>
        changes[index]?.closedRead || changes[index]?.deletedReadId ? book.id : [],
    );

    await insertRecords(transaction, "read", newReads);
    await updateRecords(transaction, "read", closedReads);
    await deleteRecords(transaction, "read", deletedReadIds);
    await updateRecords(transaction, "book", bookChanges);
    await deleteTimers(transaction, endedBookIds);
    await reorderReads(transaction, bookIds);
}

/**
 * Reorders a book's Reads after an edit, and sets the status that agrees with them.
 * `preferredStatus` defaults to the book's current one.
 */
export async function reconcileBookWithReads(
    transaction: Transaction,
    bookId: string,
    preferredStatus?: BookStatus,
): Promise<void> {
    await reorderReads(transaction, [bookId]);
    const book = await getRecord(transaction.connection, "book", bookId);
    const readsByBookId = await listReadsByBookId(transaction.connection, [bookId]);
    const status = deriveStatus(readsByBookId.get(bookId) ?? [], preferredStatus ?? book.status);
    if (status !== book.status) {
        await updateRecord(transaction, "book", { id: bookId, status });
    }
}
