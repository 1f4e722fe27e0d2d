import { useEffect, useRef } from "react";
import { AppState } from "react-native";

import { useLibrary } from "@/context/library-context";
import { useLocalValue } from "@/hooks/library/use-local-value";
import type { EntryDraft } from "@/models/entry-draft";
import type { Database } from "@/storage/database";
import { ENTRY_DRAFTS, setDraft } from "@/storage/journal/draft-storage";

export const AUTOSAVE_DELAY_MS = 300;

export interface DraftAutosave {
    /** Removes the draft and stops saving it. Call it once the input has been saved or discarded. */
    clearDraft: () => void;
}

function writeDraft(database: Database, entryId: string, draft: EntryDraft | null): void {
    database
        .write((transaction) => setDraft(transaction, entryId, draft))
        .catch((error: unknown) => console.warn(`Draft write failed: entryId=${entryId}`, error));
}

/** Returns the drafts in the book with `bookId`, or all of them. */
export function useDrafts(bookId?: string): EntryDraft[] {
    const drafts = useLocalValue(ENTRY_DRAFTS).data ?? [];
    return drafts.filter((draft) => bookId === undefined || draft.values.bookId === bookId);
}

/** Stores `draft` when typing pauses and when the app leaves the foreground. Null means that nothing is unsaved. */
export function useDraftAutosave(entryId: string, draft: EntryDraft | null): DraftAutosave {
    const { database } = useLibrary();
    const hasHadDraft = useRef(false);
    const isStopped = useRef(false);

    useEffect(() => {
        if (draft) {
            hasHadDraft.current = true;
        }

        function saveDraft(): void {
            if (hasHadDraft.current && !isStopped.current) {
                writeDraft(database, entryId, draft);
            }
        }

        const timeoutId = setTimeout(saveDraft, AUTOSAVE_DELAY_MS);
        const subscription = AppState.addEventListener("change", saveDraft);
        return () => {
            clearTimeout(timeoutId);
            subscription.remove();
        };
    }, [database, entryId, draft]);

    function clearDraft(): void {
        isStopped.current = true;
        writeDraft(database, entryId, null);
    }

    return { clearDraft };
}
