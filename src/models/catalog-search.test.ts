import { isMistypedIsbn, rankCatalogBooks, toManualEntryParams } from "./catalog-search";

test("ranks an exact title, then a title's start, then a whole word, then part of a word", () => {
    const books = ["Disease", "The Sea", "Sea Change", "Sea"].map((title) => ({ title, authors: [] }));

    expect(rankCatalogBooks(books, "sea").map((book) => book.title)).toEqual([
        "Sea",
        "Sea Change",
        "The Sea",
        "Disease",
    ]);
});

test.each([
    [" 1984 ", { title: "1984" }],
    ["0-8044-2957-X", { isbn: "9780804429573" }],
])("carries the query %j to the form", (query, expectedParams) => {
    expect(toManualEntryParams(query)).toEqual(expectedParams);
});

test.each([
    ["978-1-61775-588-1", true],
    ["978-1-61775-588-0", false],
    ["1984", false],
])("reports whether %s is a mistyped ISBN", (query, expectedResult) => {
    expect(isMistypedIsbn(query)).toBe(expectedResult);
});
