import { count, desc, eq, sql } from "drizzle-orm";

import type { BookStatus, BookSummary } from "@/models/book";
import type { BookDetail } from "@/models/book-detail";

import { listBookDetails } from "./book-detail-storage";
import { books, bookSummaryColumns } from "./schema/books";
import { matchSource } from "./shelf-sql";
import type { Connection } from "./transaction";

const MAX_CURRENT_READ_COUNT = 6;
const MAX_WANT_PREVIEW_COUNT = 10;

/** Counts the books in each status, leaving out deleted ones. */
export async function countBooksByStatus(connection: Connection): Promise<Record<BookStatus, number>> {
    const rows = await connection
        .select({ status: books.status, bookCount: count() })
        .from(books)
        .where(eq(books.deleted, false))
        .groupBy(books.status);
    const counts = Object.fromEntries(rows.map((row) => [row.status, row.bookCount]));
    return { reading: 0, want: 0, finished: 0, paused: 0, dnf: 0, ...counts };
}

/** Returns the books being read that were most recently started or logged. */
export async function listCurrentReads(connection: Connection): Promise<BookDetail[]> {
    const lastActivityDate = sql`max(
        coalesce((select max(date) from sessions where book_id = books.id and not sessions.deleted), ''),
        coalesce((select max(started_at) from reads where book_id = books.id and not reads.deleted), ''))`;
    const rows = await connection
        .select({ id: books.id })
        .from(books)
        .where(matchSource({ kind: "status", status: "reading" }))
        .orderBy(desc(lastActivityDate), desc(books.createdAt))
        .limit(MAX_CURRENT_READ_COUNT);
    const bookIds = rows.map((row) => row.id);
    return listBookDetails(connection, bookIds);
}

/** Returns the newest books in Want to Read. */
export function listWantToReadPreview(connection: Connection): Promise<BookSummary[]> {
    return connection
        .select(bookSummaryColumns)
        .from(books)
        .where(matchSource({ kind: "status", status: "want" }))
        .orderBy(desc(books.createdAt))
        .limit(MAX_WANT_PREVIEW_COUNT);
}
