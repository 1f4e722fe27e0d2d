import { router, useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

const TAB_PATHS = ["/shelves", "/journal", "/insights"] as const;
const PREFETCH_INTERVAL_MS = 700;

/** While Home is focused, mounts the other tabs one at a time, so that the first tap on each finds it loaded. */
export function useTabPrefetch(): void {
    const remainingPaths = useRef([...TAB_PATHS]);

    useFocusEffect(
        useCallback(() => {
            const intervalId = setInterval(() => {
                const path = remainingPaths.current.shift();
                if (path) {
                    router.prefetch(path);
                } else {
                    clearInterval(intervalId);
                }
            }, PREFETCH_INTERVAL_MS);
            return () => clearInterval(intervalId);
        }, []),
    );
}
