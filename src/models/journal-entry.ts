import { type PartialDate, toCalendarDate } from "@/utils/dates";
import { compareStrings } from "@/utils/collections";
import { formatCount } from "@/utils/number-format";

import type { Book, BookCoverFields } from "./book";
import type { Note } from "./note";
import { formatPosition } from "./position";
import type { Quote } from "./quote";
import { countReadDays, type Read } from "./read";

export const ENTRY_KINDS = ["quote", "note", "review"] as const;

export type EntryKind = (typeof ENTRY_KINDS)[number];

export type EntryBook = BookCoverFields & Pick<Book, "id">;

/** A Quote, a Note or a Read's review, in the one shape that the journal shows and exports. */
export interface JournalEntry {
    kind: EntryKind;
    /** The id of the Quote, Note or Read. */
    id: string;
    book: EntryBook;
    text: string;
    /** Null for the review of an undated Read. */
    date: PartialDate | null;
    createdAt: number;
    /** Short lowercase phrases, such as "page 734" or "finished in 6 days". */
    details: string[];
    comment?: string | null;
    rating?: number | null;
}

/** An absent field matches every entry. */
export interface JournalFilter {
    kind?: EntryKind;
    bookId?: string;
    searchText?: string;
}

function describeReadOutcome(read: Read): string[] {
    if (read.outcome !== "finished") {
        return [read.outcome === "dnf" ? "did not finish" : "still reading"];
    }
    const dayCount = countReadDays(read);
    return dayCount === null ? [] : [`finished in ${formatCount(dayCount, "day")}`];
}

/** Returns the entry for `quote`, dated by the local day on which it was saved. */
export function toQuoteEntry(quote: Quote, book: EntryBook): JournalEntry {
    const { id, text, comment, createdAt, page, location } = quote;
    const details = page === null ? [] : [formatPosition(page, "pages")];
    if (location !== null) {
        details.push(/^[\d-]+$/.test(location) ? `location ${location}` : location);
    }
    return { kind: "quote", id, book, text, comment, createdAt, date: toCalendarDate(createdAt), details };
}

/** Returns the entry for `note`. */
export function toNoteEntry(note: Note, book: EntryBook): JournalEntry {
    const { id, text, date, createdAt, position, positionUnit } = note;
    const details = position === null ? [] : [formatPosition(position, positionUnit)];
    return { kind: "note", id, book, text, createdAt, date, details };
}

/** Returns the entry for the review of `read`, dated by the Read's finish, or else by its start. */
export function toReviewEntry(read: Read, book: EntryBook): JournalEntry {
    const { id, review, rating, createdAt } = read;
    const date = read.finishedAt ?? read.startedAt;
    return {
        kind: "review",
        id,
        book,
        text: review ?? "",
        rating,
        createdAt,
        date,
        details: describeReadOutcome(read),
    };
}

/** Orders entries newest first, with undated ones last. */
export function compareEntries(first: JournalEntry, second: JournalEntry): number {
    return compareStrings(second.date ?? "", first.date ?? "") || second.createdAt - first.createdAt;
}
