import Papa from "papaparse";

import { decodeUtf8 } from "@/utils/utf8";
import { createFinishedBook, createRecord } from "@tests/support/factories";
import { createTestDevice } from "@tests/support/test-device";

import { serializeLibraryCsv } from "./library-csv";

let database;

beforeEach(async () => {
    ({ database } = await createTestDevice());
});

async function exportRows() {
    const text = decodeUtf8(await serializeLibraryCsv(database.connection));
    return Papa.parse(text, { header: true, newline: "\n", skipEmptyLines: true }).data;
}

test("writes a finished book under Goodreads' column names", async () => {
    const shelf = await createRecord(database, "shelf");
    const bookFields = {
        title: "The Warden",
        authors: ["Anthony Trollope", "Robin Gilmour"],
        seriesName: "Barsetshire",
        seriesPosition: 1,
        isbn13: "9780140432145",
        publisher: "Penguin",
        publicationYear: 1855,
        shelfIds: [shelf.id],
        isOwned: true,
    };
    const { book } = await createFinishedBook(database, bookFields, { rating: 4.25, review: "Gentle.\nSharp." });
    await createRecord(database, "note", { bookId: book.id });

    expect(await exportRows()).toEqual([
        {
            "Book Id": "",
            Title: "The Warden (Barsetshire, #1)",
            Author: "Anthony Trollope",
            "Author l-f": "",
            "Additional Authors": "Robin Gilmour",
            ISBN: "",
            ISBN13: "9780140432145",
            "My Rating": "4.25",
            Publisher: "Penguin",
            Binding: "Print",
            "Number of Pages": "400",
            "Year Published": "1855",
            "Original Publication Year": "",
            "Date Read": "2026/03/01",
            "Date Added": "2026/06/17",
            Bookshelves: "Book club",
            "Bookshelves with positions": "",
            "Exclusive Shelf": "read",
            "My Review": "Gentle.<br/>Sharp.",
            Spoiler: "",
            "Private Notes": "A passing thought.",
            "Read Count": "1",
            "Owned Copies": "1",
        },
    ]);
});

test.each([
    ["want", "to-read"],
    ["reading", "currently-reading"],
    ["paused", "paused"],
    ["dnf", "did-not-finish"],
])("writes the status %s as %s", async (status, expected) => {
    await createRecord(database, "book", { status });

    expect(await exportRows()).toMatchObject([{ "Exclusive Shelf": expected }]);
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)"])("no text cell can run %s as a formula", async (text) => {
    const shelf = await createRecord(database, "shelf", { name: text });
    const bookFields = { title: text, authors: [text, text], publisher: text, shelfIds: [shelf.id] };
    const { book } = await createFinishedBook(database, bookFields, { review: text });
    await createRecord(database, "note", { bookId: book.id, text });

    const [row] = await exportRows();

    expect(Object.values(row).filter((cell) => cell.includes(text))).toEqual(Array(7).fill(`'${text}`));
});

test("keeps quotes, commas, line breaks and non-Latin text inside their cell", async () => {
    const title = 'こころ 100%s",=1+1\n=2+2';
    await createRecord(database, "book", { title });

    expect(await exportRows()).toMatchObject([{ Title: title, Author: "George Eliot" }]);
});

test("invents no day for a finish date that is only a month", async () => {
    await createFinishedBook(database, {}, { finishedAt: "2019-05" });

    expect(await exportRows()).toMatchObject([{ "Date Read": "" }]);
});

test("leaves out a book in Recently deleted", async () => {
    await createRecord(database, "book", { deleted: true });

    expect(await exportRows()).toEqual([]);
});
