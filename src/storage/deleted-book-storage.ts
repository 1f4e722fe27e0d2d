import { and, desc, eq, lte, type SQL } from "drizzle-orm";

import type { BookSummary } from "@/models/book";
import { BOOK_CHILD_TYPES } from "@/models/records";
import { DAY_MS } from "@/utils/dates";

import { deleteBookLocalValues } from "./book-local-value-storage";
import { listBookChildren } from "./record-queries";
import { deleteRecords, updateRecords } from "./record-writes";
import { books, bookSummaryColumns } from "./schema/books";
import type { Connection, Transaction } from "./transaction";
import { IS_DIRTY } from "./unsynced-storage";

const RETENTION_MS = 30 * DAY_MS;

/** `expiresAt` is when the book will be erased, in epoch milliseconds. */
export type DeletedBook = BookSummary & { expiresAt: number };

const isRecoverable = and(eq(books.deleted, true), eq(books.isErased, false));

/** Moves books into or out of Recently deleted. Their children stay as they are, because queries join live books. */
export function setBooksDeleted(transaction: Transaction, bookIds: readonly string[], deleted: boolean): Promise<void> {
    const changesList = bookIds.map((id) => ({ id, deleted }));
    return updateRecords(transaction, "book", changesList);
}

/** Returns the books in Recently deleted, newest first. */
export async function listDeletedBooks(connection: Connection): Promise<DeletedBook[]> {
    const rows = await connection
        .select({ ...bookSummaryColumns, deletedAt: books.updatedAt })
        .from(books)
        .where(isRecoverable)
        .orderBy(desc(books.updatedAt));
    return rows.map(({ deletedAt, ...book }) => ({ ...book, expiresAt: deletedAt + RETENTION_MS }));
}

/** Replaces every child record of `bookIds` by an empty tombstone. */
export async function deleteBookChildren(transaction: Transaction, bookIds: readonly string[]): Promise<void> {
    for (const type of BOOK_CHILD_TYPES) {
        const children = await listBookChildren(transaction.connection, type, bookIds);
        const childIds = children.map((child) => child.id);
        await deleteRecords(transaction, type, childIds);
    }
}

/**
 * Replaces books and all their children by empty tombstones, and deletes their timers and drafts.
 * Returns the cover paths that they referred to.
 */
export async function eraseBooks(transaction: Transaction, bookIds: readonly string[]): Promise<string[]> {
    if (bookIds.length === 0) {
        return [];
    }
    await deleteBookChildren(transaction, bookIds);
    await deleteBookLocalValues(transaction, bookIds);
    const erasedBooks = await deleteRecords(transaction, "book", bookIds);
    return erasedBooks.flatMap((book) => book.coverLocalPath ?? []);
}

/** Erases the books that match `condition` and were deleted 30 or more days ago. Returns their cover paths. */
export async function eraseExpiredBooks(transaction: Transaction, condition?: SQL): Promise<string[]> {
    const rows = await transaction.connection
        .select({ id: books.id })
        .from(books)
        .where(and(isRecoverable, lte(books.updatedAt, transaction.now - RETENTION_MS), condition));
    const bookIds = rows.map((row) => row.id);
    return eraseBooks(transaction, bookIds);
}

/** Like `eraseExpiredBooks`, but skips a synced deletion, which another device may have undone since sign-out. */
export function eraseExpiredUnsyncedBooks(transaction: Transaction): Promise<string[]> {
    return eraseExpiredBooks(transaction, IS_DIRTY);
}
