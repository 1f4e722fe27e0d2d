import { count, desc, eq, type SQL, sql } from "drizzle-orm";

import type { Period } from "@/models/period";
import type { FilteredReadList, ReadFilter } from "@/models/read-filter";
import type { ReadSummary } from "@/models/statistics";

import { books, bookSummaryColumns } from "../schema/books";
import { reads } from "../schema/progress";
import type { Connection } from "../transaction";
import {
    aggregateReadSessions,
    isLiveReadOfBook,
    isUnloggedRead,
    matchFinishedReads,
    sessionAmount,
} from "./conditions";
import { buildFilterCondition } from "./filter-conditions";

/** Selects a ReadSummary. */
export const readSummaryColumns = {
    ...bookSummaryColumns,
    readId: reads.id,
    format: reads.format,
    rating: reads.rating,
    finishedAt: reads.finishedAt,
};

/** Returns at most `maxCount` of the Reads finished in `period`, highest rated first, then latest first. */
export function listTopRatedReads(connection: Connection, period: Period, maxCount: number): Promise<ReadSummary[]> {
    return connection
        .select(readSummaryColumns)
        .from(reads)
        .innerJoin(books, isLiveReadOfBook)
        .where(matchFinishedReads(period))
        .orderBy(desc(reads.rating), desc(reads.finishedAt), reads.id)
        .limit(maxCount);
}

/** Counts the Reads that match `condition`, leaving out deleted ones and those of deleted books. */
export async function countReads(connection: Connection, condition: SQL | undefined): Promise<number> {
    const [row] = await connection
        .select({ readCount: count() })
        .from(reads)
        .innerJoin(books, isLiveReadOfBook)
        .where(condition);
    return row?.readCount ?? 0;
}

/** Returns at most `maxCount` of the Reads that match `filter`: open ones, then the latest finished. */
export async function listFilteredReads(
    connection: Connection,
    filter: ReadFilter,
    maxCount: number,
): Promise<FilteredReadList> {
    const condition = await buildFilterCondition(connection, filter);
    const rows = await connection
        .select({
            ...readSummaryColumns,
            narrationRating: reads.narrationRating,
            sessionCount: aggregateReadSessions(count(), filter.period),
            loggedAmount: aggregateReadSessions(sql`total(${sessionAmount})`, filter.period),
            isUnlogged: sql`${isUnloggedRead}`.mapWith(Boolean),
        })
        .from(reads)
        .innerJoin(books, isLiveReadOfBook)
        .where(condition)
        .orderBy(desc(eq(reads.outcome, "in_progress")), desc(reads.finishedAt), books.sortTitle, reads.id)
        .limit(maxCount);
    return { reads: rows, readCount: rows.length < maxCount ? rows.length : await countReads(connection, condition) };
}
