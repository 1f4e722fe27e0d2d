import { createBundledBookSource } from "@/services/bundled-book-source";

import { filterCatalogBooks, listGenres, listPublishers, shuffleByDate } from "./discover";

const BOOKS = [
    { publisher: "Verso", genres: ["Essays"] },
    { publisher: "Verso", genres: ["Science Fiction"] },
    { publisher: "Akashic", genres: ["Science Fiction"] },
];

test("combines the genre and publisher filters", () => {
    expect(filterCatalogBooks(BOOKS, { genre: "science-fiction", publisher: "Verso" })).toEqual([BOOKS[1]]);
});

test("lists the most common genre first", () => {
    expect(listGenres(BOOKS)).toEqual(["Science Fiction", "Essays"]);
});

test("lists publishers alphabetically with their book counts", () => {
    expect(listPublishers(BOOKS)).toEqual([
        { label: "Akashic", bookCount: 1 },
        { label: "Verso", bookCount: 2 },
    ]);
});

test("orders the catalog differently on the next day", async () => {
    const books = await createBundledBookSource().discoverBooks(null);

    expect(shuffleByDate(books, "2026-06-17")[0]).not.toBe(shuffleByDate(books, "2026-06-18")[0]);
});
