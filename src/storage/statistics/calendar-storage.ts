import { eq, not, or, sql } from "drizzle-orm";

import type { CalendarMonth, DayEntry, ReadingDay } from "@/models/calendar";
import type { Period } from "@/models/period";
import { type CalendarDate, getDatePrecision } from "@/utils/dates";

import { books, bookSummaryColumns } from "../schema/books";
import { reads, sessionColumns, sessions } from "../schema/progress";
import { isInList } from "../sql-helpers";
import type { Connection } from "../transaction";
import {
    isAudioRead,
    isLiveReadOfBook,
    matchFinishedReads,
    matchSessions,
    sessionAmount,
    sumWhere,
} from "./conditions";
import { readSummaryColumns } from "./read-list-storage";
import { countFinishedByPeriod, getPeriodTotals } from "./totals-storage";

// An audio Session with no `minutes` value counts its listened time.
const totalMinutes = sql`total(coalesce(${sessions.minutes}, iif(${isAudioRead}, ${sessionAmount}, 0)))`;
const totalPages = sumWhere(sessionAmount, not(isAudioRead));

function listReadingDays(connection: Connection, month: Period): Promise<ReadingDay[]> {
    const rankedBooks = connection
        .select({
            date: sessions.date,
            bookId: reads.bookId,
            bookCount: sql<number>`count(*) over (partition by ${sessions.date})`.as("book_count"),
            rank: sql<number>`row_number() over (
                partition by ${sessions.date}
                order by ${totalMinutes} desc, ${totalPages} desc, max(${sessions.createdAt}) desc)`.as("book_rank"),
        })
        .from(sessions)
        .innerJoin(reads, eq(reads.id, sessions.readId))
        .innerJoin(books, isLiveReadOfBook)
        .where(matchSessions(month))
        .groupBy(sessions.date, reads.bookId)
        .as("ranked_books");
    return connection
        .select({ date: rankedBooks.date, book: bookSummaryColumns, bookCount: rankedBooks.bookCount })
        .from(rankedBooks)
        .innerJoin(books, eq(books.id, rankedBooks.bookId))
        .where(eq(rankedBooks.rank, 1))
        .orderBy(rankedBooks.date);
}

/** Returns the totals of `month`, and each day's book: the one with the most minutes, or else the most pages. */
export async function getCalendarMonth(connection: Connection, month: Period): Promise<CalendarMonth> {
    const [days, finishedCountByDate, totals] = await Promise.all([
        listReadingDays(connection, month),
        countFinishedByPeriod(connection, month),
        getPeriodTotals(connection, month),
    ]);
    const finishDates = Object.keys(finishedCountByDate).filter((date) => getDatePrecision(date) === "day");
    return { month, days, finishDates, totals };
}

/** Returns the Reads that were logged or finished on `date`, by title, each with that day's Sessions. */
export async function listDayEntries(connection: Connection, date: CalendarDate): Promise<DayEntry[]> {
    const daySessions = await connection
        .select(sessionColumns)
        .from(sessions)
        .where(matchSessions(date))
        .orderBy(sessions.createdAt, sessions.id);
    const readIds = daySessions.map((session) => session.readId);
    const rows = await connection
        .select({ book: readSummaryColumns, outcome: reads.outcome })
        .from(reads)
        .innerJoin(books, isLiveReadOfBook)
        .where(or(isInList(reads.id, readIds), matchFinishedReads(date)))
        .orderBy(books.sortTitle, reads.readIndex);
    return rows.map(({ book, outcome }) => ({
        book,
        sessions: daySessions.filter((session) => session.readId === book.readId),
        isFinished: outcome === "finished" && book.finishedAt === date,
    }));
}
