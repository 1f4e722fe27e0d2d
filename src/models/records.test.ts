import { bookSchema } from "./book";
import { parseRecords } from "./records";

const BOOK = { id: "book", createdAt: 1, updatedAt: 1, changeId: "change", title: " Emma\0 " };

// A list of this length is validated by the compiled schema.
const BOOKS = Array(1000).fill(BOOK);

test("cleans text and fills defaults in a long list as the schema does", () => {
    expect(parseRecords("book", BOOKS)[0]).toEqual(bookSchema.parse(BOOK));
});

test("rejects a long list that has one invalid record", () => {
    expect(() => parseRecords("book", [...BOOKS, { ...BOOK, title: "" }])).toThrow("title must be non-empty");
});
