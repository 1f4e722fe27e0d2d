import type { UseQueryResult } from "@tanstack/react-query";

import { useLibraryQuery } from "@/hooks/library/use-library-query";
import type { BookStatus, BookSummary } from "@/models/book";
import type { BookDetail } from "@/models/book-detail";
import { countBooksByStatus, listCurrentReads, listWantToReadPreview } from "@/storage/home-storage";

/** Loads the number of books in each status. */
export function useStatusCounts(): UseQueryResult<Record<BookStatus, number>> {
    return useLibraryQuery({ queryKey: ["statusCounts"], scopes: ["book"], loadData: countBooksByStatus });
}

/** Loads the books being read, most recently active first. */
export function useCurrentReads(): UseQueryResult<BookDetail[]> {
    return useLibraryQuery({
        queryKey: ["currentReads"],
        scopes: ["book", "read", "session"],
        loadData: listCurrentReads,
    });
}

/** Loads the newest books in Want to Read. */
export function useWantToReadPreview(): UseQueryResult<BookSummary[]> {
    return useLibraryQuery({ queryKey: ["wantToReadPreview"], scopes: ["book"], loadData: listWantToReadPreview });
}
