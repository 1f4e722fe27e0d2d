import { createCaption } from "@/models/card-text";
import { createFinishedBook, createReadingBook, createRecord } from "@tests/support/factories";
import { createTestDevice, TODAY } from "@tests/support/test-device";

import { insertRecords } from "../record-writes";
import { findCardContent } from "./card-content-storage";

let database;

function findContent(request) {
    return findCardContent(database.connection, request, TODAY);
}

async function getCaption(request) {
    return createCaption(await findContent(request));
}

beforeEach(async () => {
    ({ database } = await createTestDevice());
});

test.each([
    { card: "reader" },
    { card: "year", year: "2026" },
    { card: "calendar", month: "2026-06" },
    { card: "book", bookId: "missing" },
    { card: "quote", quoteId: "missing" },
    { card: "shelf", shelfId: "missing" },
    { card: "shelf", shelfId: "finished" },
])("finds no card for %j in an empty library", async (request) => {
    expect(await findContent(request)).toBeNull();
});

test("counts a re-read separately in the year", async () => {
    const { book, ids } = await createFinishedBook(database);
    await createRecord(database, "session", { ...ids, date: "2026-03-01", toPos: 400 });
    await createRecord(database, "read", { bookId: book.id, outcome: "finished", finishedAt: "2026-05" });

    expect(await getCaption({ card: "year", year: "2026" })).toBe(
        "My 2026 in books: 2 books, 400 pages + 400 unlogged.",
    );
});

test("leads with the length of unlogged books when it exceeds the logged pages", async () => {
    await createFinishedBook(database);
    const { ids } = await createReadingBook(database);
    await createRecord(database, "session", { ...ids, toPos: 10 });

    expect(await getCaption({ card: "year", year: "2026" })).toBe(
        "My 2026 in books: 1 book, 400 pages by book length + 10 logged.",
    );
});

test("shows unlogged runtime beside the hours listened in a month", async () => {
    await createFinishedBook(database, { format: "audio", runtimeMinutes: 90 }, { finishedAt: "2026-06-02" });
    const { ids } = await createReadingBook(database, { format: "audio", runtimeMinutes: 600 });
    await createRecord(database, "session", { ...ids, toPos: 180 });

    expect(await getCaption({ card: "calendar", month: "2026-06" })).toContain("3.0 hours listened + 1.5 unlogged");
});

test("labels the runtime of an undated audiobook that has no log", async () => {
    await createFinishedBook(database, { format: "audio", runtimeMinutes: 90 }, { finishedAt: null });

    expect(await getCaption({ card: "year", year: "all" })).toBe("My life in books: 1 book, 1.5 hours by runtime.");
});

test("leaves zero figures out of a month", async () => {
    const { ids } = await createReadingBook(database);
    await createRecord(database, "session", { ...ids, toPos: 30 });

    expect(await getCaption({ card: "calendar", month: "2026-06" })).toBe(
        "My June 2026 in books: 1 day read, 30 pages.",
    );
});

test.each([
    [{ startedAt: "2026-06-15", finishedAt: TODAY }, "Just finished", "400 pages in 3 days"],
    [{ startedAt: TODAY, finishedAt: TODAY, format: "audio" }, "Just finished", "Read in 1 day"],
    [{ startedAt: "2019-01-01", finishedAt: "2019" }, "Finished in 2019", "400 pages"],
    [{ finishedAt: null }, "Finished", "400 pages"],
])("describes a book whose Read is %j", async (readFields, heading, summary) => {
    const { book } = await createFinishedBook(database, {}, readFields);

    expect(await findContent({ card: "book", bookId: book.id })).toMatchObject({ heading, summary });
});

test("uses the finished Read of a book that is being re-read", async () => {
    const { book } = await createFinishedBook(database, {}, { rating: 4.25 });
    await createRecord(database, "read", { bookId: book.id, readIndex: 1, rating: 2 });

    expect(await getCaption({ card: "book", bookId: book.id })).toBe(
        "Finished in March 2026: Middlemarch by George Eliot. 4.25 out of 5 stars.",
    );
});

test("finds no card for an unfinished book", async () => {
    const { book } = await createReadingBook(database);

    expect(await findContent({ card: "book", bookId: book.id })).toBeNull();
});

test("leaves a quote's private comment off its caption", async () => {
    await createRecord(database, "book", { id: "book" });
    await createRecord(database, "quote", { id: "quote", comment: "Private" });

    expect(await getCaption({ card: "quote", quoteId: "quote" })).toBe(
        "“A line worth keeping.” — Middlemarch by George Eliot",
    );
});

test("finds no card for a quote of a deleted book", async () => {
    await createRecord(database, "book", { id: "book", deleted: true });
    await createRecord(database, "quote", { id: "quote" });

    expect(await findContent({ card: "quote", quoteId: "quote" })).toBeNull();
});

test("totals each book of a custom shelf in the unit of its format", async () => {
    await createRecord(database, "shelf", { id: "shelf" });
    await createRecord(database, "book", { shelfIds: ["shelf"], pageCount: 300 });
    await createRecord(database, "book", { shelfIds: ["shelf"], format: "audio", pageCount: 90, runtimeMinutes: 120 });
    await createRecord(database, "book", { pageCount: 999 });

    expect(await getCaption({ card: "shelf", shelfId: "shelf" })).toBe(
        "My “Book club” shelf: 2 books, 300 pages, 2.0 hours.",
    );
});

test("draws 150 spines of a larger shelf, and counts all of it", async () => {
    const inputs = Array(160).fill({ title: "Emma", pageCount: 10 });
    await database.write((transaction) => insertRecords(transaction, "book", inputs));

    const content = await findContent({ card: "shelf", shelfId: "want" });

    expect([content.books.length, content.bookCount, content.pageCount]).toEqual([150, 160, 1600]);
});

test("puts the middle slot of the Reader Card first, and skips a deleted book", async () => {
    await createRecord(database, "book", { id: "left", title: "Emma" });
    await createRecord(database, "book", { id: "middle", title: "Passing" });
    await createRecord(database, "book", { id: "right", deleted: true });
    await createRecord(database, "readerCard", { id: "reader-card", coverBookIds: ["left", "middle", "right"] });

    expect(await getCaption({ card: "reader" })).toBe("My Reader Card. Favorites: Passing, Emma.");
});
