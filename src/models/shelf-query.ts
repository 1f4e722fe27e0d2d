import { z } from "zod";

import type { BookStatus, BookSummary, TagKind } from "./book";

export const ALL_BOOKS_SHELF_ID = "all";
export const SHELF_LAYOUTS = ["list", "grid", "spines"] as const;
const SORT_KEYS = ["series", "added", "finished", "title", "author", "rating", "length"] as const;
export const FILTER_KINDS = ["trope", "heat", "format", "genre"] as const;

export type ShelfLayout = (typeof SHELF_LAYOUTS)[number];
export type SortKey = (typeof SORT_KEYS)[number];
export type FilterKind = (typeof FILTER_KINDS)[number];

/** The set of books that a shelf screen lists. The `label` of a custom shelf is its id. */
export type ShelfSource = { kind: "all" } | { kind: "status"; status: BookStatus } | { kind: TagKind; label: string };

/** The chosen values of each filter. Kinds and tropes combine with AND; the values of any other kind with OR. */
export type ShelfFilters = Record<FilterKind, string[]>;

export const EMPTY_FILTERS: ShelfFilters = { trope: [], heat: [], format: [], genre: [] };

/** What is remembered for each shelf. */
export const shelfViewSchema = z.object({
    layout: z.enum(SHELF_LAYOUTS),
    sort: z.object({ key: z.enum(SORT_KEYS), isReversed: z.boolean() }),
});

export type ShelfView = z.infer<typeof shelfViewSchema>;
export type ShelfSort = ShelfView["sort"];

/** Selects books, in no order. */
export interface ShelfCriteria {
    source: ShelfSource;
    searchText: string;
    filters: ShelfFilters;
}

export type ShelfQuery = ShelfCriteria & { sort: ShelfSort };

export type ShelfBook = BookSummary & { seriesPosition: number | null };

/** A run of consecutive results under one heading. */
export interface ShelfSection {
    /** The finish year; "" for books without a date; null when the sort does not group by year. */
    year: string | null;
    totalCount: number;
    /** How many of `totalCount` match the search and filters. */
    matchCount: number;
}

/** Returns the key under which the view of `source` is remembered. All tags of one kind share a view. */
export function getViewKey(source: ShelfSource): string {
    if (source.kind === "status") {
        return source.status;
    }
    return source.kind === "shelf" ? source.label : source.kind;
}

/** Returns the view of `source` before the reader has chosen one. */
export function getDefaultView(source: ShelfSource): ShelfView {
    const viewKey = getViewKey(source);
    if (viewKey === "finished") {
        return { layout: "spines", sort: { key: "finished", isReversed: false } };
    }
    if (viewKey === "series") {
        return { layout: "list", sort: { key: "series", isReversed: false } };
    }
    return { layout: "grid", sort: { key: "added", isReversed: false } };
}

/** Returns the sorts that `source` offers. Only a series has a series order. */
export function listSortKeys(source: ShelfSource): SortKey[] {
    return SORT_KEYS.filter((key) => key !== "series" || source.kind === "series");
}
