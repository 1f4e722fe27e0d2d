import type { BookSummary } from "./book";
import { FORMAT_LABELS, STATUS_LABELS } from "./book-labels";
import { type BookIdentity, isSameBook } from "./duplicates";

/** A library book, with the fields that show it and those that identify it. */
export type LibraryMatch = BookSummary & BookIdentity;

/** Returns the one of `candidates` that `book` probably repeats. The title decides when either has no author. */
export function findLikelyDuplicate(book: BookIdentity, candidates: readonly LibraryMatch[]): LibraryMatch | undefined {
    return candidates.find((candidate) => {
        const hasUnknownAuthor = book.authors.length === 0 || candidate.authors.length === 0;
        return isSameBook(hasUnknownAuthor ? { ...book, authors: candidate.authors } : book, candidate);
    });
}

/** Formats the status and format of a library book: "Finished · Print". */
export function describeLibraryBook({ status, format }: BookSummary): string {
    return `${STATUS_LABELS[status]} · ${FORMAT_LABELS[format]}`;
}

/** Returns the message that confirms that `book` was added. */
export function describeAddedBook({ status }: Pick<BookSummary, "status">): string {
    return `Added to ${STATUS_LABELS[status]}`;
}
