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

async function getGenreCounts(
    connection: Connection,
    period: Period,
): Promise<Pick<PeriodOverview, "topGenres" | "otherGenreCount">> {
    const topGenres = await listChartGenres(connection, period);
    return { topGenres, otherGenreCount: await countReads(connection, matchOtherGenres(period, topGenres)) };
}

/** Returns the overview of `selectedPeriod`. Null selects the initial period for `today`. */
export async function getPeriodOverview(
    connection: Connection,
    selectedPeriod: Period | null,
    today: CalendarDate,
): Promise<PeriodOverview> {
    const activeYearsQuery = listActiveYears(connection);
    const period = selectedPeriod ?? selectInitialPeriod(await activeYearsQuery, today);
    const [activeYears, genreCounts, totals, finishedCountByPeriod, undatedCount, topRatedBooks] = await Promise.all([
        activeYearsQuery,
        getGenreCounts(connection, period),
        getPeriodTotals(connection, period),
        countFinishedByPeriod(connection, period),
        countReads(connection, isUndatedFinishedRead),
        listTopRatedReads(connection, period, COVER_COUNT),
    ]);
    return { period, activeYears, ...genreCounts, totals, finishedCountByPeriod, undatedCount, topRatedBooks };
}

/** Returns the rankings and distributions of `period`. */
export async function getPeriodBreakdown(connection: Connection, period: Period): Promise<PeriodBreakdown> {
    const [groups, tropes, narrators, authors, moods] = await Promise.all([
        connection
            .select({ format: reads.format, pace: books.pace, rating: reads.rating, readCount: count() })
            .from(reads)
            .innerJoin(books, isLiveReadOfBook)
            .where(matchFinishedReads(period))
            .groupBy(reads.format, books.pace, reads.rating),
        listTopTags(connection, period, "trope", RANKING_LENGTH),
        listTopNarrators(connection, period, RANKING_LENGTH),
        listTopTags(connection, period, "author", RANKING_LENGTH),
        listTopTags(connection, period, "mood", RANKING_LENGTH),
    ]);
    return { period, ...computeDistributions(groups), tropes, narrators, authors, moods };
}
