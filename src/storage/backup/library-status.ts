import { desc, not, type SQL, sql } from "drizzle-orm";

import { type LibrarySummary, SUMMARY_COVER_COUNT } from "@/models/backup-summary";
import { timestampSchema } from "@/models/fields";
import type { BookChildType } from "@/models/records";
import type { LocalValue } from "@/storage/local-value-storage";
import { RECORD_TABLES } from "@/storage/record-tables";
import { books } from "@/storage/schema/books";
import type { Connection } from "@/storage/transaction";

/** When the reader last dismissed the reminder to export. */
export const BACKUP_REMINDER_DISMISSED_AT: LocalValue<number> = {
    key: "backupReminderDismissedAt",
    schema: timestampSchema,
};

function countChildren(type: BookChildType, condition: SQL = sql`true`): SQL {
    return sql`(
        select count(*) from ${RECORD_TABLES[type]} as child join books on books.id = child.book_id
        where not child.deleted and not books.deleted and ${condition})`;
}

/** Counts what an export would hold. */
export async function summarizeLibrary(connection: Connection): Promise<LibrarySummary> {
    const reviewCount = countChildren("read", sql`child.review <> ''`);
    const [row] = await connection.values(sql`
        select count(*), ${countChildren("read")}, ${countChildren("quote")} + ${countChildren("note")} + ${reviewCount}
        from books where deleted = 0`);
    const [bookCount, readCount, journalEntryCount] = row as [number, number, number];
    const newestBooks = await connection
        .select({ title: books.title, authors: books.authors, coverLocalPath: books.coverLocalPath })
        .from(books)
        .where(not(books.deleted))
        .orderBy(desc(books.createdAt))
        .limit(SUMMARY_COVER_COUNT);
    return { bookCount, readCount, journalEntryCount, newestBooks };
}

/** Returns true when a record was written or deleted after `time`, in epoch milliseconds. */
export async function hasRecordsChangedAfter(connection: Connection, time: number): Promise<boolean> {
    const checks = Object.values(RECORD_TABLES).map(
        (table) => sql`exists (select 1 from ${table} where updated_at > ${time})`,
    );
    const rows = await connection.values(sql`select 1 where ${sql.join(checks, sql` or `)}`);
    return rows.length > 0;
}
