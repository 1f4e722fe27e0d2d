import { appendCoverLine } from "./cover-text";

test.each([
    ["", "THE LEFT HAND", "The Left Hand"],
    ["The Left Hand", "OF DARKNESS", "The Left Hand of Darkness"],
    ["", "HOWL'S MOVING CASTLE", "Howl's Moving Castle"],
    ["", "milk and honey", "milk and honey"],
    ["", "こころ", "こころ"],
])("appends to the title %j the line %j", (title, line, expectedTitle) => {
    expect(appendCoverLine(title, line, "title")).toBe(expectedTitle);
});

test.each([
    ["", "BY J.R.R. TOLKIEN", "J.R.R. Tolkien"],
    ["", "MAGGIE O'FARRELL", "Maggie O'Farrell"],
    ["George", "ELIOT", "George Eliot"],
    ["Ursula K.", "LE GUIN", "Ursula K. Le Guin"],
    ["Terry Pratchett", "NEIL GAIMAN", "Terry Pratchett, Neil Gaiman"],
])("appends to the authors %j the line %j", (authors, line, expectedAuthors) => {
    expect(appendCoverLine(authors, line, "authors")).toBe(expectedAuthors);
});
