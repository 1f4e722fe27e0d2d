import { MAX_LONG_TEXT_LENGTH } from "@/models/fields";
import type { Note } from "@/models/note";
import { MAX_QUOTE_LENGTH } from "@/models/quote";
import { toCalendarDate } from "@/utils/dates";

import type { CandidateAnnotation } from "../candidate";
import type { BookChanges, BookState, PlanContext } from "./book-changes";
import { matchAnnotations, parseImportKey, splitAnnotations, type StoredAnnotation } from "./match-annotations";

/** Merges the imported `quotes` into the book in `state`. */
export function planQuotes(
    quotes: readonly CandidateAnnotation[],
    state: BookState,
    { source, now }: PlanContext,
): Pick<BookChanges, "newQuotes" | "changedQuotes" | "newHighlightCount"> {
    if (quotes.length === 0) {
        return { newQuotes: [], changedQuotes: [], newHighlightCount: 0 };
    }
    const parts = splitAnnotations(quotes, MAX_QUOTE_LENGTH, now);
    const { newParts, changedAnnotations } = matchAnnotations(state.quotes, parts);
    return {
        newQuotes: newParts.map(({ partIndex: _partIndex, ...fields }) => ({
            ...fields,
            bookId: state.bookId,
            origin: source === "kindle" ? "kindle" : "manual",
        })),
        changedQuotes: changedAnnotations,
        newHighlightCount: newParts.filter((part) => part.partIndex === 0).length,
    };
}

// A Note has no location field, so its Kindle location is kept only in its import key.
function toStoredAnnotation(note: Note): StoredAnnotation {
    return { ...note, comment: null, page: note.position, location: parseImportKey(note.importKey ?? "").location };
}

/** Merges the imported `notes` into the book in `state`. An undated one takes `bookAddedAt`, unless that is null. */
export function planNotes(
    notes: readonly CandidateAnnotation[],
    bookAddedAt: number | null,
    state: BookState,
    { now }: PlanContext,
): Pick<BookChanges, "newNotes" | "changedNotes"> {
    if (notes.length === 0) {
        return { newNotes: [], changedNotes: [] };
    }
    const parts = splitAnnotations(notes, MAX_LONG_TEXT_LENGTH, Math.min(bookAddedAt ?? now, now));
    const { newParts, changedAnnotations } = matchAnnotations(state.notes.map(toStoredAnnotation), parts);
    return {
        newNotes: newParts.map(({ text, page, createdAt, importKey }) => ({
            bookId: state.bookId,
            date: toCalendarDate(createdAt),
            position: page,
            text,
            createdAt,
            importKey,
        })),
        changedNotes: changedAnnotations.map(({ id, text, importKey }) => ({ id, text, importKey })),
    };
}
