import type { CatalogBook } from "@/models/catalog-book";
import { parseIsbn } from "@/utils/isbn";
import { normalizeText } from "@/utils/text";

import catalogEntries from "../../server/src/deckle/catalog/small-press-books.json";
import type { BookSource } from "./book-source";

/** Returns the source for the small-press catalog inside the app. It makes no request. */
export function createBundledBookSource(): BookSource {
    const books: CatalogBook[] = catalogEntries.map((entry) => ({ ...entry, publisherType: "indie" }));

    return {
        searchBooks: async (query) => {
            const words = normalizeText(parseIsbn(query) ?? query).split(" ");
            return books.filter((book) => {
                const searchText = normalizeText([book.title, ...book.authors, book.isbn13].join(" "));
                return words.every((word) => searchText.includes(word));
            });
        },
        findBookByIsbn: async (isbn13) => books.find((book) => book.isbn13 === isbn13) ?? null,
        discoverBooks: async (genre) =>
            books.filter((book) => genre === null || book.genres.map(normalizeText).includes(normalizeText(genre))),
    };
}
