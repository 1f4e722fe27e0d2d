import { getTableColumns, sql } from "drizzle-orm";
import { index, type IndexBuilder, integer, type SQLiteColumn, type SQLiteTable, text } from "drizzle-orm/sqlite-core";

/** The record metadata, followed by this device's sync state. */
export const syncedColumns = {
    id: text("id").primaryKey(),
    createdAt: integer("created_at").notNull(),
    updatedAt: integer("updated_at").notNull(),
    changeId: text("change_id").notNull(),
    deleted: integer("deleted", { mode: "boolean" }).notNull(),
    unknownFields: text("unknown_fields", { mode: "json" }).$type<Record<string, unknown>>(),
    /** True while the server lacks this version. */
    isDirty: integer("is_dirty", { mode: "boolean" }).notNull(),
    /** True once the server has held any version. */
    hasSynced: integer("has_synced", { mode: "boolean" }).notNull().default(false),
    /** The server's reason for rejecting this version. */
    syncError: text("sync_error"),
};

/** Returns the partial index that finds the rows of `tableName` waiting to be pushed. */
export function createDirtyIndex(tableName: string, idColumn: SQLiteColumn): IndexBuilder {
    return index(`${tableName}_dirty`)
        .on(idColumn)
        .where(sql`is_dirty = 1`);
}

/** Returns the columns of `table` that are fields of `schema`, leaving out derived and sync-state columns. */
export function pickRecordColumns<Table extends SQLiteTable, Field extends keyof Table["_"]["columns"]>(
    table: Table,
    schema: { shape: Record<Field, unknown> },
): Pick<Table["_"]["columns"], Field> {
    const entries = Object.entries(getTableColumns(table)).filter(([field]) => field in schema.shape);
    return Object.fromEntries(entries) as Pick<Table["_"]["columns"], Field>;
}
