import { formatCount } from "@/utils/number-format";

import type { BookSummary } from "./book";
import type { Period } from "./period";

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

export interface NarratorTotal extends CategoryCount {
    /** Logged listening, plus the runtime of Reads finished without a log. */
    minutes: number;
    /** Null when none of the Reads has a narration rating. */
    averageRating: number | null;
}

/** The first screen of statistics for `period`. */
export interface PeriodOverview {
    period: Period;
    /** The years that have a Session or a finished Read, oldest first. */
    activeYears: Period[];
    totals: PeriodTotals;
    /** Finished Reads by month, or by year for ALL_TIME. Those dated only by year have the year as their key. */
    finishedCountByPeriod: Record<Period, number>;
    /** Finished Reads with no date, in the whole library. */
    undatedCount: number;
    topGenres: CategoryCount[];
    /** Finished Reads that have a genre, but none of `topGenres`. */
    otherGenreCount: number;
    topRatedBooks: ReadSummary[];
}

/** The rankings and distributions of `period`. */
export interface PeriodBreakdown {
    period: Period;
    tropes: CategoryCount[];
    narrators: NarratorTotal[];
    authors: CategoryCount[];
    moods: CategoryCount[];
    formats: CategoryCount[];
    paces: CategoryCount[];
    /** One per half star, including those with no Read. */
    ratings: CategoryCount[];
    averageRating: number | null;
}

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

/** Returns the text alternative of a chart's bar or segment: "Fantasy, 12 books". */
export function describeCategory({ label, readCount }: CategoryCount): string {
    return `${label}, ${formatCount(readCount, "book")}`;
}

function selectLeadingAmount(loggedAmount: number, unloggedAmount: number): LeadingAmount {
    const isUnlogged = loggedAmount === 0 && unloggedAmount > 0;
    return { amount: isUnlogged ? unloggedAmount : loggedAmount, isUnlogged };
}

/** Returns the figures that lead the tiles: the logged amounts, or book lengths where nothing was logged. */
export function getLeadingAmounts(totals: PeriodTotals): { pages: LeadingAmount; minutes: LeadingAmount } {
    return {
        pages: selectLeadingAmount(totals.pageCount, totals.unloggedPageCount),
        minutes: selectLeadingAmount(totals.listenedMinutes, totals.unloggedMinutes),
    };
}
