import type { ExpoSQLiteDatabase } from "drizzle-orm/expo-sqlite";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";

import { createConnection } from "./connection";
import { createDatabase, type Database, type DatabaseDependencies } from "./database";
import migrations from "./migrations/migrations";

/** Applies pending migrations in one transaction. On failure it closes the driver and leaves the data as it was. */
export async function openDatabase(dependencies: DatabaseDependencies): Promise<Database> {
    const { driver } = dependencies;
    try {
        // The Expo migrator is the one that reads bundled migrations. It is typed for the synchronous driver, but
        // only calls the dialect's `migrate`, which the proxy driver also has.
        await migrate(createConnection(driver.executeSql) as unknown as ExpoSQLiteDatabase, migrations);
    } catch (error) {
        await driver.close();
        throw error;
    }
    return createDatabase(dependencies);
}
