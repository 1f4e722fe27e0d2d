import { insertSampleLibrary } from "@dev/library/sample-library";
import { createFinishedBook, createReadingBook, createRecord } from "@tests/support/factories";
import { createAudibleFile, createGoodreadsFile } from "@tests/support/import-files";
import { createImportLibrary } from "@tests/support/import-library";
import { createSessions } from "@tests/support/sessions";
import { createTestDevice, TODAY } from "@tests/support/test-device";

import { getPeriodBreakdown, getPeriodOverview } from "./period-storage";
import { listFilteredReads } from "./read-list-storage";

const AUDIOBOOK = { format: "audio", runtimeMinutes: 600, narrators: ["Simon Vance"] };

let database;

beforeEach(async () => {
    ({ database } = await createTestDevice());
});

function getOverview() {
    return getPeriodOverview(database.connection, "2026", TODAY);
}

function getBreakdown() {
    return getPeriodBreakdown(database.connection, "2026");
}

function listReads(kind, value, maxCount = 1000) {
    return listFilteredReads(database.connection, { period: "2026", kind, value }, maxCount);
}

test("counts a genre again for a re-read, and not for an open read", async () => {
    const { book } = await createFinishedBook(database, { genres: ["Classics"] });
    await createRecord(database, "read", { bookId: book.id, outcome: "finished", finishedAt: "2026-05-01" });
    await createRecord(database, "read", { bookId: book.id });

    expect((await getOverview()).topGenres).toEqual([{ key: "classics", label: "Classics", readCount: 2 }]);
});

test("counts under Other only the books that have a genre and none of the top four", async () => {
    for (const genres of [["A", "B", "C", "D", "E"], ["A", "B", "C", "D"], ["E", "F"], []]) {
        await createFinishedBook(database, { genres });
    }

    expect((await getOverview()).otherGenreCount).toBe(1);
});

test("merges the spellings of one trope", async () => {
    await createFinishedBook(database, { tropes: ["Enemies-to-Lovers"] });
    await createFinishedBook(database, { tropes: ["enemies to lovers"] });

    expect((await getBreakdown()).tropes).toMatchObject([{ readCount: 2 }]);
});

test("leaves a deleted book out of every ranking", async () => {
    await createFinishedBook(database, { ...AUDIOBOOK, tropes: ["quest"], deleted: true }, { rating: 5 });

    expect(await getBreakdown()).toMatchObject({
        tropes: [],
        authors: [],
        narrators: [],
        formats: [],
        averageRating: null,
    });
});

test("adds a narrator's logged time in the period to the runtime of unlogged reads", async () => {
    await createFinishedBook(database, AUDIOBOOK);
    const { ids } = await createReadingBook(database, AUDIOBOOK);
    await createSessions(database, ids, { "2025-12-31": 100, "2026-01-01": 190 });

    expect((await getBreakdown()).narrators).toMatchObject([{ label: "Simon Vance", minutes: 690 }]);
});

test("ranks narrators by time, not by books", async () => {
    await createFinishedBook(database, { ...AUDIOBOOK, runtimeMinutes: 60 });
    await createFinishedBook(database, { ...AUDIOBOOK, runtimeMinutes: 60 });
    await createFinishedBook(database, { ...AUDIOBOOK, narrators: ["Thandiwe Newton"] });

    expect((await getBreakdown()).narrators).toMatchObject([{ label: "Thandiwe Newton" }, { label: "Simon Vance" }]);
});

test("gives a narrator nothing for a print read", async () => {
    await createFinishedBook(database, AUDIOBOOK, { format: "print" });

    expect((await getBreakdown()).narrators).toEqual([]);
});

test("averages only the reads that are rated", async () => {
    for (const rating of [5, 5, 3.5, null]) {
        await createFinishedBook(database, AUDIOBOOK, { rating, narrationRating: rating });
    }

    expect(await getBreakdown()).toMatchObject({ averageRating: 4.5, narrators: [{ averageRating: 4.5 }] });
});

test("rounds ratings down to a half star in the chart", async () => {
    for (const rating of [0, 4.5, 4.75, 5]) {
        await createFinishedBook(database, {}, { rating });
    }

    expect((await getBreakdown()).ratings.map((bar) => bar.readCount)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 2, 1]);
});

describe("straight after an import", () => {
    async function importLibrary(file) {
        const library = await createImportLibrary();
        await library.importFile(file);
        return library.database.connection;
    }

    test("a Goodreads library opens on last year with its book lengths", async () => {
        const connection = await importLibrary(
            createGoodreadsFile({ "Date Read": "2025/03/04", "Number of Pages": 880 }, { Title: "Emma" }),
        );

        expect(await getPeriodOverview(connection, null, TODAY)).toMatchObject({
            period: "2025",
            totals: { finishedCount: 1, unloggedPageCount: 880, sessionCount: 0 },
            undatedCount: 1,
        });
    });

    test("an Audible library ranks its narrators by runtime", async () => {
        const connection = await importLibrary(createAudibleFile({ narrators: "Juliet Stevenson", is_finished: true }));

        expect((await getPeriodBreakdown(connection, "all")).narrators).toMatchObject([
            { label: "Juliet Stevenson", minutes: 600 },
        ]);
    });
});

describe("in the sample library", () => {
    beforeEach(() => database.write(insertSampleLibrary));

    test.each(["trope", "narrator", "author", "mood", "format", "pace", "rating"])(
        "each %s lists as many reads as it counts",
        async (kind) => {
            const categories = (await getBreakdown())[`${kind}s`];

            const lists = await Promise.all(categories.map((category) => listReads(kind, category.key)));

            expect(categories).not.toEqual([]);
            expect(lists.map((list) => list.reads.length)).toEqual(categories.map((category) => category.readCount));
        },
    );

    test.each([
        ["pages", "loggedAmount", "pageCount"],
        ["minutes", "loggedAmount", "listenedMinutes"],
        ["sessions", "sessionCount", "sessionCount"],
    ])("the list of %s adds up to its total", async (kind, readField, totalField) => {
        const { totals } = await getOverview();

        const { reads } = await listReads(kind);

        expect(reads.reduce((sum, read) => sum + read[readField], 0)).toBe(totals[totalField]);
    });

    test("a limited list still reports the full count", async () => {
        const { totals } = await getOverview();

        const { reads, readCount } = await listReads("finished", undefined, 2);

        expect([reads.length, readCount]).toEqual([2, totals.finishedCount]);
    });
});
