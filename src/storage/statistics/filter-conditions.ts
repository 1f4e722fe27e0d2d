import { and, eq, gt, inArray, isNull, not, type SQL, sql } from "drizzle-orm";

import type { TagKind } from "@/models/book";
import { listBucketRatings } from "@/models/distributions";
import { ALL_TIME, type Period } from "@/models/period";
import type { ReadFilter } from "@/models/read-filter";
import type { CategoryCount } from "@/models/statistics";

import { books, bookTags } from "../schema/books";
import { reads } from "../schema/progress";
import type { Connection } from "../transaction";
import {
    isAudioRead,
    isUnloggedRead,
    matchFinishedReads,
    matchListenedReads,
    matchLoggedReads,
    sessionAmount,
} from "./conditions";
import { listChartGenres } from "./ranking-storage";

export const isUndatedFinishedRead = and(matchFinishedReads(ALL_TIME), isNull(reads.finishedAt));

/** True when a Read's book has one of the tags in `keys`, false when it has only others of `kind`, and null when none. */
function matchTags(kind: TagKind, keys: string[]): SQL {
    return sql`(
        select max(${inArray(bookTags.key, keys)}) from ${bookTags}
        where ${bookTags.bookId} = ${reads.bookId} and ${bookTags.kind} = ${kind})`;
}

/** Matches the Reads finished in `period` that have a genre, but none of `chartGenres`. */
export function matchOtherGenres(period: Period, chartGenres: readonly CategoryCount[]): SQL | undefined {
    const keys = chartGenres.map((genre) => genre.key);
    return and(matchFinishedReads(period), not(matchTags("genre", keys)));
}

/** Returns the condition on `reads` and `books` that selects the Reads of `filter`. */
export async function buildFilterCondition(connection: Connection, filter: ReadFilter): Promise<SQL | undefined> {
    const { period, kind, value = "" } = filter;
    const isFinished = matchFinishedReads(period);

    switch (kind) {
        case "finished":
            return isFinished;
        case "undated":
            return isUndatedFinishedRead;
        case "unknownMonth":
            return and(isFinished, eq(reads.finishedAt, period));
        case "pages":
            return and(not(isAudioRead), matchLoggedReads(period, gt(sessionAmount, 0)));
        case "minutes":
            return and(isAudioRead, matchLoggedReads(period, gt(sessionAmount, 0)));
        case "sessions":
            return matchLoggedReads(period);
        case "unloggedPages":
            return and(isFinished, not(isAudioRead), isUnloggedRead);
        case "unloggedMinutes":
            return and(isFinished, isAudioRead, isUnloggedRead);
        case "genre":
        case "trope":
        case "mood":
        case "author":
            return and(isFinished, matchTags(kind, [value]));
        case "otherGenres":
            return matchOtherGenres(period, await listChartGenres(connection, period));
        case "narrator":
            return and(matchListenedReads(period), matchTags(kind, [value]));
        case "format":
            return and(isFinished, sql`${reads.format} = ${value}`);
        case "pace":
            return and(isFinished, sql`${books.pace} = ${value}`);
        case "rating":
            return and(isFinished, inArray(reads.rating, listBucketRatings(Number(value))));
    }
}
