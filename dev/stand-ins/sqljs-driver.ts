import initSqlJs from "sql.js";

import type { SqlDriver } from "@/services/sql-driver";

/** Returns a driver for an in-memory SQLite database in Node, empty or holding the file `databaseBytes`. */
export async function createSqlJsDriver(
    databaseBytes?: Uint8Array,
): Promise<SqlDriver & { exportDatabase: () => Uint8Array }> {
    const { Database } = await initSqlJs();
    const database = new Database(databaseBytes);
    return {
        executeSql: async (statement, parameters) => database.exec(statement, parameters)[0]?.values ?? [],
        // The data outlives `close`, as a file does, so that a test can restart the app on it.
        close: () => Promise.resolve(),
        exportDatabase: () => database.export(),
    };
}
