import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, type QueryKey, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useLibrary } from "@/context/library-context";
import type { Connection, DataScope } from "@/storage/transaction";

interface LibraryQueryOptions<Data> {
    queryKey: QueryKey;
    /** A commit that changes any of these runs the query again. */
    scopes: readonly DataScope[];
    loadData: (connection: Connection) => Promise<Data>;
    /** Keeps the previous key's result on screen while the new one loads, as a search does. */
    keepsPreviousData?: boolean;
}

/** Reads from the database. A screen that is not focused keeps its result, and reloads when it is focused again. */
export function useLibraryQuery<Data>(options: LibraryQueryOptions<Data>): UseQueryResult<Data> {
    const { database } = useLibrary();
    return useQuery({
        queryKey: options.queryKey,
        queryFn: () => options.loadData(database.connection),
        meta: { scopes: options.scopes },
        enabled: useIsFocused(),
        placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    });
}
