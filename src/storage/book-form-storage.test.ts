import { toBookFormValues, toNewBook } from "@/models/book-form";
import { createFinishedBook, createReadingBook, createRecord, listLiveRecords } from "@tests/support/factories";
import { createTestDevice, TODAY } from "@tests/support/test-device";

import { addBookUnlessDuplicate, editBook } from "./book-form-storage";

let database;

const saveNewBook = (fields) =>
    database.write((transaction) => addBookUnlessDuplicate(transaction, toNewBook(toBookFormValues(fields, TODAY))));
const saveChanges = (book, changes) =>
    database.write((transaction) => editBook(transaction, { bookId: book.id, changes }));

beforeEach(async () => {
    ({ database } = await createTestDevice());
});

test("adds a finished book with an undated Read and no Session", async () => {
    await saveNewBook({ title: "Romola", pageCount: 600, status: "finished" });

    expect(await listLiveRecords(database, "read")).toMatchObject([{ outcome: "finished", finishedAt: null }]);
    expect(await listLiveRecords(database, "session")).toEqual([]);
});

test.each([
    ["the title and author", { title: "MIDDLEMARCH", authors: ["george eliot"] }],
    ["the title when no author is given", { title: "Middlemarch" }],
    ["the ISBN", { title: "A Study of Provincial Life", isbn13: "9780141439549" }],
])("reports a duplicate by %s", async (_, fields) => {
    const { id } = await createRecord(database, "book", { isbn13: "9780141439549" });

    expect(await saveNewBook(fields)).toMatchObject({ duplicate: { id } });
});

test.each([
    ["has another author", { authors: ["Rebecca Mead"] }],
    ["is another volume", { seriesPosition: 2 }],
    ["is deleted", { deleted: true }],
])("adds a book when the one with its title %s", async (_, existingFields) => {
    await createRecord(database, "book", existingFields);

    expect(await saveNewBook({ title: "Middlemarch", authors: ["George Eliot"], seriesPosition: 1 })).toHaveProperty(
        "addedBook",
    );
});

test("writes no new version for an edit without changes", async () => {
    const book = await createRecord(database, "book");

    await saveChanges(book, {});

    expect(await listLiveRecords(database, "book")).toEqual([book]);
});

test("refuses to edit a deleted book", async () => {
    const book = await createRecord(database, "book", { deleted: true });

    await expect(saveChanges(book, { title: "Romola" })).rejects.toThrow("This book is no longer in your library.");
});

describe("a change of format", () => {
    test("to audio moves an open Read without Sessions, and clears its starting page", async () => {
        const { book } = await createReadingBook(database, {}, { startPos: 120 });

        await saveChanges(book, { format: "audio" });

        expect(await listLiveRecords(database, "read")).toMatchObject([{ format: "audio", startPos: 0 }]);
    });

    test.each([
        ["audio", "print"],
        ["ebook", "ebook"],
    ])("to %s leaves an open Read with Sessions as %s", async (format, expectedFormat) => {
        const { book, ids } = await createReadingBook(database, {}, { startPos: 5 });
        await createRecord(database, "session", ids);

        await saveChanges(book, { format });

        expect(await listLiveRecords(database, "read")).toMatchObject([{ format: expectedFormat, startPos: 5 }]);
    });

    test("does not affect a finished Read", async () => {
        const { book, read } = await createFinishedBook(database);

        await saveChanges(book, { format: "audio" });

        expect(await listLiveRecords(database, "read")).toEqual([read]);
    });
});
