import type { CalendarDate } from "@/utils/dates";
import { formatNumber } from "@/utils/number-format";

import { addCalendarMonths } from "./calendar";
import type { Goal } from "./goal";
import { ALL_TIME, formatPeriod, getMonthPeriod, getPreviousYear, type Period } from "./period";
import type { CategoryCount, PeriodOverview } from "./statistics";

const MONTHS_PER_YEAR = 12;

/** Returns a bar for each month of the overview's year, or for each active year of ALL_TIME. Each key is a Period. */
export function listTimelineBars({ period, activeYears, finishedCountByPeriod }: PeriodOverview): CategoryCount[] {
    const keys =
        period === ALL_TIME
            ? activeYears
            : Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addCalendarMonths(period, index));
    return keys.map((key) => ({ key, label: formatPeriod(key), readCount: finishedCountByPeriod[key] ?? 0 }));
}

/** Describes `goal` after `finishedCount` books. It never reports being behind. */
export function describeGoal({ targetBookCount }: Goal, finishedCount: number): string {
    const text = `Goal of ${formatNumber(targetBookCount)}`;
    return finishedCount >= targetBookCount ? `${text} met` : text;
}

/** Returns last year when `today` is in January of the overview's year and last year was active; otherwise null. */
export function findRecapYear({ period, activeYears }: PeriodOverview, today: CalendarDate): Period | null {
    const previousYear = getPreviousYear(today);
    return getMonthPeriod(today) === `${period}-01` && activeYears.includes(previousYear) ? previousYear : null;
}

/** Returns true when the library has a Session or a finished Read in any period. */
export function hasReadingHistory({ activeYears, undatedCount }: PeriodOverview): boolean {
    return activeYears.length > 0 || undatedCount > 0;
}
