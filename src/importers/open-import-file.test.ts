import { readFileSync } from "node:fs";

import JSZip from "jszip";

import { readBackupFixture } from "@tests/support/backups";
import {
    createAudibleFile,
    createBookmoryFile,
    createFile,
    createGoodreadsFile,
    createZipFile,
    getFixturePath,
    loadFixture,
} from "@tests/support/import-files";
import { importIntoEmptyLibrary } from "@tests/support/import-library";

import { createImportTask } from "./import-task";
import { openImportFile } from "./open-import-file";

const HEADER = "Title,Exclusive Shelf\n";
const BACKUP_BYTES = readFileSync(getFixturePath("bookmory_backup.bookmory"));

describe("refusals", () => {
    test.each([
        ["an empty file", "empty", () => createFile("\ufeff\r\n")],
        ["an archive over 500 MB", "archive_too_large", () => ({ name: "Database.bookmory", size: 501 * 2 ** 20 })],
        ["a header without rows", "no_rows", () => createFile(HEADER)],
        ["an unrelated table", "unrecognized", () => createFile("Date,Amount\n2026-01-01,5")],
        ["an export without its Title column", "no_title_column", () => createFile("Author,Exclusive Shelf\nA,read")],
        ["unrelated JSON", "unrecognized", () => createFile('[{"name":"a"}]')],
        ["truncated JSON", "damaged", () => createFile('[{"asin":"B0')],
        ["Latin-1 text", "undecodable", () => createFile(Buffer.from(`${HEADER}Brontë,read`, "latin1"))],
        ["UTF-16 text", "undecodable", () => createFile(Buffer.from(`\ufeff${HEADER}`, "utf16le"))],
        ["an .xls file", "spreadsheet", () => createFile([0xd0, 0xcf, 0x11, 0xe0, 0xa1])],
        ["an .xlsx file", "spreadsheet", () => createZipFile({ "xl/workbook.xml": "" })],
        ["Bookmory's workbook", "bookmory_table", () => loadFixture("bookmory_workbook.xlsx")],
        ["Bookmory's CSV", "bookmory_table", () => loadFixture("bookmory_table.csv")],
        ["Bookmory's text export", "bookmory_table", () => createZipFile({ "Dune.md": "### Book information" })],
        ["a damaged Bookmory database", "damaged", () => createZipFile({ "new_bookmory.db": "not SQLite" })],
        ["Audible's listening history", "listening_history", () => createFile("ASIN,Event Duration Milliseconds")],
        ["a Deckle backup", "deckle_backup", () => createFile(readBackupFixture("version-1-backup.zip"))],
        ["another app's zip file", "other_archive", () => createZipFile({ "manifest.json": "{}" })],
        ["a quote that is never closed", "unbalanced_quote", () => createFile(`${HEADER}"Emma,read\nCane,read\n`)],
        [
            "an unescaped quote that a later row closes",
            "unbalanced_quote",
            () => createFile(`${HEADER}"Emma" Annotated,read\nCane,read\n"Quicksand",read\n`),
        ],
        ["100,001 rows", "too_many_rows", () => createFile(HEADER + "Emma,read\n".repeat(100_001))],
    ])("refuses %s as %s", async (_description, reason, createInput) => {
        await expect(importIntoEmptyLibrary(await createInput())).rejects.toMatchObject({ reason });
    });

    test("refuses a text file over 50 MB without reading it", async () => {
        const file = { name: "export.csv", size: 51 * 1024 * 1024, readBytes: jest.fn() };

        await expect(importIntoEmptyLibrary(file)).rejects.toThrow("larger than 50 MB");
        expect(file.readBytes).not.toHaveBeenCalled();
    });
});

describe("detection", () => {
    test("recognizes a source by content, whatever the file's name", async () => {
        const { result } = await importIntoEmptyLibrary(createFile(BACKUP_BYTES, "goodreads_library_export.csv"));

        expect(result.source).toBe("bookmory");
    });

    test("opens a Bookmory backup inside a second zip file", async () => {
        const { result } = await importIntoEmptyLibrary(await createZipFile({ "Database.bookmory": BACKUP_BYTES }));

        expect(result.newBookCount).toBe(6);
    });

    test("finds the covers of a Bookmory backup in a subdirectory", async () => {
        const entries = (await JSZip.loadAsync(BACKUP_BYTES)).file(/./);
        const contentByName = Object.fromEntries(
            entries.map((entry) => [`backup/${entry.name}`, entry.async("uint8array")]),
        );

        const { result } = await importIntoEmptyLibrary(await createZipFile(contentByName));

        expect(result.coverCount).toBe(1);
    });
});

