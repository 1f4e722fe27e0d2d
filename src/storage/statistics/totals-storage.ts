import { and, count, eq, isNotNull, not, sql } from "drizzle-orm";

import { ALL_TIME, type Period } from "@/models/period";
import type { PeriodTotals } from "@/models/statistics";

import { books } from "../schema/books";
import { reads, sessions } from "../schema/progress";
import type { Connection } from "../transaction";
import {
    isAudioRead,
    isLiveReadOfBook,
    isUnloggedRead,
    matchFinishedReads,
    matchSessions,
    sessionAmount,
    sumWhere,
} from "./conditions";

/** Returns the totals of `period`. A Session belongs to its date, and a Read to its finish date. */
export async function getPeriodTotals(connection: Connection, period: Period): Promise<PeriodTotals> {
    // Summing per Read first joins each Read and book once, and not once per Session.
    const loggedReads = connection
        .select({
            readId: sessions.readId,
            sessionCount: count().as("session_count"),
            amount: sql`total(${sessionAmount})`.as("amount"),
        })
        .from(sessions)
        .where(matchSessions(period))
        .groupBy(sessions.readId)
        .as("logged_reads");
    const sessionTotalsQuery = connection
        .select({
            sessionCount: sql<number>`total(${loggedReads.sessionCount})`,
            pageCount: sumWhere(sql`${loggedReads.amount}`, not(isAudioRead)),
            listenedMinutes: sumWhere(sql`${loggedReads.amount}`, isAudioRead),
        })
        .from(loggedReads)
        .innerJoin(reads, eq(reads.id, loggedReads.readId))
        .innerJoin(books, isLiveReadOfBook);
    const readTotalsQuery = connection
        .select({
            finishedCount: count(),
            unloggedPageCount: sumWhere(books.pageCount, and(not(isAudioRead), isUnloggedRead)),
            unloggedMinutes: sumWhere(books.runtimeMinutes, and(isAudioRead, isUnloggedRead)),
        })
        .from(reads)
        .innerJoin(books, isLiveReadOfBook)
        .where(matchFinishedReads(period));
    const [[sessionTotals], [readTotals]] = await Promise.all([sessionTotalsQuery, readTotalsQuery]);
    // An aggregate query without GROUP BY always returns one row.
    return { ...sessionTotals, ...readTotals } as PeriodTotals;
}

/** Counts the dated Reads finished in `period` by its next smaller unit: year, month or day. */
export async function countFinishedByPeriod(connection: Connection, period: Period): Promise<Record<Period, number>> {
    const keyLength = period === ALL_TIME ? "YYYY".length : `${period}-00`.length;
    const key = sql<Period>`substr(${reads.finishedAt}, 1, ${keyLength})`;
    const rows = await connection
        .select({ key, readCount: count() })
        .from(reads)
        .innerJoin(books, isLiveReadOfBook)
        .where(and(matchFinishedReads(period), isNotNull(key)))
        .groupBy(key);
    return Object.fromEntries(rows.map((row) => [row.key, row.readCount]));
}

/** Returns the years that have a Session or a finished Read, oldest first. */
export async function listActiveYears(connection: Connection): Promise<Period[]> {
    // Each step seeks the next year in an index, and each test stops at the year's first live row, so nothing is scanned.
    const rows = await connection.values<[Period]>(sql`
        with recursive years(year) as (
            select ''
            union select (select substr(min(finished_at), 1, 4) from reads where finished_at > year || '-12-31') from years
            union select (select substr(min(date), 1, 4) from sessions where date > year || '-12-31') from years
        )
        select year from years
        where exists (
            select 1 from reads join books on ${isLiveReadOfBook}
            where outcome = 'finished' and reads.finished_at between year and year || '-12-31'
        ) or exists (
            select 1 from sessions join reads on reads.id = read_id join books on ${isLiveReadOfBook}
            where not sessions.deleted and date between year and year || '-12-31'
        )
        order by year`);
    return rows.map(([year]) => year);
}
