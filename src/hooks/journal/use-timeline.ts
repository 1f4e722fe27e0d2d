import { hashKey, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useLibraryQuery } from "@/hooks/library/use-library-query";
import type { JournalFilter } from "@/models/journal-entry";
import { getTimeline, type Timeline } from "@/storage/journal/timeline-storage";

interface TimelineState {
    query: UseQueryResult<Timeline>;
    loadMore: () => void;
}

/** Loads the newest `initialLimit` entries that match `filter`. `loadMore` doubles the limit until `filter` changes. */
export function useTimeline(filter: JournalFilter, initialLimit: number): TimelineState {
    const filterHash = hashKey([filter]);
    const [paging, setPaging] = useState({ filterHash, limit: initialLimit });
    const limit = paging.filterHash === filterHash ? paging.limit : initialLimit;
    const query = useLibraryQuery({
        queryKey: ["timeline", filter, limit],
        scopes: ["book", "quote", "note", "read"],
        loadData: (connection) => getTimeline(connection, filter, limit),
        keepsPreviousData: true,
    });
    const canLoadMore = query.data?.hasMore && !query.isPlaceholderData;

    function loadMore(): void {
        if (canLoadMore) {
            setPaging({ filterHash, limit: limit * 2 });
        }
    }

    return { query, loadMore };
}
