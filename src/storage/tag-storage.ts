import { count, desc, eq, sql } from "drizzle-orm";

import type { TagKind } from "@/models/book";

import { bookTags } from "./schema/books";
import type { Connection } from "./transaction";

/** Returns one spelling of each of the library's tags of `kind`, most used first. */
export async function listLibraryTags(connection: Connection, kind: TagKind): Promise<string[]> {
    const rows = await connection
        .select({ label: sql<string>`min(${bookTags.label})` })
        .from(bookTags)
        .where(eq(bookTags.kind, kind))
        .groupBy(bookTags.key)
        .orderBy(desc(count()), bookTags.key);
    return rows.map((row) => row.label);
}
