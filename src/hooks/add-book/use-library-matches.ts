import { useLibraryQuery } from "@/hooks/library/use-library-query";
import type { CatalogBook } from "@/models/catalog-book";
import type { LibraryMatch } from "@/models/library-match";
import { listLibraryMatchesByIsbn } from "@/storage/library-match-storage";

/** Returns the function that gives the library's copy of one of `books`, or undefined when it has none. */
export function useLibraryMatches(books: readonly CatalogBook[]): (book: CatalogBook) => LibraryMatch | undefined {
    const { data: matchByIsbn } = useLibraryQuery({
        queryKey: ["libraryMatches", books.map((book) => book.isbn13)],
        scopes: ["book"],
        loadData: (connection) => listLibraryMatchesByIsbn(connection, books),
        keepsPreviousData: true,
    });
    return (book) => matchByIsbn?.get(book.isbn13);
}
