import { formatNumber, pluralizeNoun } from "@/utils/number-format";

import { ALL_TIME } from "./period";
import type { ReadFilterKind } from "./read-filter";
import {
    formatHours,
    getLeadingAmounts,
    type LeadingAmount,
    type PeriodOverview,
    type PeriodTotals,
} from "./statistics";

/** A formatted number, its label, and the kind of filter that lists its books. */
export interface Figure {
    kind: ReadFilterKind;
    value: string;
    label: string;
}

/** Returns the figure for a number of pages. */
export function createPageFigure({ amount, isUnlogged }: LeadingAmount): Figure {
    const value = formatNumber(amount);
    const noun = pluralizeNoun(amount, "page");
    return isUnlogged
        ? { kind: "unloggedPages", value, label: `${noun} in books finished without a log` }
        : { kind: "pages", value, label: noun };
}

/** Returns the figure, in hours, for a number of minutes. */
export function createHourFigure({ amount, isUnlogged }: LeadingAmount): Figure {
    const value = formatHours(amount);
    return isUnlogged
        ? { kind: "unloggedMinutes", value, label: "hours in audiobooks finished without a log" }
        : { kind: "minutes", value, label: "hours listened" };
}

function createBookFigure(kind: ReadFilterKind, readCount: number, description: string): Figure {
    return { kind, value: formatNumber(readCount), label: `${pluralizeNoun(readCount, "book")} ${description}` };
}

/** Returns the non-zero unlogged figures of `totals` that do not lead a tile. */
export function listUnloggedFigures(totals: PeriodTotals): Figure[] {
    const { pages, minutes } = getLeadingAmounts(totals);
    const figures: Figure[] = [];

    if (totals.unloggedPageCount > 0 && !pages.isUnlogged) {
        figures.push(createPageFigure({ amount: totals.unloggedPageCount, isUnlogged: true }));
    }
    if (totals.unloggedMinutes > 0 && !minutes.isUnlogged) {
        figures.push(createHourFigure({ amount: totals.unloggedMinutes, isUnlogged: true }));
    }
    return figures;
}

/** Returns the non-zero figures that the tiles and the bars of `overview` leave out. */
export function listExcludedFigures({ period, totals, finishedCountByPeriod, undatedCount }: PeriodOverview): Figure[] {
    const unknownMonthCount = finishedCountByPeriod[period] ?? 0;
    const figures = listUnloggedFigures(totals);

    if (unknownMonthCount > 0) {
        figures.push(createBookFigure("unknownMonth", unknownMonthCount, `finished in ${period} with no month`));
    }
    if (undatedCount > 0) {
        const scope = period === ALL_TIME ? "included here" : "counted in All time only";
        figures.push(createBookFigure("undated", undatedCount, `finished with no date, ${scope}`));
    }
    return figures;
}
