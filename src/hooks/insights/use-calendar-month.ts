import type { UseQueryResult } from "@tanstack/react-query";

import { type LibraryQueryOptions, useLibraryQuery } from "@/hooks/library/use-library-query";
import type { CalendarMonth } from "@/models/calendar";
import type { Period } from "@/models/period";
import { getCalendarMonth } from "@/storage/statistics/calendar-storage";

import { STATISTICS_SCOPES } from "./statistics-scopes";

/** Returns the query for the days and totals of `month` (`YYYY-MM`). */
export function getCalendarMonthQuery(month: Period): LibraryQueryOptions<CalendarMonth> {
    return {
        queryKey: ["calendarMonth", month],
        scopes: STATISTICS_SCOPES,
        loadData: (connection) => getCalendarMonth(connection, month),
        keepsPreviousData: true,
    };
}

/** Loads `month`. The previous month's data stays until the new one has loaded. */
export function useCalendarMonth(month: Period): UseQueryResult<CalendarMonth> {
    return useLibraryQuery(getCalendarMonthQuery(month));
}
