import { FAKE_BOOK } from "@dev/stand-ins/fake-book-source";

import { createServerBookSource } from "./server-book-source";

function createSource(body, status = 200) {
    const fetch = jest.fn(async () => Response.json(body, { status }));
    const source = createServerBookSource({ baseUrl: "http://deckle.test", fetch }, { getToken: async () => "token" });
    return { source, fetch, getRequestUrl: () => fetch.mock.lastCall[0].url };
}

test("encodes the search text as one query parameter", async () => {
    const { source, getRequestUrl } = createSource({ books: [FAKE_BOOK] });

    expect(await source.searchBooks("war & peace")).toEqual([FAKE_BOOK]);
    expect(getRequestUrl()).toBe("http://deckle.test/catalog/search?q=war%20%26%20peace");
});

test("sends the stored token as a bearer header", async () => {
    const { source, fetch } = createSource({ books: [] });

    await source.searchBooks("emma");

    expect(fetch.mock.lastCall[0].headers.get("Authorization")).toBe("Bearer token");
});

test("finds a book by ISBN", async () => {
    const { source, getRequestUrl } = createSource(FAKE_BOOK);

    expect(await source.findBookByIsbn("9781234567897")).toEqual(FAKE_BOOK);
    expect(getRequestUrl()).toBe("http://deckle.test/catalog/isbn/9781234567897");
});

test("returns null for an ISBN that the server does not have", async () => {
    const { source } = createSource({ code: "book_not_found" }, 404);

    expect(await source.findBookByIsbn("9781234567897")).toBeNull();
});

test("rejects on a 404 that does not come from the catalog", async () => {
    const { source } = createSource({ code: "not_found" }, 404);

    await expect(source.findBookByIsbn("9781234567897")).rejects.toMatchObject({ code: "not_found" });
});

test.each([
    ["Poetry", "http://deckle.test/catalog/discover?genre=Poetry"],
    [null, "http://deckle.test/catalog/discover"],
])("requests the books of genre %s", async (genre, expectedUrl) => {
    const { source, getRequestUrl } = createSource({ books: [] });

    await source.discoverBooks(genre);

    expect(getRequestUrl()).toBe(expectedUrl);
});

test.each(["searchBooks", "findBookByIsbn", "discoverBooks"])("%s rejects on a server error", async (functionName) => {
    await expect(createSource({}, 503).source[functionName]("9781234567897")).rejects.toThrow("HTTP status 503");
});
