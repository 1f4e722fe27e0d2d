import { createFinishedBook } from "@tests/support/factories";
import { createAudibleFile, createBookmoryFile } from "@tests/support/import-files";
import { createImportLibrary } from "@tests/support/import-library";

let library;

beforeEach(async () => {
    library = await createImportLibrary();
});

const createLog = (page) => ({ page, page_type: "PAGE", created_at: Date.UTC(2026, 0, 1) + page });
const createBackup = (status, pages) => createBookmoryFile([{ nth: 1, status, page_log_list: pages.map(createLog) }]);

test("continues a Read with the logs of a newer backup", async () => {
    await library.importFile(await createBackup("READING", [50]));

    await library.importFile(await createBackup("DONE", [50, 400]));
    const book = await library.getFirstBook();

    expect(book).toMatchObject({ status: "finished", reads: [{ sessions: [{ toPos: 50 }, { fromPos: 50 }] }] });
});

describe("with a page correction in a newer backup", () => {
    // Each page is logged a minute after the previous one.
    function createOrderedBackup(pages) {
        const logs = pages.map((page, index) => ({
            ...createLog(page),
            created_at: Date.UTC(2026, 0, 1, 12, index),
        }));
        return createBookmoryFile([{ nth: 1, status: "READING", page_log_list: logs }]);
    }

    test("lowers the Sessions that were already imported", async () => {
        await library.importFile(await createOrderedBackup([20, 300]));

        await library.importFile(await createOrderedBackup([20, 300, 30, 60]));
        const book = await library.getFirstBook();

        expect(book.reads[0].sessions).toMatchObject([{ toPos: 20 }, { toPos: 30 }, { fromPos: 30, toPos: 60 }]);
    });

    test("lowers a Session again after a second correction", async () => {
        await library.importFile(await createOrderedBackup([300]));
        await library.importFile(await createOrderedBackup([300, 130]));

        await library.importFile(await createOrderedBackup([300, 130, 30]));
        const book = await library.getFirstBook();

        expect(book.reads[0].sessions).toMatchObject([{ toPos: 30 }]);
    });

    test("keeps a Session that the reader edited", async () => {
        await library.importFile(await createOrderedBackup([300]));
        await library.editFirstRecord("session", { toPos: 35 });

        await library.importFile(await createOrderedBackup([300, 30]));
        const book = await library.getFirstBook();

        expect(book.reads[0].sessions).toMatchObject([{ toPos: 35 }]);
    });

    test("keeps the correction when an older backup is imported", async () => {
        await library.importFile(await createOrderedBackup([300, 30]));

        await library.importFile(await createOrderedBackup([300]));
        const book = await library.getFirstBook();

        expect(book.reads[0].sessions).toMatchObject([{ toPos: 30 }]);
    });
});

test("does not restore a deleted Session", async () => {
    await library.importFile(await createBackup("READING", [50]));
    await library.deleteFirstRecord("session");

    await library.importFile(await createBackup("READING", [50, 90]));
    const book = await library.getFirstBook();

    expect(book.reads).toMatchObject([{ sessions: [{ toPos: 90 }] }]);
});

test("does not add page logs to an audio Read", async () => {
    await createFinishedBook(library.database, { format: "audio" });

    await library.importFile(await createBackup("DONE", [400]));
    const book = await library.getFirstBook();

    expect(book.reads).toMatchObject([
        { format: "print", sessions: [{}] },
        { format: "audio", sessions: [] },
    ]);
});

test("keeps the logs of an open read that the library has since finished", async () => {
    await createFinishedBook(library.database);

    await library.importFile(await createBackup("READING", [50]));
    const book = await library.getFirstBook();

    expect(book).toMatchObject({ status: "finished", reads: [{ outcome: "finished", sessions: [{ toPos: 50 }] }] });
});

test("keeps the logs of an open read when the library has only an Audible Read", async () => {
    await library.importFile(createAudibleFile({ is_finished: "True" }));

    await library.importFile(await createBackup("READING", [50]));
    const book = await library.getFirstBook();

    expect(book).toMatchObject({
        status: "reading",
        reads: [{ format: "audio" }, { outcome: "in_progress", sessions: [{ toPos: 50 }] }],
    });
});

test("keeps the logs of an open read that a later Read in the library replaced", async () => {
    await createFinishedBook(library.database, {}, { startedAt: "2026-04-01", finishedAt: "2026-05-01" });

    await library.importFile(await createBackup("PAUSE", [50]));
    const book = await library.getFirstBook();

    expect(book).toMatchObject({
        status: "finished",
        reads: [{ outcome: "dnf", sessions: [{ toPos: 50 }] }, { outcome: "finished" }],
    });
});

test("does not open a second Read beside an open Audible Read", async () => {
    await library.importFile(createAudibleFile({ percent_complete: 50 }));

    await library.importFile(await createBackup("READING", [50]));
    const book = await library.getFirstBook();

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

        await library.importFile(file);

        expect((await library.getFirstBook()).reads).toMatchObject([{ sessions: [{ toPos: 50 }, { toPos: 90 }] }]);
    });

    test("leaves one Read open when they are in different units", async () => {
        const file = await createBackupWithDuplicate(
            { status: "READING", book_type: "audioBook" },
            { status: "READING", page_log_list: [createLog(50)] },
        );

        await library.importFile(file);

        expect((await library.getFirstBook()).reads).toMatchObject([{ outcome: "dnf" }, { outcome: "in_progress" }]);
    });

    test("does not store the page logs of one as minutes of the other", async () => {
        const file = await createBackupWithDuplicate(
            { status: "DONE", book_type: "audioBook" },
            { status: "DONE", page_log_list: [createLog(400)] },
        );

        await library.importFile(file);

        expect((await library.getFirstBook()).reads).toMatchObject([
            { format: "print", sessions: [{ toPos: 400 }] },
            { format: "audio", sessions: [] },
        ]);
    });
});
