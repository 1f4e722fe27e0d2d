import { formatDate } from "@/utils/date-format";
import type { CalendarDate, PartialDate } from "@/utils/dates";

export const ALL_TIME = "all";

/** The span that a statistic covers: a year (`2026`), a month (`2026-12`), a day, or ALL_TIME. */
export type Period = PartialDate;

/** Returns the year of `date` as `YYYY`. */
export function getYearPeriod(date: PartialDate): Period {
    return date.slice(0, "YYYY".length);
}

/** Returns the month of `date` as `YYYY-MM`. */
export function getMonthPeriod(date: PartialDate): Period {
    return date.slice(0, "YYYY-MM".length);
}

/** Formats `period` as a heading: "2026", "December 2026" or "All time". */
export function formatPeriod(period: Period): string {
    return period === ALL_TIME ? "All time" : formatDate(period);
}

/** Returns the year before that of `date` as `YYYY`. */
export function getPreviousYear(date: PartialDate): Period {
    return String(Number(getYearPeriod(date)) - 1);
}

/** Returns the periods that can be chosen, in order: `activeYears`, the current year and `selectedPeriod`, then ALL_TIME. */
export function listPeriods(activeYears: readonly Period[], selectedPeriod: Period, today: CalendarDate): Period[] {
    // ALL_TIME starts with a letter, so it sorts after every year.
    return [...new Set([...activeYears, getYearPeriod(today), selectedPeriod, ALL_TIME])].sort();
}

/** Returns the period to show first: this year or else last year if it is in `activeYears`, otherwise ALL_TIME. */
export function selectInitialPeriod(activeYears: readonly Period[], today: CalendarDate): Period {
    return [getYearPeriod(today), getPreviousYear(today)].find((year) => activeYears.includes(year)) ?? ALL_TIME;
}
