import type { UseQueryResult } from "@tanstack/react-query";

import { useLibraryQuery } from "@/hooks/library/use-library-query";
import type { DayEntry } from "@/models/calendar";
import { listDayEntries } from "@/storage/statistics/calendar-storage";
import type { CalendarDate } from "@/utils/dates";

import { STATISTICS_SCOPES } from "./statistics-scopes";

/** Loads the Reads that were logged or finished on `date`. */
export function useDayEntries(date: CalendarDate): UseQueryResult<DayEntry[]> {
    return useLibraryQuery({
        queryKey: ["dayEntries", date],
        scopes: STATISTICS_SCOPES,
        loadData: (connection) => listDayEntries(connection, date),
    });
}
