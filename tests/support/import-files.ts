import { readFileSync } from "node:fs";
import path from "node:path";

import JSZip from "jszip";
import Papa from "papaparse";

export const IMPORTERS_DIRECTORY = path.join(__dirname, "../../src/importers");

/** Returns the path of the fixture `name`, which starts with its source. */
export function getFixturePath(name) {
    return path.join(IMPORTERS_DIRECTORY, /^[a-z]+/.exec(name)[0], "fixtures", name);
}

/** Returns a PickedFile that holds `content`, a string or bytes. */
export function createFile(content, name = "export") {
    const bytes = new Uint8Array(Buffer.from(content));
    return { name, size: bytes.length, readBytes: async () => bytes };
}

export function loadFixture(name) {
    return createFile(readFileSync(getFixturePath(name)), name);
}

/** Returns a CSV file with a column for each key in any of `rows`. */
export function createCsvFile(rows) {
    return createFile(Papa.unparse(rows, { columns: [...new Set(rows.flatMap(Object.keys))] }), "export.csv");
}

/** Each of `rows` overrides the cells of a finished Middlemarch. */
export function createGoodreadsFile(...rows) {
    return createCsvFile(
        rows.map((row) => ({ Title: "Middlemarch", Author: "George Eliot", "Exclusive Shelf": "read", ...row })),
    );
}

/** Each of `rows` overrides the cells of an unheard, 600-minute Middlemarch. */
export function createAudibleFile(...rows) {
    const defaults = { asin: "B000000001", title: "Middlemarch", authors: "George Eliot", runtime_length_min: 600 };
    return createCsvFile(rows.map((row) => ({ ...defaults, ...row })));
}

export function createClippingsFile(...entries) {
    const formatEntry = ({
        title = "Middlemarch",
        kind = "Highlight",
        location = "10-12",
        day = 1,
        text = "A line.",
    }) =>
        `${title} (Eliot, George)\r\n- Your ${kind} at location ${location} | Added on Monday, ${day} March 2021 10:00:00\r\n\r\n${text}\r\n==========\r\n`;
    return createFile(entries.map(formatEntry).join(""), "My Clippings.txt");
}

export async function createZipFile(contentByName) {
    const zip = new JSZip();
    Object.entries(contentByName).forEach(([name, content]) => zip.file(name, content));
    return createFile(await zip.generateAsync({ type: "uint8array" }), "export.zip");
}

/** Returns a Bookmory backup of Middlemarch with `reads`, followed by `extraLines`. */
export function createBookmoryFile(reads, extraLines = []) {
    const value = { title: "Middlemarch", authors: ["George Eliot"], real_total_page: 400, reads };
    const lines = ['{"version":1,"sembast":1}', JSON.stringify({ store: "books", key: "1", value }), ...extraLines];
    return createZipFile({ "bookmory.db": lines.join("\n") });
}
