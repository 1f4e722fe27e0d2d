import { addCalendarDays, type CalendarDate, DAY_MS } from "@/utils/dates";

export interface StreakTotals {
    currentDayCount: number;
    longestDayCount: number;
    /** The number of days that have a Session, in a streak or not. */
    totalDayCount: number;
    hasSessionToday: boolean;
}

/** Counts the consecutive days in `sessionDates` that end on `today` or on the day before it. */
export function countCurrentStreak(sessionDates: ReadonlySet<CalendarDate>, today: CalendarDate): number {
    let date = sessionDates.has(today) ? today : addCalendarDays(today, -1);
    let dayCount = 0;
    while (sessionDates.has(date)) {
        dayCount += 1;
        date = addCalendarDays(date, -1);
    }
    return dayCount;
}

/** Counts the longest run of consecutive days in `sessionDates`. */
function countLongestStreak(sessionDates: ReadonlySet<CalendarDate>): number {
    // Date.parse reads `YYYY-MM-DD` as UTC, where consecutive dates are always DAY_MS apart.
    const times = [...sessionDates].sort().map((date) => Date.parse(date));
    let dayCount = 0;
    let longestDayCount = 0;
    for (const [index, time] of times.entries()) {
        dayCount = times[index - 1] === time - DAY_MS ? dayCount + 1 : 1;
        longestDayCount = Math.max(longestDayCount, dayCount);
    }
    return longestDayCount;
}

/** Returns the streaks as of `today`, from every date that has a Session. */
export function summarizeStreaks(sessionDates: ReadonlySet<CalendarDate>, today: CalendarDate): StreakTotals {
    return {
        currentDayCount: countCurrentStreak(sessionDates, today),
        longestDayCount: countLongestStreak(sessionDates),
        totalDayCount: sessionDates.size,
        hasSessionToday: sessionDates.has(today),
    };
}
