import { createFinishedBook, createReadingBook, createRecord } from "@tests/support/factories";
import { createTestDevice, TODAY } from "@tests/support/test-device";

import { findBookDetail } from "./book-detail-storage";
import { changeBookStatuses } from "./book-status-storage";
import { getLocalValue, setLocalValue } from "./local-value-storage";
import { getTimerValue } from "./reading-timer-storage";

let database;

beforeEach(async () => {
    ({ database } = await createTestDevice());
});

async function changeStatus(book, status) {
    await database.write((transaction) => changeBookStatuses(transaction, [book.id], status));
    return findBookDetail(database.connection, book.id);
}

test("opens a re-read when a finished book moves to Reading", async () => {
    const { book } = await createFinishedBook(database);

    const { reads } = await changeStatus(book, "reading");

    expect(reads).toMatchObject([{ isReread: false }, { isReread: true, readIndex: 1, startedAt: TODAY }]);
});

test("keeps the book's rating while an unrated re-read is open", async () => {
    const { book } = await createFinishedBook(database, {}, { rating: 4 });

    expect(await changeStatus(book, "reading")).toMatchObject({ rating: 4 });
});

test("closes the open read today on Did not finish", async () => {
    const { book } = await createReadingBook(database);

    expect(await changeStatus(book, "dnf")).toMatchObject({ reads: [{ outcome: "dnf", finishedAt: TODAY }] });
});

test("gives an unstarted book an undated read on Finished", async () => {
    const book = await createRecord(database, "book");

    expect(await changeStatus(book, "finished")).toMatchObject({ reads: [{ outcome: "finished", finishedAt: null }] });
});

test("finishes a paused read today when it has a start date", async () => {
    const { book } = await createReadingBook(database, { status: "paused" }, { startedAt: "2026-05-01" });

    expect(await changeStatus(book, "finished")).toMatchObject({ reads: [{ finishedAt: TODAY }] });
});

test("finishes a paused read today when it has a session", async () => {
    const { book, ids } = await createReadingBook(database, { status: "paused" });
    await createRecord(database, "session", ids);

    expect(await changeStatus(book, "finished")).toMatchObject({ reads: [{ finishedAt: TODAY }] });
});

test("keeps the read open on Paused", async () => {
    const { book, read } = await createReadingBook(database);

    expect(await changeStatus(book, "paused")).toMatchObject({ book: { status: "paused" }, reads: [read] });
});

test("removes an empty open read on Want to Read", async () => {
    const { book } = await createReadingBook(database);

    expect(await changeStatus(book, "want")).toMatchObject({ reads: [] });
});

test("keeps an open read that has sessions on Want to Read", async () => {
    const { book, read, ids } = await createReadingBook(database);
    await createRecord(database, "session", ids);

    expect(await changeStatus(book, "want")).toMatchObject({ reads: [read] });
});

test.each([
    ["deletes", "finished", null],
    ["deletes", "want", null],
    ["keeps", "paused", { resumedAt: 1, accumulatedMs: 0 }],
])("%s the timer of an empty open read when the status becomes %s", async (_, status, expectedTimer) => {
    const { book } = await createReadingBook(database);
    const timerValue = getTimerValue(book.id);
    await database.write((transaction) => setLocalValue(transaction, timerValue, { resumedAt: 1, accumulatedMs: 0 }));

    await changeStatus(book, status);

    expect(await getLocalValue(database.connection, timerValue)).toEqual(expectedTimer);
});
