import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useDeferredValue, useEffect } from "react";

import { useLibrary } from "@/context/library-context";

import { useDeferredFocus } from "./use-deferred-focus";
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

/** Once the focused screen is drawn, loads the `query` of a view that is one tap away. Null loads nothing. */
export function usePrefetchOnFocus(query: LibraryQueryOptions<unknown> | null): void {
    const prefetchQuery = usePrefetchLibraryQuery();
    const isFocused = useDeferredFocus();
    const deferredQuery = useDeferredValue(query);

    useEffect(() => {
        if (isFocused && deferredQuery) {
            prefetchQuery(deferredQuery);
        }
    }, [isFocused, deferredQuery, prefetchQuery]);
}
