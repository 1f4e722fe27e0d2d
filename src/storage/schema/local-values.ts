import { sqliteTable, text } from "drizzle-orm/sqlite-core";

/** JSON values that stay on this device and can commit together with records. */
export const localValues = sqliteTable("local_values", {
    key: text("key").primaryKey(),
    value: text("value", { mode: "json" }).notNull(),
});
