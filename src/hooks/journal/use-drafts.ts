import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";

import { useLibrary } from "@/context/library-context";
import { useServices } from "@/context/services-context";
import { useLocalValue } from "@/hooks/library/use-local-value";
import type { EntryDraft } from "@/models/entry-draft";
import { createEntryValues, type EntryValues } from "@/models/entry-form";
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

/** Keeps a thought typed in a sheet as the draft of a note until the sheet closes, by saving or by discarding. */
export function useThoughtDraft(thought: Pick<EntryValues, "bookId" | "text" | "date" | "positionUnit">): void {
    const { database } = useLibrary();
    const { createId } = useServices();
    const [entryId] = useState(() => createId());
    const hasText = thought.text.trim() !== "";
    const values = createEntryValues(thought.date, thought);
    useDraftAutosave(entryId, hasText ? { kind: "note", entryId, isNew: true, values } : null);

    // A terminated app runs no cleanup, so its draft stays.
    useEffect(() => (hasText ? () => writeDraft(database, entryId, null) : undefined), [database, entryId, hasText]);
}
