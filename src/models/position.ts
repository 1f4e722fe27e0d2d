import { formatCount, formatDuration, formatNumber } from "@/utils/number-format";

import type { Book, BookFormat } from "./book";

export const POSITION_UNITS = ["pages", "minutes"] as const;

export type PositionUnit = (typeof POSITION_UNITS)[number];

/** The Book field that holds the length in each unit. */
export const LENGTH_FIELDS = { pages: "pageCount", minutes: "runtimeMinutes" } as const;

/** Returns the unit in which `format` counts positions. */
export function getPositionUnit(format: BookFormat): PositionUnit {
    return format === "audio" ? "minutes" : "pages";
}

/** Returns the length of `book` in `unit`, or null when it is unknown. */
export function getBookLength(book: Pick<Book, "pageCount" | "runtimeMinutes">, unit: PositionUnit): number | null {
    return book[LENGTH_FIELDS[unit]];
}

/** Returns `position` as a whole percentage of `length`. Only the end itself is 100. */
export function computePercent(position: number, length: number): number {
    return position >= length ? 100 : Math.min(99, Math.round((position / length) * 100));
}

/** Formats a point in a book: "page 412" or "14h 20m". */
export function formatPosition(position: number, unit: PositionUnit): string {
    return unit === "pages" ? `page ${formatNumber(position)}` : formatDuration(position);
}

/** Formats a distance in a book: "36 pages" or "1h 30m". */
export function formatAmount(amount: number, unit: PositionUnit): string {
    return unit === "pages" ? formatCount(amount, "page") : formatDuration(amount);
}

/** Formats a position with the book's length when it is known: "Page 412 of 880" or "14h 20m of 19h 10m". */
export function formatProgress(position: number, length: number | null, unit: PositionUnit): string {
    const formatValue = unit === "pages" ? formatNumber : formatDuration;
    const positionText = unit === "pages" ? `Page ${formatValue(position)}` : formatValue(position);
    return length === null ? positionText : `${positionText} of ${formatValue(length)}`;
}
