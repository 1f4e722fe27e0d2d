import { EMPTY_FILTERS } from "@/models/shelf-query";
import { createFinishedBook, createRecord } from "@tests/support/factories";
import { createTestDevice } from "@tests/support/test-device";

import { insertRecords } from "./record-writes";
import {
    listFilterOptions,
    listShelfBookIds,
    listShelfBooks,
    listShelfSections,
    pickRandomWantToReadBook,
} from "./shelf-book-storage";

let database;

beforeEach(async () => {
    ({ database } = await createTestDevice());
});

function createBooks(inputs) {
    return database.write((transaction) => insertRecords(transaction, "book", inputs));
}

function buildQuery({ filters, sort, ...fields } = {}) {
    return {
        source: { kind: "all" },
        searchText: "",
        filters: { ...EMPTY_FILTERS, ...filters },
        sort: { key: "title", isReversed: false, ...sort },
        ...fields,
    };
}

async function listTitles(fields) {
    const books = await listShelfBooks(database.connection, buildQuery(fields), { offset: 0, limit: 100 });
    return books.map((book) => book.title);
}

describe("sources", () => {
    const memberFields = { status: "paused", shelfIds: ["Shelf-1"], authors: ["Anne Brontë"] };

    test.each([
        { kind: "status", status: "paused" },
        { kind: "shelf", label: "Shelf-1" },
        { kind: "author", label: "anne bronte" },
    ])("lists only the live members of a $kind source", async (source) => {
        await createBooks([
            { title: "A", ...memberFields },
            { title: "B", ...memberFields, deleted: true },
            { title: "C" },
        ]);

        expect(await listTitles({ source })).toEqual(["A"]);
    });

    test("leaves deleted books out of all books", async () => {
        await createBooks([{ title: "A" }, { title: "B", deleted: true }]);

        expect(await listTitles()).toEqual(["A"]);
    });
});

describe("search", () => {
    beforeEach(() =>
        createBooks([
            {
                title: "Jane Eyre",
                authors: ["Charlotte Brontë"],
                narrators: ["Thandiwe Newton"],
                seriesName: "Thornfield",
                isbn13: "9780141441146",
            },
            { title: "100% Wool" },
        ]),
    );

    test.each(["EYRE", "bronte", "newton", "thornfield", "978-0-14-144114-6", "0141441143", "bronte jane"])(
        "finds a book by %s",
        async (searchText) => {
            expect(await listTitles({ searchText })).toEqual(["Jane Eyre"]);
        },
    );

    test("does not find a short number inside an ISBN", async () => {
        expect(await listTitles({ searchText: "1441" })).toEqual([]);
    });

    test("finds a book by the start of its ISBN", async () => {
        expect(await listTitles({ searchText: "978014" })).toEqual(["Jane Eyre"]);
    });

    test("ignores the punctuation between words", async () => {
        expect(await listTitles({ searchText: "Bronte, C." })).toEqual(["Jane Eyre"]);
    });

    test("treats a SQL wildcard as text", async () => {
        expect(await listTitles({ searchText: "%" })).toEqual(["100% Wool"]);
    });
});

describe("filters", () => {
    beforeEach(() =>
        createBooks([
            { id: "a", title: "A", tropes: ["Enemies-to-Lovers", "heist"], genres: ["Fantasy"], heat: "clean" },
            {
                id: "b",
                title: "B",
                tropes: ["enemies to lovers"],
                genres: ["Romance"],
                heat: "steamy",
                format: "audio",
            },
            { id: "c", title: "C", format: "ebook" },
        ]),
    );

    test.each([
        ["ignores case and hyphens in a trope", { trope: ["enemies to lovers"] }, ["A", "B"]],
        ["combines tropes with AND", { trope: ["enemies to lovers", "heist"] }, ["A"]],
        ["combines genres with OR", { genre: ["Fantasy", "Romance"] }, ["A", "B"]],
        ["combines formats with OR", { format: ["audio", "ebook"] }, ["B", "C"]],
        ["matches unset heat with no level", { heat: ["clean", "mild", "moderate", "steamy", "explicit"] }, ["A", "B"]],
        ["combines kinds with AND", { trope: ["enemies to lovers"], format: ["audio", "ebook"] }, ["B"]],
    ])("%s", async (_name, filters, expectedTitles) => {
        expect(await listTitles({ filters })).toEqual(expectedTitles);
    });

    test("counts the matches and the whole source", async () => {
        expect(await listShelfSections(database.connection, buildQuery({ filters: { heat: ["clean"] } }))).toEqual([
            { year: null, totalCount: 3, matchCount: 1 },
        ]);
    });

    test("lists the ids of all matches", async () => {
        expect(await listShelfBookIds(database.connection, buildQuery({ filters: { format: ["audio"] } }))).toEqual([
            "b",
        ]);
    });

    test("offers spellings of one trope as one option", async () => {
        expect(await listFilterOptions(database.connection, buildQuery(), "trope")).toEqual([
            { value: "Enemies-to-Lovers", bookCount: 2 },
            { value: "heist", bookCount: 1 },
        ]);
    });

    test("counts options under the other filters only", async () => {
        const query = buildQuery({ filters: { genre: ["Romance"], heat: ["clean"] } });

        expect(await listFilterOptions(database.connection, query, "heat")).toEqual([
            { value: "steamy", bookCount: 1 },
            { value: "clean", bookCount: 0 },
        ]);
    });
});

