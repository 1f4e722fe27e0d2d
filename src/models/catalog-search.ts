import { parseIsbn } from "@/utils/isbn";
import { formatCount } from "@/utils/number-format";
import { normalizeText } from "@/utils/text";

import type { CatalogBook } from "./catalog-book";

export const OFFLINE_TITLE = "Offline — add manually";

export interface CatalogResult {
    books: CatalogBook[];
    /** True when the preferred source failed. `books` then come from the bundled catalog. */
    isOffline: boolean;
}

/** Returns `books` with the closest matches for `query` first. Equally close ones keep their order. */
export function rankCatalogBooks(books: readonly CatalogBook[], query: string): CatalogBook[] {
    const key = normalizeText(query);

    function computeScore({ title, authors }: CatalogBook): number {
        const titleKey = normalizeText(title);
        const words = ` ${titleKey} ${normalizeText(authors.join(" "))} `;
        const criteria = [
            titleKey === key,
            titleKey.startsWith(key),
            words.includes(` ${key} `),
            words.includes(` ${key}`),
        ];
        return criteria.filter(Boolean).length;
    }

    return books
        .map((book) => ({ book, score: computeScore(book) }))
        .sort((first, second) => second.score - first.score)
        .map(({ book }) => book);
}

/** Returns the manual form's route parameters that keep `query`: as the ISBN when it is one, otherwise as the title. */
export function toManualEntryParams(query: string): { isbn: string } | { title: string } {
    const isbn = parseIsbn(query);
    return isbn ? { isbn } : { title: query.trim() };
}

/** Returns true when `query` has the shape of an ISBN but is not a valid one. */
export function isMistypedIsbn(query: string): boolean {
    return /^(\d{9}[\dX]|\d{13})$/i.test(query.replace(/[\s-]/g, "")) && parseIsbn(query) === null;
}

/** Formats the known facts of an edition: "Akashic Books · 2017 · 349 pages". */
export function describeEdition({ publisher, publicationYear, pageCount }: CatalogBook): string {
    return [publisher, publicationYear, pageCount && formatCount(pageCount, "page")].filter(Boolean).join(" · ");
}
