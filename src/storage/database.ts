import { Semaphore } from "async-mutex";

import type { Clock } from "@/services/clock";
import type { SqlDriver } from "@/services/sql-driver";

import { createConnection, createStatementPipeline, runAtomically } from "./connection";
import { recomputeDerivedProgress } from "./derived-progress";
import { createSequentialIdGenerator } from "./sequential-ids";
import type { Connection, Transaction } from "./transaction";

// Each query is three round trips to SQLite's thread, which concurrent queries overlap.
const MAX_CONCURRENT_READ_COUNT = 16;

export type CommitListener = (commit: Pick<Transaction, "changedScopes" | "hasLocalChanges">) => void;

type WriteOperation<Result> = (transaction: Transaction) => Promise<Result>;

export interface Database {
    /** For queries outside a transaction. Each waits for the running write, so it sees only committed data. */
    connection: Connection;
    /** The one write path: runs `operation` in a transaction, and rolls everything back when it throws. */
    write: <Result>(operation: WriteOperation<Result>) => Promise<Result>;
    /**
     * Like `write`, for thousands of records: `operation` continues while SQLite's thread stores the previous batch.
     * The error of a failed statement is thrown by the next one, or before the commit.
     */
    writeInBulk: Database["write"];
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

/** Wraps `driver`, whose schema is already migrated. */
export function createDatabase({ driver, clock, createId }: DatabaseDependencies): Database {
    // Statements on one SQLite connection join whichever transaction is open, so a write takes every permit.
    const semaphore = new Semaphore(MAX_CONCURRENT_READ_COUNT);
    const listeners = new Set<CommitListener>();
    const exclusiveConnection = createConnection(driver.executeSql);

    function runWithAllPermits<Result>(operation: () => Promise<Result>): Promise<Result> {
        return semaphore.runExclusive(operation, MAX_CONCURRENT_READ_COUNT);
    }

    async function runTransaction<Result>(
        operation: WriteOperation<Result>,
        overrides: Partial<Transaction> = {},
    ): Promise<Result> {
        const transaction: Transaction = {
            connection: exclusiveConnection,
            now: clock.getTime(),
            serverTime: null,
            createId,
            changedScopes: new Set(),
            changedBookIds: new Set(),
            hasLocalChanges: false,
            ...overrides,
        };
        const result = await runAtomically(exclusiveConnection, async () => {
            const operationResult = await operation(transaction);
            await recomputeDerivedProgress(exclusiveConnection, transaction);
            return operationResult;
        });
        listeners.forEach((listener) => listener(transaction));
        return result;
    }

    function runBulkTransaction<Result>(operation: WriteOperation<Result>): Promise<Result> {
        const { connection, waitUntilIdle } = createStatementPipeline(driver.executeSql);
        return runTransaction((transaction) => operation(transaction).finally(waitUntilIdle), {
            connection,
            createId: createSequentialIdGenerator(createId),
        });
    }

    return {
        connection: createConnection((statement, parameters) =>
            semaphore.runExclusive(() => driver.executeSql(statement, parameters)),
        ),
        write: (operation) => runWithAllPermits(() => runTransaction(operation)),
        writeInBulk: (operation) => runWithAllPermits(() => runBulkTransaction(operation)),
        runExclusive: (operation) => runWithAllPermits(() => operation(exclusiveConnection)),
        subscribe: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
