import { toBookSearchText } from "@/models/book-search";
import type { CatalogBook } from "@/models/catalog-book";
import { filterCatalogBooks } from "@/models/discover";
import { normalizeText, parseSearchWords } from "@/utils/text";

import catalogEntries from "../../server/src/deckle/catalog/small-press-books.json";
import type { BookSource } from "./book-source";

const ISBN_PREFIX_PATTERN = /^97[89]\d+$/;

function filterByQuery(books: CatalogBook[], query: string): CatalogBook[] {
    const words = parseSearchWords(toBookSearchText(query));
    const compactQuery = words.join("");
    if (compactQuery === "") {
        return [];
    }
    if (ISBN_PREFIX_PATTERN.test(compactQuery)) {
        return books.filter((book) => book.isbn13.startsWith(compactQuery));
    }
    return books.filter((book) => {
        const searchText = normalizeText([book.title, ...book.authors].join(" "));
        return words.every((word) => searchText.includes(word));
    });
}

/** Returns the source for the small-press catalog inside the app. It makes no request. */
export function createBundledBookSource(): BookSource {
    const books: CatalogBook[] = catalogEntries.map((entry) => ({ ...entry, publisherType: "indie" }));

    return {
        searchBooks: async (query) => filterByQuery(books, query),
        findBookByIsbn: async (isbn13) => books.find((book) => book.isbn13 === isbn13) ?? null,
        discoverBooks: async (genre) => filterCatalogBooks(books, { genre, publisher: null }),
    };
}
