import { addCalendarDays, type CalendarDate } from "@/utils/dates";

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
export function countLongestStreak(sessionDates: ReadonlySet<CalendarDate>): number {
    const streakEndDates = [...sessionDates].filter((date) => !sessionDates.has(addCalendarDays(date, 1)));
    return Math.max(0, ...streakEndDates.map((endDate) => countCurrentStreak(sessionDates, endDate)));
}