describe("damaged rows", () => {
    test("reads every row of a CSV file whose quoted cells span parser chunks", async () => {
        const review = `"Long",\n${"word ".repeat(400)}end`;
        const rows = Array.from({ length: 500 }, (_, index) => ({ Title: `Book ${index}`, "My Review": review }));

        const { books } = await importIntoEmptyLibrary(createGoodreadsFile(...rows));

        expect(books.map((book) => [book.title, book.reads[0].review])).toEqual(rows.map((row) => [row.Title, review]));
    });

    test("skips a row whose title is past the length limit", async () => {
        const file = createGoodreadsFile({ Title: "a".repeat(1001) }, { Title: "Romola" });

        const { result } = await importIntoEmptyLibrary(file);

        expect(result).toMatchObject({ newBookCount: 1, skippedRows: [{ rowNumber: 1, reason: "title_too_long" }] });
    });

    test("imports a book without a publisher that is past the length limit", async () => {
        const { result, books } = await importIntoEmptyLibrary(createGoodreadsFile({ Publisher: "a".repeat(201) }));

        expect(books).toMatchObject([{ title: "Middlemarch", publisher: null }]);
        expect(result.omittedFields).toEqual([{ rowNumber: 1, title: "Middlemarch", field: "publisher" }]);
    });

    test("imports a Read without a review that is past the length limit", async () => {
        const file = createGoodreadsFile({ "My Rating": 4, "My Review": "a".repeat(50_001) });

        const { result, books } = await importIntoEmptyLibrary(file);

        expect(books).toMatchObject([{ reads: [{ rating: 4, review: null }] }]);
        expect(result.omittedFields).toMatchObject([{ field: "review" }]);
    });

    test.each([
        ["Number of Pages", 100_000, "pageCount"],
        ["Year Published", 32767, "publicationYear"],
        ["Original Publication Year", -700, "publicationYear"],
    ])("reports and omits a %s of %i", async (column, value, field) => {
        const { result, books } = await importIntoEmptyLibrary(createGoodreadsFile({ [column]: value }));

        expect(books).toMatchObject([{ [field]: null }]);
        expect(result.omittedFields).toMatchObject([{ field }]);
    });

    test("does not report an out-of-range year when the other year column is valid", async () => {
        const file = createGoodreadsFile({ "Year Published": 32767, "Original Publication Year": 1871 });

        const { result, books } = await importIntoEmptyLibrary(file);

        expect(books).toMatchObject([{ publicationYear: 1871 }]);
        expect(result.omittedFields).toEqual([]);
    });

    test("does not report a page count or year of 0, which means unknown", async () => {
        const { result } = await importIntoEmptyLibrary(
            createGoodreadsFile({ "Number of Pages": 0, "Year Published": 0 }),
        );

        expect(result.omittedFields).toEqual([]);
    });

    test("derives no position from an out-of-range runtime", async () => {
        const file = createAudibleFile({ runtime_length_min: 900_000, percent_complete: 50 });

        const { result, books } = await importIntoEmptyLibrary(file);

        expect(books).toMatchObject([{ runtimeMinutes: null, reads: [{ startPos: 0 }] }]);
        expect(result.omittedFields).toMatchObject([{ field: "runtimeMinutes" }]);
    });

    test("reports and omits a rating above 5", async () => {
        const { result, books } = await importIntoEmptyLibrary(createGoodreadsFile({ "My Rating": 8 }));

        expect(books).toMatchObject([{ reads: [{ rating: null }] }]);
        expect(result.omittedFields).toMatchObject([{ field: "rating" }]);
    });

    test("adds no read for a rating above 5 on a book to read", async () => {
        const file = createGoodreadsFile({ "Exclusive Shelf": "to-read", "Date Read": "", "My Rating": 8 });

        expect((await importIntoEmptyLibrary(file)).books).toMatchObject([{ reads: [] }]);
    });

    test("omits only the invalid name from a list of authors", async () => {
        const file = createGoodreadsFile({ "Additional Authors": "a".repeat(201) });

        const { result, books } = await importIntoEmptyLibrary(file);

        expect(books).toMatchObject([{ authors: ["George Eliot"] }]);
        expect(result.omittedFields).toMatchObject([{ field: "authors" }]);
    });

    test("reports a rating that is not a number", async () => {
        const { result } = await importIntoEmptyLibrary(createGoodreadsFile({ "My Rating": "#VALUE!" }));

        expect(result).toMatchObject({ newBookCount: 1, unreadableCells: ["#VALUE!"] });
    });

    test("skips a spreadsheet's total row", async () => {
        const { result } = await importIntoEmptyLibrary(createGoodreadsFile({}, { Title: "Total", Author: "" }));

        expect(result).toMatchObject({ newBookCount: 1, skippedRows: [{ rowNumber: 2 }] });
    });

    test("bounds the Reads that a damaged Read Count creates", async () => {
        const { result } = await importIntoEmptyLibrary(createGoodreadsFile({ "Read Count": 9780141439549 }));

        expect(result.finishedReadCount).toBe(100);
    });

    test("skips a Bookmory record with invalid JSON", async () => {
        const { result } = await importIntoEmptyLibrary(await createBookmoryFile([], ['{"store":"books","ke']));

        expect(result).toMatchObject({ newBookCount: 1, skippedRows: [{ reason: "invalid_record" }] });
    });
});

test("refuses a Bookmory backup that unpacks to more than the free space", async () => {
    const options = { openSqliteFile: jest.fn(), freeByteCount: 100 };

    const opening = openImportFile(loadFixture("bookmory_backup.bookmory"), options, createImportTask());

    await expect(opening).rejects.toThrow("free on this device");
});
