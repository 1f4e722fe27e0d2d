import type { BookSource } from "@/services/book-source";

import { createFakeBookSource } from "./fake-book-source";

export type BookSourceMode = "bundled" | "fake" | "slow" | "offline";

const SLOW_RESPONSE_DELAY_MS = 3000;

let currentMode: BookSourceMode = "bundled";

/** Returns how the dev book source currently responds. */
export function getBookSourceMode(): BookSourceMode {
    return currentMode;
}

/** Sets how the dev book source responds, until the app reloads. */
export function setBookSourceMode(mode: BookSourceMode): void {
    currentMode = mode;
}

/** Returns a source that responds according to the current mode. */
export function createDevBookSource(bundledSource: BookSource): BookSource {
    async function resolveSource(): Promise<BookSource> {
        if (currentMode === "offline") {
            throw new Error("Book source is unreachable: mode=offline");
        }
        if (currentMode === "slow") {
            await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
        }
        return currentMode === "fake" ? createFakeBookSource() : bundledSource;
    }

    return {
        searchBooks: async (query) => (await resolveSource()).searchBooks(query),
        findBookByIsbn: async (isbn13) => (await resolveSource()).findBookByIsbn(isbn13),
        discoverBooks: async (genre) => (await resolveSource()).discoverBooks(genre),
    };
}
