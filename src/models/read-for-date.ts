import { type CalendarDate, isDateBefore } from "@/utils/dates";

import type { BookSummary } from "./book";
import type { Read } from "./read";
import { findOpenRead } from "./read-order";

function isEndedOnOrAfter({ finishedAt }: Pick<Read, "finishedAt">, date: CalendarDate): boolean {
    return finishedAt !== null && !isDateBefore(finishedAt, date);
}

/**
 * Returns the closed Read among `reads` (oldest first) that was under way on `date`.
 * Undefined when a Session on `date` belongs to the open Read or to a new one.
 */
export function findClosedReadForDate(reads: readonly Read[], date: CalendarDate): Read | undefined {
    const openStartDate = findOpenRead(reads)?.startedAt;
    if (openStartDate && !isDateBefore(date, openStartDate)) {
        return undefined;
    }
    return reads.find((read) => isEndedOnOrAfter(read, date));
}

/** Returns true when a Session on `date` would start a re-read of `book`. */
export function isRereadDate(book: BookSummary, date: CalendarDate): boolean {
    return book.status === "finished" && !isEndedOnOrAfter(book, date);
}
