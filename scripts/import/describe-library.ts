import type { Book } from "@/models/book";
import type { Note } from "@/models/note";
import type { Quote } from "@/models/quote";
import type { Read } from "@/models/read";
import type { RecordByType, RecordType } from "@/models/records";
import type { Session } from "@/models/session";
import { compareSessions } from "@/models/session-order";
import { listRecords } from "@/storage/record-queries";
import type { Connection } from "@/storage/transaction";
import { groupByKey } from "@/utils/collections";

const INTERNAL_FIELDS = [
    "id",
    "bookId",
    "readId",
    "shelfIds",
    "updatedAt",
    "changeId",
    "deleted",
    "isErased",
    "unknownFields",
    "importKey",
    "importKeys",
] as const;

/** A record's content. `createdAt` is an ISO time, or null when it is the import time. */
type Content<Stored> = Omit<Stored, (typeof INTERNAL_FIELDS)[number] | "createdAt"> & { createdAt: string | null };

export type BookDescription = Content<Book> & {
    shelves: string[];
    reads: (Content<Read> & { sessions: Content<Session>[] })[];
    quotes: Content<Quote>[];
    notes: Content<Omit<Note, "date">>[];
};

/** Returns the live books with their children, without ids or any time at or after `importTime`. */
export async function describeLibrary(connection: Connection, importTime: number): Promise<BookDescription[]> {
    async function listLiveRecords<Type extends RecordType>(type: Type): Promise<RecordByType[Type][]> {
        return (await listRecords(connection, type)).filter((record) => !record.deleted);
    }

    function getContent<Stored extends { createdAt: number }>(record: Stored): Content<Stored> {
        const entries = Object.entries(record).filter(([field]) => !INTERNAL_FIELDS.some((name) => name === field));
        const createdAt = record.createdAt < importTime ? new Date(record.createdAt).toISOString() : null;
        return { ...Object.fromEntries(entries), createdAt } as Content<Stored>;
    }

    const shelfNameById = new Map((await listLiveRecords("shelf")).map((shelf) => [shelf.id, shelf.name]));
    const reads = (await listLiveRecords("read")).sort((first, second) => first.readIndex - second.readIndex);
    const sessions = (await listLiveRecords("session")).sort(compareSessions);
    const readsByBookId = groupByKey(reads, (read) => read.bookId);
    const sessionsByReadId = groupByKey(sessions, (session) => session.readId);
    const quotesByBookId = groupByKey(await listLiveRecords("quote"), (quote) => quote.bookId);
    const notesByBookId = groupByKey(await listLiveRecords("note"), (note) => note.bookId);

    return (await listLiveRecords("book")).map((book) => ({
        ...getContent(book),
        shelves: book.shelfIds.flatMap((shelfId) => shelfNameById.get(shelfId) ?? []),
        reads: (readsByBookId.get(book.id) ?? []).map((read) => ({
            ...getContent(read),
            sessions: (sessionsByReadId.get(read.id) ?? []).map(getContent),
        })),
        quotes: (quotesByBookId.get(book.id) ?? []).map(getContent),
        notes: (notesByBookId.get(book.id) ?? []).map(({ date: _date, ...note }) => getContent(note)),
    }));
}
