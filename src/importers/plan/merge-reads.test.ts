import { createFinishedBook, createReadingBook, createRecord } from "@tests/support/factories";
import { createAudibleFile, createBookmoryFile, createCsvFile, createGoodreadsFile } from "@tests/support/import-files";
import { createImportLibrary } from "@tests/support/import-library";

const READING_ROW = { "Exclusive Shelf": "currently-reading", "Read Count": 1 };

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
        await library.importFile(createGoodreadsFile({ "Exclusive Shelf": "to-read", "My Rating": 5 }));

        const book = await importBook(createGoodreadsFile({ "Date Read": "2026/12/01", "My Rating": 5 }));

        expect(book).toMatchObject({ status: "finished", reads: [{ finishedAt: "2026-12-01" }] });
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

describe("Bookmory", () => {
    const createLog = (page) => ({ page, page_type: "PAGE", created_at: Date.UTC(2026, 0, 1) + page });
    const createBackup = (status, pages) =>
        createBookmoryFile([{ nth: 1, status, page_log_list: pages.map(createLog) }]);

    test("continues a Read with the logs of a newer backup", async () => {
        await library.importFile(await createBackup("READING", [50]));

        const book = await importBook(await createBackup("DONE", [50, 400]));

        expect(book).toMatchObject({ status: "finished", reads: [{ sessions: [{ toPos: 50 }, { fromPos: 50 }] }] });
    });

    test("does not restore a deleted Session", async () => {
        await library.importFile(await createBackup("READING", [50]));
        await library.deleteFirstRecord("session");

        const book = await importBook(await createBackup("READING", [50, 90]));

        expect(book.reads).toMatchObject([{ sessions: [{ toPos: 90 }] }]);
    });

    test("does not add page logs to an audio Read", async () => {
        await createFinishedBook(library.database, { format: "audio" });

        const book = await importBook(await createBackup("DONE", [400]));

        expect(book.reads).toMatchObject([
            { format: "print", sessions: [{}] },
            { format: "audio", sessions: [] },
        ]);
    });

    test("keeps the logs of an open read that the library has since finished", async () => {
        await createFinishedBook(library.database);

        const book = await importBook(await createBackup("READING", [50]));

        expect(book).toMatchObject({ status: "finished", reads: [{ outcome: "finished", sessions: [{ toPos: 50 }] }] });
    });

    test("keeps the logs of an open read when the library has only an Audible Read", async () => {
        await library.importFile(createAudibleFile({ is_finished: "True" }));

        const book = await importBook(await createBackup("READING", [50]));

        expect(book).toMatchObject({
            status: "reading",
            reads: [{ format: "audio" }, { outcome: "in_progress", sessions: [{ toPos: 50 }] }],
        });
    });

    test("keeps the logs of an open read that a later Read in the library replaced", async () => {
        await createFinishedBook(library.database, {}, { startedAt: "2026-04-01", finishedAt: "2026-05-01" });

        const book = await importBook(await createBackup("PAUSE", [50]));

        expect(book).toMatchObject({
            status: "finished",
            reads: [{ outcome: "dnf", sessions: [{ toPos: 50 }] }, { outcome: "finished" }],
        });
    });

    test("does not open a second Read beside an open Audible Read", async () => {
        await library.importFile(createAudibleFile({ percent_complete: 50 }));

        const book = await importBook(await createBackup("READING", [50]));

        expect(book.reads).toMatchObject([{ outcome: "dnf", sessions: [{ toPos: 50 }] }, { outcome: "in_progress" }]);
    });

    describe("with two entries for one book", () => {
        function createBackupWithDuplicate(firstRead, secondRead) {
            const value = { title: "Middlemarch", authors: ["George Eliot"], reads: [secondRead] };
            return createBookmoryFile([firstRead], [JSON.stringify({ store: "books", key: "2", value })]);
        }

        test("keeps the logs of both", async () => {
            const file = await createBackupWithDuplicate(
                { status: "READING", page_log_list: [createLog(90)] },
                { status: "READING", page_log_list: [createLog(50)] },
            );

            expect((await importBook(file)).reads).toMatchObject([{ sessions: [{ toPos: 50 }, { toPos: 90 }] }]);
        });

        test("leaves one Read open when they are in different units", async () => {
            const file = await createBackupWithDuplicate(
                { status: "READING", book_type: "audioBook" },
                { status: "READING", page_log_list: [createLog(50)] },
            );

            expect((await importBook(file)).reads).toMatchObject([{ outcome: "dnf" }, { outcome: "in_progress" }]);
        });

        test("does not store the page logs of one as minutes of the other", async () => {
            const file = await createBackupWithDuplicate(
                { status: "DONE", book_type: "audioBook" },
                { status: "DONE", page_log_list: [createLog(400)] },
            );

            expect((await importBook(file)).reads).toMatchObject([
                { format: "print", sessions: [{ toPos: 400 }] },
                { format: "audio", sessions: [] },
            ]);
        });
    });
});
