import { and, desc, eq, isNotNull, ne, not, type SQL, sql } from "drizzle-orm";

import {
    compareEntries,
    ENTRY_KINDS,
    type EntryKind,
    type JournalEntry,
    type JournalFilter,
    toNoteEntry,
    toQuoteEntry,
    toReviewEntry,
} from "@/models/journal-entry";
import { noteSchema } from "@/models/note";
import { quoteSchema } from "@/models/quote";
import { getBookSearchColumn } from "@/storage/book-search-sql";
import { books } from "@/storage/schema/books";
import { pickRecordColumns } from "@/storage/schema/columns";
import { notes, quotes } from "@/storage/schema/journal";
import { readColumns, reads } from "@/storage/schema/progress";
import { matchSearchText } from "@/storage/sql-helpers";
import type { Connection } from "@/storage/transaction";

/** The newest entries that match `filter`, and whether older ones exist. */
export interface Timeline {
    filter: JournalFilter;
    entries: JournalEntry[];
    hasMore: boolean;
}

type ListEntries = (connection: Connection, filter: JournalFilter, limit: number) => Promise<JournalEntry[]>;

const entryBookColumns = {
    id: books.id,
    title: books.title,
    authors: books.authors,
    coverLocalPath: books.coverLocalPath,
};

function matchFilter(table: typeof quotes | typeof notes | typeof reads, filter: JournalFilter): SQL | undefined {
    const { searchText = "" } = filter;
    return and(
        not(table.deleted),
        not(books.deleted),
        filter.bookId ? eq(table.bookId, filter.bookId) : undefined,
        matchSearchText(sql`${table.searchText} || ' ' || ${getBookSearchColumn(searchText)}`, searchText),
    );
}

const ENTRY_QUERIES: Record<EntryKind, ListEntries> = {
    quote: async (connection, filter, limit) => {
        const rows = await connection
            .select({ quote: pickRecordColumns(quotes, quoteSchema), book: entryBookColumns })
            .from(quotes)
            .innerJoin(books, eq(books.id, quotes.bookId))
            .where(matchFilter(quotes, filter))
            // Imported quotes can share one timestamp, and rowid keeps the order of their file.
            .orderBy(desc(quotes.createdAt), desc(sql`${quotes}.rowid`))
            .limit(limit);
        return rows.map(({ quote, book }) => toQuoteEntry(quote, book));
    },
    note: async (connection, filter, limit) => {
        const rows = await connection
            .select({ note: pickRecordColumns(notes, noteSchema), book: entryBookColumns })
            .from(notes)
            .innerJoin(books, eq(books.id, notes.bookId))
            .where(matchFilter(notes, filter))
            .orderBy(desc(notes.date), desc(notes.createdAt))
            .limit(limit);
        return rows.map(({ note, book }) => toNoteEntry(note, book));
    },
    review: async (connection, filter, limit) => {
        const rows = await connection
            .select({ read: readColumns, book: entryBookColumns })
            .from(reads)
            .innerJoin(books, eq(books.id, reads.bookId))
            .where(and(isNotNull(reads.review), ne(reads.review, ""), matchFilter(reads, filter)))
            .orderBy(desc(sql`coalesce(${reads.finishedAt}, ${reads.startedAt})`), desc(reads.createdAt))
            .limit(limit);
        return rows.map(({ read, book }) => toReviewEntry(read, book));
    },
};

/** Returns the entries that match `filter`, newest first, up to `limit`. Search also covers each entry's book. */
export async function listJournalEntries(
    connection: Connection,
    filter: JournalFilter,
    limit = Number.MAX_SAFE_INTEGER,
): Promise<JournalEntry[]> {
    const kinds = filter.kind ? [filter.kind] : ENTRY_KINDS;
    const entryLists = await Promise.all(kinds.map((kind) => ENTRY_QUERIES[kind](connection, filter, limit)));
    // The kinds are merged outside SQL, because a Quote's day depends on the device's time zone.
    return entryLists.flat().sort(compareEntries).slice(0, limit);
}

/** Returns the newest `limit` entries that match `filter`. */
export async function getTimeline(connection: Connection, filter: JournalFilter, limit: number): Promise<Timeline> {
    const entries = await listJournalEntries(connection, filter, limit + 1);
    return { filter, entries: entries.slice(0, limit), hasMore: entries.length > limit };
}
