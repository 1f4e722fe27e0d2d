import { and, not, sql } from "drizzle-orm";

import type { BookDetail } from "@/models/book-detail";
import type { Read } from "@/models/read";
import { compareSessions } from "@/models/session-order";
import { groupByKey } from "@/utils/collections";

import { cachePreparedQuery } from "./prepared-query";
import { listBookChildren } from "./record-queries";
import { bookColumns, books } from "./schema/books";
import { readColumns, reads } from "./schema/progress";
import { isInList } from "./sql-helpers";
import type { Connection } from "./transaction";

const getBookRowsQuery = cachePreparedQuery((connection) =>
    connection
        .select({ book: bookColumns, rating: books.rating, narrationRating: books.narrationRating })
        .from(books)
        .where(and(isInList(books.id, sql.placeholder("bookIds")), not(books.deleted)))
        .prepare(),
);

const getReadsQuery = cachePreparedQuery((connection) =>
    connection
        .select(readColumns)
        .from(reads)
        .where(and(isInList(reads.bookId, sql.placeholder("bookIds")), not(reads.deleted)))
        .orderBy(reads.readIndex, reads.createdAt, reads.id)
        .prepare(),
);

/** Returns the Reads of each of `bookIds`, oldest first. A book with none has no entry. */
export async function listReadsByBookId(
    connection: Connection,
    bookIds: readonly string[],
): Promise<Map<string, Read[]>> {
    const bookReads = await getReadsQuery(connection).all({ bookIds: JSON.stringify(bookIds) });
    return groupByKey(bookReads, (read) => read.bookId);
}

/** Returns the details of the books with `bookIds`, in that order, leaving out deleted ones. */
export async function listBookDetails(connection: Connection, bookIds: readonly string[]): Promise<BookDetail[]> {
    const [bookRows, readsByBookId, sessions] = await Promise.all([
        getBookRowsQuery(connection).all({ bookIds: JSON.stringify(bookIds) }),
        listReadsByBookId(connection, bookIds),
        listBookChildren(connection, "session", bookIds),
    ]);
    const bookRowById = new Map(bookRows.map((row) => [row.book.id, row]));
    const sessionsByBookId = groupByKey(sessions.sort(compareSessions), (session) => session.bookId);

    return bookIds.flatMap((id) => {
        const row = bookRowById.get(id);
        return row ? { ...row, reads: readsByBookId.get(id) ?? [], sessions: sessionsByBookId.get(id) ?? [] } : [];
    });
}

/** Returns the detail of the book with `bookId`, or null when it is absent or deleted. */
export async function findBookDetail(connection: Connection, bookId: string): Promise<BookDetail | null> {
    const [detail] = await listBookDetails(connection, [bookId]);
    return detail ?? null;
}
