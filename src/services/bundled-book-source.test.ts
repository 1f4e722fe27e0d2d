import { createBundledBookSource } from "./bundled-book-source";

async function searchTitles(query) {
    return (await createBundledBookSource().searchBooks(query)).map((book) => book.title);
}

test.each(["Solomon, Rivers", "978-1-61775-588"])("finds a book by %s", async (query) => {
    expect(await searchTitles(query)).toContain("An Unkindness of Ghosts");
});

test("does not match digits in the middle of an ISBN", async () => {
    expect(await searchTitles("61775")).toEqual([]);
});

test("matches nothing for a query without words", async () => {
    expect(await searchTitles("-")).toEqual([]);
});
