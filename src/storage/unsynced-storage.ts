import { and, count, eq, isNotNull, isNull, type SQL, sql } from "drizzle-orm";

import { RECORD_TYPES, type RecordType } from "@/models/records";
import type { UnsyncedCounts } from "@/models/sync-status";

import { RECORD_TABLES } from "./record-tables";
import { books } from "./schema/books";
import { syncedCovers, unknownRecords } from "./schema/sync-state";
import type { Connection } from "./transaction";

const MAX_LISTED_REJECTION_COUNT = 20;

export interface RejectedChange {
    type: RecordType | "cover";
    id: string;
    /** The server's reason or error code. */
    syncError: string;
    /** Null when the change belongs to no live book. */
    book: { id: string; title: string } | null;
}

/** A literal, because SQLite uses the partial dirty indexes only for the condition that defines them. */
export const IS_DIRTY: SQL = sql`is_dirty = 1`;

/** Joins a book to the `synced_covers` row of its current cover. */
export const IS_CURRENT_COVER = and(eq(syncedCovers.bookId, books.id), eq(syncedCovers.coverHash, books.coverHash));

/** Matches a book whose cover is on this device and not on the server. Needs a left join on IS_CURRENT_COVER. */
export const NEEDS_COVER_UPLOAD = and(isNotNull(books.coverLocalPath), isNull(syncedCovers.bookId));

const DIRTY_RECORDS = sql.join(
    RECORD_TYPES.map((type) => {
        const table = RECORD_TABLES[type];
        const bookId = "bookId" in table ? table.bookId : table.id;
        return sql`select ${type} as type, id, ${bookId} as book_id, sync_error from ${table} where ${IS_DIRTY}`;
    }),
    sql` union all `,
);

const DIRTY_RECORDS_AND_REJECTED_COVERS = sql`${DIRTY_RECORDS} union all
    select 'cover', book_id, book_id, ${syncedCovers.syncError} from synced_covers join books on ${IS_CURRENT_COVER}
    where ${isNotNull(syncedCovers.syncError)}`;

/** Counts the records that the next sync pushes. */
export async function countPendingRecords(connection: Connection): Promise<number> {
    const [row] = await connection.values<[number]>(sql`
        select (select count(*) from (${DIRTY_RECORDS}) where sync_error is null)
            + (select count(*) from ${unknownRecords} where ${IS_DIRTY})`);
    return row?.[0] ?? 0;
}

/** Counts the records and covers that the server lacks. */
export async function countUnsyncedChanges(connection: Connection): Promise<UnsyncedCounts> {
    const [recordCount, [coverRow], [rejectedRow]] = await Promise.all([
        countPendingRecords(connection),
        connection
            .select({ coverCount: count() })
            .from(books)
            .leftJoin(syncedCovers, IS_CURRENT_COVER)
            .where(NEEDS_COVER_UPLOAD),
        connection.values<[number]>(sql`select count(sync_error) from (${DIRTY_RECORDS_AND_REJECTED_COVERS})`),
    ]);
    return { pendingCount: recordCount + (coverRow?.coverCount ?? 0), rejectedCount: rejectedRow?.[0] ?? 0 };
}

/** Returns up to 20 of the changes that the server refused. */
export async function listRejectedChanges(connection: Connection): Promise<RejectedChange[]> {
    const rows = await connection.values<[RejectedChange["type"], string, string, string | null, string]>(sql`
        select type, changes.id, changes.sync_error, books.id, books.title
        from (${DIRTY_RECORDS_AND_REJECTED_COVERS}) as changes
        left join books on books.id = changes.book_id and not books.deleted
        where changes.sync_error is not null limit ${MAX_LISTED_REJECTION_COUNT}`);
    return rows.map(([type, id, syncError, bookId, title]) => ({
        type,
        id,
        syncError,
        book: bookId === null ? null : { id: bookId, title },
    }));
}

async function hasAnyRow(connection: Connection, selects: SQL[]): Promise<boolean> {
    const rows = await connection.values(sql`${sql.join(selects, sql` union all `)} limit 1`);
    return rows.length > 0;
}

/** Returns true when the library holds any record, deleted ones included. */
export function hasAnyRecord(connection: Connection): Promise<boolean> {
    const selects = [...Object.values(RECORD_TABLES), unknownRecords].map((table) => sql`select 1 from ${table}`);
    return hasAnyRow(connection, selects);
}

/** Returns true when the server has held a version of any record in the library. */
export function hasSyncedRecord(connection: Connection): Promise<boolean> {
    const selects = Object.values(RECORD_TABLES).map((table) => sql`select 1 from ${table} where has_synced`);
    return hasAnyRow(connection, selects);
}
