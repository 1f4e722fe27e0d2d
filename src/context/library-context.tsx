import { type Query, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, type ReactNode, useEffect, useState } from "react";

import type { Database } from "@/storage/database";
import type { SettingsStore } from "@/storage/settings/settings-storage";
import type { DataScope } from "@/storage/transaction";

import { useRequiredContext } from "./use-required-context";

export interface Library {
    database: Database;
    settingsStore: SettingsStore;
}

declare module "@tanstack/react-query" {
    interface Register {
        queryMeta: { scopes?: readonly DataScope[] };
    }
}

const LibraryContext = createContext<Library | null>(null);

function createQueryClient(): QueryClient {
    // Local data changes only through a commit, and is available without a network.
    return new QueryClient({
        defaultOptions: {
            queries: { staleTime: Infinity, retry: false, networkMode: "always" },
            mutations: { networkMode: "always", gcTime: 0 },
        },
    });
}

function invalidateScopes(queryClient: QueryClient, changedScopes: ReadonlySet<DataScope>): void {
    const isAffected = (query: Query): boolean =>
        query.meta?.scopes?.some((scope) => changedScopes.has(scope)) ?? false;
    // Removing unobserved results keeps a form that opens later from starting with outdated values.
    queryClient.removeQueries({ predicate: (query) => isAffected(query) && query.getObserversCount() === 0 });
    // A first load is not restarted by invalidation alone, and may have read rows from before the commit.
    void queryClient
        .cancelQueries({ predicate: isAffected })
        .then(() => queryClient.invalidateQueries({ predicate: isAffected }));
}

/** Provides `library`, and refreshes the queries that depend on what each commit changed. */
export function LibraryProvider({ library, children }: { library: Library; children: ReactNode }): ReactNode {
    const [queryClient] = useState(createQueryClient);

    useEffect(
        () => library.database.subscribe(({ changedScopes }) => invalidateScopes(queryClient, changedScopes)),
        [library, queryClient],
    );

    return (
        <LibraryContext value={library}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </LibraryContext>
    );
}

/** Returns the open database and the settings store. For hooks; components reach data through those hooks. */
export function useLibrary(): Library {
    return useRequiredContext(LibraryContext, "LibraryProvider");
}
