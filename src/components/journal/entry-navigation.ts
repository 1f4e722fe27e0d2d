import { router } from "expo-router";

import { type EntryDraft, type EntryTarget, isUnsavedReadDraft } from "@/models/entry-draft";

/** Opens the editor on the entry or the new entry that `target` names. */
export function navigateToEntry({ kind, entryId, bookId }: Omit<EntryTarget, "capturedText">): void {
    router.navigate({ pathname: "/entry", params: { kind, entryId, bookId } });
}

/** Opens `draft` in the editor, or in the Read form when saving it must also create its Read. */
export function navigateToDraft(draft: EntryDraft): void {
    if (isUnsavedReadDraft(draft)) {
        router.navigate(`/book/${draft.values.bookId}/read`);
    } else {
        navigateToEntry({ kind: draft.kind, entryId: draft.entryId });
    }
}

/** Opens the camera for a quote from the book with `bookId`, or from the current read. */
export function navigateToCapture(bookId?: string): void {
    router.navigate({ pathname: "/capture", params: { bookId } });
}
