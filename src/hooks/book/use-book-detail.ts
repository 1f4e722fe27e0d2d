import type { UseQueryResult } from "@tanstack/react-query";

import { useLibraryQuery } from "@/hooks/library/use-library-query";
import type { BookDetail } from "@/models/book-detail";
import { findBookDetail } from "@/storage/book-detail-storage";

/** Loads a book with its Reads and Sessions. The data is null when the book is absent or deleted. */
export function useBookDetail(bookId: string): UseQueryResult<BookDetail | null> {
    return useLibraryQuery({
        queryKey: ["bookDetail", bookId],
        scopes: ["book", "read", "session"],
        loadData: (connection) => findBookDetail(connection, bookId),
    });
}
