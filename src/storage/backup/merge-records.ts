import { sql } from "drizzle-orm";

import { planMerge } from "@/models/backup-merge";
import type { Book } from "@/models/book";
import { deriveStatus } from "@/models/book-status";
import type { Read } from "@/models/read";
import type { RecordLists } from "@/models/record-lists";
import { RECORD_TYPES } from "@/models/records";
import { listReadsByBookId } from "@/storage/book-detail-storage";
import { reorderReads } from "@/storage/book-status-storage";
import { deleteBookChildren } from "@/storage/deleted-book-storage";
import { mergeOpenReads } from "@/storage/open-read-merge";
import { listRecordsById } from "@/storage/record-queries";
import { deleteRecords, putRecords, updateRecords } from "@/storage/record-writes";
import type { Transaction } from "@/storage/transaction";

import { readStoredVersions } from "./stored-versions";

async function undeleteRecords(transaction: Transaction, records: RecordLists): Promise<void> {
    const bookIds = records.book.map((book) => book.id);
    const storedBooks = await listRecordsById(transaction.connection, "book", bookIds);
    // A book in Recently deleted still has its content, which is at least as new as the backup's.
    const erasedIds = new Set(storedBooks.filter((book) => book.isErased).map((book) => book.id));
    const bookChanges = records.book.map((book) => (erasedIds.has(book.id) ? book : { id: book.id, deleted: false }));

    for (const type of RECORD_TYPES) {
        await updateRecords(transaction, type, type === "book" ? bookChanges : records[type]);
    }
}

/** Deleting a book's only Read moved it to Want to Read. With the Read back, it takes its status in `backupBooks`. */
async function restoreStatuses(transaction: Transaction, undeletedReads: Read[], backupBooks: Book[]): Promise<void> {
    const bookIds = undeletedReads.map((read) => read.bookId);
    const storedBooks = await listRecordsById(transaction.connection, "book", bookIds);
    const wantBookIds = new Set(storedBooks.filter((book) => book.status === "want").map((book) => book.id));
    const statusChanges = backupBooks.flatMap(({ id, status }) =>
        wantBookIds.has(id) && status !== "want" ? { id, status } : [],
    );
    await updateRecords(transaction, "book", statusChanges);
}

/** Deletes the children that one side added to a book that the other erased, or to a Read that the other deleted. */
async function deleteOrphans(transaction: Transaction, bookIds: readonly string[]): Promise<void> {
    const books = await listRecordsById(transaction.connection, "book", bookIds);
    const erasedIds = books.filter((book) => book.isErased).map((book) => book.id);
    await deleteBookChildren(transaction, erasedIds);
    const sessionRows = await transaction.connection.values<[string]>(sql`
        select sessions.id from reads cross join sessions
        where reads.deleted and read_id = reads.id and not sessions.deleted`);
    await deleteRecords(transaction, "session", sessionRows.flat());
}

/** Makes the Reads and the status of each of `bookIds` agree, after both sides contributed to them. */
async function reconcileBooks(transaction: Transaction, bookIds: readonly string[]): Promise<void> {
    await mergeOpenReads(transaction, bookIds);
    await reorderReads(transaction, bookIds);
    const books = await listRecordsById(transaction.connection, "book", bookIds);
    const readsByBookId = await listReadsByBookId(transaction.connection, bookIds);
    const statusChanges = books.flatMap((book) => {
        const status = deriveStatus(readsByBookId.get(book.id) ?? [], book.status);
        return book.deleted || status === book.status ? [] : { id: book.id, status };
    });
    await updateRecords(transaction, "book", statusChanges);
}

/**
 * Stores each of `records` that is absent from the device or later than its version, keeping ids and timestamps.
 * With `shouldUndelete`, records that the device has since deleted return as new versions.
 */
export async function mergeRecords(
    transaction: Transaction,
    records: RecordLists,
    shouldUndelete: boolean,
): Promise<void> {
    const storedVersions = await readStoredVersions(transaction.connection);
    const plan = planMerge(records, storedVersions);
    for (const type of RECORD_TYPES) {
        await putRecords(
            transaction,
            type,
            [...plan.absent[type], ...plan.newer[type], ...plan.deletedInBackup[type]],
            "local",
        );
    }
    if (shouldUndelete) {
        await undeleteRecords(transaction, plan.deletedSince);
        await restoreStatuses(transaction, plan.deletedSince.read, records.book);
    }

    // A book that came whole from the backup is already consistent.
    const sharedBookIds = [...transaction.changedBookIds].filter((id) => storedVersions.book.has(id));
    if (sharedBookIds.length > 0) {
        await deleteOrphans(transaction, sharedBookIds);
        await reconcileBooks(transaction, sharedBookIds);
    }
}
