import type { BookFormat, BookPace, BookStatus, HeatLevel } from "./book";

export const FORMAT_LABELS: Record<BookFormat, string> = { print: "Print", ebook: "Ebook", audio: "Audiobook" };

export const STATUS_LABELS: Record<BookStatus, string> = {
    reading: "Reading",
    want: "Want to read",
    finished: "Finished",
    paused: "Paused",
    dnf: "Did not finish",
};

export const HEAT_LABELS: Record<HeatLevel, string> = {
    clean: "Clean",
    mild: "Mild",
    moderate: "Moderate",
    steamy: "Steamy",
    explicit: "Explicit",
};

export const PACE_LABELS: Record<BookPace, string> = { slow: "Slow", medium: "Medium", fast: "Fast" };

/** Joins `authors` for display; an empty list reads "Unknown author". */
export function formatAuthors(authors: readonly string[]): string {
    return authors.length > 0 ? authors.join(", ") : "Unknown author";
}
