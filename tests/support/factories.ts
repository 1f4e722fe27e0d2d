import { RECORD_SCHEMAS } from "@/models/records";
import { listRecords } from "@/storage/record-queries";
import { insertRecord } from "@/storage/record-writes";

import { TODAY } from "./test-device";

const DEFAULT_FIELDS = {
    book: { title: "Middlemarch", authors: ["George Eliot"] },
    read: { bookId: "book", outcome: "in_progress", format: "print" },
    session: { bookId: "book", readId: "read", date: TODAY, toPos: 10 },
    shelf: { name: "Book club" },
    reviewCopy: { bookId: "book", source: "NetGalley", dueAt: TODAY },
    quote: { bookId: "book", text: "A line worth keeping." },
    note: { bookId: "book", date: TODAY, text: "A passing thought." },
};

/** Returns a valid record of `type` without storing it. Its id defaults to the type's name. */
export function buildRecord(type, fields = {}) {
    return RECORD_SCHEMAS[type].parse({
        id: type,
        createdAt: 1,
        updatedAt: 1,
        changeId: "a",
        ...DEFAULT_FIELDS[type],
        ...fields,
    });
}

/** Stores a record of `type` in `database`, and returns it. */
export function createRecord(database, type, fields = {}) {
    return database.write((transaction) => insertRecord(transaction, type, { ...DEFAULT_FIELDS[type], ...fields }));
}

/** Stores a 400-page book with an open Read. Returns both, and `ids` for their Sessions. */
export async function createReadingBook(database, bookFields = {}, readFields = {}) {
    const book = await createRecord(database, "book", { status: "reading", pageCount: 400, ...bookFields });
    const read = await createRecord(database, "read", { bookId: book.id, format: book.format, ...readFields });
    return { book, read, ids: { bookId: book.id, readId: read.id } };
}

/** Stores a 400-page book with a Read that finished in the year of TODAY. */
export function createFinishedBook(database, bookFields = {}, readFields = {}) {
    return createReadingBook(
        database,
        { status: "finished", ...bookFields },
        { outcome: "finished", finishedAt: "2026-03-01", ...readFields },
    );
}

/** Returns the records of `type` that are not deleted, in the order they were created. */
export async function listLiveRecords(database, type) {
    const records = await listRecords(database.connection, type);
    return records.filter((record) => !record.deleted);
}
