import type { BookSummary } from "./book";

export interface PeriodTotals {
    /** Finished Reads, so a re-read counts again. */
    finishedCount: number;
    sessionCount: number;
    /** The sum of the positive deltas of print and ebook Sessions. */
    pageCount: number;
    /** The sum of the positive deltas of audio Sessions. */
    listenedMinutes: number;
    /** The length of the print and ebook Reads that finished with no Session. */
    unloggedPageCount: number;
    /** The runtime of the audio Reads that finished with no Session. */
    unloggedMinutes: number;
}

/** The number of finished Reads that share a tag, format, pace, rating or date. */
export interface CategoryCount {
    key: string;
    label: string;
    readCount: number;
}

/** A book whose `format`, `rating` and `finishedAt` are those of one Read. `id` repeats after a re-read. */
export type ReadSummary = BookSummary & { readId: string };

export interface LeadingAmount {
    /** Pages or minutes. */
    amount: number;
    /** True when `amount` is the length of books finished without a log, which must be labelled as such. */
    isUnlogged: boolean;
}

const hoursFormatter = new Intl.NumberFormat(undefined, { minimumFractionDigits: 1, maximumFractionDigits: 1 });

/** Formats `minutes` as hours with one decimal and no unit, such as "3.0". */
export function formatHours(minutes: number): string {
    return hoursFormatter.format(minutes / 60);
}

function selectLeadingAmount(loggedAmount: number, unloggedAmount: number): LeadingAmount {
    const isUnlogged = loggedAmount === 0 && unloggedAmount > 0;
    return { amount: isUnlogged ? unloggedAmount : loggedAmount, isUnlogged };
}

/** Returns the figures that lead a tile or a card: the logged amounts, or book lengths where nothing was logged. */
export function getLeadingAmounts(totals: PeriodTotals): { pages: LeadingAmount; minutes: LeadingAmount } {
    return {
        pages: selectLeadingAmount(totals.pageCount, totals.unloggedPageCount),
        minutes: selectLeadingAmount(totals.listenedMinutes, totals.unloggedMinutes),
    };
}
