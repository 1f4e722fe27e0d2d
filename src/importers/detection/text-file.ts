import { decodeUtf8 } from "@/utils/utf8";

import { findAudibleExporter } from "../audible/audible-columns";
import { parseAudible } from "../audible/audible-parser";
import { parseGoodreads } from "../goodreads/goodreads-parser";
import { ImportRefusedError } from "../import-errors";
import type { ImportFile } from "../import-file";
import type { ImportTask } from "../import-task";
import { isClippingsText, parseClippings } from "../kindle/clippings-parser";
import { isNotebookHtml, parseNotebook } from "../kindle/notebook-parser";
import { parseStoryGraph } from "../storygraph/storygraph-parser";
import { findCsvHeader, readCsvTable } from "../table/csv-table";
import { readJsonTable } from "../table/json-table";
import type { Table } from "../table/table";

const TABLE_PARSERS = { goodreads: parseGoodreads, storygraph: parseStoryGraph, audible: parseAudible };

/** Returns the source that writes `columnKeys`, or null. Throws for the tables that are known not to be libraries. */
function detectTableSource(columnKeys: ReadonlySet<string>): keyof typeof TABLE_PARSERS | null {
    if (columnKeys.has("readinglog1readperiod")) {
        throw new ImportRefusedError("bookmory_table");
    }
    if (columnKeys.has("eventdurationmilliseconds")) {
        throw new ImportRefusedError("listening_history");
    }
    // OpenAudible also has StoryGraph's identifying column, so Audible is tested first.
    if (findAudibleExporter(columnKeys)) {
        return "audible";
    }
    if (columnKeys.has("exclusiveshelf")) {
        return "goodreads";
    }
    return columnKeys.has("readstatus") ? "storygraph" : null;
}

function openTable(table: Table): ImportFile {
    const source = detectTableSource(table.columnKeys);
    if (source === null) {
        throw new ImportRefusedError("unrecognized");
    }
    if (source !== "audible" && !table.columnKeys.has("title")) {
        throw new ImportRefusedError("no_title_column");
    }
    return { source, parseCandidates: (context) => TABLE_PARSERS[source](table, context) };
}

/** Decodes `bytes` as UTF-8, and converts every line end to LF. */
export function decodeText(bytes: Uint8Array): string {
    try {
        return decodeUtf8(bytes).replace(/\r\n?/g, "\n");
    } catch (error) {
        throw new ImportRefusedError("undecodable", error);
    }
}

/** Recognizes the source of `text` by its content. Throws an ImportRefusedError when there is none. */
export async function openTextFile(text: string, task: ImportTask): Promise<ImportFile> {
    if (!/\S/.test(text)) {
        throw new ImportRefusedError("empty");
    }
    if (/^\s*\[\s*[{\]]/.test(text)) {
        return openTable(await readJsonTable(text, task));
    }
    if (isNotebookHtml(text)) {
        return { source: "kindle", parseCandidates: (context) => parseNotebook(text, context.task) };
    }
    const header = findCsvHeader(text, (columnKeys) => detectTableSource(columnKeys) !== null);
    if (header) {
        return openTable(await readCsvTable(text, header, task));
    }
    if (isClippingsText(text)) {
        return { source: "kindle", parseCandidates: (context) => parseClippings(text, context.task) };
    }
    throw new ImportRefusedError(text.includes("### Book information") ? "bookmory_table" : "unrecognized");
}
