import type { Book } from "@/models/book";
import type { NewBook } from "@/models/book-form";
import { planFormatChange } from "@/models/format-change";
import { findLikelyDuplicate, type LibraryMatch } from "@/models/library-match";
import { UserFacingError } from "@/models/user-facing-error";

import { findBookDetail } from "./book-detail-storage";
import { listMatchCandidates } from "./library-match-storage";
import { insertRecord, updateRecord } from "./record-writes";
import type { Transaction } from "./transaction";

export type AddBookResult = { addedBook: Book } | { duplicate: LibraryMatch };

export interface BookEdit {
    bookId: string;
    changes: Partial<Book>;
}

/** Stores a book with its first Read, and returns it. No Session is created, whatever the status. */
export async function addBook(transaction: Transaction, { book, firstRead }: NewBook): Promise<Book> {
    const addedBook = await insertRecord(transaction, "book", book);
    if (firstRead) {
        await insertRecord(transaction, "read", { ...firstRead, bookId: addedBook.id });
    }
    return addedBook;
}

/** Like `addBook`, but stores nothing when the library has a likely duplicate, and returns that book. */
export async function addBookUnlessDuplicate(transaction: Transaction, newBook: NewBook): Promise<AddBookResult> {
    const candidates = await listMatchCandidates(transaction.connection, [newBook.book]);
    const duplicate = findLikelyDuplicate(newBook.book, candidates);
    return duplicate ? { duplicate } : { addedBook: await addBook(transaction, newBook) };
}

/** Applies `changes` to a book, and a new format to its open Read where that is allowed. Empty `changes` write nothing. */
export async function editBook(transaction: Transaction, { bookId, changes }: BookEdit): Promise<void> {
    if (Object.keys(changes).length === 0) {
        return;
    }
    const detail = await findBookDetail(transaction.connection, bookId);
    if (!detail) {
        throw new UserFacingError("This book is no longer in your library.");
    }
    await updateRecord(transaction, "book", { ...changes, id: bookId });
    const readChanges = changes.format && planFormatChange(detail, changes.format).readChanges;
    if (readChanges) {
        await updateRecord(transaction, "read", readChanges);
    }
}
