import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { syncedColumns } from "./columns";

export const shelves = sqliteTable("shelves", {
    ...syncedColumns,
    name: text("name").notNull(),
    sortOrder: integer("sort_order").notNull(),
});
