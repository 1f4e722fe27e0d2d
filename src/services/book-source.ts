import type { CatalogBook } from "@/models/catalog-book";

/** A catalog of books. Each function rejects when the source is unreachable. */
export interface BookSource {
    searchBooks: (query: string) => Promise<CatalogBook[]>;
    /** Returns null when the source has no book with `isbn13`. */
    findBookByIsbn: (isbn13: string) => Promise<CatalogBook | null>;
    /** Returns the small-press books in `genre`, or all of them when it is null. */
    discoverBooks: (genre: string | null) => Promise<CatalogBook[]>;
}
