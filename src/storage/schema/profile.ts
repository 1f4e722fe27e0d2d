import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { PURCHASE_KINDS } from "@/models/purchase";

import { syncedColumns } from "./columns";

export const goals = sqliteTable("goals", {
    ...syncedColumns,
    year: integer("year").notNull(),
    targetBookCount: integer("target_book_count").notNull(),
});

export const readerCards = sqliteTable("reader_cards", {
    ...syncedColumns,
    handle: text("handle").notNull(),
    genres: text("genres", { mode: "json" }).$type<string[]>().notNull(),
    moods: text("moods", { mode: "json" }).$type<string[]>().notNull(),
    coverBookIds: text("cover_book_ids", { mode: "json" }).$type<(string | null)[]>().notNull(),
    style: text("style").notNull(),
});

/** Purchases belong to the store account, so they are not synced. */
export const purchases = sqliteTable("purchases", {
    receiptId: text("receipt_id").primaryKey(),
    productId: text("product_id").notNull(),
    kind: text("kind", { enum: PURCHASE_KINDS }).notNull(),
    date: integer("date").notNull(),
});
