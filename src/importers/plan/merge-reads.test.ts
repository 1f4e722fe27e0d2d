import { createFinishedBook, createReadingBook, createRecord, listLiveRecords } from "@tests/support/factories";
import { createAudibleFile, createCsvFile, createGoodreadsFile } from "@tests/support/import-files";
import { createImportLibrary } from "@tests/support/import-library";

const READING_ROW = { "Exclusive Shelf": "currently-reading", "Read Count": 1 };
const RATED_WANT_ROW = { "Exclusive Shelf": "to-read", "My Rating": 5 };

let library;

beforeEach(async () => {
    library = await createImportLibrary();
});

async function importBook(file) {
    await library.importFile(file);
    return library.getFirstBook();
}

describe("status", () => {
    test("finishes a Want book that has since been read", async () => {
        await library.importFile(createGoodreadsFile({ "Exclusive Shelf": "to-read" }));

        const book = await importBook(createGoodreadsFile({ "Date Read": "2026/05/01" }));

        expect(book).toMatchObject({ status: "finished", reads: [{ finishedAt: "2026-05-01" }] });
    });

    test("finishes a Want book that was rated before it was read", async () => {
        await library.importFile(createGoodreadsFile(RATED_WANT_ROW));

        const book = await importBook(createGoodreadsFile({ "Date Read": "2026/12/01", "My Rating": 5 }));

        expect(book).toMatchObject({ status: "finished", reads: [{ finishedAt: "2026-12-01" }] });
    });

    test("finishes a rated Want book whose newer export has no finish date", async () => {
        await library.importFile(createGoodreadsFile(RATED_WANT_ROW));

        const book = await importBook(createGoodreadsFile({ "My Rating": 5 }));

        expect(book).toMatchObject({ status: "finished", reads: [{ rating: 5, finishedAt: null }] });
    });

    test("keeps a rated Want book when only its rating changes", async () => {
        await library.importFile(createGoodreadsFile(RATED_WANT_ROW));

        const book = await importBook(createGoodreadsFile({ ...RATED_WANT_ROW, "My Rating": 4 }));

        expect(book).toMatchObject({ status: "want", reads: [{ rating: 5 }] });
    });

    test("does not finish a rated book again after the reader moves it back to Want", async () => {
        await library.importFile(createGoodreadsFile(RATED_WANT_ROW));
        await library.importFile(createGoodreadsFile({ "My Rating": 5 }));
        await library.editFirstRecord("book", { status: "want" });

        const book = await importBook(createGoodreadsFile({ "My Rating": 4 }));

        expect(book.status).toBe("want");
    });

    test("keeps a book that the reader moved to Want when its earlier Read gains a date", async () => {
        await library.importFile(createGoodreadsFile({}));
        await library.editFirstRecord("book", { status: "want" });

        const book = await importBook(createGoodreadsFile({ "Date Read": "2019/05/01" }));

        expect(book.status).toBe("want");
    });

    test("closes the open Read of a book that has since been read", async () => {
        await createReadingBook(library.database, {}, { startedAt: "2026-04-01" });

        const book = await importBook(createGoodreadsFile({ "Date Read": "2026/05/01" }));

        expect(book).toMatchObject({
            status: "finished",
            reads: [{ startedAt: "2026-04-01", finishedAt: "2026-05-01" }],
        });
    });

    test("closes the open Read of a book that was imported as a rated Want book", async () => {
        await library.importFile(createGoodreadsFile(RATED_WANT_ROW));
        const [{ id: bookId }] = await listLiveRecords(library.database, "book");
        await createRecord(library.database, "read", { bookId, outcome: "in_progress", readIndex: 1 });
        await library.editFirstRecord("book", { status: "reading" });

        const book = await importBook(createGoodreadsFile({ "My Rating": 5 }));

        expect(book.status).toBe("finished");
    });

    test("keeps a Read open when the imported one ended before it started", async () => {
        await createReadingBook(library.database, {}, { startedAt: "2026-04-01" });

        const book = await importBook(createGoodreadsFile({ "Date Read": "2019/05/01" }));

        expect(book).toMatchObject({ status: "reading", reads: [{ finishedAt: "2019-05-01" }, { isReread: true }] });
    });

    test("does not reopen a finished book from an old export", async () => {
        await createFinishedBook(library.database);

        const book = await importBook(createGoodreadsFile({ ...READING_ROW, "Read Count": 2 }));

        expect(book).toMatchObject({ status: "finished", reads: [{ outcome: "finished" }] });
    });

    test("starts the re-read of a newer export", async () => {
        await library.importFile(createGoodreadsFile({ "Date Read": "2021/03/09" }));

        const book = await importBook(createGoodreadsFile({ ...READING_ROW, "Date Read": "2021/03/09" }));

        expect(book).toMatchObject({ status: "reading", reads: [{ outcome: "finished" }, { outcome: "in_progress" }] });
    });
});

