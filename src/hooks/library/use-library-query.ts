import { useNavigation } from "@react-navigation/native";
import {
    type FetchQueryOptions,
    keepPreviousData,
    type QueryKey,
    useQuery,
    type UseQueryResult,
} from "@tanstack/react-query";

import { useLibrary } from "@/context/library-context";
import type { Connection, DataScope } from "@/storage/transaction";

export interface LibraryQueryOptions<Data> {
    queryKey: QueryKey;
    /** A commit that changes any of these runs the query again. */
    scopes: readonly DataScope[];
    loadData: (connection: Connection) => Promise<Data>;
    /** Keeps the previous key's result on screen while the new one loads, as a search does. */
    keepsPreviousData?: boolean;
    /** False postpones the first load too. */
    isEnabled?: boolean;
}

/**
 * Returns the `enabled` option that lets a covered screen load its data once, but not reload it. It is a function,
 * so that losing the focus renders nothing; useReloadOnNavigation handles regaining it.
 */
export function useIsQueryEnabled(): (query: { state: { data: unknown } }) => boolean {
    const navigation = useNavigation();
    return (query) => navigation.isFocused() || query.state.data === undefined;
}

/** Returns the React Query options that load a library query through `connection`. */
export function getFetchOptions<Data>(
    connection: Connection,
    { queryKey, scopes, loadData }: LibraryQueryOptions<Data>,
): FetchQueryOptions<Data> {
    return { queryKey, queryFn: () => loadData(connection), meta: { scopes } };
}

/** Reads from the database. A screen that is not focused keeps its result, and reloads when it is focused again. */
export function useLibraryQuery<Data>(options: LibraryQueryOptions<Data>): UseQueryResult<Data> {
    const { database } = useLibrary();
    const isQueryEnabled = useIsQueryEnabled();
    return useQuery({
        ...getFetchOptions(database.connection, options),
        enabled: options.isEnabled === false ? false : isQueryEnabled,
        placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    });
}
