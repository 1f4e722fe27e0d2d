import { and, count, desc, eq, sql } from "drizzle-orm";

import type { TagKind } from "@/models/book";
import type { Period } from "@/models/period";
import type { CategoryCount } from "@/models/statistics";

import { books, bookTags } from "../schema/books";
import { reads } from "../schema/progress";
import type { Connection } from "../transaction";
import { isLiveReadOfBook, matchFinishedReads } from "./conditions";

/** Returns at most `maxCount` tags of `kind`, by the number of Reads finished in `period`. */
export function listTopTags(
    connection: Connection,
    period: Period,
    kind: TagKind,
    maxCount: number,
): Promise<CategoryCount[]> {
    return connection
        .select({ key: bookTags.key, label: sql<string>`min(${bookTags.label})`, readCount: count() })
        .from(reads)
        .innerJoin(books, isLiveReadOfBook)
        .innerJoin(bookTags, and(eq(bookTags.bookId, reads.bookId), eq(bookTags.kind, kind)))
        .where(matchFinishedReads(period))
        .groupBy(bookTags.key)
        .orderBy(desc(count()), bookTags.key)
        .limit(maxCount);
}
