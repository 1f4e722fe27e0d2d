import { sql } from "drizzle-orm";
import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { BOOK_FORMATS } from "@/models/book";
import { READ_OUTCOMES, readSchema } from "@/models/read";
import { sessionSchema } from "@/models/session";

import { createDirtyIndex, pickRecordColumns, syncedColumns } from "./columns";

export const reads = sqliteTable(
    "reads",
    {
        ...syncedColumns,
        bookId: text("book_id").notNull(),
        readIndex: integer("read_index").notNull(),
        outcome: text("outcome", { enum: READ_OUTCOMES }).notNull(),
        format: text("format", { enum: BOOK_FORMATS }).notNull(),
        startedAt: text("started_at"),
        finishedAt: text("finished_at"),
        startPos: integer("start_pos").notNull(),
        rating: real("rating"),
        narrationRating: real("narration_rating"),
        review: text("review"),
        isReread: integer("is_reread", { mode: "boolean" }).notNull(),
        importKey: text("import_key"),
        searchText: text("search_text").notNull(),
    },
    (table) => [
        index("reads_book").on(table.bookId, table.readIndex),
        index("reads_finished_at").on(table.finishedAt),
        index("reads_review")
            .on(table.bookId)
            .where(sql`review is not null`),
        createDirtyIndex("reads", table.id),
    ],
);

export const sessions = sqliteTable(
    "sessions",
    {
        ...syncedColumns,
        bookId: text("book_id").notNull(),
        readId: text("read_id").notNull(),
        date: text("date").notNull(),
        fromPos: integer("from_pos").notNull(),
        toPos: integer("to_pos").notNull(),
        minutes: integer("minutes"),
        importKey: text("import_key"),
    },
    (table) => [
        index("sessions_book").on(table.bookId),
        index("sessions_read").on(table.readId, table.date, table.createdAt),
        index("sessions_date").on(table.date),
        createDirtyIndex("sessions", table.id),
    ],
);

/** Selects a Read. */
export const readColumns = pickRecordColumns(reads, readSchema);

/** Selects a Session. */
export const sessionColumns = pickRecordColumns(sessions, sessionSchema);
