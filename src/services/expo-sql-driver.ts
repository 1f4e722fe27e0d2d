import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { SqlDriver, SqlValue } from "./sql-driver";

const DATABASE_FILE_NAME = "deckle.db";

/** Adapts an open expo-sqlite `database`. It uses the async API, because the sync one truncates results on web. */
export function createExpoSqlDriver(database: SQLiteDatabase): SqlDriver {
    async function executeSql(source: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
        const statement = await database.prepareAsync(source);
        try {
            const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
            return await result.getAllAsync();
        } finally {
            // After a failed step, finalizeAsync rejects too, and its error would replace the SQL error.
            await Promise.allSettled([statement.finalizeAsync()]);
        }
    }

    return { executeSql, close: () => database.closeAsync() };
}

/** Opens the library's database file, creating it on first launch. */
export async function openExpoSqlDriver(): Promise<SqlDriver> {
    const database = await openDatabaseAsync(DATABASE_FILE_NAME);
    // Each page costs several file system calls, which dominate a bulk write at the default 4 KB.
    await database.execAsync("pragma page_size = 32768");
    // The web file system has no shared memory, so it supports WAL only under an exclusive lock.
    await database.execAsync("pragma locking_mode = exclusive; pragma journal_mode = wal; pragma cache_size = -32000");
    return createExpoSqlDriver(database);
}
