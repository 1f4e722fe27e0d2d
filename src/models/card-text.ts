import { formatCount, formatNumber, pluralizeNoun } from "@/utils/number-format";

import type { BookCoverFields } from "./book";
import { formatAuthors } from "./book-labels";
import { createHourFigure, createPageFigure, type Figure } from "./figures";
import { addQuotationMarks } from "./journal-text";
import { ALL_TIME, formatPeriod } from "./period";
import { MAX_RATING } from "./rating";
import type {
    BookCardContent,
    CalendarCardContent,
    CardContent,
    ReaderCardContent,
    ShelfCardContent,
    YearCardContent,
} from "./share-card";
import { formatHours, type LeadingAmount, type PeriodTotals } from "./statistics";

export interface CardFigure extends Pick<Figure, "value" | "label"> {
    /** The amount in the same unit that `value` excludes, such as "+ 400 unlogged". */
    remainder?: string;
}

/** Replacements for the Insights labels that are too long for a card. */
const SHORT_LABELS: Partial<Record<Figure["kind"], string>> = {
    unloggedPages: "pages by book length",
    unloggedMinutes: "hours by runtime",
};

/** The larger amount is the value, so that one Session does not lead an imported year. The other is the remainder. */
function createAmountFigure(
    createFigure: (amount: LeadingAmount) => Figure,
    loggedAmount: number,
    unloggedAmount: number,
): CardFigure | null {
    const logged = { amount: loggedAmount, isUnlogged: false };
    const unlogged = { amount: unloggedAmount, isUnlogged: true };
    const [larger, smaller] = unloggedAmount > loggedAmount ? [unlogged, logged] : [logged, unlogged];
    if (larger.amount === 0) {
        return null;
    }
    const { kind, value, label } = createFigure(larger);
    const remainder = `+ ${createFigure(smaller).value} ${smaller.isUnlogged ? "unlogged" : "logged"}`;
    return { value, label: SHORT_LABELS[kind] ?? label, remainder: smaller.amount > 0 ? remainder : undefined };
}

function listAmountFigures(totals: PeriodTotals): CardFigure[] {
    return [
        createAmountFigure(createPageFigure, totals.pageCount, totals.unloggedPageCount),
        createAmountFigure(createHourFigure, totals.listenedMinutes, totals.unloggedMinutes),
    ].filter((figure) => figure !== null);
}

/** Returns the non-zero figures under the book count of a Year in Books card. */
export function listYearFigures({ totals, topGenre }: YearCardContent): CardFigure[] {
    return [...listAmountFigures(totals), ...(topGenre ? [{ value: topGenre, label: "top genre" }] : [])];
}

/** Returns the non-zero figures of a calendar card. */
export function listMonthFigures({ days, totals }: CalendarCardContent): CardFigure[] {
    const { finishedCount } = totals;
    const finishedLabel = `${pluralizeNoun(finishedCount, "book")} finished`;
    return [
        { value: formatNumber(days.length), label: `${pluralizeNoun(days.length, "day")} read` },
        ...(finishedCount > 0 ? [{ value: formatNumber(finishedCount), label: finishedLabel }] : []),
        ...listAmountFigures(totals),
    ];
}

/** Returns the non-zero totals of a shelf, such as "9 books, 3,008 pages". */
export function formatShelfTotals({ bookCount, pageCount, runtimeMinutes }: ShelfCardContent): string {
    const totals = [
        formatCount(bookCount, "book"),
        pageCount > 0 && formatCount(pageCount, "page"),
        runtimeMinutes > 0 && `${formatHours(runtimeMinutes)} hours`,
    ];
    return totals.filter(Boolean).join(", ");
}

function joinFigures(figures: readonly CardFigure[]): string {
    return figures.map(({ value, label, remainder }) => [value, label, remainder].filter(Boolean).join(" ")).join(", ");
}

function formatAttribution({ title, authors }: BookCoverFields): string {
    return authors.length > 0 ? `${title} by ${formatAuthors(authors)}` : title;
}

function createReaderCaption({ books, genres, moods }: ReaderCardContent): string {
    const sentences = [
        "My Reader Card.",
        books.length > 0 && `Favorites: ${books.map((book) => book.title).join(", ")}.`,
        genres.length > 0 && `Genres: ${genres.join(", ")}.`,
        moods.length > 0 && `Moods: ${moods.join(", ")}.`,
    ];
    return sentences.filter(Boolean).join(" ");
}

function createYearCaption({ period, totals }: YearCardContent): string {
    const bookFigure = {
        value: formatNumber(totals.finishedCount),
        label: pluralizeNoun(totals.finishedCount, "book"),
    };
    const periodName = period === ALL_TIME ? "life" : period;
    return `My ${periodName} in books: ${joinFigures([bookFigure, ...listAmountFigures(totals)])}.`;
}

function createBookCaption({ heading, book, rating }: BookCardContent): string {
    const ratingSentence = rating === null ? "" : ` ${formatNumber(rating)} out of ${MAX_RATING} stars.`;
    return `${heading}: ${formatAttribution(book)}.${ratingSentence}`;
}

/** Returns the suggested caption of `content`, which is also its description for screen readers. */
export function createCaption(content: CardContent): string {
    switch (content.kind) {
        case "reader":
            return createReaderCaption(content);
        case "year":
            return createYearCaption(content);
        case "calendar":
            return `My ${formatPeriod(content.month)} in books: ${joinFigures(listMonthFigures(content))}.`;
        case "book":
            return createBookCaption(content);
        case "quote":
            return `${addQuotationMarks(content.text)} — ${formatAttribution(content.book)}`;
        case "shelf":
            return `My “${content.name}” shelf: ${formatShelfTotals(content)}.`;
    }
}
