import type { UseQueryResult } from "@tanstack/react-query";

import { useLibraryQuery } from "@/hooks/library/use-library-query";
import type { CalendarMonth } from "@/models/calendar";
import type { Period } from "@/models/period";
import { getCalendarMonth } from "@/storage/statistics/calendar-storage";

import { STATISTICS_SCOPES } from "./statistics-scopes";

/**
 * Loads the days and totals of `month` (`YYYY-MM`) while `isEnabled` is true. The previous month's data stays until
 * the new one has loaded.
 */
export function useCalendarMonth(month: Period, isEnabled: boolean): UseQueryResult<CalendarMonth> {
    return useLibraryQuery({
        queryKey: ["calendarMonth", month],
        scopes: STATISTICS_SCOPES,
        loadData: (connection) => getCalendarMonth(connection, month),
        keepsPreviousData: true,
        isEnabled,
    });
}
