import {
    type InfiniteData,
    keepPreviousData,
    type QueryKey,
    useInfiniteQuery,
    type UseInfiniteQueryOptions,
    type UseInfiniteQueryResult,
    type UseQueryResult,
} from "@tanstack/react-query";

import { useLibrary } from "@/context/library-context";
import { type Action, useAction } from "@/hooks/library/use-action";
import { useIsQueryEnabled, useLibraryQuery } from "@/hooks/library/use-library-query";
import { type FilterOption, orderFilterOptions } from "@/models/shelf-filters";
import type { FilterKind, ShelfBook, ShelfCriteria, ShelfQuery, ShelfSection } from "@/models/shelf-query";
import { listFilterOptions, listShelfBookIds, listShelfBooks, listShelfSections } from "@/storage/shelf-book-storage";
import type { Connection } from "@/storage/transaction";

// Pages grow with the offset, so a shelf opens on a small one and a long scroll needs few queries.
const MIN_PAGE_SIZE = 120;
const MAX_PAGE_SIZE = 480;

export interface LoadedShelf {
    sections: ShelfSection[];
    books: ShelfBook[];
    /** True when no result follows `books`. */
    isComplete: boolean;
}

/** Loads the page that starts at `offset`. Only the first page has `sections`. */
async function loadPage(connection: Connection, query: ShelfQuery, offset: number): Promise<LoadedShelf> {
    const limit = Math.min(MAX_PAGE_SIZE, Math.max(MIN_PAGE_SIZE, offset));
    const [books, sections] = await Promise.all([
        listShelfBooks(connection, query, { offset, limit }),
        offset === 0 ? listShelfSections(connection, query) : [],
    ]);
    return { books, sections, isComplete: books.length < limit };
}

function mergePages({ pages }: InfiniteData<LoadedShelf>): LoadedShelf {
    return {
        sections: pages.flatMap((page) => page.sections),
        books: pages.flatMap((page) => page.books),
        isComplete: pages.some((page) => page.isComplete),
    };
}

type ShelfQueryOptions = UseInfiniteQueryOptions<LoadedShelf, Error, LoadedShelf, QueryKey, number>;

/** Returns the React Query options that load the results of `query` a page at a time. */
export function getShelfQueryOptions(connection: Connection, query: ShelfQuery): ShelfQueryOptions {
    return {
        queryKey: ["shelfBooks", query],
        queryFn: ({ pageParam }) => loadPage(connection, query, pageParam),
        initialPageParam: 0,
        getNextPageParam: (page, _pages, offset) => (page.isComplete ? null : offset + page.books.length),
        select: mergePages,
        // Comparing every loaded book with its previous value would stall a scroll on each new page.
        structuralSharing: false,
        meta: { scopes: ["book", "read"] },
    };
}

/** Loads the results of `query`. The previous query's results stay until the first page arrives. */
export function useShelfBooks(query: ShelfQuery): UseInfiniteQueryResult<LoadedShelf> {
    const { connection } = useLibrary().database;
    const enabled = useIsQueryEnabled();
    return useInfiniteQuery({ ...getShelfQueryOptions(connection, query), enabled, placeholderData: keepPreviousData });
}

/** Loads the options of the filter `kind` for the shelf, search and other filters in `criteria`. */
export function useFilterOptions(criteria: ShelfCriteria, kind: FilterKind): UseQueryResult<FilterOption[]> {
    return useLibraryQuery({
        queryKey: ["filterOptions", criteria, kind],
        scopes: ["book"],
        loadData: async (connection) =>
            orderFilterOptions(kind, await listFilterOptions(connection, criteria, kind), criteria.filters[kind]),
    });
}

/** Returns the action that finds the id of every matching book, loaded or not. */
export function useFindShelfBookIds(): Action<ShelfCriteria, string[]> {
    const { connection } = useLibrary().database;
    return useAction((criteria: ShelfCriteria) => listShelfBookIds(connection, criteria), "Couldn't select them all.");
}
