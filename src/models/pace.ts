import { addCalendarDays, type CalendarDate, countDaysBetween } from "@/utils/dates";

import type { ReadProgress } from "./book-detail";

const PACE_WINDOW_DAYS = 21;
const MIN_READING_DAY_COUNT = 3;

/**
 * Estimates the days until a Read ends, from its average per calendar day over the last three weeks.
 * Returns null without a length, or with Sessions on fewer than three of those days.
 */
export function estimateDaysLeft({ sessions, length, position }: ReadProgress, today: CalendarDate): number | null {
    const windowStart = addCalendarDays(today, -PACE_WINDOW_DAYS);
    const recentSessions = sessions.filter((session) => session.date > windowStart && session.toPos > session.fromPos);
    const readingDates = [...new Set(recentSessions.map((session) => session.date))];
    const [firstDate] = readingDates;
    if (!firstDate || readingDates.length < MIN_READING_DAY_COUNT || length === null || position >= length) {
        return null;
    }
    const amount = recentSessions.reduce((total, session) => total + session.toPos - session.fromPos, 0);
    // Today counts only once something is logged on it.
    const dayCount = countDaysBetween(firstDate, today) + (readingDates.includes(today) ? 1 : 0);
    return Math.ceil(((length - position) * dayCount) / amount);
}
