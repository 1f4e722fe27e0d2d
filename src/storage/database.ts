import { Semaphore } from "async-mutex";
import { drizzle } from "drizzle-orm/sqlite-proxy";

import type { Clock } from "@/services/clock";
import type { SqlDriver } from "@/services/sql-driver";

import { recomputeDerivedProgress } from "./derived-progress";
import type { Connection, Transaction } from "./transaction";

// Each query is three round trips to SQLite's thread, which concurrent queries overlap.
const MAX_CONCURRENT_READ_COUNT = 16;

export type CommitListener = (commit: Pick<Transaction, "changedScopes" | "hasLocalChanges">) => void;

export interface Database {
    /** For queries outside a transaction. Each waits for the running write, so it sees only committed data. */
    connection: Connection;
    /** The one write path: runs `operation` in a transaction, and rolls everything back when it throws. */
    write: <Result>(operation: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
    /** Runs `operation` outside a transaction while no other statement is open, as VACUUM requires. */
    runExclusive: (operation: (connection: Connection) => Promise<void>) => Promise<void>;
    /** Calls `listener` after each commit. Returns the function that unsubscribes it. */
    subscribe: (listener: CommitListener) => () => void;
}

export interface DatabaseDependencies {
    driver: SqlDriver;
    clock: Clock;
    createId: () => string;
}

/** Returns a Drizzle connection that runs its statements through `executeSql`. */
export function createConnection(executeSql: SqlDriver["executeSql"]): Connection {
    return drizzle(async (statement, parameters, method) => {
        const rows = await executeSql(statement, parameters);
        return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
    });
}

/** Wraps `driver`, whose schema is already migrated. */
export function createDatabase({ driver, clock, createId }: DatabaseDependencies): Database {
    // Statements on one SQLite connection join whichever transaction is open, so a write takes every permit.
    const semaphore = new Semaphore(MAX_CONCURRENT_READ_COUNT);
    const listeners = new Set<CommitListener>();
    const exclusiveConnection = createConnection(driver.executeSql);

    async function runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
        const transaction: Transaction = {
            connection: exclusiveConnection,
            now: clock.getTime(),
            createId,
            changedScopes: new Set(),
            changedBookIds: new Set(),
            hasLocalChanges: false,
        };
        const result = await exclusiveConnection.transaction(async () => {
            const operationResult = await operation(transaction);
            await recomputeDerivedProgress(transaction);
            return operationResult;
        });
        listeners.forEach((listener) => listener(transaction));
        return result;
    }

    return {
        connection: createConnection((statement, parameters) =>
            semaphore.runExclusive(() => driver.executeSql(statement, parameters)),
        ),
        write: (operation) => semaphore.runExclusive(() => runTransaction(operation), MAX_CONCURRENT_READ_COUNT),
        runExclusive: (operation) =>
            semaphore.runExclusive(() => operation(exclusiveConnection), MAX_CONCURRENT_READ_COUNT),
        subscribe: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
