import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/sqlite-proxy";

import type { SqlDriver, SqlValue } from "@/services/sql-driver";
import { yieldToEventLoop } from "@/utils/event-loop";

import type { Connection } from "./transaction";

/** Like `SqlDriver.executeSql`. `needsRows` is false when the caller ignores the result. */
type ExecuteStatement = (statement: string, parameters: SqlValue[], needsRows: boolean) => Promise<SqlValue[][]>;

export interface StatementPipeline {
    connection: Connection;
    /** Resolves once every statement has completed, or rejects with the error of the one that failed. */
    waitUntilIdle: () => Promise<unknown>;
}

/** Returns a Drizzle connection that runs its statements through `executeStatement`. */
export function createConnection(executeStatement: ExecuteStatement): Connection {
    return drizzle(async (statement, parameters, method) => {
        const rows = await executeStatement(statement, parameters, method !== "run");
        return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
    });
}

/** Runs `operation` in a transaction on `connection`. When it or the commit fails, rolls back and throws that error. */
export async function runAtomically<Result>(connection: Connection, operation: () => Promise<Result>): Promise<Result> {
    await connection.run(sql`begin`);
    try {
        const result = await operation();
        await connection.run(sql`commit`);
        return result;
    } catch (error) {
        // This fails when SQLite has already rolled back, as it can on a full disk. Drizzle would throw that error.
        await Promise.allSettled([connection.run(sql`rollback`)]);
        throw error;
    }
}

/**
 * Returns a connection on which a statement that returns no rows resolves as soon as it has started, so the caller
 * builds the next one while SQLite's thread is busy. Statements still run one at a time and in order. After one fails,
 * the later ones reject with its error and never run, because SQLite may already have ended the transaction.
 */
export function createStatementPipeline(executeSql: SqlDriver["executeSql"]): StatementPipeline {
    let lastResult = Promise.resolve<SqlValue[][]>([]);

    const connection = createConnection(async (statement, parameters, needsRows) => {
        const previousResult = lastResult;
        lastResult = previousResult.then(() => executeSql(statement, parameters));
        if (needsRows) {
            return lastResult;
        }
        // The driver sends a statement within the task in which it is called, so it has started one task after the
        // previous one ends. The race also handles a rejection of `lastResult` that no later statement awaits yet.
        await Promise.race([lastResult, previousResult.then(yieldToEventLoop)]);
        return [];
    });

    return { connection, waitUntilIdle: () => lastResult };
}
