import { type Query, useQueryClient } from "@tanstack/react-query";
import { useNavigationContainerRef } from "expo-router";
import { useEffect } from "react";

function isOutdatedLibraryQuery({ meta, state }: Query): boolean {
    return meta?.scopes !== undefined && state.isInvalidated;
}

/** After each navigation, loads the library queries that the focused screen skipped while it was covered. */
export function useReloadOnNavigation(): void {
    const navigationRef = useNavigationContainerRef();
    const queryClient = useQueryClient();

    useEffect(
        () =>
            navigationRef.addListener("state", () => {
                void queryClient.refetchQueries(
                    { type: "active", predicate: isOutdatedLibraryQuery },
                    { cancelRefetch: false },
                );
            }),
        [navigationRef, queryClient],
    );
}
