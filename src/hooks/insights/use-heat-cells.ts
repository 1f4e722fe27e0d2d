import type { UseQueryResult } from "@tanstack/react-query";

import { useToday } from "@/context/today-context";
import { useLibraryQuery } from "@/hooks/library/use-library-query";
import { getHeatStripStartDate, type HeatCell, listHeatCells } from "@/models/heat-strip";
import { getFirstWeekday } from "@/services/first-weekday";
import { listDayAmounts } from "@/storage/statistics/habit-storage";

import { STATISTICS_SCOPES } from "./statistics-scopes";

/** Loads the cells of the days-read strip, which ends today. */
export function useHeatCells(): UseQueryResult<HeatCell[]> {
    const today = useToday();
    const startDate = getHeatStripStartDate(today, getFirstWeekday());
    return useLibraryQuery({
        queryKey: ["heatCells", startDate, today],
        scopes: STATISTICS_SCOPES,
        loadData: async (connection) =>
            listHeatCells(await listDayAmounts(connection, startDate, today), startDate, today),
    });
}
