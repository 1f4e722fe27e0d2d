import { and, count, eq, not } from "drizzle-orm";

import type { Period } from "@/models/period";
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
    const [sessionTotals] = await connection
        .select({
            sessionCount: count(),
            pageCount: sumWhere(sessionAmount, not(isAudioRead)),
            listenedMinutes: sumWhere(sessionAmount, isAudioRead),
        })
        .from(sessions)
        .innerJoin(reads, eq(reads.id, sessions.readId))
        .innerJoin(books, isLiveReadOfBook)
        .where(matchSessions(period));
    const [readTotals] = await connection
        .select({
            finishedCount: count(),
            unloggedPageCount: sumWhere(books.pageCount, and(not(isAudioRead), isUnloggedRead)),
            unloggedMinutes: sumWhere(books.runtimeMinutes, and(isAudioRead, isUnloggedRead)),
        })
        .from(reads)
        .innerJoin(books, isLiveReadOfBook)
        .where(matchFinishedReads(period));
    // An aggregate query without GROUP BY always returns one row.
    return { ...sessionTotals, ...readTotals } as PeriodTotals;
}
