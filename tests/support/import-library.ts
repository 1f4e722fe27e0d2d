import { RECORD_TYPES } from "@/models/records";
import { listRecords } from "@/storage/record-queries";
import { deleteRecords, updateRecord } from "@/storage/record-writes";

import { describeLibrary } from "../../scripts/import/describe-library";
import { createMemoryLibrary, runImport } from "../../scripts/import/node-importer";
import { listLiveRecords } from "./factories";
import { createTestClock } from "./test-device";

/** Later than every date in the fixtures. */
const IMPORT_TIME = new Date("2026-12-01T12:00:00").getTime();

/** Returns an empty in-memory library, with shorthands for import tests. */
export async function createImportLibrary(dependencyOverrides = {}) {
    const dependencies = { ...(await createMemoryLibrary(createTestClock(IMPORT_TIME))), ...dependencyOverrides };
    const { database, coverStore } = dependencies;
    const listBooks = () => describeLibrary(database.connection, IMPORT_TIME);

    async function writeFirstRecord(type, writeRecord) {
        const [{ id }] = await listLiveRecords(database, type);
        await database.write((transaction) => writeRecord(transaction, id));
    }

    return {
        dependencies,
        database,
        listBooks,
        getFirstBook: async () => (await listBooks())[0],
        importFile: (file, options, task) => runImport(dependencies, file, options, task),
        editFirstRecord: (type, changes) =>
            writeFirstRecord(type, (transaction, id) => updateRecord(transaction, type, { id, ...changes })),
        deleteFirstRecord: (type) =>
            writeFirstRecord(type, (transaction, id) => deleteRecords(transaction, type, [id])),
        takeSnapshot: async () => ({
            records: await Promise.all(RECORD_TYPES.map((type) => listRecords(database.connection, type))),
            coverPaths: await coverStore.listCoverPaths(),
        }),
    };
}

/** Imports `file` into an empty library. */
export async function importIntoEmptyLibrary(file, options) {
    const library = await createImportLibrary();
    const result = await library.importFile(file, options);
    return { result, books: await library.listBooks() };
}
