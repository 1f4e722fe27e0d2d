import { formatRelativeDate } from "@/utils/date-format";
import { type CalendarDate, countDaysBetween, toCalendarDate } from "@/utils/dates";

export const BACKUP_REMINDER_DAY_COUNT = 14;

/** Returns true when `time`, in epoch milliseconds, is null or more than 14 days before `today`. */
export function isPastReminderInterval(time: number | null, today: CalendarDate): boolean {
    return time === null || countDaysBetween(toCalendarDate(time), today) > BACKUP_REMINDER_DAY_COUNT;
}

/** Returns "Today", "Yesterday", "3 days ago" or, after a week, the date of `lastBackupAt`. Null is "Never". */
export function formatBackupDate(lastBackupAt: number | null, today: CalendarDate): string {
    if (lastBackupAt === null) {
        return "Never";
    }
    const date = toCalendarDate(lastBackupAt);
    const dayCount = countDaysBetween(date, today);
    return dayCount >= 2 && dayCount <= 7 ? `${dayCount} days ago` : formatRelativeDate(date, today);
}
