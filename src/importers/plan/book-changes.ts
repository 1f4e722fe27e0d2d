import type { Note } from "@/models/note";
import type { Quote } from "@/models/quote";
import type { Read } from "@/models/read";
import type { RecordInput } from "@/models/records";
import type { Session } from "@/models/session";
import type { RecordChanges } from "@/storage/record-writes";

import type { Candidate } from "../candidate";
import type { ImportOptions, ImportSource } from "../import-file";

/** What is stored for one book, tombstones included. */
export interface BookState {
    bookId: string;
    /** `Book.importKeys`; empty for a new book. */
    importKeys: readonly string[];
    /** Oldest first. */
    reads: Read[];
    sessions: Session[];
    quotes: Quote[];
    notes: Note[];
}

/** Everything that an import writes for one book. */
export interface BookChanges {
    newBook: (RecordInput<"book"> & { id: string }) | null;
    changedBook: RecordChanges<"book"> | null;
    /** Unpacks the image that becomes the book's cover. */
    readCover: Candidate["readCover"];
    newReads: RecordInput<"read">[];
    changedReads: RecordChanges<"read">[];
    newSessions: RecordInput<"session">[];
    changedSessions: RecordChanges<"session">[];
    newQuotes: RecordInput<"quote">[];
    changedQuotes: RecordChanges<"quote">[];
    newNotes: RecordInput<"note">[];
    changedNotes: RecordChanges<"note">[];
    /** The number of highlights in `newQuotes`, where a long one is several quotes. */
    newHighlightCount: number;
}

export interface PlanContext {
    source: ImportSource;
    options: ImportOptions;
    /** The import time, in epoch milliseconds. */
    now: number;
    createId: () => string;
    /** Returns the ids of the shelves named `shelfNames`, planning those that do not exist yet. */
    resolveShelfIds: (shelfNames: readonly string[]) => string[];
}
