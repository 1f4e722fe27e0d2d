import { sql } from "drizzle-orm";

import { createTestDevice, failStatements } from "@tests/support/test-device";

import { listRecords } from "./record-queries";
import { insertRecord } from "./record-writes";

const waitForPendingTasks = () => new Promise(setImmediate);

/** Returns a device on which no statement ever completes, and the spy that records the statements. */
async function createBlockedDevice() {
    const { database, driver } = await createTestDevice();
    return { database, executeSql: jest.spyOn(driver, "executeSql").mockReturnValue(new Promise(() => {})) };
}

test("starts a query while another is running", async () => {
    const { database, executeSql } = await createBlockedDevice();

    void database.connection.values(sql`select 1`).execute();
    void database.connection.values(sql`select 2`).execute();
    await waitForPendingTasks();

    expect(executeSql).toHaveBeenLastCalledWith("select 2", []);
});

test("does not begin a transaction while a query is running", async () => {
    const { database, executeSql } = await createBlockedDevice();

    void database.connection.values(sql`select 1`).execute();
    void database.write(async () => {});
    await waitForPendingTasks();

    expect(executeSql.mock.calls).toEqual([["select 1", []]]);
});

test("does not start an exclusive operation while a query is running", async () => {
    const { database } = await createBlockedDevice();
    const operation = jest.fn();

    void database.connection.values(sql`select 1`).execute();
    void database.runExclusive(operation);
    await waitForPendingTasks();

    expect(operation).not.toHaveBeenCalled();
});

test("hides the rows of an open transaction from a concurrent query", async () => {
    const { database } = await createTestDevice();
    let concurrentQuery;

    const failingWrite = database.write(async (transaction) => {
        await insertRecord(transaction, "book", { title: "Rolled back" });
        concurrentQuery = listRecords(database.connection, "book");
        await waitForPendingTasks();
        throw new Error("Write failed");
    });
    await Promise.allSettled([failingWrite]);

    expect(await concurrentQuery).toEqual([]);
});

test("throws the statement's error when SQLite has ended the transaction", async () => {
    const { database } = await createTestDevice();

    const failingWrite = database.write(({ connection }) =>
        connection.run(sql`insert or rollback into books (id) values (null)`),
    );

    await expect(failingWrite).rejects.toHaveProperty("cause.message", "NOT NULL constraint failed: books.id");
});

describe("writeInBulk", () => {
    test("continues while its previous statement is running", async () => {
        const { database, driver } = await createTestDevice();

        const progress = await new Promise((resolve) => {
            void database.writeInBulk(async ({ connection }) => {
                jest.spyOn(driver, "executeSql").mockReturnValue(new Promise(() => {}));
                await connection.run(sql`delete from books`);
                resolve("continued");
            });
        });

        expect(progress).toBe("continued");
    });

    test("reads the rows that it has written", async () => {
        const { database } = await createTestDevice();

        const books = await database.writeInBulk(async (transaction) => {
            await insertRecord(transaction, "book", { title: "Dune" });
            return listRecords(transaction.connection, "book");
        });

        expect(books).toMatchObject([{ title: "Dune" }]);
    });

    test("runs no statement between a failed one and the rollback", async () => {
        const device = await createTestDevice();
        const executeSql = failStatements(device, /delete from books/);

        const failingWrite = device.database.writeInBulk(async ({ connection }) => {
            await connection.run(sql`delete from books`);
            await connection.run(sql`delete from reads`);
        });
        await Promise.allSettled([failingWrite]);

        expect(executeSql.mock.calls.map(([statement]) => statement)).toEqual([
            "begin",
            "delete from books",
            "rollback",
        ]);
    });

    test("rolls back when its last statement fails", async () => {
        const device = await createTestDevice();
        let rejectStatement;

        const failingWrite = device.database.writeInBulk(async (transaction) => {
            await insertRecord(transaction, "book", { title: "Dune" });
            const statementResult = new Promise((_resolve, reject) => (rejectStatement = reject));
            jest.spyOn(device.driver, "executeSql").mockReturnValueOnce(statementResult);
            await transaction.connection.run(sql`delete from reads`);
            setImmediate(() => rejectStatement(new Error("database or disk is full")));
        });

        await expect(failingWrite).rejects.toThrow("disk is full");
        expect(await listRecords(device.database.connection, "book")).toEqual([]);
    });

    test("does not roll back while a statement is running", async () => {
        const { database, driver } = await createTestDevice();
        const executeSql = jest.spyOn(driver, "executeSql");

        await new Promise((resolve) => {
            void database.writeInBulk(async ({ connection }) => {
                executeSql.mockReturnValue(new Promise(() => {}));
                await connection.run(sql`delete from books`);
                setImmediate(resolve);
                throw new Error("Write failed");
            });
        });

        expect(executeSql).toHaveBeenLastCalledWith("delete from books", []);
    });
});
