import type { UseQueryResult } from "@tanstack/react-query";

import { useToday } from "@/context/today-context";
import { useDeferredFocus } from "@/hooks/library/use-deferred-focus";
import { type LibraryQueryOptions, useLibraryQuery } from "@/hooks/library/use-library-query";
import type { Period } from "@/models/period";
import type { FilteredReadList, ReadFilter } from "@/models/read-filter";
import type { PeriodBreakdown, PeriodOverview } from "@/models/statistics";
import { getPeriodBreakdown, getPeriodOverview } from "@/storage/statistics/period-storage";
import { listFilteredReads } from "@/storage/statistics/read-list-storage";
import type { CalendarDate } from "@/utils/dates";

import { STATISTICS_SCOPES } from "./statistics-scopes";

/** Returns the query for the overview of `selectedPeriod`; null selects the initial period for `today`. */
export function getPeriodOverviewQuery(
    selectedPeriod: Period | null,
    today: CalendarDate,
): LibraryQueryOptions<PeriodOverview> {
    return {
        queryKey: ["periodOverview", selectedPeriod, today],
        scopes: STATISTICS_SCOPES,
        loadData: (connection) => getPeriodOverview(connection, selectedPeriod, today),
        keepsPreviousData: true,
    };
}

/** Loads the overview of `selectedPeriod`; null selects the initial period. */
export function usePeriodOverview(selectedPeriod: Period | null): UseQueryResult<PeriodOverview> {
    return useLibraryQuery(getPeriodOverviewQuery(selectedPeriod, useToday()));
}

/** Loads the rankings and distributions of `period` once the screen is focused, so a prefetched tab stays small. */
export function usePeriodBreakdown(period: Period): UseQueryResult<PeriodBreakdown> {
    return useLibraryQuery({
        queryKey: ["periodBreakdown", period],
        scopes: STATISTICS_SCOPES,
        loadData: (connection) => getPeriodBreakdown(connection, period),
        isEnabled: useDeferredFocus(),
    });
}

/** Loads the first `maxCount` Reads that match `filter`. */
export function useFilteredReads(filter: ReadFilter, maxCount: number): UseQueryResult<FilteredReadList> {
    return useLibraryQuery({
        queryKey: ["filteredReads", filter, maxCount],
        scopes: STATISTICS_SCOPES,
        loadData: (connection) => listFilteredReads(connection, filter, maxCount),
        keepsPreviousData: true,
    });
}
