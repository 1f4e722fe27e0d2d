import { buildRecord, createFinishedBook, createRecord, listLiveRecords } from "@tests/support/factories";
import { createTestDevice, failStatements } from "@tests/support/test-device";

import { eraseBooks, setBooksDeleted } from "./deleted-book-storage";
import { setLocalValue } from "./local-value-storage";
import { getRecord, listRecords } from "./record-queries";
import { deleteRecords, insertRecord, putRecords, SERVER_CLOCK_OFFSET, updateRecord } from "./record-writes";
import { books } from "./schema/books";
import { listLibraryTags } from "./tag-storage";

const HOUR_MS = 3_600_000;

let device;
let database;

beforeEach(async () => {
    device = await createTestDevice();
    database = device.database;
});

test("reads back a record as it was stored", async () => {
    const book = await createRecord(database, "book", {
        title: "1984",
        genres: ['"; drop table books; --'],
        seriesPosition: 0.5,
        isOwned: true,
    });

    expect(await getRecord(database.connection, "book", book.id)).toEqual(book);
});

test("marks a local write dirty", async () => {
    await createRecord(database, "book");

    expect(await database.connection.select().from(books)).toMatchObject([{ isDirty: true, hasSynced: false }]);
});

test("keeps the version of a record from the server", async () => {
    await database.write((transaction) =>
        putRecords(transaction, "book", [buildRecord("book", { updatedAt: 7 })], "server"),
    );

    expect(await database.connection.select().from(books)).toMatchObject([{ updatedAt: 7, isDirty: false }]);
});

test("stamps an edit after the version it replaces when the clock has moved back", async () => {
    const book = await createRecord(database, "book");
    device.clock.advanceTime(-HOUR_MS);

    await database.write((transaction) => updateRecord(transaction, "book", { id: book.id, isOwned: true }));

    expect(await listLiveRecords(database, "book")).toMatchObject([{ updatedAt: book.updatedAt + 1 }]);
});

test("adds the server's clock offset to updatedAt", async () => {
    await database.write((transaction) => setLocalValue(transaction, SERVER_CLOCK_OFFSET, HOUR_MS));

    const book = await createRecord(database, "book");

    expect(book.updatedAt - book.createdAt).toBe(HOUR_MS);
});

test("refuses a book with a blank title", async () => {
    await expect(createRecord(database, "book", { title: " " })).rejects.toThrow("title must be non-empty");
});

test("removes U+0000 and lone surrogates from text", async () => {
    const book = await createRecord(database, "book", { title: "A\0B\ud83dC📚" });

    expect(book.title).toBe("ABC📚");
});

test("keeps a concurrent write when another transaction rolls back", async () => {
    const failingWrite = database.write(async (transaction) => {
        await insertRecord(transaction, "book", { title: "Rolled back" });
        throw new Error("Write failed");
    });

    await Promise.allSettled([failingWrite, createRecord(database, "book", { title: "Committed" })]);

    expect(await listLiveRecords(database, "book")).toMatchObject([{ title: "Committed" }]);
});

test("does not notify subscribers of a failed commit", async () => {
    const listener = jest.fn();
    database.subscribe(listener);
    failStatements(device, /^commit/);

    await expect(createRecord(database, "book")).rejects.toThrow();

    expect(listener).not.toHaveBeenCalled();
});

test("keeps only the import key and references in a tombstone", async () => {
    const quote = await createRecord(database, "quote", { comment: "Private", importKey: "kindle:1" });

    await database.write((transaction) => deleteRecords(transaction, "quote", [quote.id]));

    expect(await listRecords(database.connection, "quote")).toMatchObject([
        { deleted: true, text: "", comment: null, importKey: "kindle:1" },
    ]);
});

test("erases the review of an erased book", async () => {
    const { book } = await createFinishedBook(database, {}, { review: "Private" });

    await database.write((transaction) => eraseBooks(transaction, [book.id]));

    expect(await listRecords(database.connection, "read")).toMatchObject([{ deleted: true, review: null }]);
});

test("treats spellings of a tag as one tag", async () => {
    await createRecord(database, "book", { tropes: ["Enemies-to-Lovers"] });
    await createRecord(database, "book", { tropes: ["enemies to lovers"] });

    expect(await listLibraryTags(database.connection, "trope")).toEqual(["Enemies-to-Lovers"]);
});

test("drops the tags of a deleted book", async () => {
    const book = await createRecord(database, "book", { tropes: ["heist"] });

    await database.write((transaction) => setBooksDeleted(transaction, [book.id], true));

    expect(await listLibraryTags(database.connection, "trope")).toEqual([]);
});
