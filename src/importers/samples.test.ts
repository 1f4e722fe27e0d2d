import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import Papa from "papaparse";

import { groupByKey } from "@/utils/collections";
import { toCalendarDate } from "@/utils/dates";
import { createFile, getFixturePath, IMPORTERS_DIRECTORY, loadFixture } from "@tests/support/import-files";
import { createImportLibrary, importIntoEmptyLibrary } from "@tests/support/import-library";

import { IMPORT_SOURCES } from "./import-file";

const getExpectedName = (name) => `${path.parse(name).name}.expected.json`;
const sumValues = (values) => values.reduce((total, value) => total + (value ?? 0), 0);

function listSamples(...sources) {
    const names = sources.flatMap((source) => readdirSync(path.join(IMPORTERS_DIRECTORY, source, "fixtures")));
    return names.filter((name) => names.includes(getExpectedName(name)));
}

async function importSample(name) {
    const expected = JSON.parse(readFileSync(getFixturePath(getExpectedName(name)), "utf8"));
    return { expected, ...(await importIntoEmptyLibrary(loadFixture(name))) };
}

describe.each(listSamples("goodreads", "storygraph"))("%s", (name) => {
    test("gives the expected books", async () => {
        const { expected, books } = await importSample(name);

        const comparableBooks = books.map((book) => ({
            ...book,
            createdAt: book.createdAt && toCalendarDate(new Date(book.createdAt)),
            notes: book.notes.map((note) => note.text),
        }));
        expect(comparableBooks).toMatchObject(expected.books.map((book) => book.expected));
    });

    test("gives the expected counts", async () => {
        const { expected, result, books } = await importSample(name);

        const countBooks = (status) => [status, books.filter((book) => book.status === status).length];
        const finishedReads = books.flatMap((book) => book.reads).filter((read) => read.outcome === "finished");
        expect(expected).toMatchObject({
            book_count: result.newBookCount,
            merged_row_count: result.mergedRows.length,
            skipped_rows: result.skippedRows.map(({ rowNumber, reason }) => ({ row_number: rowNumber, reason })),
            book_count_by_status: Object.fromEntries(Object.keys(expected.book_count_by_status).map(countBooks)),
            finished_read_count: result.finishedReadCount,
            undated_finished_read_count: finishedReads.filter((read) => read.finishedAt === null).length,
        });
    });
});

describe.each(listSamples("audible"))("%s", (name) => {
    test("gives the expected books", async () => {
        const { expected, books } = await importSample(name);

        const comparableBooks = books.map(({ reads: [read], ...book }) => ({
            ...book,
            position_minutes: read?.startPos || null,
            rating: read?.rating ?? null,
            narrationRating: read?.narrationRating ?? null,
        }));
        expect(comparableBooks).toMatchObject(expected.books);
    });

    test("skips the expected rows", async () => {
        const { expected, result } = await importSample(name);

        const skipped = result.skippedRows.map(({ rowNumber, reason }) => ({ row_index: rowNumber - 1, reason }));
        expect(skipped).toEqual(expected.skipped);
    });
});

describe.each(listSamples("kindle"))("%s", (name) => {
    const toIsoTime = (localTime) => localTime && new Date(localTime).toISOString();

    // Each later part of a long highlight is a few milliseconds past a whole second.
    function joinQuoteParts(quotes) {
        const highlights = [];
        for (const quote of quotes) {
            if (quote.createdAt === null || quote.createdAt.endsWith(".000Z")) {
                highlights.push({ ...quote });
            } else {
                highlights.at(-1).text += ` ${quote.text}`;
            }
        }
        return highlights;
    }

    test("gives the expected books", async () => {
        const { expected, books } = await importSample(name);

        expect(books).toMatchObject(expected.books);
    });

    test("gives the expected highlights", async () => {
        const { expected, result, books } = await importSample(name);

        const highlights = books.flatMap(({ title, authors, quotes }) =>
            joinQuoteParts(quotes).map((quote) => ({ ...quote, title, authors })),
        );
        const quotesInBookOrder = [...groupByKey(expected.quotes, (quote) => quote.title).values()].flat();
        expect(highlights).toMatchObject(
            quotesInBookOrder.map(({ entry_index, ...quote }) => ({ ...quote, createdAt: toIsoTime(quote.createdAt) })),
        );
        expect(result.highlightCount).toBe(expected.counts.quote_count);
    });

    test("gives the expected notes", async () => {
        const { expected, books } = await importSample(name);

        expect(books.flatMap((book) => book.notes)).toMatchObject(
            expected.notes.map(({ text, page, createdAt }) => ({
                text,
                position: page,
                createdAt: toIsoTime(createdAt),
            })),
        );
    });

    test("skips the expected entries", async () => {
        const { expected, result } = await importSample(name);

        const skipped = result.skippedRows.map(({ rowNumber, reason }) => ({ entry_index: rowNumber - 1, reason }));
        expect(skipped).toEqual(expected.skipped);
    });
});

