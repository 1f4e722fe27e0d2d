import { createRecord } from "@tests/support/factories";
import { createGoodreadsFile, loadFixture } from "@tests/support/import-files";
import { createImportLibrary } from "@tests/support/import-library";
import { createTestDevice } from "@tests/support/test-device";

import { getDefaultOptions } from "./import-file";
import { createImportTask, ImportCancelledError, processItems } from "./import-task";
import { commitImport, previewImport } from "./importer";
import { openImportFile } from "./open-import-file";

const BACKUP_FILE = loadFixture("bookmory_backup.bookmory");

let device;
let library;
let snapshot;

beforeEach(async () => {
    device = await createTestDevice();
    library = await createImportLibrary({ database: device.database });
    await createRecord(device.database, "book", { title: "Dune", authors: ["Frank Herbert"] });
    snapshot = await library.takeSnapshot();
});

afterEach(() => jest.restoreAllMocks());

/** Calls `importWithFault` with 1, 2, … until it succeeds, checking the library after each failure. */
async function collectFailures(importWithFault) {
    const errors = [];
    for (;;) {
        const [outcome] = await Promise.allSettled([importWithFault(errors.length + 1)]);
        if (outcome.status === "fulfilled") {
            return errors;
        }
        errors.push(outcome.reason);
        expect(await library.takeSnapshot()).toEqual(snapshot);
    }
}

test("leaves records and covers unchanged when any one SQL statement fails", async () => {
    const { executeSql } = device.driver;
    const failedStatements = [];

    await collectFailures((failingIndex) => {
        let statementCount = 0;
        device.driver.executeSql = async (statement, parameters) => {
            statementCount += 1;
            if (statementCount === failingIndex) {
                failedStatements.push(statement);
                throw new Error("database or disk is full");
            }
            return executeSql(statement, parameters);
        };
        return library.importFile(BACKUP_FILE);
    });

    expect(failedStatements.at(-1)).toBe("commit");
});

test("leaves records and covers unchanged when cancelled at any step", async () => {
    const errors = await collectFailures((cancellingIndex) => {
        const controller = new AbortController();
        const task = createImportTask(controller.signal);
        let reportCount = 0;
        const reportProgress = (step, fraction) => {
            reportCount += 1;
            if (reportCount === cancellingIndex) {
                controller.abort();
            }
            return task.reportProgress(step, fraction);
        };
        return library.importFile(BACKUP_FILE, {}, { reportProgress });
    });

    expect(errors.at(-1)).toEqual(new ImportCancelledError("Import cancelled: step=saving"));
});

test("leaves records unchanged when a cover cannot be stored", async () => {
    jest.spyOn(library.dependencies.coverStore, "saveCover").mockRejectedValue(new Error("disk is full"));

    await expect(library.importFile(BACKUP_FILE)).rejects.toThrow("disk is full");

    expect(await library.takeSnapshot()).toEqual(snapshot);
});

test("imports a book without a cover that cannot be decoded", async () => {
    jest.spyOn(library.dependencies, "createCoverJpeg").mockRejectedValue(new Error("not an image"));

    const result = await library.importFile(BACKUP_FILE);

    expect(result).toMatchObject({ newBookCount: 5, coverCount: 0, unreadableCoverCount: 1 });
});

test("merges into a book that was added after the preview", async () => {
    const task = createImportTask();
    const file = await openImportFile(createGoodreadsFile({}), {}, task);
    const preview = await previewImport(library.dependencies, file, getDefaultOptions(file.source), task);
    await createRecord(device.database, "book");

    const result = await commitImport(library.dependencies, preview, task);

    expect(result).toMatchObject({ newBookCount: 0, mergedRows: [{ libraryTitle: "Middlemarch" }] });
});

test("lets timers run once a time slice is used up", async () => {
    let time = 0;
    jest.spyOn(Date, "now").mockImplementation(() => time);
    const timerRun = new Promise((resolve) => setTimeout(() => resolve(time), 0));

    await processItems(createImportTask(), "parsing", Array(1000).fill(null), () => (time += 1));

    expect(await timerRun).toBe(100);
});
