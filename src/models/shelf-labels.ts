import { formatDate } from "@/utils/date-format";
import { formatCount, formatNumber } from "@/utils/number-format";

import type { BookSummary } from "./book";
import { FORMAT_LABELS, STATUS_LABELS } from "./book-labels";
import { formatAmount, getBookLength, getPositionUnit } from "./position";
import type { ShelfBook, ShelfSection, ShelfSort, ShelfSource, SortKey } from "./shelf-query";

/** Each sort's name in the menu, and the description of its default and its reversed order. */
export const SORT_LABELS: Record<SortKey, { name: string; forward: string; reversed: string }> = {
    series: { name: "Series order", forward: "Series order", reversed: "Latest in series" },
    added: { name: "Date added", forward: "Recently added", reversed: "First added" },
    finished: { name: "Date finished", forward: "Date finished", reversed: "First finished" },
    title: { name: "Title", forward: "Title A–Z", reversed: "Title Z–A" },
    author: { name: "Author", forward: "Author A–Z", reversed: "Author Z–A" },
    rating: { name: "Rating", forward: "Highest rated", reversed: "Lowest rated" },
    length: { name: "Length", forward: "Shortest first", reversed: "Longest first" },
};

/** Describes the order that a sort produces, such as "Title Z–A". */
export function formatSort({ key, isReversed }: ShelfSort): string {
    return SORT_LABELS[key][isReversed ? "reversed" : "forward"];
}

/** Returns a section's heading, such as "9 of 86 books" or "2026 · 48 books". */
export function formatSectionHeading({ year, totalCount, matchCount }: ShelfSection): string {
    const totalText = formatCount(totalCount, "book");
    const countText = matchCount === totalCount ? totalText : `${formatNumber(matchCount)} of ${totalText}`;
    return year === null ? countText : `${year || "No date"} · ${countText}`;
}

/** Returns the length of `book` in the unit of its format, or null when it is unknown. */
export function formatBookLength(book: BookSummary): string | null {
    const unit = getPositionUnit(book.format);
    const length = getBookLength(book, unit);
    return length === null ? null : formatAmount(length, unit);
}

/** Returns the third line of the list row of `book`, leaving out what every book in `source` shares. */
export function formatBookDetail(book: ShelfBook, source: ShelfSource): string {
    const parts = [
        source.kind === "series" && book.seriesPosition !== null && `Book ${formatNumber(book.seriesPosition)}`,
        source.kind === "status" ? FORMAT_LABELS[book.format] : STATUS_LABELS[book.status],
        formatBookLength(book),
        source.kind === "status" && book.status === "finished" && book.finishedAt && formatDate(book.finishedAt),
    ];
    return parts.filter(Boolean).join(" · ");
}
