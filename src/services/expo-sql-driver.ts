import { Mutex } from "async-mutex";
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from "expo-sqlite";
import { Platform } from "react-native";

import type { SqlDriver, SqlValue } from "./sql-driver";

const DATABASE_FILE_NAME = "deckle.db";
const MAX_CACHED_STATEMENT_COUNT = 100;

/** Steps `statement` to its end, so that it holds no lock while it is cached. Finalizes it on failure. */
async function executeStatement(statement: SQLiteStatement, parameters: SqlValue[]): Promise<SqlValue[][]> {
    try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
    } catch (error) {
        // After a failed step, finalizeAsync rejects too, and its error would replace the SQL error.
        await Promise.allSettled([statement.finalizeAsync()]);
        throw error;
    }
}

/** Adapts an open expo-sqlite `database`. It uses the async API, because the sync one truncates results on web. */
export function createExpoSqlDriver(database: SQLiteDatabase): SqlDriver {
    // Preparing and finalizing are two of the five native calls of a query. The Map is ordered by last use.
    const statementBySource = new Map<string, SQLiteStatement>();

    async function acquireStatement(source: string): Promise<SQLiteStatement> {
        const cachedStatement = statementBySource.get(source);
        statementBySource.delete(source);
        return cachedStatement ?? database.prepareAsync(source);
    }

    async function releaseStatement(source: string, statement: SQLiteStatement): Promise<void> {
        // Concurrent calls with the same `source` each have their own statement, and only one is kept.
        if (statementBySource.has(source)) {
            return statement.finalizeAsync();
        }
        statementBySource.set(source, statement);
        const [oldestEntry] = statementBySource;
        if (oldestEntry && statementBySource.size > MAX_CACHED_STATEMENT_COUNT) {
            const [oldestSource, oldestStatement] = oldestEntry;
            statementBySource.delete(oldestSource);
            await oldestStatement.finalizeAsync();
        }
    }

    async function executeSql(source: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
        const statement = await acquireStatement(source);
        const rows = await executeStatement(statement, parameters);
        await releaseStatement(source, statement);
        return rows;
    }

    // Android's registry of native statements is read without a lock, so concurrent calls can lose a live statement.
    const mutex = new Mutex();
    const executeSerially: SqlDriver["executeSql"] = (source, parameters) =>
        mutex.runExclusive(() => executeSql(source, parameters));

    // closeAsync finalizes the cached statements.
    return { executeSql: Platform.OS === "android" ? executeSerially : executeSql, close: () => database.closeAsync() };
}

/** Opens the library's database file, creating it on first launch. */
export async function openExpoSqlDriver(): Promise<SqlDriver> {
    const database = await openDatabaseAsync(DATABASE_FILE_NAME);
    // Each page costs several file system calls, which dominate a bulk write at the default 4 KB.
    await database.execAsync("pragma page_size = 32768");
    // The web file system has no shared memory, so it supports WAL only under an exclusive lock.
    await database.execAsync("pragma locking_mode = exclusive; pragma journal_mode = wal; pragma cache_size = -32000");
    // Otherwise each bulk statement writes its statement journal and intermediate tables to a file.
    await database.execAsync("pragma temp_store = memory");
    return createExpoSqlDriver(database);
}
