import { isExists } from "date-fns/isExists";

import { addCalendarDays, type CalendarDate, parseDate, type PartialDate } from "@/utils/dates";

import type { DateOrder, CellReport } from "../import-file";
import { parseMonthName } from "./month-names";

const TIME_SUFFIX_PATTERN = /[T\s]\d{1,2}:\d{2}.*$/;
const YEAR_FIRST_PATTERN = /^([12]\d{3})(?:[-/.](\d{1,2})(?:[-/.](\d{1,2}))?)?$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?([12]\d{3}|\d{2})$/;
const DAY_AND_NAME_PATTERN = /^(\d{1,2})\.?[- ]([^\d\s-]{3,12})[- ]([12]\d{3}|\d{2})$/;
const NAME_AND_DAY_PATTERN = /^([^\d\s]{3,12}) (\d{1,2}),? /;

// A spreadsheet cell that has lost its date format holds the number of days since this date.
const SERIAL_EPOCH = "1899-12-30";
const SERIAL_PATTERN = /^[2-5]\d{4}$/;

/** Parses the date cells of one file, all in the same day and month order. */
export interface DateParser {
    /** Returns true when `text` is a date. */
    isDate: (text: string) => boolean;
    /** Returns null when `text` is empty or unreadable. */
    parseCell: (text: string) => PartialDate | null;
    /** Like `parseCell`, but returns local midnight in epoch milliseconds. */
    parseTimestamp: (text: string) => number | null;
    /** Describes the cells parsed so far. */
    report: CellReport;
}

function joinDateParts(year: string, month?: number, day?: number): PartialDate | null {
    if (!isExists(Number(year), (month ?? 1) - 1, day ?? 1)) {
        return null;
    }
    const parts = [year, month, day].filter((part) => part !== undefined);
    return parts.map((part) => String(part).padStart(2, "0")).join("-");
}

function resolveCentury(year: string, month: number, day: number, today: CalendarDate): PartialDate | null {
    if (year.length === 4) {
        return joinDateParts(year, month, day);
    }
    const date = joinDateParts(`20${year}`, month, day);
    return date !== null && date > today ? joinDateParts(`19${year}`, month, day) : date;
}

function matchYearLastDate(text: string): { first: number; second: number; year: string } | null {
    const [, first, second, year] = YEAR_LAST_PATTERN.exec(text.replace(TIME_SUFFIX_PATTERN, "")) ?? [];
    return year === undefined ? null : { first: Number(first), second: Number(second), year };
}

/** Parses a date as an exporter or a spreadsheet writes it. `dateOrder` applies when both orders are possible. */
export function parseDateText(text: string, dateOrder: DateOrder, today: CalendarDate): PartialDate | null {
    const dateText = text.replace(TIME_SUFFIX_PATTERN, "");
    const [, year, month, day] = YEAR_FIRST_PATTERN.exec(dateText) ?? [];
    if (year !== undefined) {
        return joinDateParts(year, month ? Number(month) : undefined, day ? Number(day) : undefined);
    }

    const parts = matchYearLastDate(dateText);
    if (parts) {
        const dayFirstDate = resolveCentury(parts.year, parts.second, parts.first, today);
        const monthFirstDate = resolveCentury(parts.year, parts.first, parts.second, today);
        return dateOrder === "dayFirst" ? (dayFirstDate ?? monthFirstDate) : (monthFirstDate ?? dayFirstDate);
    }

    const [, namedDay, monthName = "", namedYear] =
        DAY_AND_NAME_PATTERN.exec(dateText.replace(NAME_AND_DAY_PATTERN, "$2 $1 ")) ?? [];
    if (namedYear !== undefined) {
        return resolveCentury(namedYear, parseMonthName(monthName), Number(namedDay), today);
    }
    return SERIAL_PATTERN.test(dateText) ? addCalendarDays(SERIAL_EPOCH, Number(dateText)) : null;
}

/** Returns the parser for a file with the date `cells`. A component above 12 sets the order, else `preferredOrder`. */
export function createDateParser(cells: readonly string[], preferredOrder: DateOrder, today: CalendarDate): DateParser {
    const provenOrders = new Set<DateOrder>();
    let ambiguousDate: string | null = null;
    for (const cell of new Set(cells)) {
        const { first = 0, second = 0 } = matchYearLastDate(cell) ?? {};
        if (first > 12 || second > 12) {
            provenOrders.add(first > 12 ? "dayFirst" : "monthFirst");
        } else if (first !== second) {
            ambiguousDate ??= cell.replace(TIME_SUFFIX_PATTERN, "");
        }
    }
    const [provenOrder] = provenOrders.size === 1 ? [...provenOrders] : [];
    const dateOrder = provenOrder ?? preferredOrder;
    const report: CellReport = { ambiguousDate: provenOrder ? null : ambiguousDate, unreadableCells: [] };

    // Many rows share a date, and constructing a Date is slow on Hermes.
    const dateByText = new Map<string, PartialDate | null>();
    const timestampByDate = new Map<PartialDate, number>();

    function parseCachedText(text: string): PartialDate | null {
        const date = dateByText.get(text) ?? parseDateText(text, dateOrder, today);
        dateByText.set(text, date);
        return date;
    }

    function parseCell(text: string): PartialDate | null {
        if (text === "") {
            return null;
        }
        const date = parseCachedText(text);
        if (date === null) {
            report.unreadableCells.push(text);
        }
        return date;
    }

    function parseTimestamp(text: string): number | null {
        const date = parseCell(text);
        if (date === null) {
            return null;
        }
        const timestamp = timestampByDate.get(date) ?? parseDate(date).getTime();
        timestampByDate.set(date, timestamp);
        return timestamp;
    }

    return { isDate: (text) => parseCachedText(text) !== null, parseCell, parseTimestamp, report };
}
