import { eq, not, sql } from "drizzle-orm";

import type { CalendarMonth, ReadingDay } from "@/models/calendar";
import type { Period } from "@/models/period";

import { books, bookSummaryColumns } from "../schema/books";
import { reads, sessions } from "../schema/progress";
import type { Connection } from "../transaction";
import { isAudioRead, isLiveReadOfBook, matchSessions, sessionAmount, sumWhere } from "./conditions";
import { getPeriodTotals } from "./totals-storage";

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
    return { month, days: await listReadingDays(connection, month), totals: await getPeriodTotals(connection, month) };
}