describe("sorting", () => {
    beforeEach(async () => {
        await createFinishedBook(
            database,
            { title: "The Awakening", authors: ["Kate Chopin"], pageCount: 200, seriesPosition: 10 },
            { finishedAt: "2025-04", rating: 5 },
        );
        await createFinishedBook(
            database,
            { title: "Emma", authors: ["Zoe Austen"], format: "audio", runtimeMinutes: 300, seriesPosition: 2.5 },
            { finishedAt: "2026-01-02", rating: 3 },
        );
        await createRecord(database, "book", { title: "Beowulf", authors: [] });
    });

    test.each([
        ["added", ["Beowulf", "Emma", "The Awakening"]],
        ["finished", ["Emma", "The Awakening", "Beowulf"]],
        ["title", ["The Awakening", "Beowulf", "Emma"]],
        ["author", ["Emma", "The Awakening", "Beowulf"]],
        ["rating", ["The Awakening", "Emma", "Beowulf"]],
        ["length", ["Emma", "The Awakening", "Beowulf"]],
        ["series", ["Emma", "The Awakening", "Beowulf"]],
    ])("sorts by %s", async (key, expectedTitles) => {
        expect(await listTitles({ sort: { key } })).toEqual(expectedTitles);
    });

    test("keeps a book without a value last in reversed order", async () => {
        expect(await listTitles({ sort: { key: "rating", isReversed: true } })).toEqual([
            "Emma",
            "The Awakening",
            "Beowulf",
        ]);
    });

    test.each([
        [false, ["2026", "2025", ""]],
        [true, ["2025", "2026", ""]],
    ])("orders year sections like their books when isReversed is %s", async (isReversed, expectedYears) => {
        const sections = await listShelfSections(
            database.connection,
            buildQuery({ sort: { key: "finished", isReversed } }),
        );

        expect(sections.map((section) => section.year)).toEqual(expectedYears);
    });
});

test("pages books with equal sort values in id order", async () => {
    await createBooks(["c", "a", "d", "b"].map((id) => ({ id, title: "Same" })));

    const page = await listShelfBooks(database.connection, buildQuery({ sort: { key: "added" } }), {
        offset: 1,
        limit: 2,
    });

    expect(page.map((book) => book.id)).toEqual(["b", "c"]);
});

describe("random pick", () => {
    async function pickBookIds(pickCount, previousBookId = null) {
        const picks = Array.from({ length: pickCount }, () =>
            pickRandomWantToReadBook(database.connection, previousBookId),
        );
        return (await Promise.all(picks)).map((book) => book?.id ?? null);
    }

    test("picks each book in Want to Read about equally often", async () => {
        await createBooks(["a", "b", "c"].map((id) => ({ id, title: id })));

        const pickedIds = await pickBookIds(900);

        // The expected count is 300 with a standard deviation of 14, so 210 is more than six deviations away.
        const pickCounts = ["a", "b", "c"].map((id) => pickedIds.filter((pickedId) => pickedId === id).length);
        expect(Math.min(...pickCounts)).toBeGreaterThan(210);
    });

    test("does not repeat the previous pick", async () => {
        await createBooks(["a", "b"].map((id) => ({ id, title: id })));

        expect(new Set(await pickBookIds(30, "a"))).toEqual(new Set(["b"]));
    });

    test("returns null when no book is in Want to Read", async () => {
        await createBooks([
            { title: "A", status: "reading" },
            { title: "B", deleted: true },
        ]);

        expect(await pickBookIds(1)).toEqual([null]);
    });
});
