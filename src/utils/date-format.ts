import { type CalendarDate, countDaysBetween, getDatePrecision, isDayInCurrentYear, type PartialDate } from "./dates";
import { memoizeByKey } from "./memoize";

const DATE_STYLES = {
    day: { day: "numeric", month: "short", year: "numeric" },
    month: { month: "long", year: "numeric" },
    year: { year: "numeric" },
    dayAndMonth: { day: "numeric", month: "short" },
    dayAndLongMonth: { day: "numeric", month: "long" },
    weekdayAndDay: { weekday: "long", day: "numeric", month: "long" },
    weekday: { weekday: "long" },
    weekdayInitial: { weekday: "narrow" },
    monthName: { month: "long" },
    shortMonthName: { month: "short" },
    monthInitial: { month: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Constructing a DateTimeFormat costs far more than using one.
// A cached formatter keeps its time zone when the device's changes, so it is pinned to UTC, as Date.parse is.
const getFormatter = memoizeByKey(
    (style: DateStyle) => new Intl.DateTimeFormat(undefined, { ...DATE_STYLES[style], timeZone: "UTC" }),
);

/** Formats `date` in the device's locale. `style` defaults to the date's own precision. */
export function formatDate(date: PartialDate, style: DateStyle = getDatePrecision(date)): string {
    return getFormatter(style).format(Date.parse(date));
}

/** Formats `date`, leaving out the year of a day that is in the year of `today`. */
export function formatShortDate(date: PartialDate, today: CalendarDate): string {
    return isDayInCurrentYear(date, today) ? formatDate(date, "dayAndMonth") : formatDate(date);
}

/** Formats the local time of `date` in the device's locale, such as "8:00 PM" or "20:00". */
export function formatTime(date: Date): string {
    return date.toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" });
}

/** Returns "Today", "Yesterday" or the short date. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
    return ["Today", "Yesterday"][countDaysBetween(date, today)] ?? formatShortDate(date, today);
}
