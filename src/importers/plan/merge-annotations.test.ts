import fc from "fast-check";

import { createClippingsFile, createGoodreadsFile } from "@tests/support/import-files";
import { createImportLibrary } from "@tests/support/import-library";

import { splitText } from "./split-text";

const HIGHLIGHT = { text: "The kettle was warm" };
const EXTENDED_HIGHLIGHT = { text: "The kettle was warm at dawn.", location: "10-14", day: 2 };
const OTHER_HIGHLIGHT = { text: "Supper was late.", location: "90-91" };
const NOTE = { kind: "Note", text: "Lovely", location: "12" };

let library;

beforeEach(async () => {
    library = await createImportLibrary();
});

async function importClippings(...entries) {
    await library.importFile(createClippingsFile(...entries));
    return library.getFirstBook();
}

test("adds only the new highlights of a longer file", async () => {
    await importClippings(HIGHLIGHT);

    expect((await importClippings(HIGHLIGHT, OTHER_HIGHLIGHT)).quotes).toMatchObject([HIGHLIGHT, OTHER_HIGHLIGHT]);
});

test("replaces an imported highlight by its adjusted version", async () => {
    await importClippings(HIGHLIGHT);

    const { quotes } = await importClippings(HIGHLIGHT, EXTENDED_HIGHLIGHT);

    expect(quotes).toMatchObject([{ text: "The kettle was warm at dawn.", location: "10-14" }]);
});

test("does not replace a highlight by an earlier version", async () => {
    await importClippings(EXTENDED_HIGHLIGHT);

    expect((await importClippings(HIGHLIGHT)).quotes).toMatchObject([{ text: "The kettle was warm at dawn." }]);
});

test("attaches a later note to an imported highlight", async () => {
    await importClippings(HIGHLIGHT);

    expect((await importClippings(HIGHLIGHT, NOTE)).quotes).toMatchObject([{ comment: "Lovely" }]);
});

test("replaces an imported note by its extended version", async () => {
    await importClippings(NOTE);

    const { notes } = await importClippings(NOTE, { ...NOTE, text: "Lovely, and sad.", day: 2 });

    expect(notes).toMatchObject([{ text: "Lovely, and sad." }]);
});

test("keeps a highlight as the reader edited it", async () => {
    await importClippings(HIGHLIGHT, NOTE);
    await library.editFirstRecord("quote", { text: "Rewritten.", comment: null });

    const { quotes } = await importClippings(HIGHLIGHT, NOTE, OTHER_HIGHLIGHT);

    expect(quotes).toMatchObject([{ text: "Rewritten.", comment: null }, OTHER_HIGHLIGHT]);
});

test("does not restore a deleted highlight", async () => {
    await importClippings(HIGHLIGHT);
    await library.deleteFirstRecord("quote");

    expect((await importClippings(HIGHLIGHT, OTHER_HIGHLIGHT)).quotes).toMatchObject([OTHER_HIGHLIGHT]);
});

test("writes nothing when only the times differ, as they do in another time zone", async () => {
    await importClippings({ ...HIGHLIGHT, day: 1 });
    const snapshot = await library.takeSnapshot();

    await importClippings({ ...HIGHLIGHT, day: 2 });

    expect(await library.takeSnapshot()).toEqual(snapshot);
});

test("stores a note past the length limit as consecutive notes", async () => {
    await library.importFile(createGoodreadsFile({ "Private Notes": "a".repeat(50_001) }));

    expect((await library.getFirstBook()).notes.map((note) => note.text.length)).toEqual([50_000, 1]);
});

describe("splitText", () => {
    test("splits at the last sentence end that fits", () => {
        expect(splitText("One. Two! Three four.", 16)).toEqual(["One. Two!", "Three four."]);
    });

    test("does not split a surrogate pair", () => {
        expect(splitText("📚📚", 3)).toEqual(["📚", "📚"]);
    });

    test("keeps every character, in parts within the limit", () => {
        const removeWhitespace = (text) => text.replace(/\s/g, "");
        const textArbitrary = fc.string({ unit: fc.constantFrom("a", " ", ".", "。", "\n", "📚"), size: "medium" });
        const property = fc.property(textArbitrary, fc.integer({ min: 2, max: 20 }), (text, maxLength) => {
            const parts = splitText(text, maxLength);

            expect(removeWhitespace(parts.join(""))).toBe(removeWhitespace(text));
            expect(parts.filter((part) => part.length > maxLength)).toEqual([]);
        });
        fc.assert(property, { seed: 1 });
    });
});

test("leaves Date Added out of the key of a Goodreads note", async () => {
    const library = await createImportLibrary();
    await library.importFile(createGoodreadsFile({ "Date Added": "2019/03/02", "Private Notes": "Lent to Celia." }));
    const snapshot = await library.takeSnapshot();

    await library.importFile(createGoodreadsFile({ "Date Added": "2019/03/03", "Private Notes": "Lent to Celia." }));

    expect(await library.takeSnapshot()).toEqual(snapshot);
});
