import { createFinishedBook, createReadingBook, createRecord } from "@tests/support/factories";
import { createSessions } from "@tests/support/sessions";
import { createTestDevice, TODAY } from "@tests/support/test-device";

import { getCalendarMonth, listDayEntries } from "./calendar-storage";

let database;

beforeEach(async () => {
    ({ database } = await createTestDevice());
});

async function logBookToday(bookFields, ...sessionFieldsList) {
    const { ids } = await createReadingBook(database, bookFields);
    for (const sessionFields of sessionFieldsList) {
        await createRecord(database, "session", { ...ids, ...sessionFields });
    }
}

function getJune() {
    return getCalendarMonth(database.connection, "2026-06");
}

async function listCoverTitles() {
    return (await getJune()).days.map((day) => day.book.title);
}

test("prefers the most minutes to the most pages", async () => {
    await logBookToday({ title: "Emma" }, { toPos: 5, minutes: 20 }, { toPos: 10, minutes: 20 });
    await logBookToday({ title: "Dracula" }, { toPos: 200, minutes: 30 });

    expect(await listCoverTitles()).toEqual(["Emma"]);
});

test("uses the most pages when no session has minutes", async () => {
    await logBookToday({ title: "Emma" }, { toPos: 50 });
    await logBookToday({ title: "Dracula" }, { toPos: 20 });

    expect(await listCoverTitles()).toEqual(["Emma"]);
});

test("counts an untimed audio session's listened time as its minutes", async () => {
    await logBookToday({ title: "Emma", format: "audio" }, { toPos: 45 });
    await logBookToday({ title: "Dracula" }, { toPos: 200, minutes: 30 });

    expect(await listCoverTitles()).toEqual(["Emma"]);
});

test("gives the day to the next book when the most-read one is deleted", async () => {
    await logBookToday({ title: "Emma" }, { toPos: 5 });
    await logBookToday({ title: "Dracula", deleted: true }, { toPos: 200 });

    expect(await listCoverTitles()).toEqual(["Emma"]);
});

test("includes the month's first and last day, and not their neighbors", async () => {
    const { ids } = await createReadingBook(database);
    await createSessions(database, ids, { "2026-05-31": 1, "2026-06-01": 2, "2026-06-30": 3, "2026-07-01": 4 });

    expect((await getJune()).days.map((day) => day.date)).toEqual(["2026-06-01", "2026-06-30"]);
});

test("marks no day for a book dated only by month", async () => {
    await createFinishedBook(database, {}, { finishedAt: "2026-06" });

    expect(await getJune()).toMatchObject({ finishDates: [], totals: { finishedCount: 1 } });
});

test("lists a day's sessions under their books, without deleted books", async () => {
    await logBookToday({ title: "Emma" }, { toPos: 5 }, { toPos: 10 });
    await logBookToday({ title: "Dracula", deleted: true }, { toPos: 200 });

    expect(await listDayEntries(database.connection, TODAY)).toMatchObject([
        { book: { title: "Emma" }, sessions: [{ toPos: 5 }, { toPos: 10 }] },
    ]);
});
