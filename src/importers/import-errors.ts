import { UserFacingError } from "@/models/user-facing-error";
import { formatNumber } from "@/utils/number-format";

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_TEXT_MEGABYTES = 50;
const MAX_ARCHIVE_MEGABYTES = 500;
const MAX_ROW_COUNT = 100_000;

const REFUSAL_MESSAGES = {
    empty: "This file is empty. Export it again and choose the new copy.",
    no_rows: "This file has no books in it. Export your library again and choose the new copy.",
    unrecognized:
        "This doesn’t look like a Goodreads, StoryGraph, Bookmory, Kindle or Audible export. Choose the file as it was exported, with its column headings.",
    no_title_column: "This file has no “Title” column. Put it back, or choose the file as it was exported.",
    undecodable:
        "This file isn’t UTF-8 text, so its titles could come out garbled. Choose the original export, or save it from your spreadsheet as “CSV UTF-8”.",
    spreadsheet: "This is a spreadsheet file. Choose the original CSV export, or save this one as “CSV UTF-8”.",
    damaged: "This file is damaged or cut short. Export it again and choose the new copy.",
    unbalanced_quote:
        "A quotation mark in this file isn’t closed, so the rows after it would be lost. Choose the original export, or save it from your spreadsheet as “CSV UTF-8”.",
    bookmory_table:
        "This Bookmory export leaves out your daily logs and covers. In Bookmory, export the database backup (Database.bookmory) and choose that instead.",
    listening_history: "This is Audible’s listening history. Choose Library.csv from the same download instead.",
    other_archive: "This zip file isn’t a Bookmory backup. If your export is inside, unzip it and choose that file.",
    deckle_backup: "This is a Deckle backup. Restore it to bring back everything in it, covers included.",
    text_too_large: `This file is larger than ${MAX_TEXT_MEGABYTES} MB, the limit for one import. Split it into smaller files.`,
    archive_too_large: `This file is larger than ${MAX_ARCHIVE_MEGABYTES} MB, the limit for one import. Check that it’s the right file.`,
    too_many_rows: `This file has more than ${formatNumber(MAX_ROW_COUNT)} entries, the limit for one import. Split it into smaller files.`,
};

export type RefusalReason = keyof typeof REFUSAL_MESSAGES;

/** Rejects a whole file, before anything is written. */
export class ImportRefusedError extends UserFacingError {
    readonly reason: RefusalReason;

    constructor(reason: RefusalReason, cause?: unknown) {
        super(REFUSAL_MESSAGES[reason], { cause });
        this.reason = reason;
    }
}

/** Throws when `byteCount` is past the limit for a file of `kind`. */
export function assertFileSize(kind: "text" | "archive", byteCount: number): void {
    const maxMegabytes = kind === "text" ? MAX_TEXT_MEGABYTES : MAX_ARCHIVE_MEGABYTES;
    if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
        throw new ImportRefusedError(`${kind}_too_large`);
    }
}

/** Throws when `rowCount` is past the limit. */
export function assertRowCount(rowCount: number): void {
    if (rowCount > MAX_ROW_COUNT) {
        throw new ImportRefusedError("too_many_rows");
    }
}
