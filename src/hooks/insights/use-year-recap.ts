import type { UseQueryResult } from "@tanstack/react-query";

import { useLibraryQuery } from "@/hooks/library/use-library-query";
import type { Period } from "@/models/period";
import type { PeriodTotals, ReadSummary } from "@/models/statistics";
import { listTopRatedReads } from "@/storage/statistics/read-list-storage";
import { getPeriodTotals } from "@/storage/statistics/totals-storage";

import { STATISTICS_SCOPES } from "./statistics-scopes";

interface YearRecap {
    totals: PeriodTotals;
    books: ReadSummary[];
}

/** Loads the totals of `year` and at most `maxBookCount` of its finished Reads, highest rated first. */
export function useYearRecap(year: Period, maxBookCount: number): UseQueryResult<YearRecap> {
    return useLibraryQuery({
        queryKey: ["yearRecap", year, maxBookCount],
        scopes: STATISTICS_SCOPES,
        loadData: async (connection) => ({
            totals: await getPeriodTotals(connection, year),
            books: await listTopRatedReads(connection, year, maxBookCount),
        }),
    });
}
