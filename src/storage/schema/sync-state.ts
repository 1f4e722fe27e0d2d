import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Pulled records that this release cannot read, kept unchanged for a later release and for a restored server. */
export const unknownRecords = sqliteTable(
    "unknown_records",
    {
        type: text("type").notNull(),
        id: text("id").notNull(),
        updatedAt: integer("updated_at").notNull(),
        changeId: text("change_id").notNull(),
        deleted: integer("deleted", { mode: "boolean" }).notNull(),
        data: text("data", { mode: "json" }).$type<Record<string, unknown>>().notNull(),
        isDirty: integer("is_dirty", { mode: "boolean" }).notNull(),
    },
    (table) => [primaryKey({ columns: [table.type, table.id] })],
);

/** The cover of each book that the server holds, or that it refused with `syncError`. Any other cover is uploaded. */
export const syncedCovers = sqliteTable("synced_covers", {
    bookId: text("book_id").primaryKey(),
    coverHash: text("cover_hash").notNull(),
    syncError: text("sync_error"),
});
