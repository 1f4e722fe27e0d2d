import { count } from "drizzle-orm";

import { computeDistributions } from "@/models/distributions";
import { type Period, selectInitialPeriod } from "@/models/period";
import type { PeriodBreakdown, PeriodOverview } from "@/models/statistics";
import type { CalendarDate } from "@/utils/dates";

import { books } from "../schema/books";
import { reads } from "../schema/progress";
import type { Connection } from "../transaction";
import { isLiveReadOfBook, matchFinishedReads } from "./conditions";
import { isUndatedFinishedRead, matchOtherGenres } from "./filter-conditions";
import { listChartGenres, listTopNarrators, listTopTags } from "./ranking-storage";
import { countReads, listTopRatedReads } from "./read-list-storage";
import { countFinishedByPeriod, getPeriodTotals, listActiveYears } from "./totals-storage";

const COVER_COUNT = 3;
const RANKING_LENGTH = 15;

/** Returns the overview of `selectedPeriod`. Null selects the initial period for `today`. */
export async function getPeriodOverview(
    connection: Connection,
    selectedPeriod: Period | null,
    today: CalendarDate,
): Promise<PeriodOverview> {
    const activeYears = await listActiveYears(connection);
    const period = selectedPeriod ?? selectInitialPeriod(activeYears, today);
    const topGenres = await listChartGenres(connection, period);
    return {
        period,
        activeYears,
        totals: await getPeriodTotals(connection, period),
        finishedCountByPeriod: await countFinishedByPeriod(connection, period),
        undatedCount: await countReads(connection, isUndatedFinishedRead),
        topGenres,
        otherGenreCount: await countReads(connection, matchOtherGenres(period, topGenres)),
        topRatedBooks: await listTopRatedReads(connection, period, COVER_COUNT),
    };
}

/** Returns the rankings and distributions of `period`. */
export async function getPeriodBreakdown(connection: Connection, period: Period): Promise<PeriodBreakdown> {
    const groups = await connection
        .select({ format: reads.format, pace: books.pace, rating: reads.rating, readCount: count() })
        .from(reads)
        .innerJoin(books, isLiveReadOfBook)
        .where(matchFinishedReads(period))
        .groupBy(reads.format, books.pace, reads.rating);
    return {
        period,
        ...computeDistributions(groups),
        tropes: await listTopTags(connection, period, "trope", RANKING_LENGTH),
        narrators: await listTopNarrators(connection, period, RANKING_LENGTH),
        authors: await listTopTags(connection, period, "author", RANKING_LENGTH),
        moods: await listTopTags(connection, period, "mood", RANKING_LENGTH),
    };
}
