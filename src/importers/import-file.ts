import type { BookStatus } from "@/models/book";
import type { CalendarDate } from "@/utils/dates";

import type { Candidate } from "./candidate";
import type { ImportTask } from "./import-task";

export const IMPORT_SOURCES = ["goodreads", "storygraph", "bookmory", "kindle", "audible"] as const;

export type ImportSource = (typeof IMPORT_SOURCES)[number];

export type DateOrder = "dayFirst" | "monthFirst";

/** The choices that the reader can change in the preview. */
export interface ImportOptions {
    /** Applies only when the file's own dates do not settle the order. */
    dateOrder: DateOrder;
    /** Overrides the status that is inferred from a user-defined status shelf. */
    statusByShelfName: ReadonlyMap<string, BookStatus>;
    /** The status of a new book for which the source gives none. */
    fallbackStatus: BookStatus;
    /** Imports again the books that were imported before and then deleted forever. */
    includesErasedBooks: boolean;
}

export type SkipReason =
    | "missing_title"
    | "column_count_mismatch"
    | "invalid_record"
    | "title_too_long"
    | "missing_book"
    | "podcast"
    | "bookmark"
    | "article"
    | "empty"
    | "superseded"
    | "clipping_limit"
    | "recently_deleted"
    | "erased";

export interface SkippedRow {
    rowNumber: number;
    reason: SkipReason;
    /** The book's title; empty when it is unknown. */
    title: string;
}

/** The cells that the reader should know about, as the file spells them. */
export interface CellReport {
    /** A cell such as "3/2/23" when nothing in the file shows whether the day or the month is first, otherwise null. */
    ambiguousDate: string | null;
    /** The date and number cells that are imported as empty. */
    unreadableCells: string[];
}

export interface ParsedFile {
    candidates: Candidate[];
    skippedRows: SkippedRow[];
    cellReport?: CellReport;
}

export interface ParseContext {
    options: ImportOptions;
    /** Decides the century of a two-digit year. */
    today: CalendarDate;
    task: ImportTask;
}

/** A recognized file, which is parsed again whenever the options change. */
export interface ImportFile {
    source: ImportSource;
    parseCandidates: (context: ParseContext) => Promise<ParsedFile>;
}

function getLocaleDateOrder(): DateOrder {
    const formatter = new Intl.DateTimeFormat(undefined, { day: "numeric", month: "numeric" });
    const text = formatter.format(new Date(2000, 10, 22));
    return text.indexOf("11") < text.indexOf("22") ? "monthFirst" : "dayFirst";
}

/** Returns the options that a preview of a file from `source` starts with. */
export function getDefaultOptions(source: ImportSource): ImportOptions {
    return {
        dateOrder: getLocaleDateOrder(),
        statusByShelfName: new Map(),
        // A highlight shows that a book was opened, and nothing shows that it was finished.
        fallbackStatus: source === "kindle" ? "paused" : "want",
        includesErasedBooks: false,
    };
}
