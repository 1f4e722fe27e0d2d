import { z } from "zod";

import { entryValuesSchema } from "./entry-form";
import { idSchema } from "./fields";
import { ENTRY_KINDS, type EntryKind } from "./journal-entry";

export const entryDraftSchema = z.object({
    kind: z.enum(ENTRY_KINDS),
    /** The id of the entry being edited, or the id that a new entry will have. */
    entryId: idSchema,
    isNew: z.boolean(),
    values: entryValuesSchema,
});

/** Editor input that has been neither saved nor discarded. */
export type EntryDraft = z.infer<typeof entryDraftSchema>;

/** What the editor opens. Without `entryId` it is a new entry in the book with `bookId`, or in the current read. */
export interface EntryTarget {
    kind: EntryKind;
    entryId?: string;
    bookId?: string;
    /** The recognized text that a new quote starts with. */
    capturedText?: string;
}

/** Returns true for the review of a Read that was never saved, whose `draft` is stored under the book's id. */
export function isUnsavedReadDraft(draft: EntryDraft): boolean {
    return draft.entryId === draft.values.bookId;
}

/** Returns the draft that `target` resumes. Captured text starts its own entry, and leaves other drafts as they are. */
export function findTargetDraft(drafts: readonly EntryDraft[], target: EntryTarget): EntryDraft | undefined {
    const { kind, entryId, bookId, capturedText } = target;
    const kindDrafts = drafts.filter((draft) => draft.kind === kind && !isUnsavedReadDraft(draft));
    if (entryId) {
        return kindDrafts.find((draft) => draft.entryId === entryId);
    }
    if (capturedText) {
        return undefined;
    }
    return kindDrafts.find((draft) => draft.isNew && (!bookId || draft.values.bookId === bookId));
}
