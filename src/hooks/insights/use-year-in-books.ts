import type { UseQueryResult } from "@tanstack/react-query";

import { useLibraryQuery } from "@/hooks/library/use-library-query";
import type { Period } from "@/models/period";
import type { CategoryCount, PeriodTotals, ReadSummary } from "@/models/statistics";
import { listTopTags } from "@/storage/statistics/ranking-storage";
import { listTopRatedReads } from "@/storage/statistics/read-list-storage";
import { getPeriodTotals } from "@/storage/statistics/totals-storage";

import { STATISTICS_SCOPES } from "./statistics-scopes";

const TOP_GENRE_COUNT = 3;

export interface YearInBooks {
    totals: PeriodTotals;
    topGenres: CategoryCount[];
    /** One per finished Read, highest rated first. `totals.finishedCount` is their number before the limit. */
    books: ReadSummary[];
}

/** Loads what the Year in Books card shows for `period`, with at most `maxBookCount` books. */
export function useYearInBooks(period: Period, maxBookCount: number): UseQueryResult<YearInBooks> {
    return useLibraryQuery({
        queryKey: ["yearInBooks", period, maxBookCount],
        scopes: STATISTICS_SCOPES,
        loadData: async (connection) => ({
            totals: await getPeriodTotals(connection, period),
            topGenres: await listTopTags(connection, period, "genre", TOP_GENRE_COUNT),
            books: await listTopRatedReads(connection, period, maxBookCount),
        }),
    });
}
