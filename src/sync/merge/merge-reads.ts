import { sql } from "drizzle-orm";

import { mergeOpenReads } from "@/storage/open-read-merge";
import { updateRecords } from "@/storage/record-writes";
import type { Transaction } from "@/storage/transaction";

// An offline device can log progress in a Read that another device has since merged into an older one.
async function moveOrphanedSessions(transaction: Transaction): Promise<void> {
    const rows = await transaction.connection.values<[string, string]>(sql`
        select sessions.id, kept.id
        from reads as merged
        cross join sessions on sessions.read_id = merged.id and not sessions.deleted
        join reads as kept on kept.book_id = merged.book_id and not kept.deleted and kept.outcome = 'in_progress'
            and kept.created_at <= merged.created_at and (kept.format = 'audio') = (merged.format = 'audio')
        where merged.deleted and merged.outcome = 'in_progress'`);
    const changesList = rows.map(([id, readId]) => ({ id, readId }));
    await updateRecords(transaction, "session", changesList);
}

/** Merges the open Reads of every book that was started on more than one device. */
export async function mergeReads(transaction: Transaction): Promise<void> {
    const rows = await transaction.connection.values<[string]>(sql`
        select book_id from reads where outcome = 'in_progress' and not deleted group by book_id having count(*) > 1`);
    await mergeOpenReads(transaction, rows.flat());
    await moveOrphanedSessions(transaction);
}
