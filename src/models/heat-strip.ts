import type { Day } from "date-fns";

import { addCalendarDays, type CalendarDate } from "@/utils/dates";

import { DAYS_PER_WEEK, listWeekDates } from "./calendar";

export const HEAT_STRIP_WEEK_COUNT = 18;

/** A day that was read has an intensity from 1 to this value; any other day has 0. */
const MAX_INTENSITY = 3;

export interface DayAmount {
    date: CalendarDate;
    /** Minutes, with each page of an untimed Session counted as one. */
    amount: number;
}

export interface HeatCell {
    date: CalendarDate;
    weekIndex: number;
    dayIndex: number;
    intensity: number;
}

/** Returns the first date of the strip whose last week contains `today`. */
export function getHeatStripStartDate(today: CalendarDate, firstWeekday: Day): CalendarDate {
    const [weekStartDate = today] = listWeekDates(today, firstWeekday);
    return addCalendarDays(weekStartDate, -(HEAT_STRIP_WEEK_COUNT - 1) * DAYS_PER_WEEK);
}

/** Returns a cell for each date from `startDate` to `today`. Intensity is the day's rank among `days`, in thirds. */
export function listHeatCells(days: readonly DayAmount[], startDate: CalendarDate, today: CalendarDate): HeatCell[] {
    const sortedAmounts = days.map((day) => day.amount).sort((first, second) => first - second);
    const intensityByDate = new Map(
        days.map(({ date, amount }) => {
            const rank = sortedAmounts.lastIndexOf(amount) + 1;
            return [date, Math.ceil((rank * MAX_INTENSITY) / days.length)];
        }),
    );

    return Array.from({ length: HEAT_STRIP_WEEK_COUNT * DAYS_PER_WEEK }, (_, index) => {
        const date = addCalendarDays(startDate, index);
        return {
            date,
            weekIndex: Math.floor(index / DAYS_PER_WEEK),
            dayIndex: index % DAYS_PER_WEEK,
            intensity: intensityByDate.get(date) ?? 0,
        };
    }).filter((cell) => cell.date <= today);
}
