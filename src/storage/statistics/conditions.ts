import { and, eq, gte, lt, not, or, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import { ALL_TIME, type Period } from "@/models/period";

import { books } from "../schema/books";
import { reads, sessions } from "../schema/progress";

/** Joins a Read to its book, and drops it when either is deleted. */
export const isLiveReadOfBook = sql`${books.id} = ${reads.bookId} and not ${books.deleted} and not ${reads.deleted}`;

export const isAudioRead = sql`${reads.format} = 'audio'`;

export const isUnloggedRead = sql`not exists (
    select 1 from sessions as logged where logged.read_id = ${reads.id} and not logged.deleted)`;

/** The pages or minutes that a Session covers. Going backward counts as 0. */
export const sessionAmount = sql`max(${sessions.toPos} - ${sessions.fromPos}, 0)`;

/** Matches the full and partial dates in `column` that fall in `period`. Undefined for ALL_TIME. */
function matchPeriod(column: SQLiteColumn, period: Period): SQL | undefined {
    // "~" sorts after every character of a date, so this is a prefix match that can use an index.
    return period === ALL_TIME ? undefined : and(gte(column, period), lt(column, `${period}~`));
}

/** Matches the Reads that finished in `period`. Undated Reads match only ALL_TIME. */
export function matchFinishedReads(period: Period): SQL | undefined {
    return and(eq(reads.outcome, "finished"), matchPeriod(reads.finishedAt, period));
}

/** Matches the Sessions dated in `period` that are not deleted. */
export function matchSessions(period: Period): SQL | undefined {
    return and(not(sessions.deleted), matchPeriod(sessions.date, period));
}

/** Sums `value` over the rows that match `condition`; 0 when there are none. */
export function sumWhere(value: SQL | SQLiteColumn, condition: SQL | undefined): SQL<number> {
    return sql<number>`total(${value}) filter (where ${condition})`;
}

/** Matches the Reads that have a Session in `period` for which `condition` holds. */
export function matchLoggedReads(period: Period, condition?: SQL): SQL {
    return sql`${reads.id} in (select ${sessions.readId} from sessions where ${and(matchSessions(period), condition)})`;
}

/** Matches the audio Reads that were logged or finished in `period`. */
export function matchListenedReads(period: Period): SQL | undefined {
    return and(isAudioRead, or(matchFinishedReads(period), matchLoggedReads(period)));
}

/** Evaluates `aggregate` over one Read's Sessions in `period`. */
export function aggregateReadSessions(aggregate: SQL, period: Period): SQL<number> {
    return sql<number>`(
        select ${aggregate} from sessions where ${sessions.readId} = ${reads.id} and ${matchSessions(period)})`;
}
