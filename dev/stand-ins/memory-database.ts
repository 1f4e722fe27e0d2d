import { randomUUID } from "node:crypto";
import path from "node:path";

import { migrate } from "drizzle-orm/sqlite-proxy/migrator";

import { type Clock, systemClock } from "@/services/clock";
import { createConnection } from "@/storage/connection";
import { createDatabase, type Database } from "@/storage/database";

import { createSqlJsDriver } from "./sqljs-driver";

const MIGRATIONS_DIRECTORY = path.join(__dirname, "../../src/storage/migrations");

/** Returns an empty library for Node. It reads the migrations from disk, because only Babel can import .sql files. */
export async function createMemoryDatabase(clock: Clock = systemClock): Promise<Database> {
    const driver = await createSqlJsDriver();

    async function runStatements(statements: string[]): Promise<void> {
        for (const statement of statements) {
            await driver.executeSql(statement, []);
        }
    }

    await migrate(createConnection(driver.executeSql), runStatements, { migrationsFolder: MIGRATIONS_DIRECTORY });
    return createDatabase({ driver, clock, createId: randomUUID });
}
