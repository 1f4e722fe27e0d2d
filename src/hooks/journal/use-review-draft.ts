import { useEffect, useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";

import { useLibrary } from "@/context/library-context";
import { useShowToast } from "@/context/toast-context";
import { useToday } from "@/context/today-context";
import type { EntryDraft } from "@/models/entry-draft";
import { createEntryValues } from "@/models/entry-form";
import type { Read } from "@/models/read";
import type { ReadFormValues } from "@/models/read-form";
import { listDrafts } from "@/storage/journal/draft-storage";

import { type DraftAutosave, useDraftAutosave } from "./use-drafts";

/** Keeps the review typed into a Read `form` as a draft, and restores it. `read` is absent until it is first saved. */
export function useReviewDraft(form: UseFormReturn<ReadFormValues>, bookId: string, read?: Read): DraftAutosave {
    const { control, setValue } = form;
    const { database } = useLibrary();
    const showToast = useShowToast();
    const today = useToday();
    // An unsaved Read has no id, so its draft is stored under the book's.
    const [entryId] = useState(read?.id ?? bookId);
    const text = useWatch({ control, name: "review" });
    const savedText = read?.review ?? "";

    useEffect(() => {
        async function restoreDraft(): Promise<void> {
            const drafts = await listDrafts(database.connection);
            const storedDraft = drafts.find((draft) => draft.entryId === entryId);
            if (storedDraft) {
                setValue("review", storedDraft.values.text, { shouldDirty: true });
                showToast({ message: "Your unfinished review is back" });
            }
        }

        restoreDraft().catch((error: unknown) => console.warn(`Draft read failed: entryId=${entryId}`, error));
    }, [database, entryId, setValue, showToast]);

    const values = createEntryValues(today, { bookId, text });
    const draft: EntryDraft = { kind: "review", entryId, isNew: savedText === "", values };
    return useDraftAutosave(entryId, text.trim() === savedText ? null : draft);
}
