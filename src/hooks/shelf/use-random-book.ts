import type { UseQueryResult } from "@tanstack/react-query";
import { useId, useState } from "react";

import { useLibraryQuery } from "@/hooks/library/use-library-query";
import type { BookSummary } from "@/models/book";
import { pickRandomWantToReadBook } from "@/storage/shelf-book-storage";

/** Picks a book from Want to Read on mount and on each `pickAnother`. The data is null when that shelf is empty. */
export function useRandomBook(): { query: UseQueryResult<BookSummary | null>; pickAnother: () => void } {
    const instanceId = useId();
    const [pick, setPick] = useState({ index: 0, previousBookId: null as string | null });
    const query = useLibraryQuery({
        queryKey: ["randomBook", instanceId, pick.index],
        // No scopes, because a write elsewhere must not replace the book on screen.
        scopes: [],
        loadData: (connection) => pickRandomWantToReadBook(connection, pick.previousBookId),
        keepsPreviousData: true,
    });

    return { query, pickAnother: () => setPick({ index: pick.index + 1, previousBookId: query.data?.id ?? null }) };
}