describe("Reads", () => {
    test("adds only the new Read of a newer export", async () => {
        await library.importFile(createGoodreadsFile({ "Date Read": "2021/03/09" }));

        const book = await importBook(createGoodreadsFile({ "Date Read": "2026/05/01", "Read Count": 2 }));

        expect(book.reads).toMatchObject([{ finishedAt: "2021-03-09" }, { finishedAt: "2026-05-01" }]);
    });

    test("keeps the reader's rating and fills the empty review", async () => {
        await createFinishedBook(library.database, {}, { rating: 3 });

        const book = await importBook(createGoodreadsFile({ "My Rating": 5, "My Review": "Wise." }));

        expect(book.reads).toMatchObject([{ rating: 3, review: "Wise." }]);
    });

    test("does not duplicate an imported Read that was then finished in both apps", async () => {
        await library.importFile(createGoodreadsFile(READING_ROW));
        await library.editFirstRecord("read", { outcome: "finished", finishedAt: "2026-05-01" });

        const book = await importBook(createGoodreadsFile({ "Date Read": "2026/05/02" }));

        expect(book.reads).toMatchObject([{ finishedAt: "2026-05-01" }]);
    });

    test("does not duplicate a Read whose date the reader corrected", async () => {
        await library.importFile(createGoodreadsFile({ "Date Read": "2021/01/01" }));
        await library.editFirstRecord("read", { finishedAt: "2021-08-15" });

        const book = await importBook(createGoodreadsFile({ "Date Read": "2021/01/01", "My Rating": 4 }));

        expect(book.reads).toMatchObject([{ finishedAt: "2021-08-15" }]);
    });

    test("keeps the choices of the first import when the file is imported again with others", async () => {
        const file = createGoodreadsFile({ "Exclusive Shelf": "abandoned", "Date Read": "3/2/23" });
        await library.importFile(file, {
            dateOrder: "dayFirst",
            statusByShelfName: new Map([["abandoned", "paused"]]),
        });

        expect(await library.importFile(file, { dateOrder: "monthFirst" })).toMatchObject({ hasChanges: false });
    });

    test("fills a new rating without the review that the reader cleared", async () => {
        await library.importFile(createGoodreadsFile({ "My Review": "Wise." }));
        await library.editFirstRecord("read", { review: null });

        const book = await importBook(createGoodreadsFile({ "My Review": "Wise.", "My Rating": 5 }));

        expect(book.reads).toMatchObject([{ rating: 5, review: null }]);
    });

    test("does not restore a deleted Read", async () => {
        await library.importFile(createGoodreadsFile({ "Date Read": "2021/03/09" }));
        await library.deleteFirstRecord("read");

        const book = await importBook(createGoodreadsFile({ "Date Read": "2026/05/01", "Read Count": 2 }));

        expect(book.reads).toMatchObject([{ finishedAt: "2026-05-01" }]);
    });

    test("pairs the same Read from Goodreads and StoryGraph", async () => {
        await library.importFile(createGoodreadsFile({ "Date Read": "2021/03/09" }));
        const row = { Title: "Middlemarch", Authors: "George Eliot", "Read Status": "read" };

        const book = await importBook(createCsvFile([{ ...row, "Dates Read": "2021/02/01-2021/03/09" }]));

        expect(book.reads).toMatchObject([{ startedAt: "2021-02-01", finishedAt: "2021-03-09" }]);
    });
});

describe("Audible", () => {
    const createRatedAudibleFile = (progress) => createAudibleFile({ "My Rating": 5, Progress: progress });

    test("finishes a book that was rated before it was heard", async () => {
        await library.importFile(createRatedAudibleFile(""));

        const book = await importBook(createRatedAudibleFile("Finished"));

        expect(book).toMatchObject({ status: "finished", reads: [{ rating: 5 }] });
    });

    test("finishes a book that was rated and then partly heard", async () => {
        await library.importFile(createRatedAudibleFile(""));
        await library.importFile(createRatedAudibleFile("5h 0m left"));

        const book = await importBook(createRatedAudibleFile("Finished"));

        expect(book.status).toBe("finished");
    });

    test("does not close a print Read", async () => {
        await createReadingBook(library.database);

        const book = await importBook(createAudibleFile({ is_finished: "True" }));

        expect(book).toMatchObject({ status: "reading", reads: [{ format: "audio" }, { outcome: "in_progress" }] });
    });

    test("leaves the reader's rated Read as the latest", async () => {
        await createFinishedBook(library.database, {}, { rating: 4 });

        const book = await importBook(createAudibleFile({ is_finished: "True" }));

        expect(book.reads).toMatchObject([{ format: "audio" }, { format: "print", rating: 4 }]);
    });

    test("does not set the position of a Read that has sessions", async () => {
        const { ids } = await createReadingBook(library.database, { format: "audio" });
        await createRecord(library.database, "session", ids);

        const book = await importBook(createAudibleFile({ percent_complete: 50 }));

        expect(book.reads).toMatchObject([{ startPos: 0 }]);
    });
});
