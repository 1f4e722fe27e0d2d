import {
    keepPreviousData,
    useQuery,
    useQueryClient,
    type UseQueryOptions,
    type UseQueryResult,
} from "@tanstack/react-query";

import { createServerBookSource } from "@/api/server-book-source";
import { useServices } from "@/context/services-context";
import { useToday } from "@/context/today-context";
import { useSettings } from "@/hooks/settings/use-settings";
import type { CatalogBook } from "@/models/catalog-book";
import { type CatalogResult, rankCatalogBooks } from "@/models/catalog-search";
import { shuffleByDate } from "@/models/discover";
import { type LoadBooks, queryCatalog } from "@/services/catalog-query";

import { useDebouncedValue } from "./use-debounced-value";

/** The first element of every catalog query's key. */
export const CATALOG_QUERY_KEY = "catalog";

const SERVER_SEARCH_DELAY_MS = 250;

export interface CatalogSearch {
    /** The previous query's result while `isLoading`; undefined when there is none. */
    result: CatalogResult | undefined;
    isLoading: boolean;
    retrySearch: () => void;
}

function useCatalogQueryKey(operation: string, argument: string | null): unknown[] {
    return [CATALOG_QUERY_KEY, useSettings().storageMode, operation, argument];
}

function useCatalogQuery(
    queryKey: unknown[],
    loadBooks: LoadBooks,
    options?: Pick<UseQueryOptions<CatalogResult>, "enabled" | "placeholderData">,
): UseQueryResult<CatalogResult> {
    const { bookSource, serverTransport, tokenStore } = useServices();
    const transport = useSettings().storageMode === "account" ? serverTransport : null;
    return useQuery({
        queryKey,
        queryFn: () =>
            queryCatalog(
                transport ? [createServerBookSource(transport, tokenStore), bookSource] : [bookSource],
                loadBooks,
            ),
        // The next screen that needs an offline result tries the source again.
        staleTime: (query) => (query.state.data?.isOffline ? 0 : Infinity),
        refetchOnWindowFocus: false,
        gcTime: 0,
        ...options,
    });
}

/** Searches the catalog for the non-blank `query`. Each query has its own key, so a slow response is never shown late. */
export function useCatalogSearch(query: string): CatalogSearch {
    const debouncedQuery = useDebouncedValue(query, SERVER_SEARCH_DELAY_MS, "");
    const sentQuery = useSettings().storageMode === "account" ? debouncedQuery : query;
    const { data, isFetching, refetch } = useCatalogQuery(
        useCatalogQueryKey("search", sentQuery),
        async (source) => rankCatalogBooks(await source.searchBooks(sentQuery), sentQuery),
        { enabled: sentQuery !== "", placeholderData: keepPreviousData },
    );
    return { result: data, isLoading: isFetching || sentQuery !== query, retrySearch: () => void refetch() };
}

/** Looks up `isbn13`, giving one book or none. Null disables the query. */
export function useIsbnLookup(isbn13: string | null): UseQueryResult<CatalogResult> {
    const loadBooks: LoadBooks = async (source) => {
        const book = isbn13 && (await source.findBookByIsbn(isbn13));
        return book ? [book] : [];
    };
    return useCatalogQuery(useCatalogQueryKey("isbn", isbn13), loadBooks, { enabled: isbn13 !== null });
}

/** Returns the function that caches `book` as the result of the next lookup of its ISBN. */
export function useCacheIsbnLookup(book: CatalogBook): () => void {
    const queryClient = useQueryClient();
    const queryKey = useCatalogQueryKey("isbn", book.isbn13);
    return () => queryClient.setQueryData<CatalogResult>(queryKey, { books: [book], isOffline: false });
}

/** Loads the small-press books in `genre`, or all of them when it is null, in today's order. */
export function useDiscoverBooks(genre: string | null): UseQueryResult<CatalogResult> {
    const today = useToday();
    return useCatalogQuery(useCatalogQueryKey("discover", genre), async (source) =>
        shuffleByDate(await source.discoverBooks(genre), today),
    );
}
