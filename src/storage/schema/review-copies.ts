import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { REVIEW_COPY_STATES } from "@/models/review-copy";

import { syncedColumns } from "./columns";

export const reviewCopies = sqliteTable(
    "review_copies",
    {
        ...syncedColumns,
        bookId: text("book_id").notNull(),
        source: text("source").notNull(),
        receivedAt: text("received_at"),
        dueAt: text("due_at").notNull(),
        postedAt: text("posted_at"),
        postedWhere: text("posted_where", { mode: "json" }).$type<string[]>().notNull(),
        state: text("state", { enum: REVIEW_COPY_STATES }).notNull(),
    },
    (table) => [index("review_copies_book").on(table.bookId), index("review_copies_due_at").on(table.dueAt)],
);
