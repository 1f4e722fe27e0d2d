import { isNotNull } from "drizzle-orm";

import type { CoverStore } from "@/services/cover-store";

import { books } from "./schema/books";
import type { Connection } from "./transaction";

/**
 * Deletes the files among `candidatePaths` that no book refers to. A book in Recently deleted keeps its cover.
 * Pass only paths that no unfinished import, restore or form still needs.
 */
export async function deleteUnusedCovers(
    connection: Connection,
    coverStore: CoverStore,
    candidatePaths: readonly string[],
): Promise<void> {
    if (candidatePaths.length === 0) {
        return;
    }
    const rows = await connection
        .selectDistinct({ path: books.coverLocalPath })
        .from(books)
        .where(isNotNull(books.coverLocalPath));
    const usedPaths = new Set(rows.map((row) => row.path));
    await Promise.all(candidatePaths.filter((path) => !usedPaths.has(path)).map(coverStore.deleteCover));
}
