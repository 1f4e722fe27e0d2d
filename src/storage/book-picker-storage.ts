import { and, desc, eq } from "drizzle-orm";

import type { BookSummary } from "@/models/book";

import { matchBookSearch } from "./book-search-sql";
import { books, bookSummaryColumns } from "./schema/books";
import type { Connection } from "./transaction";

const MAX_CHOICE_COUNT = 50;

/** Returns the first 50 books that match `query`: those being read, then the most recently changed. */
export function listBookChoices(connection: Connection, query: string): Promise<BookSummary[]> {
    return connection
        .select(bookSummaryColumns)
        .from(books)
        .where(and(eq(books.deleted, false), matchBookSearch(query)))
        .orderBy(desc(eq(books.status, "reading")), desc(books.updatedAt), books.sortTitle)
        .limit(MAX_CHOICE_COUNT);
}
