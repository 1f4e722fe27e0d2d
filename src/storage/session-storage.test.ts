import { createReadingBook, createRecord, listLiveRecords } from "@tests/support/factories";
import { createTestDevice, TODAY } from "@tests/support/test-device";

import { setBooksDeleted } from "./deleted-book-storage";
import { deleteRecords } from "./record-writes";
import { listRecentSessionDates, listSessionDates, saveProgress } from "./session-storage";

let database;

beforeEach(async () => {
    ({ database } = await createTestDevice());
});

function logPosition(book, position, date = TODAY) {
    return database.write((transaction) =>
        saveProgress(transaction, { bookId: book.id, position, date, minutes: null }),
    );
}

async function listRanges() {
    return (await listLiveRecords(database, "session")).map(({ fromPos, toPos }) => `${fromPos}-${toPos}`);
}

test("fits a back-dated session between its neighbors", async () => {
    const { book } = await createReadingBook(database);
    await logPosition(book, 50, "2026-06-15");
    await logPosition(book, 150, "2026-06-17");

    await logPosition(book, 100, "2026-06-16");

    expect(await listRanges()).toEqual(["0-50", "100-150", "50-100"]);
});

test("keeps updatedAt when fromPos is recomputed", async () => {
    const { book, ids } = await createReadingBook(database);
    const session = await createRecord(database, "session", { ...ids, toPos: 150 });

    await logPosition(book, 100, "2026-06-16");

    expect((await listLiveRecords(database, "session"))[0]).toEqual({ ...session, fromPos: 100 });
});

test("closes the gap left by a deleted session", async () => {
    const { book, ids } = await createReadingBook(database);
    const session = await createRecord(database, "session", { ...ids, toPos: 50 });
    await logPosition(book, 150);

    await database.write((transaction) => deleteRecords(transaction, "session", [session.id]));

    expect(await listRanges()).toEqual(["0-150"]);
});

test("credits nothing before startPos", async () => {
    const { book } = await createReadingBook(database, {}, { startPos: 120 });

    await logPosition(book, 150);

    expect(await listRanges()).toEqual(["120-150"]);
});

test("starts a read on the session's date for a Want to Read book", async () => {
    await logPosition(await createRecord(database, "book"), 10, "2026-06-15");

    expect(await listLiveRecords(database, "read")).toMatchObject([
        { outcome: "in_progress", startedAt: "2026-06-15" },
    ]);
});

test("resumes the read of a paused book", async () => {
    const { book, read } = await createReadingBook(database, { status: "paused" });

    await logPosition(book, 10);

    expect(await listLiveRecords(database, "book")).toMatchObject([{ status: "reading" }]);
    expect(await listLiveRecords(database, "read")).toEqual([read]);
});

test("leaves the Book unchanged when its status stays the same", async () => {
    const { book } = await createReadingBook(database);

    await logPosition(book, 10);

    expect(await listLiveRecords(database, "book")).toEqual([book]);
});

test.each([
    ["a position past the length", 401, TODAY],
    ["a future date", 10, "2026-06-18"],
])("refuses %s", async (_name, position, date) => {
    const { book } = await createReadingBook(database);

    await expect(logPosition(book, position, date)).rejects.toThrow("out of range");
});

test("accepts a large position when the length is unknown", async () => {
    const { book } = await createReadingBook(database, { pageCount: null });

    await logPosition(book, 5000);

    expect(await listRanges()).toEqual(["0-5000"]);
});

test("leaves a deleted book's sessions out of the reading days", async () => {
    const { book: keptBook } = await createReadingBook(database);
    const { book: deletedBook } = await createReadingBook(database);
    await logPosition(keptBook, 10, "2026-06-15");
    await logPosition(deletedBook, 10, "2026-06-16");

    await database.write((transaction) => setBooksDeleted(transaction, [deletedBook.id], true));

    expect(await listSessionDates(database.connection)).toEqual(["2026-06-15"]);
});

test("lists recent dates back to the first gap before this week", async () => {
    const { ids } = await createReadingBook(database);
    for (const day of ["08", "10", "11", "16"]) {
        await createRecord(database, "session", { ...ids, date: `2026-06-${day}` });
    }

    expect(await listRecentSessionDates(database.connection, TODAY)).toEqual([
        "2026-06-16",
        "2026-06-11",
        "2026-06-10",
    ]);
});

test("keeps the minutes of an entry that sets the starting point, and credits no pages", async () => {
    const { book } = await createReadingBook(database);
    const entry = { bookId: book.id, position: 310, date: TODAY, minutes: 20, isStartPosition: true };

    await database.write((transaction) => saveProgress(transaction, entry));

    expect(await listLiveRecords(database, "session")).toMatchObject([{ fromPos: 310, toPos: 310, minutes: 20 }]);
});
