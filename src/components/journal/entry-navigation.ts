import { router } from "expo-router";

import type { EntryTarget } from "@/models/entry-draft";

/** Opens the editor on the entry or the new entry that `target` names. */
export function navigateToEntry({ kind, entryId, bookId }: Omit<EntryTarget, "capturedText">): void {
    router.navigate({ pathname: "/entry", params: { kind, entryId, bookId } });
}

/** Opens the camera for a quote from the book with `bookId`, or from the current read. */
export function navigateToCapture(bookId?: string): void {
    router.navigate({ pathname: "/capture", params: { bookId } });
}
