import { createRecord, listLiveRecords } from "@tests/support/factories";
import {
    createAudibleFile,
    createClippingsFile,
    createCsvFile,
    createGoodreadsFile,
} from "@tests/support/import-files";
import { createImportLibrary } from "@tests/support/import-library";

let library;

beforeEach(async () => {
    library = await createImportLibrary();
});

describe("matching", () => {
    test("matches an ISBN whatever the title", async () => {
        await createRecord(library.database, "book", { title: "My copy", isbn13: "9780141439549" });

        const result = await library.importFile(createGoodreadsFile({ ISBN13: "9780141439549" }));

        expect(result.mergedRows).toEqual([{ rowNumber: 1, title: "Middlemarch", libraryTitle: "My copy" }]);
    });

    test("keeps apart books whose author lists only overlap", async () => {
        await createRecord(library.database, "book", { authors: ["A. Playwright", "George Eliot"] });

        expect(await library.importFile(createGoodreadsFile({}))).toMatchObject({ newBookCount: 1 });
    });

    test("merges only one volume of a series into a book that has no series position", async () => {
        await createRecord(library.database, "book");
        const file = createGoodreadsFile({ Title: "Middlemarch (Parts, #1)" }, { Title: "Middlemarch (Parts, #2)" });

        await library.importFile(file);

        expect(await library.listBooks()).toMatchObject([{ seriesPosition: 1 }, { seriesPosition: 2 }]);
    });

    test("merges only one of two Audible recordings into a print book", async () => {
        await createRecord(library.database, "book");

        await library.importFile(createAudibleFile({ asin: "B000000001" }, { asin: "B000000002" }));

        expect(await library.listBooks()).toMatchObject([{ asin: "B000000001" }, { asin: "B000000002" }]);
    });

    test("matches a Kindle title without its subtitle, and keeps the book's status and format", async () => {
        await createRecord(library.database, "book");

        await library.importFile(createClippingsFile({ title: "Middlemarch (Classics): The bestseller" }));

        expect(await library.listBooks()).toMatchObject([{ status: "want", format: "print", reads: [], quotes: [{}] }]);
    });

    test("does not guess between two books with the same short title", async () => {
        await createRecord(library.database, "book", { title: "Middlemarch: Book One" });
        await createRecord(library.database, "book", { title: "Middlemarch: Book Two" });

        expect(await library.importFile(createClippingsFile({}))).toMatchObject({ newBookCount: 1 });
    });

    test("finds an imported book that the reader has renamed", async () => {
        await library.importFile(createGoodreadsFile({}));
        await library.editFirstRecord("book", { title: "A Study of Provincial Life" });

        expect(await library.importFile(createGoodreadsFile({}))).toMatchObject({ newBookCount: 0 });
    });
});

describe("fields", () => {
    test("fills empty fields and keeps the others", async () => {
        await createRecord(library.database, "book", { pageCount: 880 });

        await library.importFile(createGoodreadsFile({ "Number of Pages": 904, Publisher: "Penguin" }));

        expect(await library.listBooks()).toMatchObject([{ pageCount: 880, publisher: "Penguin" }]);
    });

    test("reuses a shelf whose name differs only in case and hyphens", async () => {
        await createRecord(library.database, "shelf", { name: "Book Club" });

        await library.importFile(createGoodreadsFile({ Bookshelves: "book-club" }));

        expect(await library.getFirstBook()).toMatchObject({ shelves: ["Book Club"] });
    });

    test("truncates a shelf name to 40 characters", async () => {
        await library.importFile(createGoodreadsFile({ Bookshelves: "a".repeat(60) }));

        expect(await listLiveRecords(library.database, "shelf")).toMatchObject([{ name: "a".repeat(40) }]);
    });

    test("does not restore a field or a shelf that the reader cleared", async () => {
        const row = { Publisher: "Penguin", Bookshelves: "classics" };
        await library.importFile(createGoodreadsFile(row));
        await library.editFirstRecord("book", { publisher: null, shelfIds: [] });

        await library.importFile(createGoodreadsFile({ ...row, "My Rating": 5 }));

        expect(await library.getFirstBook()).toMatchObject({ publisher: null, shelves: [] });
    });

    test("does not fill a cleared field when its value changes in the source", async () => {
        await library.importFile(createGoodreadsFile({ Publisher: "Penguin" }));
        await library.editFirstRecord("book", { publisher: null });

        await library.importFile(createGoodreadsFile({ Publisher: "Penguin Classics", "Number of Pages": 904 }));

        expect(await library.getFirstBook()).toMatchObject({ publisher: null, pageCount: 904 });
    });

    test("adds a new shelf without the one that the reader removed", async () => {
        await library.importFile(createGoodreadsFile({ Bookshelves: "classics" }));
        await library.editFirstRecord("book", { shelfIds: [] });

        await library.importFile(createGoodreadsFile({ Bookshelves: "classics, victorian" }));

        expect(await library.getFirstBook()).toMatchObject({ shelves: ["victorian"] });
    });

    test("does not restore a removed mood when the row changes", async () => {
        const row = { Title: "Middlemarch", Authors: "George Eliot", "Read Status": "read", Moods: "reflective" };
        await library.importFile(createCsvFile([row]));
        await library.editFirstRecord("book", { moods: [] });

        await library.importFile(createCsvFile([{ ...row, Pace: "slow" }]));

        expect(await library.getFirstBook()).toMatchObject({ moods: [], pace: "slow" });
    });

    test("fills an omitted field from a corrected file", async () => {
        await library.importFile(createGoodreadsFile({ Publisher: "a".repeat(201) }));

        await library.importFile(createGoodreadsFile({ Publisher: "Penguin" }));

        expect(await library.listBooks()).toMatchObject([{ publisher: "Penguin" }]);
    });
});

describe("deleted books", () => {
    test("skips a match in Recently deleted", async () => {
        await createRecord(library.database, "book");
        await library.editFirstRecord("book", { deleted: true });

        const result = await library.importFile(createGoodreadsFile({}));

        expect(result).toMatchObject({ hasChanges: false, skippedRows: [{ reason: "recently_deleted" }] });
    });

    test("skips an imported book that was deleted forever", async () => {
        await library.importFile(createGoodreadsFile({}));
        await library.deleteFirstRecord("book");

        const result = await library.importFile(createGoodreadsFile({}));

        expect(result).toMatchObject({ hasChanges: false, skippedRows: [{ reason: "erased" }] });
    });

    test("imports an erased book again on request", async () => {
        await library.importFile(createGoodreadsFile({}));
        await library.deleteFirstRecord("book");

        await library.importFile(createGoodreadsFile({}), { includesErasedBooks: true });

        expect(await library.listBooks()).toMatchObject([{ title: "Middlemarch", reads: [{ outcome: "finished" }] }]);
    });
});
