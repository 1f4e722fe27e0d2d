import type { Day } from "date-fns";
import { addMonths } from "date-fns/addMonths";
import { getWeeksInMonth } from "date-fns/getWeeksInMonth";
import { startOfWeek } from "date-fns/startOfWeek";

import { addCalendarDays, type CalendarDate, parseDate, type PartialDate, toCalendarDate } from "@/utils/dates";

import type { BookSummary } from "./book";
import { getMonthPeriod, type Period } from "./period";
import type { Session } from "./session";
import type { PeriodTotals, ReadSummary } from "./statistics";

export const DAYS_PER_WEEK = 7;

/** A day that has a Session, and the book most read on it. */
export interface ReadingDay {
    date: CalendarDate;
    book: BookSummary;
    /** The number of books with a Session on `date`. */
    bookCount: number;
}

export interface CalendarMonth {
    /** `YYYY-MM`. */
    month: Period;
    /** In date order. Its length is the number of days read. */
    days: ReadingDay[];
    /** The days on which a Read finished, whether or not they have a Session. */
    finishDates: CalendarDate[];
    totals: PeriodTotals;
}

/** A Read that was logged or finished on one day. */
export interface DayEntry {
    book: ReadSummary;
    sessions: Session[];
    isFinished: boolean;
}

/** Returns the seven dates of the week that contains `date`. `firstWeekday` is 0 (Sunday) to 6. */
export function listWeekDates(date: PartialDate, firstWeekday: Day): CalendarDate[] {
    const startDate = toCalendarDate(startOfWeek(parseDate(date), { weekStartsOn: firstWeekday }));
    return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addCalendarDays(startDate, dayIndex));
}

/** Lays `month` out as four to six rows of seven cells. A cell outside the month is null. */
export function listMonthWeeks(month: Period, firstWeekday: Day): (CalendarDate | null)[][] {
    const weekCount = getWeeksInMonth(parseDate(month), { weekStartsOn: firstWeekday });
    return Array.from({ length: weekCount }, (_, weekIndex) => {
        const dates = listWeekDates(addCalendarDays(month, weekIndex * DAYS_PER_WEEK), firstWeekday);
        return dates.map((date) => (getMonthPeriod(date) === month ? date : null));
    });
}

/** Returns the month `monthCount` months after `month`; a negative count moves backward. */
export function addCalendarMonths(month: Period, monthCount: number): Period {
    return getMonthPeriod(toCalendarDate(addMonths(parseDate(month), monthCount)));
}
