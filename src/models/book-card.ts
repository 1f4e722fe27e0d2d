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

/** Returns true when `finishedAt` is a day at most two weeks before `today`. */
export function isRecentFinish(finishedAt: PartialDate | null, today: CalendarDate): boolean {
    return isCalendarDate(finishedAt) && countDaysBetween(finishedAt, today) <= MAX_RECENT_DAY_COUNT;
}

function formatHeading({ finishedAt }: Read, today: CalendarDate): string {
    if (isRecentFinish(finishedAt, today)) {
        return "Just finished";
    }
    return finishedAt === null ? "Finished" : `Finished in ${formatDate(getMonthPeriod(finishedAt))}`;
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
