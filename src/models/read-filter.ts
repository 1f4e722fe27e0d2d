import { z } from "zod";

import { formatDate } from "@/utils/date-format";
import { formatCount } from "@/utils/number-format";

import { partialDateSchema } from "./fields";
import { ALL_TIME } from "./period";
import { formatAmount, getBookLength, getPositionUnit } from "./position";
import type { ReadSummary } from "./statistics";

const FILTER_TITLES = {
    finished: "Books finished",
    undated: "Finished with no date",
    unknownMonth: "Finished with no month",
    pages: "Pages read",
    minutes: "Hours listened",
    sessions: "Sessions",
    unloggedPages: "Books finished without a log",
    unloggedMinutes: "Audiobooks finished without a log",
    genre: "Genre",
    otherGenres: "Other genres",
    trope: "Trope",
    mood: "Mood",
    author: "Author",
    narrator: "Narrator",
    format: "Format",
    pace: "Pace",
    rating: "Rating",
};

export type ReadFilterKind = keyof typeof FILTER_TITLES;

const SESSION_FILTER_KINDS: readonly ReadFilterKind[] = ["pages", "minutes", "sessions", "narrator"];

/** Selects the Reads behind one total, bar or row. It is carried in route parameters. */
export const readFilterSchema = z.object({
    period: z.union([z.literal(ALL_TIME), partialDateSchema]),
    kind: z.enum(Object.keys(FILTER_TITLES) as ReadFilterKind[]),
    /** The `key` of a CategoryCount. */
    value: z.string().optional(),
    /** How `value` is shown. */
    label: z.string().optional(),
});

export type ReadFilter = z.infer<typeof readFilterSchema>;

/** A Read that matches a ReadFilter. `sessionCount` and `loggedAmount` cover the filter's period only. */
export interface FilteredRead extends ReadSummary {
    narrationRating: number | null;
    sessionCount: number;
    /** Pages or minutes, by the Read's format. */
    loggedAmount: number;
    isUnlogged: boolean;
}

export interface FilteredReadList {
    reads: FilteredRead[];
    /** The number of matching Reads before the limit. */
    readCount: number;
}

/** Returns the heading for the Reads that match `filter`. */
export function formatFilterTitle({ kind, label }: ReadFilter): string {
    return label === undefined ? FILTER_TITLES[kind] : `${FILTER_TITLES[kind]}: ${label}`;
}

/** Describes what `read` adds to the figure of `kind`: "120 pages · 3 sessions" or "4 Mar 2026 · 400 pages". */
export function describeFilteredRead(read: FilteredRead, kind: ReadFilterKind): string {
    const unit = getPositionUnit(read.format);
    if (SESSION_FILTER_KINDS.includes(kind) && !read.isUnlogged) {
        return `${formatAmount(read.loggedAmount, unit)} · ${formatCount(read.sessionCount, "session")}`;
    }
    const length = getBookLength(read, unit);
    const dateText = read.finishedAt === null ? "Date unknown" : formatDate(read.finishedAt);
    return length === null ? dateText : `${dateText} · ${formatAmount(length, unit)}`;
}
