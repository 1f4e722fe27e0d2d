import { deserializeDatabaseAsync } from "expo-sqlite";

import { createExpoSqlDriver } from "./expo-sql-driver";
import type { SqlDriver } from "./sql-driver";

/** Opens the SQLite file in `bytes` as an in-memory database. */
export async function openSqliteFile(bytes: Uint8Array): Promise<SqlDriver> {
    return createExpoSqlDriver(await deserializeDatabaseAsync(bytes, { useNewConnection: true }));
}
