import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { POSITION_UNITS } from "@/models/position";
import { QUOTE_ORIGINS } from "@/models/quote";

import { createDirtyIndex, syncedColumns } from "./columns";

export const quotes = sqliteTable(
    "quotes",
    {
        ...syncedColumns,
        bookId: text("book_id").notNull(),
        text: text("text").notNull(),
        page: integer("page"),
        location: text("location"),
        comment: text("comment"),
        origin: text("origin", { enum: QUOTE_ORIGINS }).notNull(),
        importKey: text("import_key"),
        searchText: text("search_text").notNull(),
    },
    (table) => [
        index("quotes_book").on(table.bookId),
        index("quotes_created_at").on(table.createdAt),
        createDirtyIndex("quotes", table.id),
    ],
);

export const notes = sqliteTable(
    "notes",
    {
        ...syncedColumns,
        bookId: text("book_id").notNull(),
        date: text("date").notNull(),
        position: integer("position"),
        positionUnit: text("position_unit", { enum: POSITION_UNITS }).notNull(),
        text: text("text").notNull(),
        importKey: text("import_key"),
        searchText: text("search_text").notNull(),
    },
    (table) => [
        index("notes_book").on(table.bookId),
        index("notes_date").on(table.date),
        createDirtyIndex("notes", table.id),
    ],
);
