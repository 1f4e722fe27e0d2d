import type { Book } from "@/models/book";

import type { Candidate } from "../candidate";
import { buildReads } from "../candidate-reads";
import type { BookChanges, BookState, PlanContext } from "./book-changes";
import type { BookGroup } from "./book-index";
import { combineCandidates } from "./combine-candidates";
import { pickMissingFields } from "./empty-fields";
import { getContentKeys } from "./import-keys";
import { planNotes, planQuotes } from "./plan-annotations";
import { planReads } from "./plan-reads";

function planNewBook(group: BookGroup, candidate: Candidate, state: BookState, context: PlanContext): BookChanges {
    const status = candidate.status ?? context.options.fallbackStatus;
    const reads = candidate.status === null ? buildReads({ status, format: candidate.fields.format }) : candidate.reads;
    const { newReads, newSessions } = planReads({ status, reads }, status, state, context);
    return {
        newBook: {
            ...candidate.fields,
            id: state.bookId,
            createdAt: candidate.createdAt ?? context.now,
            status,
            shelfIds: context.resolveShelfIds(candidate.shelfNames),
            importKeys: [...group.identityKeys, ...Object.values(getContentKeys(group.candidates))],
        },
        changedBook: null,
        readCover: candidate.readCover,
        newReads,
        changedReads: [],
        newSessions,
        ...planQuotes(candidate.quotes, state, context),
        ...planNotes(candidate.notes, state, context),
    };
}

function fillBook(book: Book, candidate: Candidate, context: PlanContext): Partial<Book> {
    const shelfIds = [...new Set([...book.shelfIds, ...context.resolveShelfIds(candidate.shelfNames)])];
    return { ...pickMissingFields(book, candidate.fields), shelfIds };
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

    const { fieldsKey, readsKey, annotationsKey } = getContentKeys(group.candidates);
    const isNew = (key: string): boolean => !book.importKeys.includes(key);
    const newKeys = [...group.identityKeys, fieldsKey, readsKey, annotationsKey].filter(isNew);
    const filledFields = isNew(fieldsKey) ? fillBook(book, candidate, context) : {};
    const reads = isNew(readsKey) ? candidate.reads : [];
    const { status, ...readChanges } = planReads({ status: candidate.status, reads }, book.status, state, context);
    const changedBook = { ...filledFields, id: book.id, status, importKeys: [...book.importKeys, ...newKeys] };

    return {
        newBook: null,
        changedBook: newKeys.length > 0 ? changedBook : null,
        readCover: isNew(fieldsKey) && book.coverHash === null ? candidate.readCover : null,
        ...readChanges,
        ...planQuotes(isNew(annotationsKey) ? candidate.quotes : [], state, context),
        ...planNotes(isNew(annotationsKey) ? candidate.notes : [], state, context),
    };
}
