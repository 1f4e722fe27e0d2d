import { formatDate } from "@/utils/date-format";
import { type CalendarDate, countDaysBetween, getDatePrecision, type PartialDate } from "@/utils/dates";
import { formatCount } from "@/utils/number-format";

import { type BookDetail, getReadProgress } from "./book-detail";
import { getMonthPeriod } from "./period";
import { formatAmount } from "./position";
import { countReadDays, type Read } from "./read";
import type { BookCardContent } from "./share-card";

const MAX_RECENT_DAY_COUNT = 14;

function isCalendarDate(date: PartialDate | null): date is CalendarDate {
    return date !== null && getDatePrecision(date) === "day";
}

/** Returns true when `read` was finished on a day at most two weeks before `today`. */
export function isJustFinished(read: Read, today: CalendarDate): boolean {
    return (
        read.outcome === "finished" &&
        isCalendarDate(read.finishedAt) &&
        countDaysBetween(read.finishedAt, today) <= MAX_RECENT_DAY_COUNT
    );
}

function formatHeading(read: Read, today: CalendarDate): string {
    if (isJustFinished(read, today)) {
        return "Just finished";
    }
    return read.finishedAt === null ? "Finished" : `Finished in ${formatDate(getMonthPeriod(read.finishedAt))}`;
}

/** Summarizes the finished `read`, such as "250 pages in 5 days". Returns null when neither figure is known. */
export function formatReadSummary(detail: BookDetail, read: Read): string | null {
    const { length, unit } = getReadProgress(detail, read);
    const amount = length === null ? null : formatAmount(length, unit);
    const dayCount = countReadDays(read);
    return dayCount === null ? amount : `${amount ?? "Read"} in ${formatCount(dayCount, "day")}`;
}

/** Returns the card of the latest finished Read in `detail`, or null when there is none. */
export function createBookCard(detail: BookDetail, today: CalendarDate): BookCardContent | null {
    const read = detail.reads.findLast(({ outcome }) => outcome === "finished");
    if (!read) {
        return null;
    }
    return {
        kind: "book",
        book: detail.book,
        rating: read.rating,
        heading: formatHeading(read, today),
        summary: formatReadSummary(detail, read),
    };
}
