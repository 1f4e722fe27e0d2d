import { groupByKey } from "@/utils/collections";
import { formatShortDate } from "@/utils/date-format";
import { type CalendarDate, countDaysBetween } from "@/utils/dates";
import { formatCount } from "@/utils/number-format";

import type { BookSummary } from "./book";
import type { ReviewCopy } from "./review-copy";

const DUE_SOON_DAY_COUNT = 14;
const UPCOMING_DAY_COUNT = 3;

const REVIEW_GROUPS = ["overdue", "dueSoon", "later", "posted", "declined"] as const;

export type ReviewGroup = (typeof REVIEW_GROUPS)[number];

export const REVIEW_GROUP_LABELS: Record<ReviewGroup, string> = {
    overdue: "Overdue",
    dueSoon: "Due soon",
    later: "Later",
    posted: "Posted",
    declined: "Declined",
};

export interface ReviewCopyWithBook {
    reviewCopy: ReviewCopy;
    book: BookSummary;
}

/** Returns where `reviewCopy` stands. A pending copy is overdue from the day after it is due. */
export function getReviewGroup({ state, dueAt }: ReviewCopy, today: CalendarDate): ReviewGroup {
    if (state !== "pending") {
        return state;
    }
    if (dueAt < today) {
        return "overdue";
    }
    return countDaysBetween(today, dueAt) <= DUE_SOON_DAY_COUNT ? "dueSoon" : "later";
}

/** Returns true when `reviewCopy` is pending, and due on `today` or within the three days after it. */
export function isReviewUpcoming({ state, dueAt }: ReviewCopy, today: CalendarDate): boolean {
    return state === "pending" && dueAt >= today && countDaysBetween(today, dueAt) <= UPCOMING_DAY_COUNT;
}

function compareByLatestPosting(first: ReviewCopyWithBook, second: ReviewCopyWithBook): number {
    return (second.reviewCopy.postedAt ?? "").localeCompare(first.reviewCopy.postedAt ?? "");
}

/** Splits `copies` into their non-empty groups. Posted copies are sorted by `postedAt`; the others keep their order. */
export function groupReviewCopies(
    copies: readonly ReviewCopyWithBook[],
    today: CalendarDate,
): { group: ReviewGroup; copies: ReviewCopyWithBook[] }[] {
    const copiesByGroup = groupByKey(copies, ({ reviewCopy }) => getReviewGroup(reviewCopy, today));
    copiesByGroup.get("posted")?.sort(compareByLatestPosting);
    return REVIEW_GROUPS.flatMap((group) => {
        const groupCopies = copiesByGroup.get(group);
        return groupCopies ? { group, copies: groupCopies } : [];
    });
}

/** Describes the deadline or outcome of `reviewCopy` in lower case: "due 2 days ago" or "posted 3 Jan". */
export function describeReviewStatus({ state, dueAt, postedAt }: ReviewCopy, today: CalendarDate): string {
    if (state !== "pending") {
        return state === "posted" && postedAt ? `posted ${formatShortDate(postedAt, today)}` : state;
    }
    const dayCount = countDaysBetween(today, dueAt);
    if (dayCount < -1) {
        return `due ${formatCount(-dayCount, "day")} ago`;
    }
    if (dayCount > DUE_SOON_DAY_COUNT) {
        return `due ${formatShortDate(dueAt, today)}`;
    }
    return ["due yesterday", "due today", "due tomorrow"][dayCount + 1] ?? `due in ${formatCount(dayCount, "day")}`;
}
