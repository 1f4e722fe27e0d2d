import type { BookStatus } from "@/models/book";
import { getBookLength, getPositionUnit } from "@/models/position";
import type { Read, ReadFields } from "@/models/read";
import { findOpenRead } from "@/models/read-order";
import type { Session } from "@/models/session";
import { UserFacingError } from "@/models/user-facing-error";

import { reconcileBookWithReads } from "./book-status-storage";
import { setLocalValue } from "./local-value-storage";
import { getTimerValue } from "./reading-timer-storage";
import { getRecord, listBookChildren } from "./record-queries";
import { deleteRecords, insertRecord, updateRecord, updateRecords } from "./record-writes";
import type { Transaction } from "./transaction";

export interface ReadEntry {
    bookId: string;
    /** Absent for a new Read. */
    readId?: string;
    fields: ReadFields;
}

export interface FinishEntry extends ReadEntry {
    /** The Session that logs the remaining pages or minutes, if the reader asked for one. */
    finalSession: Pick<Session, "date" | "toPos"> | null;
}

export interface ReadReopening {
    readId: string;
    status: "reading" | "paused";
}

/** A Read, its deleted Sessions and its book's status, as they were before `deleteRead` or `reopenRead`. */
export interface ReadSnapshot {
    read: Read;
    sessions: Session[];
    bookStatus: BookStatus;
}

async function writeRead(transaction: Transaction, { bookId, readId, fields }: ReadEntry): Promise<string> {
    const reads = await listBookChildren(transaction.connection, "read", [bookId]);
    if (fields.outcome === "in_progress" && !reads.some((read) => read.id === readId) && findOpenRead(reads)) {
        throw new UserFacingError("You're already reading this book.");
    }
    if (readId === undefined) {
        return (await insertRecord(transaction, "read", { ...fields, bookId, readIndex: reads.length })).id;
    }
    await updateRecord(transaction, "read", { ...fields, id: readId, deleted: false });
    return readId;
}

function isUndatedPastRead({ readId, fields }: ReadEntry): boolean {
    return readId === undefined && fields.outcome !== "in_progress" && !fields.startedAt && !fields.finishedAt;
}

async function prependRead(transaction: Transaction, { bookId, fields }: ReadEntry): Promise<void> {
    const reads = await listBookChildren(transaction.connection, "read", [bookId]);
    const shiftedReads = reads.map(({ id, readIndex }) => ({ id, readIndex: readIndex + 1 }));
    await updateRecords(transaction, "read", shiftedReads);
    await insertRecord(transaction, "read", { ...fields, bookId, readIndex: 0 });
}

/** Edits a Read, or adds a past one. One with no dates is ordered first, so the book keeps its rating and status. */
export async function saveRead(transaction: Transaction, entry: ReadEntry): Promise<void> {
    if (isUndatedPastRead(entry)) {
        await prependRead(transaction, entry);
    } else {
        await writeRead(transaction, entry);
    }
    await reconcileBookWithReads(transaction, entry.bookId);
}

/** Opens a first Read or a re-read. The book moves to Reading and takes the Read's format. */
export async function startRead(transaction: Transaction, entry: ReadEntry): Promise<void> {
    await updateRecord(transaction, "book", { id: entry.bookId, status: "reading", format: entry.fields.format });
    await saveRead(transaction, entry);
}

/** Closes a Read as finished or not finished, or adds one that is already closed, and moves the book to match. */
export async function finishRead(transaction: Transaction, entry: FinishEntry): Promise<void> {
    const { bookId, fields, finalSession } = entry;
    const readId = await writeRead(transaction, entry);
    if (finalSession) {
        await insertRecord(transaction, "session", { ...finalSession, bookId, readId });
    }
    await setLocalValue(transaction, getTimerValue(bookId), null);
    await reconcileBookWithReads(transaction, bookId, fields.outcome === "dnf" ? "dnf" : "finished");
}

/**
 * Reopens the Read with `readId`, and moves its book to `status`. It keeps the ratings, the review and every Session
 * except an untimed one that reaches the end, which is what finishing logs.
 */
export async function reopenRead(transaction: Transaction, { readId, status }: ReadReopening): Promise<ReadSnapshot> {
    const read = await getRecord(transaction.connection, "read", readId);
    const book = await getRecord(transaction.connection, "book", read.bookId);
    const length = getBookLength(book, getPositionUnit(read.format));
    const finalSessionIds = (await listBookChildren(transaction.connection, "session", [book.id]))
        .filter((session) => session.readId === readId && session.toPos === length && session.minutes === null)
        .map((session) => session.id);

    const sessions = await deleteRecords(transaction, "session", finalSessionIds);
    const fields: ReadFields = { ...read, outcome: "in_progress", finishedAt: null };
    await writeRead(transaction, { bookId: book.id, readId, fields });
    await reconcileBookWithReads(transaction, book.id, status);
    return { read, sessions, bookStatus: book.status };
}

/** Deletes a Read with its Sessions. */
export async function deleteRead(transaction: Transaction, readId: string): Promise<ReadSnapshot> {
    const read = await getRecord(transaction.connection, "read", readId);
    const book = await getRecord(transaction.connection, "book", read.bookId);
    const bookSessions = await listBookChildren(transaction.connection, "session", [book.id]);
    const sessionIds = bookSessions.filter((session) => session.readId === readId).map((session) => session.id);

    const sessions = await deleteRecords(transaction, "session", sessionIds);
    await deleteRecords(transaction, "read", [readId]);
    await reconcileBookWithReads(transaction, book.id);
    return { read, sessions, bookStatus: book.status };
}

/** Undoes `deleteRead` or `reopenRead`. */
export async function restoreRead(
    transaction: Transaction,
    { read, sessions, bookStatus }: ReadSnapshot,
): Promise<void> {
    await writeRead(transaction, { bookId: read.bookId, readId: read.id, fields: read });
    await updateRecords(transaction, "session", sessions);
    await reconcileBookWithReads(transaction, read.bookId, bookStatus);
}
