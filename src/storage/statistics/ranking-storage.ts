import { and, count, desc, eq, sql } from "drizzle-orm";

import type { TagKind } from "@/models/book";
import type { Period } from "@/models/period";
import type { CategoryCount, NarratorTotal } from "@/models/statistics";

import { books, bookTags } from "../schema/books";
import { reads } from "../schema/progress";
import type { Connection } from "../transaction";
import {
    aggregateReadSessions,
    isLiveReadOfBook,
    isUnloggedRead,
    matchFinishedReads,
    matchListenedReads,
    sessionAmount,
} from "./conditions";

const CHART_GENRE_COUNT = 4;

const categoryColumns = { key: bookTags.key, label: sql<string>`min(${bookTags.label})`, readCount: count() };

/** Returns at most `maxCount` tags of `kind`, by the number of Reads finished in `period`. */
export function listTopTags(
    connection: Connection,
    period: Period,
    kind: TagKind,
    maxCount: number,
): Promise<CategoryCount[]> {
    // A deleted book has no tags, so `books` is not joined. CROSS JOIN makes SQLite start from the period's Reads.
    return connection
        .select(categoryColumns)
        .from(reads)
        .crossJoin(bookTags)
        .where(
            and(
                matchFinishedReads(period),
                eq(reads.deleted, false),
                eq(bookTags.bookId, reads.bookId),
                eq(bookTags.kind, kind),
            ),
        )
        .groupBy(bookTags.key)
        .orderBy(desc(count()), bookTags.key)
        .limit(maxCount);
}

/** Returns the genres that have their own segment in the genre chart of `period`. */
export function listChartGenres(connection: Connection, period: Period): Promise<CategoryCount[]> {
    return listTopTags(connection, period, "genre", CHART_GENRE_COUNT);
}

/** Returns at most `maxCount` narrators by the time listened in `period`. Each narrator of a book gets all of its time. */
export function listTopNarrators(connection: Connection, period: Period, maxCount: number): Promise<NarratorTotal[]> {
    const loggedMinutes = aggregateReadSessions(sql`total(${sessionAmount})`, period);
    return connection
        .select({
            ...categoryColumns,
            minutes: sql<number>`total(iif(${isUnloggedRead}, ${books.runtimeMinutes}, ${loggedMinutes}))`.as(
                "narrator_minutes",
            ),
            averageRating: sql<number | null>`avg(${reads.narrationRating})`,
        })
        .from(reads)
        .innerJoin(books, isLiveReadOfBook)
        .crossJoin(bookTags)
        .where(and(matchListenedReads(period), eq(bookTags.bookId, reads.bookId), eq(bookTags.kind, "narrator")))
        .groupBy(bookTags.key)
        .orderBy(({ minutes }) => [desc(minutes), desc(count()), bookTags.key])
        .limit(maxCount);
}
