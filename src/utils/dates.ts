import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

/** A local date as `YYYY-MM-DD`. It is never derived through UTC. */
export type CalendarDate = string;

/** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
export type PartialDate = string;

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the local calendar date of `instant`, a Date or epoch milliseconds. */
export function toCalendarDate(instant: Date | number): CalendarDate {
    return formatISO(instant, { representation: "date" });
}

/** Returns local midnight on the first day that `date` covers. */
export function parseDate(date: PartialDate): Date {
    return parseISO(date);
}

/** Returns the date `dayCount` days after `date`; a negative count moves backward. */
export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
    // Date.parse reads `YYYY-MM-DD` as UTC, where every day has the same length.
    return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, "YYYY-MM-DD".length);
}

/** Returns the number of days from `startDate` to `endDate`, negative when `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
    return differenceInCalendarDays(parseDate(endDate), parseDate(startDate));
}

/** Returns true when `date` is earlier than `otherDate` at the precision that both have. */
export function isDateBefore(date: PartialDate, otherDate: PartialDate): boolean {
    const sharedLength = Math.min(date.length, otherDate.length);
    return date.slice(0, sharedLength) < otherDate.slice(0, sharedLength);
}

export type DatePrecision = "day" | "month" | "year";

/** Returns the smallest unit that `date` specifies. */
export function getDatePrecision(date: PartialDate): DatePrecision {
    if (date.length === "YYYY".length) {
        return "year";
    }
    return date.length === "YYYY-MM".length ? "month" : "day";
}

/** Returns true when `date` specifies a day in the year of `today`. */
export function isDayInCurrentYear(date: PartialDate, today: CalendarDate): boolean {
    return getDatePrecision(date) === "day" && date.startsWith(today.slice(0, "YYYY".length));
}
