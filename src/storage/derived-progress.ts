import { sql } from "drizzle-orm";

import { books } from "./schema/books";
import { reads } from "./schema/progress";
import { isInList } from "./sql-helpers";
import type { Connection, Transaction } from "./transaction";

async function recomputeSessionStarts(connection: Connection, bookIds: string[]): Promise<void> {
    await connection.run(sql`
        update sessions set from_pos = derived.from_pos
        from (
            select sessions.id, lag(to_pos, 1, start_pos) over (
                partition by read_id order by date, sessions.created_at, sessions.id
            ) as from_pos
            from reads join sessions on read_id = reads.id and not sessions.deleted
            where ${isInList(reads.bookId, bookIds)}
        ) as derived
        where sessions.id = derived.id and sessions.from_pos != derived.from_pos`);
}

// An open Read with no rating is skipped, so that starting a re-read does not blank the book's rating.
async function recomputeBookResults(connection: Connection, bookIds: string[]): Promise<void> {
    const fromBookReads = sql`from reads where book_id = books.id and not reads.deleted`;
    const latestOnly = sql`order by read_index desc, reads.created_at desc, reads.id desc limit 1`;
    await connection.run(sql`
        update books set
            rating = (
                select reads.rating ${fromBookReads}
                and (outcome != 'in_progress' or reads.rating is not null) ${latestOnly}
            ),
            narration_rating = (
                select reads.narration_rating ${fromBookReads} and reads.format = 'audio'
                and (outcome != 'in_progress' or reads.narration_rating is not null) ${latestOnly}
            ),
            finished_at = (select max(reads.finished_at) ${fromBookReads} and outcome = 'finished')
        where ${isInList(books.id, bookIds)}`);
}

/**
 * Recomputes each Session's `fromPos`, and each book's ratings and finish date, for `changedBookIds`.
 * It leaves `updatedAt` and the dirty flag as they are.
 */
export async function recomputeDerivedProgress(
    connection: Connection,
    { changedScopes, changedBookIds }: Pick<Transaction, "changedScopes" | "changedBookIds">,
): Promise<void> {
    const bookIds = [...changedBookIds];
    if (changedScopes.has("read")) {
        changedScopes.add("book").add("session");
    }
    if (changedScopes.has("session")) {
        await recomputeSessionStarts(connection, bookIds);
    }
    if (changedScopes.has("book")) {
        await recomputeBookResults(connection, bookIds);
    }
}
