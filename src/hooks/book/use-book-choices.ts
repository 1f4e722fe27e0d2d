import type { UseQueryResult } from "@tanstack/react-query";

import { useLibraryQuery } from "@/hooks/library/use-library-query";
import type { BookSummary } from "@/models/book";
import { listBookChoices } from "@/storage/book-picker-storage";

/** Loads the books that a picker offers for `query`. */
export function useBookChoices(query: string): UseQueryResult<BookSummary[]> {
    return useLibraryQuery({
        queryKey: ["bookChoices", query],
        scopes: ["book"],
        loadData: (connection) => listBookChoices(connection, query),
        keepsPreviousData: true,
    });
}
