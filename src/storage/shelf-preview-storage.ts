import { not, sql } from "drizzle-orm";

import { BOOK_STATUSES, type BookCoverFields, type BookStatus } from "@/models/book";
import type { Shelf } from "@/models/shelf";
import { groupByKey } from "@/utils/collections";

import { books } from "./schema/books";
import { shelves } from "./schema/shelves";
import { listShelves } from "./shelf-storage";
import type { Connection } from "./transaction";

const PREVIEW_COVER_COUNT = 3;

const coverColumns = { title: books.title, authors: books.authors, coverLocalPath: books.coverLocalPath };

export type StatusCover = BookCoverFields & { status: BookStatus };

export type ShelfPreview = Shelf & { bookCount: number; covers: BookCoverFields[] };

/** Returns the covers of the three newest books of each status, newest first. */
export function listStatusCovers(connection: Connection): Promise<StatusCover[]> {
    const newestRowIds = BOOK_STATUSES.map(
        (status) => sql`select * from (
            select rowid from books where deleted = 0 and status = ${status}
            order by created_at desc limit ${PREVIEW_COVER_COUNT})`,
    );
    return connection
        .select({ ...coverColumns, status: books.status })
        .from(books)
        .where(sql`rowid in (${sql.join(newestRowIds, sql` union all `)})`)
        .orderBy(sql`${books.createdAt} desc`);
}

/** Returns the custom shelves in order, each with its count and the covers of its three newest books. */
export async function listShelfPreviews(connection: Connection): Promise<ShelfPreview[]> {
    const isOnShelf = sql`book_tags.kind = 'shelf' and book_tags.key = shelves.id`;
    const newestRowIds = sql`
        select member.rowid from book_tags join books as member on member.id = book_tags.book_id
        where ${isOnShelf} order by member.created_at desc limit ${PREVIEW_COVER_COUNT}`;
    const rows = await connection
        .select({
            ...coverColumns,
            shelfId: shelves.id,
            bookCount: sql<number>`(select count(*) from book_tags where ${isOnShelf})`,
        })
        .from(shelves)
        .crossJoin(books)
        .where(sql`${not(shelves.deleted)} and books.rowid in (${newestRowIds})`)
        .orderBy(sql`${books.createdAt} desc`);
    const rowsByShelfId = groupByKey(rows, (row) => row.shelfId);

    return (await listShelves(connection)).map((shelf) => {
        const covers = rowsByShelfId.get(shelf.id) ?? [];
        return { ...shelf, covers, bookCount: covers[0]?.bookCount ?? 0 };
    });
}
