import type { Book } from "@/models/book";
import { getBookLength, getPositionUnit } from "@/models/position";
import type { RecordInput } from "@/models/records";
import { reorderReads } from "@/storage/book-status-storage";
import { insertRecords } from "@/storage/record-writes";
import type { Transaction } from "@/storage/transaction";
import { addCalendarDays, type CalendarDate, toCalendarDate } from "@/utils/dates";

import type { Random } from "./random";
import { SAMPLE_REVIEWS } from "./sample-books";

const REREAD_TITLE = "Jane Eyre";

/** For the statuses other than Finished: how many days ago the last Session was, and the share of the book read. */
const UNFINISHED_READS = {
    reading: { daysAgo: 1, share: 0.47 },
    paused: { daysAgo: 90, share: 0.3 },
    dnf: { daysAgo: 200, share: 0.2 },
};

/** Returns the reading days among the `dayCount` that end on `endDate`, oldest first. */
function pickReadingDates(endDate: CalendarDate, dayCount: number, skipsDays: boolean, random: Random): CalendarDate[] {
    return Array.from({ length: dayCount }, (_, index) => addCalendarDays(endDate, index + 1 - dayCount)).filter(
        (date) => date === endDate || !skipsDays || random.pickInteger(1, 4) > 1,
    );
}

/** Inserts a Read with Sessions for each of `books` that has been started. Finished books follow one another. */
export async function insertSampleHistory(transaction: Transaction, books: Book[], random: Random): Promise<void> {
    const today = toCalendarDate(transaction.now);
    const reads: RecordInput<"read">[] = [];
    const sessions: RecordInput<"session">[] = [];
    let finishedDaysAgo = 4;

    for (const book of books) {
        const { id: bookId, status, format, title } = book;
        if (status === "want") {
            continue;
        }
        const { daysAgo, share } =
            status === "finished" ? { daysAgo: finishedDaysAgo, share: 1 } : UNFINISHED_READS[status];
        const dayCount = Math.ceil(((book.pageCount ?? 0) * share) / 21);
        const dates = pickReadingDates(
            addCalendarDays(today, -daysAgo),
            dayCount,
            status !== "reading" || format === "audio",
            random,
        );
        const endPosition = Math.round((getBookLength(book, getPositionUnit(format)) ?? 0) * share);
        const isOpen = status === "reading" || status === "paused";
        const readId = transaction.createId();
        finishedDaysAgo += status === "finished" ? dayCount : 0;

        if (title === REREAD_TITLE) {
            reads.push({ bookId, format, outcome: "finished", finishedAt: "2019", rating: 5, narrationRating: 4.25 });
        }
        reads.push({
            id: readId,
            bookId,
            format,
            outcome: isOpen ? "in_progress" : status,
            startedAt: dates[0],
            finishedAt: isOpen ? null : dates.at(-1),
            rating: status === "finished" ? random.pickInteger(12, 20) / 4 : null,
            narrationRating: status === "finished" && format === "audio" ? random.pickInteger(7, 10) / 2 : null,
            review: SAMPLE_REVIEWS[title],
        });
        dates.forEach((date, index) => {
            const remainingShare =
                index === dates.length - 1
                    ? 0
                    : (dates.length - 1 - index + random.pickInteger(-4, 4) / 10) / dates.length;
            const minutes = format === "audio" ? null : random.pickInteger(3, 14) * 5;
            sessions.push({ bookId, readId, date, toPos: Math.round(endPosition * (1 - remainingShare)), minutes });
        });
    }

    await insertRecords(transaction, "read", reads);
    await insertRecords(transaction, "session", sessions);
    await reorderReads(
        transaction,
        books.map((book) => book.id),
    );
}
