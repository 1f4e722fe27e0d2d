import { useQueryClient } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useLibrary } from "@/context/library-context";
import { useLocalValue } from "@/hooks/library/use-local-value";
import { BOOK_STATUSES } from "@/models/book";
import { EMPTY_FILTERS, getDefaultView, getViewKey, type ShelfSource } from "@/models/shelf-query";
import { SHELF_VIEWS } from "@/storage/shelf-view-storage";

import { getShelfQueryOptions } from "./use-shelf-books";

/** Loads the remembered views and each status shelf's first page on focus, so that a shelf opens with its books. */
export function useShelfPrefetch(): void {
    const { connection } = useLibrary().database;
    const queryClient = useQueryClient();
    const storedViews = useLocalValue(SHELF_VIEWS).data;

    useFocusEffect(
        useCallback(() => {
            if (storedViews === undefined) {
                return;
            }
            for (const status of BOOK_STATUSES) {
                const source: ShelfSource = { kind: "status", status };
                const { sort } = storedViews?.[getViewKey(source)] ?? getDefaultView(source);
                const query = { source, sort, searchText: "", filters: EMPTY_FILTERS };
                void queryClient.prefetchInfiniteQuery(getShelfQueryOptions(connection, query));
            }
        }, [connection, queryClient, storedViews]),
    );
}
