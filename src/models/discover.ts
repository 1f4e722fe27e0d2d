import { groupByKey } from "@/utils/collections";
import type { CalendarDate } from "@/utils/dates";
import { hashText, normalizeText } from "@/utils/text";

import type { CatalogBook } from "./catalog-book";

/** A null value matches every book. */
export interface DiscoverFilter {
    genre: string | null;
    publisher: string | null;
}

export interface Facet {
    label: string;
    bookCount: number;
}

function countLabels(labels: readonly string[]): Facet[] {
    return [...groupByKey(labels, (label) => label)].map(([label, group]) => ({ label, bookCount: group.length }));
}

/** Returns the `books` that match `filter`. Genres are compared without case, accents or hyphens. */
export function filterCatalogBooks(books: readonly CatalogBook[], { genre, publisher }: DiscoverFilter): CatalogBook[] {
    const genreKey = genre === null ? null : normalizeText(genre);
    return books.filter(
        (book) =>
            (publisher === null || book.publisher === publisher) &&
            (genreKey === null || book.genres.map(normalizeText).includes(genreKey)),
    );
}

/** Returns the genres of `books`, the most common first. */
export function listGenres(books: readonly CatalogBook[]): string[] {
    return countLabels(books.flatMap((book) => book.genres))
        .sort((first, second) => second.bookCount - first.bookCount || first.label.localeCompare(second.label))
        .map((facet) => facet.label);
}

/** Returns the publishers of `books` in alphabetical order, each with its book count. */
export function listPublishers(books: readonly CatalogBook[]): Facet[] {
    const facets = countLabels(books.flatMap((book) => book.publisher ?? []));
    return facets.sort((first, second) => first.label.localeCompare(second.label));
}

/** Returns `books` in an order that depends only on `date`, so that every press gets its turn at the top. */
export function shuffleByDate(books: readonly CatalogBook[], date: CalendarDate): CatalogBook[] {
    return books
        .map((book) => ({ book, sortKey: hashText(`${date} ${book.isbn13} ${book.title}`) }))
        .sort((first, second) => first.sortKey - second.sortKey)
        .map(({ book }) => book);
}
