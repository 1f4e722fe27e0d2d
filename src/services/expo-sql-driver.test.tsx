import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

import { createExpoSqlDriver, openExpoSqlDriver } from "./expo-sql-driver";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

let statement;
let database;

beforeEach(() => {
    statement = {
        executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [["Middlemarch", 880]] })),
        finalizeAsync: jest.fn(),
    };
    database = { prepareAsync: jest.fn(async () => statement), execAsync: jest.fn(), closeAsync: jest.fn() };
    jest.mocked(openDatabaseAsync).mockResolvedValue(database);
});

function executeQuery() {
    return createExpoSqlDriver(database).executeSql("select title, page_count from books where id = ?", ["book"]);
}

test("returns each row as an array in column order", async () => {
    expect(await executeQuery()).toEqual([["Middlemarch", 880]]);
});

test("binds the parameters to a prepared statement", async () => {
    await executeQuery();

    expect(database.prepareAsync).toHaveBeenCalledWith("select title, page_count from books where id = ?");
    expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(["book"]);
});

test("prepares a repeated statement once", async () => {
    const driver = createExpoSqlDriver(database);

    await driver.executeSql("select 1", []);
    await driver.executeSql("select 1", []);

    expect(database.prepareAsync).toHaveBeenCalledTimes(1);
});

describe("two concurrent calls with the same SQL", () => {
    beforeEach(() => {
        const driver = createExpoSqlDriver(database);
        return Promise.all([driver.executeSql("select 1", []), driver.executeSql("select 1", [])]);
    });

    if (Platform.OS === "android") {
        test("run in turn on one statement", () => {
            expect(database.prepareAsync).toHaveBeenCalledTimes(1);
        });
    } else {
        test("finalize one of their two statements", () => {
            expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
        });
    }
});

test("finalizes a statement once 100 newer ones are cached", async () => {
    const driver = createExpoSqlDriver(database);

    for (let index = 0; index <= 100; index += 1) {
        await driver.executeSql(`select ${index}`, []);
    }

    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test("rejects with the SQL error when finalizing also fails", async () => {
    statement.executeForRawResultAsync.mockRejectedValue(new Error("database or disk is full"));
    statement.finalizeAsync.mockRejectedValue(new Error("Error finalizing statement"));

    await expect(executeQuery()).rejects.toThrow("database or disk is full");
    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test("closes the database", async () => {
    await createExpoSqlDriver(database).close();

    expect(database.closeAsync).toHaveBeenCalledTimes(1);
});

test("opens deckle.db", async () => {
    await openExpoSqlDriver();

    expect(openDatabaseAsync).toHaveBeenCalledWith("deckle.db");
});

test("sets the page size before WAL mode makes it permanent", async () => {
    await openExpoSqlDriver();

    expect(database.execAsync.mock.calls.join("; ")).toMatch(/page_size.*journal_mode = wal/);
});
