import type { UseQueryResult } from "@tanstack/react-query";

import type { Action } from "@/hooks/library/use-action";
import { useLibraryMutation } from "@/hooks/library/use-library-mutation";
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

/** Returns the action that creates or edits a Session. */
export function useSaveProgress(): Action<ProgressEntry> {
    return useLibraryMutation(saveProgress);
}
