import type { CalendarDate } from "@/utils/dates";

import type { BookStatus } from "./book";
import type { BookDetail } from "./book-detail";
import type { Read } from "./read";
import { findOpenRead } from "./read-order";
import type { RecordInput } from "./records";

/** The change to a book's Reads that goes with a change of status. At most one field is set. */
export interface ReadChange {
    newRead?: RecordInput<"read">;
    closedRead?: Pick<Read, "id" | "outcome" | "finishedAt">;
    deletedReadId?: string;
}

/** Returns true when a book with `status` has an open Read. */
export function isInProgress(status: BookStatus): status is "reading" | "paused" {
    return status === "reading" || status === "paused";
}

function hasSessions(read: Read, detail: BookDetail): boolean {
    return detail.sessions.some((session) => session.readId === read.id);
}

function isReadEmpty(read: Read, detail: BookDetail): boolean {
    return (
        !hasSessions(read, detail) &&
        read.startPos === 0 &&
        (read.rating ?? read.narrationRating ?? read.review) === null
    );
}

/** Returns what happens to the Reads of a book that moves to `status`. An open Read with content is never discarded. */
export function planStatusChange(detail: BookDetail, status: BookStatus, today: CalendarDate): ReadChange {
    const { book, reads } = detail;
    const openRead = findOpenRead(reads);
    const newReadFields = { bookId: book.id, format: book.format, readIndex: reads.length };

    if (status === "want") {
        return openRead && isReadEmpty(openRead, detail) ? { deletedReadId: openRead.id } : {};
    }
    if (isInProgress(status)) {
        return openRead ? {} : { newRead: { ...newReadFields, outcome: "in_progress", startedAt: today } };
    }
    if (openRead) {
        // An imported Paused book has an open Read with no date and no Sessions, which may have ended in any year.
        const endsToday = book.status === "reading" || openRead.startedAt !== null || hasSessions(openRead, detail);
        return { closedRead: { id: openRead.id, outcome: status, finishedAt: endsToday ? today : null } };
    }
    // With no open Read there is no evidence of when the book was read, so the date stays unknown.
    return reads.at(-1)?.outcome === status ? {} : { newRead: { ...newReadFields, outcome: status } };
}

/** Returns the status that agrees with `reads` (oldest first), keeping `currentStatus` where it already does. */
export function deriveStatus(reads: readonly Pick<Read, "outcome">[], currentStatus: BookStatus): BookStatus {
    const outcome = (findOpenRead(reads) ?? reads.at(-1))?.outcome;
    if (outcome === undefined || currentStatus === "want") {
        return "want";
    }
    if (outcome === "in_progress") {
        return currentStatus === "paused" ? "paused" : "reading";
    }
    return outcome;
}