describe.each(listSamples("bookmory"))("%s", (name) => {
    test("gives the expected books", async () => {
        const { expected, books } = await importSample(name);

        expect(books).toMatchObject(
            expected.books.map(({ cover_zip_entry, notes, ...book }) => ({
                ...book,
                coverLocalPath: cover_zip_entry ? expect.stringMatching(/\.jpg$/) : null,
                notes: notes.map(({ text, page }) => ({ text, position: page })),
            })),
        );
    });

    test("gives the expected counts", async () => {
        const { expected, result, books } = await importSample(name);

        const reads = books.flatMap((book) => book.reads);
        const sessions = reads.flatMap((read) => read.sessions);
        expect({
            book_count: result.newBookCount,
            read_count: reads.length,
            session_count: result.sessionCount,
            session_page_total: sumValues(sessions.map((session) => session.toPos - session.fromPos)),
            session_minute_total: sumValues(sessions.map((session) => session.minutes)),
            quote_count: result.highlightCount,
            note_count: result.noteCount,
            skipped_count: result.skippedRows.length,
        }).toEqual(expected.counts);
    });
});

describe.each(listSamples(...IMPORT_SOURCES))("importing %s again", (name) => {
    test("changes no record", async () => {
        const library = await createImportLibrary();
        await library.importFile(loadFixture(name));
        const snapshot = await library.takeSnapshot();

        const result = await library.importFile(loadFixture(name));

        expect(result.hasChanges).toBe(false);
        expect(await library.takeSnapshot()).toEqual(snapshot);
    });

    test("adds nothing even when the books have no import keys", async () => {
        const library = await createImportLibrary();
        await library.importFile(loadFixture(name));
        const books = await library.listBooks();
        await library.database.connection.run("update books set import_keys = '[]'");

        await library.importFile(loadFixture(name));

        expect(await library.listBooks()).toEqual(books);
    });
});

const RESAVE_VARIANTS = {
    semicolons: (rows) => Papa.unparse(rows, { delimiter: ";", newline: "\n" }),
    tabs: (rows) => Papa.unparse(rows, { delimiter: "\t", newline: "\n" }),
    "a byte order mark": (rows) => `\ufeff${Papa.unparse(rows, { newline: "\n" })}`,
    CRLF: (rows) => Papa.unparse(rows, { newline: "\n" }).replace(/\n/g, "\r\n"),
    "an uppercase header": ([header, ...rows]) => Papa.unparse([header.map((cell) => cell.toUpperCase()), ...rows]),
    "empty rows": (rows) => Papa.unparse(rows.flatMap((cells) => [cells, [""], cells.map(() => "")])),
    "a title row": (rows) => `My library\r\n\r\n${Papa.unparse(rows)}`,
};

describe.each(listSamples(...IMPORT_SOURCES).filter((name) => /\.[ct]sv$/.test(name)))("%s saved again", (name) => {
    test.each(Object.keys(RESAVE_VARIANTS))("with %s gives the same result", async (variant) => {
        const text = readFileSync(getFixturePath(name), "utf8").replace(/\r\n/g, "\n");
        const rows = Papa.parse(text, { skipEmptyLines: true }).data;

        const resaved = await importIntoEmptyLibrary(createFile(RESAVE_VARIANTS[variant](rows)));

        expect(resaved).toEqual(await importIntoEmptyLibrary(loadFixture(name)));
    });
});
