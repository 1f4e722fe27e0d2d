import type { UseQueryResult } from "@tanstack/react-query";

import type { RunAction } from "@/hooks/library/use-action";
import { useLibraryMutationRunner } from "@/hooks/library/use-library-mutation";
import { useLibraryQuery } from "@/hooks/library/use-library-query";
import { listRecentSessionDates, type ProgressEntry, saveProgress } from "@/storage/session-storage";
import type { CalendarDate } from "@/utils/dates";

/** Loads the Session dates that the current streak and the week of `today` depend on. */
export function useRecentSessionDates(today: CalendarDate): UseQueryResult<CalendarDate[]> {
    return useLibraryQuery({
        queryKey: ["recentSessionDates", today],
        scopes: ["book", "session"],
        loadData: (connection) => listRecentSessionDates(connection, today),
    });
}

/** Returns the function that creates or edits a Session. */
export function useSaveProgress(): RunAction<ProgressEntry> {
    return useLibraryMutationRunner(saveProgress);
}
