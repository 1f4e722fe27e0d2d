import type { UseQueryResult } from "@tanstack/react-query";

import { type LibraryQueryOptions, useLibraryQuery } from "@/hooks/library/use-library-query";
import type { BookDetail } from "@/models/book-detail";
import { findBookDetail } from "@/storage/book-detail-storage";

/** Returns the query for a book with its Reads and Sessions. The data is null when the book is absent or deleted. */
export function getBookDetailQuery(bookId: string): LibraryQueryOptions<BookDetail | null> {
    return {
        queryKey: ["bookDetail", bookId],
        scopes: ["book", "read", "session"],
        loadData: (connection) => findBookDetail(connection, bookId),
    };
}

/** Loads the book with `bookId`. */
export function useBookDetail(bookId: string): UseQueryResult<BookDetail | null> {
    return useLibraryQuery(getBookDetailQuery(bookId));
}
