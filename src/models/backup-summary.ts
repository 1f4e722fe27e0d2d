import { formatCount } from "@/utils/number-format";

import type { MergePlan } from "./backup-merge";
import type { BookCoverFields } from "./book";
import type { RecordLists } from "./record-lists";
import { RECORD_TYPES, type RecordType } from "./records";

export const SUMMARY_COVER_COUNT = 3;

/** What a library or a backup holds, leaving out deleted books and their children. */
export interface LibrarySummary {
    bookCount: number;
    readCount: number;
    /** Quotes, Notes and reviews. */
    journalEntryCount: number;
    /** Up to SUMMARY_COVER_COUNT books, newest first. */
    newestBooks: BookCoverFields[];
}

/** What a merge does, as phrases such as "2 books, 1 quote". An empty string means no records. */
export interface MergeSummary {
    added: string;
    updated: string;
    removed: string;
    deletedSince: string;
}

const RECORD_NOUNS: Record<RecordType, [singular: string, plural?: string]> = {
    book: ["book"],
    read: ["read"],
    session: ["progress entry", "progress entries"],
    shelf: ["shelf", "shelves"],
    reviewCopy: ["review copy", "review copies"],
    quote: ["quote"],
    note: ["note"],
    goal: ["goal"],
    readerCard: ["Reader Card"],
};

/** Counts the `records` that are not deleted. */
export function countLiveRecords(records: readonly { deleted: boolean }[]): number {
    return records.filter((record) => !record.deleted).length;
}

/** Counts what the reader will see of `records`. */
export function summarizeRecords(records: RecordLists): LibrarySummary {
    const books = records.book
        .filter((book) => !book.deleted)
        .sort((first, second) => second.createdAt - first.createdAt);
    const bookIds = new Set(books.map((book) => book.id));
    const isLive = (child: { deleted: boolean; bookId: string }): boolean =>
        !child.deleted && bookIds.has(child.bookId);
    const countChildren = (type: "read" | "quote" | "note"): number => records[type].filter(isLive).length;
    const reviewCount = records.read.filter((read) => isLive(read) && read.review).length;

    return {
        bookCount: books.length,
        readCount: countChildren("read"),
        journalEntryCount: countChildren("quote") + countChildren("note") + reviewCount,
        // `coverLocalPath` is left out, because the file is not on the device before the restore.
        newestBooks: books.slice(0, SUMMARY_COVER_COUNT).map(({ title, authors }) => ({ title, authors })),
    };
}

function describeCounts(countRecords: (type: RecordType) => number): string {
    return RECORD_TYPES.flatMap((type) => {
        const recordCount = countRecords(type);
        return recordCount === 0 ? [] : formatCount(recordCount, ...RECORD_NOUNS[type]);
    }).join(", ");
}

/** Describes `plan` for the preview. */
export function summarizeMerge(plan: MergePlan): MergeSummary {
    const describeLiveRecords = (records: RecordLists): string =>
        describeCounts((type) => countLiveRecords(records[type]));

    return {
        added: describeLiveRecords(plan.absent),
        updated: describeLiveRecords(plan.newer),
        removed: describeCounts((type) => plan.deletedInBackup[type].length),
        deletedSince: describeLiveRecords(plan.deletedSince),
    };
}
