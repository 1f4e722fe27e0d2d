import { createFinishedBook, createReadingBook, createRecord } from "@tests/support/factories";
import { createSessions } from "@tests/support/sessions";
import { createTestDevice } from "@tests/support/test-device";

import { deleteRecords, updateRecord } from "../record-writes";
import { countFinishedByPeriod, getPeriodTotals, listActiveYears } from "./totals-storage";

let database;

beforeEach(async () => {
    ({ database } = await createTestDevice());
});

function getTotals(period) {
    return getPeriodTotals(database.connection, period);
}

function deleteBook(book) {
    return database.write((transaction) => updateRecord(transaction, "book", { id: book.id, deleted: true }));
}

describe("getPeriodTotals", () => {
    test("sums only positive deltas", async () => {
        const { ids } = await createReadingBook(database);
        await createSessions(database, ids, { "2026-01-01": 100, "2026-01-02": 60, "2026-01-03": 90 });

        expect(await getTotals("2026")).toMatchObject({ pageCount: 130, sessionCount: 3 });
    });

    test("splits a read's pages at New Year, and counts the book in its finish year", async () => {
        const { ids } = await createFinishedBook(database, {}, { finishedAt: "2026-01-01" });
        await createSessions(database, ids, { "2025-12-31": 350, "2026-01-01": 400 });

        expect(await getTotals("2025")).toMatchObject({ pageCount: 350, finishedCount: 0 });
        expect(await getTotals("2026")).toMatchObject({ pageCount: 50, finishedCount: 1 });
    });

    test("takes a session's unit from its read, not from the book", async () => {
        const { ids } = await createFinishedBook(database, { format: "audio" }, { format: "print" });
        await createSessions(database, ids, { "2026-02-01": 400 });

        expect(await getTotals("2026")).toMatchObject({ pageCount: 400, listenedMinutes: 0 });
    });

    test("credits nothing before the read's start position", async () => {
        const { ids } = await createReadingBook(database, {}, { startPos: 200 });
        await createSessions(database, ids, { "2026-02-01": 230 });

        expect(await getTotals("2026")).toMatchObject({ pageCount: 30 });
    });

    test("counts a DNF's pages but not the book", async () => {
        const { ids } = await createFinishedBook(database, { status: "dnf" }, { outcome: "dnf" });
        await createSessions(database, ids, { "2026-02-01": 80 });

        expect(await getTotals("2026")).toMatchObject({ pageCount: 80, finishedCount: 0 });
    });

    test("reports reads with no session by book length, apart from the logged totals", async () => {
        await createFinishedBook(database);
        await createFinishedBook(database, { format: "audio", runtimeMinutes: 600 });

        expect(await getTotals("2026")).toEqual({
            finishedCount: 2,
            sessionCount: 0,
            pageCount: 0,
            listenedMinutes: 0,
            unloggedPageCount: 400,
            unloggedMinutes: 600,
        });
    });

    test("does not treat a read logged in an earlier year as unlogged", async () => {
        const { ids } = await createFinishedBook(database);
        await createSessions(database, ids, { "2025-12-01": 400 });

        expect(await getTotals("2026")).toMatchObject({ unloggedPageCount: 0 });
    });

    test.each([
        ["2026-03", 2],
        ["2026", 3],
        ["all", 4],
    ])("counts the partial and unknown dates that fall in %s", async (period, finishedCount) => {
        for (const finishedAt of ["2026-03-31", "2026-03", "2026", null]) {
            await createFinishedBook(database, {}, { finishedAt });
        }

        expect(await getTotals(period)).toMatchObject({ finishedCount });
    });

    test("leaves out a deleted book's reads and sessions", async () => {
        const { book, ids } = await createFinishedBook(database);
        await createSessions(database, ids, { "2026-02-01": 80 });

        await deleteBook(book);

        expect(await getTotals("all")).toMatchObject({ finishedCount: 0, sessionCount: 0, pageCount: 0 });
    });

    test("leaves out a deleted session", async () => {
        const { ids } = await createFinishedBook(database);
        const session = await createRecord(database, "session", ids);

        await database.write((transaction) => deleteRecords(transaction, "session", [session.id]));

        expect(await getTotals("all")).toMatchObject({ sessionCount: 0, unloggedPageCount: 400 });
    });
});

describe("countFinishedByPeriod", () => {
    test.each([
        ["2026", { "2026": 1, "2026-03": 2 }],
        ["all", { "2025": 1, "2026": 3 }],
    ])("groups %s by its next smaller unit", async (period, expected) => {
        for (const finishedAt of ["2025-01-01", "2026-03-31", "2026-03", "2026", null]) {
            await createFinishedBook(database, {}, { finishedAt });
        }

        expect(await countFinishedByPeriod(database.connection, period)).toEqual(expected);
    });
});

describe("listActiveYears", () => {
    test("lists the years of sessions and of finished reads once each", async () => {
        await createFinishedBook(database, {}, { finishedAt: "2019" });
        await createFinishedBook(database, {}, { finishedAt: "2020" });
        const { ids } = await createFinishedBook(database);
        await createSessions(database, ids, { "2024-12-31": 10, "2026-01-01": 20 });

        expect(await listActiveYears(database.connection)).toEqual(["2019", "2020", "2024", "2026"]);
    });

    test("leaves out the years of a deleted book", async () => {
        const { book, ids } = await createFinishedBook(database);
        await createSessions(database, ids, { "2025-12-31": 10 });

        await deleteBook(book);

        expect(await listActiveYears(database.connection)).toEqual([]);
    });
});
