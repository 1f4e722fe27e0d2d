import { useQueryClient } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useLibrary } from "@/context/library-context";

import { getFetchOptions, type LibraryQueryOptions } from "./use-library-query";

/** Returns a function that loads `query` into the cache, unless a current result is already there. */
export function usePrefetchLibraryQuery(): (query: LibraryQueryOptions<unknown>) => void {
    const { connection } = useLibrary().database;
    const queryClient = useQueryClient();
    return useCallback(
        (query) => void queryClient.prefetchQuery(getFetchOptions(connection, query)),
        [connection, queryClient],
    );
}

/** While the screen is focused, loads the `queries` of views that are one tap away, so they open with no skeleton. */
export function usePrefetchOnFocus(queries: readonly LibraryQueryOptions<unknown>[]): void {
    const prefetchQuery = usePrefetchLibraryQuery();
    useFocusEffect(useCallback(() => queries.forEach(prefetchQuery), [queries, prefetchQuery]));
}
