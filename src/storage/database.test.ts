import { sql } from "drizzle-orm";

import { createTestDevice } from "@tests/support/test-device";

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
