import type { CatalogBook } from "@/models/catalog-book";
import { filterCatalogBooks } from "@/models/discover";
import type { BookSource } from "@/services/book-source";

export const FAKE_BOOK: CatalogBook = {
    isbn13: "9781234567897",
    title: "Example",
    authors: ["A. Writer"],
    publisher: "Example Press",
    publicationYear: 2024,
    pageCount: 320,
    genres: ["Fantasy"],
    publisherType: "indie",
};

/** Returns a source of the fixed `books`. Every search returns all of them. */
export function createFakeBookSource(books: CatalogBook[] = [FAKE_BOOK]): BookSource {
    return {
        searchBooks: async () => books,
        findBookByIsbn: async (isbn13) => books.find((book) => book.isbn13 === isbn13) ?? null,
        discoverBooks: async (genre) => filterCatalogBooks(books, { genre, publisher: null }),
    };
}
