import type { Book } from "@/models/book";

import { type Candidate, OPTIONAL_CANDIDATE_FIELDS } from "../candidate";
import { buildReads } from "../candidate-reads";
import type { BookChanges, BookState, PlanContext } from "./book-changes";
import type { BookGroup } from "./book-index";
import { combineCandidates } from "./combine-candidates";
import { BOOK_SCOPE, COVER_KEY, getContentKeys, getShelfKey, listFieldKeys, pickFillableFields } from "./import-keys";
import { planNotes, planQuotes } from "./plan-annotations";
import { planReads } from "./plan-reads";

/** Returns the keys of the Book fields, shelves and cover that `candidate` supplies. */
function listSuppliedKeys(candidate: Candidate): string[] {
    return [
        ...listFieldKeys(BOOK_SCOPE, candidate.fields, OPTIONAL_CANDIDATE_FIELDS),
        ...candidate.shelfNames.map(getShelfKey),
        ...(candidate.readCover ? [COVER_KEY] : []),
    ];
}

function planNewBook(group: BookGroup, candidate: Candidate, state: BookState, context: PlanContext): BookChanges {
    const status = candidate.status ?? context.options.fallbackStatus;
    const reads = candidate.status === null ? buildReads({ status, format: candidate.fields.format }) : candidate.reads;
    const { newReads, newSessions, fieldKeys } = planReads({ status, reads }, status, state, context);
    return {
        newBook: {
            id: state.bookId,
            ...candidate.fields,
            createdAt: candidate.createdAt ?? context.now,
            status,
            shelfIds: context.resolveShelfIds(candidate.shelfNames),
            importKeys: [
                ...group.identityKeys,
                ...Object.values(getContentKeys(group.candidates)),
                ...listSuppliedKeys(candidate),
                ...fieldKeys,
            ],
        },
        changedBook: null,
        readCover: candidate.readCover,
        newReads,
        changedReads: [],
        newSessions,
        changedSessions: [],
        ...planQuotes(candidate.quotes, state, context),
        ...planNotes(candidate.notes, candidate.createdAt, state, context),
    };
}

function fillBook(book: Book, candidate: Candidate, context: PlanContext): Partial<Book> {
    const shelfNames = candidate.shelfNames.filter((name) => !book.importKeys.includes(getShelfKey(name)));
    const shelfIds = [...new Set([...book.shelfIds, ...context.resolveShelfIds(shelfNames)])];
    return { ...pickFillableFields(BOOK_SCOPE, book, candidate.fields, book.importKeys), shelfIds };
}

function hasAnnotationChanges(
    changes: Pick<BookChanges, "newQuotes" | "changedQuotes" | "newNotes" | "changedNotes">,
): boolean {
    const { newQuotes, changedQuotes, newNotes, changedNotes } = changes;
    return [newQuotes, changedQuotes, newNotes, changedNotes].some((records) => records.length > 0);
}

/**
 * Returns the changes that bring the candidates of `group` into the library. Content that an earlier import applied
 * is left out, so whatever the reader has since cleared or removed stays that way.
 */
export function planBook(group: BookGroup, state: BookState, context: PlanContext): BookChanges {
    const { book } = group;
    const candidate = combineCandidates(group.candidates);
    if (!book) {
        return planNewBook(group, candidate, state, context);
    }

    const { readsKey, annotationsKey } = getContentKeys(group.candidates);
    const isNew = (key: string): boolean => !book.importKeys.includes(key);
    const reads = isNew(readsKey) ? candidate.reads : [];
    const { status, fieldKeys, ...readChanges } = planReads(
        { status: candidate.status, reads },
        book.status,
        state,
        context,
    );
    const quoteChanges = planQuotes(isNew(annotationsKey) ? candidate.quotes : [], state, context);
    const noteChanges = planNotes(isNew(annotationsKey) ? candidate.notes : [], candidate.createdAt, state, context);
    const keys = [...group.identityKeys, readsKey, annotationsKey, ...listSuppliedKeys(candidate), ...fieldKeys];
    const newKeys = [...new Set(keys)].filter(isNew);
    const importKeys = [...book.importKeys, ...newKeys];
    // Kindle times are local, so the same file has another `annotationsKey` in another time zone.
    const isBookChanged =
        newKeys.some((key) => key !== annotationsKey) || hasAnnotationChanges({ ...quoteChanges, ...noteChanges });

    return {
        newBook: null,
        changedBook: isBookChanged ? { ...fillBook(book, candidate, context), id: book.id, status, importKeys } : null,
        readCover: isNew(COVER_KEY) && book.coverHash === null ? candidate.readCover : null,
        ...readChanges,
        ...quoteChanges,
        ...noteChanges,
    };
}
