import type { BookStatus } from "@/models/book";

import type { ImportOptions } from "../import-file";

const BUILT_IN_STATUSES = new Map<string, BookStatus>([
    ["read", "finished"],
    ["currently-reading", "reading"],
    ["to-read", "want"],
    ["paused", "paused"],
    ["did-not-finish", "dnf"],
]);

const INFERRED_STATUSES = new Map<string, BookStatus>([
    ["dnf", "dnf"],
    ["abandoned", "dnf"],
    ["dropped", "dnf"],
    ["wont-finish", "dnf"],
    ["stopped-reading", "dnf"],
    ["gave-up", "dnf"],
    ["unfinished", "dnf"],
    ["on-hold", "paused"],
]);

interface ShelfStatus {
    status: BookStatus;
    /** Null for a built-in shelf, whose status the reader cannot change. */
    statusShelfName: string | null;
    /** Holds the shelf's name when that name denotes no status, so that the grouping is not lost. */
    customShelfNames: string[];
}

function toShelfKey(shelfName: string): string {
    return shelfName
        .trim()
        .toLowerCase()
        .replace(/[\s_]+/g, "-");
}

/** Returns true for the status shelves that Goodreads and StoryGraph define. */
export function isBuiltInShelf(shelfName: string): boolean {
    return BUILT_IN_STATUSES.has(toShelfKey(shelfName));
}

/** Returns the status of a book on the status shelf `shelfName`. On an unknown shelf, `hasFinishDate` decides. */
export function parseStatusShelf(shelfName: string, hasFinishDate: boolean, options: ImportOptions): ShelfStatus {
    const shelfKey = toShelfKey(shelfName);
    const builtInStatus = BUILT_IN_STATUSES.get(shelfKey);
    if (builtInStatus) {
        return { status: builtInStatus, statusShelfName: null, customShelfNames: [] };
    }
    const inferredStatus = INFERRED_STATUSES.get(shelfKey);
    return {
        status: options.statusByShelfName.get(shelfName) ?? inferredStatus ?? (hasFinishDate ? "finished" : "want"),
        statusShelfName: shelfName || null,
        customShelfNames: inferredStatus ? [] : [shelfName],
    };
}
