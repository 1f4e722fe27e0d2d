import type { UseQueryResult } from "@tanstack/react-query";

import { useToday } from "@/context/today-context";
import { type LibraryQueryOptions, useLibraryQuery } from "@/hooks/library/use-library-query";
import { getHeatStripStartDate, type HeatCell, listHeatCells } from "@/models/heat-strip";
import { type StreakTotals, summarizeStreaks } from "@/models/streak";
import { getFirstWeekday } from "@/services/first-weekday";
import { listSessionDates } from "@/storage/session-storage";
import { listDayAmounts } from "@/storage/statistics/habit-storage";
import type { Connection } from "@/storage/transaction";
import type { CalendarDate } from "@/utils/dates";

import { STATISTICS_SCOPES } from "./statistics-scopes";

interface Habits {
    streakTotals: StreakTotals;
    /** The cells of the days-read strip, which ends today. */
    heatCells: HeatCell[];
}

async function loadHabits(connection: Connection, today: CalendarDate): Promise<Habits> {
    const startDate = getHeatStripStartDate(today, getFirstWeekday());
    const [sessionDates, dayAmounts] = await Promise.all([
        listSessionDates(connection),
        listDayAmounts(connection, startDate, today),
    ]);
    return {
        streakTotals: summarizeStreaks(new Set(sessionDates), today),
        heatCells: listHeatCells(dayAmounts, startDate, today),
    };
}

/** Returns the query for the streaks and the days-read strip as of `today`. */
export function getHabitsQuery(today: CalendarDate): LibraryQueryOptions<Habits> {
    return {
        queryKey: ["habits", today],
        scopes: STATISTICS_SCOPES,
        loadData: (connection) => loadHabits(connection, today),
        keepsPreviousData: true,
    };
}

/** Loads today's streaks and days-read strip. */
export function useHabits(): UseQueryResult<Habits> {
    return useLibraryQuery(getHabitsQuery(useToday()));
}
