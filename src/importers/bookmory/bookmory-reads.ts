import { type BookFormat, type BookStatus, MAX_BOOK_LENGTH } from "@/models/book";
import { MAX_SESSION_MINUTES } from "@/models/session";
import { type CalendarDate, toCalendarDate } from "@/utils/dates";

import type { CandidateRead, CandidateSession } from "../candidate";
import { toBookLength, toRating } from "../values/number-values";
import type { BookmoryPageLog, BookmoryRead } from "./bookmory-schemas";

/** The values that apply where a read does not record its own. */
interface ReadDefaults {
    format: BookFormat;
    pageCount: number | null;
    /** Seconds east of UTC; null means the device's time zone. */
    utcOffset: number | null;
}

/** A page log, a timer, or both when they were saved together. */
interface LogEntry {
    utcOffset?: number | null;
    page?: number | null;
    minutes?: number;
}

const FORMAT_BY_BOOK_TYPE = new Map<string, BookFormat>([
    ["eBook", "ebook"],
    ["audioBook", "audio"],
]);

const STATUS_BY_NAME = new Map<string, BookStatus>([
    ["READING", "reading"],
    ["DONE", "finished"],
    ["PAUSE", "paused"],
    ["GIVE_UP", "dnf"],
]);

/** Returns the format of Bookmory's `bookType`. */
export function parseBookType(bookType: string): BookFormat {
    return FORMAT_BY_BOOK_TYPE.get(bookType) ?? "print";
}

/** Converts a position to a page number. Returns null for audio, an unknown unit, or a percentage of no page count. */
export function convertToPage(log: BookmoryPageLog, format: BookFormat, pageCount: number | null): number | null {
    if (format === "audio") {
        return null;
    }
    if (log.page_type === "PERCENT" && pageCount !== null) {
        return Math.round((Math.min(log.page, 100) * pageCount) / 100);
    }
    return log.page_type === "PAGE" ? Math.min(Math.round(log.page), MAX_BOOK_LENGTH) : null;
}

/** Returns the date that a clock `utcOffset` seconds east of UTC showed at `instant`. */
function toRecordedDate(instant: number, utcOffset: number | null): CalendarDate {
    if (utcOffset === null) {
        return toCalendarDate(instant);
    }
    return new Date(instant + utcOffset * 1000).toISOString().slice(0, "YYYY-MM-DD".length);
}

function listLogEntries(read: BookmoryRead, { format, pageCount }: ReadDefaults): [createdAt: number, LogEntry][] {
    const entryByTime = new Map<number, LogEntry>();
    for (const log of read.page_log_list ?? []) {
        const page = convertToPage(log, format, toBookLength(read.real_total_page) ?? pageCount);
        entryByTime.set(log.created_at, { utcOffset: log.recorded_tz_offset, page });
    }
    for (const { created_at, recorded_tz_offset, elapsed_sec } of read.read_timer_list ?? []) {
        const entry = entryByTime.get(created_at);
        const minutes = Math.min((entry?.minutes ?? 0) + Math.round(elapsed_sec / 60), MAX_SESSION_MINUTES);
        entryByTime.set(created_at, { utcOffset: recorded_tz_offset, ...entry, minutes });
    }
    return [...entryByTime].filter(([createdAt]) => createdAt > 0).sort(([first], [second]) => first - second);
}

function parseSessions(read: BookmoryRead, defaults: ReadDefaults): CandidateSession[] {
    const sessions: CandidateSession[] = [];
    for (const [createdAt, { utcOffset, page, minutes = null }] of listLogEntries(read, defaults)) {
        const previousPosition = sessions.at(-1)?.toPos ?? 0;
        const toPos = page ?? previousPosition;
        // A log below the previous position corrects a typing mistake, so no page is counted twice.
        const isCorrection = toPos < previousPosition;
        for (const session of sessions.slice(sessions.findLastIndex((earlier) => earlier.toPos <= toPos) + 1)) {
            session.toPos = toPos;
        }
        if (!isCorrection || minutes !== null) {
            const date = toRecordedDate(createdAt, utcOffset ?? defaults.utcOffset);
            sessions.push({ date, toPos, minutes, createdAt });
        }
    }
    return sessions;
}

function parseRead(read: BookmoryRead, isLatest: boolean, defaults: ReadDefaults): CandidateRead {
    const status = STATUS_BY_NAME.get(read.status);
    const format = read.book_type === "" ? defaults.format : parseBookType(read.book_type);
    // A book has at most one open Read, so one that a later read replaced was not finished.
    const isClosed = status === "finished" || status === "dnf" || !isLatest;
    const closedOutcome = status === "finished" ? "finished" : "dnf";
    const getDate = (instant: number, utcOffset?: number | null): CalendarDate | null =>
        instant > 0 ? toRecordedDate(instant, utcOffset ?? defaults.utcOffset) : null;

    return {
        outcome: isClosed ? closedOutcome : "in_progress",
        format,
        startedAt: getDate(read.start, read.start_recorded_tz_offset),
        finishedAt: isClosed ? getDate(read.end, read.end_recorded_tz_offset) : null,
        startPos: 0,
        rating: toRating(read.star),
        narrationRating: null,
        review: read.comment.trim() || null,
        sessions: parseSessions(read, { ...defaults, format }),
    };
}

/** Converts a book's `bookmoryReads` to Reads, oldest first, and the status of the latest one. */
export function parseReads(
    bookmoryReads: readonly BookmoryRead[],
    defaults: ReadDefaults,
): { status: BookStatus; reads: CandidateRead[] } {
    const startedReads = bookmoryReads
        .filter((read) => read.status !== "NOT_STARTED")
        .sort((first, second) => first.nth - second.nth);
    const latestRead = startedReads.at(-1);
    return {
        status: latestRead ? (STATUS_BY_NAME.get(latestRead.status) ?? "paused") : "want",
        reads: startedReads.map((read) => parseRead(read, read === latestRead, defaults)),
    };
}
