import { isNotNull } from "drizzle-orm";

import type { CoverStore } from "@/services/cover-store";

import { books } from "./schema/books";
import type { Connection } from "./transaction";

/** Returns each cover path that a book refers to, including books in Recently deleted. */
export async function listUsedCoverPaths(connection: Connection): Promise<string[]> {
    const rows = await connection
        .selectDistinct({ path: books.coverLocalPath })
        .from(books)
        .where(isNotNull(books.coverLocalPath));
    return rows.flatMap((row) => row.path ?? []);
}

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
    const usedPaths = new Set(await listUsedCoverPaths(connection));
    await Promise.all(candidatePaths.filter((path) => !usedPaths.has(path)).map(coverStore.deleteCover));
}
