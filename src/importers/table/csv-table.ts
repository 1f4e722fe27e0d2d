import Papa from "papaparse";

import { assertRowCount, ImportRefusedError } from "../import-errors";
import type { ImportTask } from "../import-task";
import { type Table, toColumnKey } from "./table";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_LENGTH = 16 * 1024;
const CHUNK_LENGTH = 256 * 1024;

// Papa's own newline detection takes quadratic time on Hermes.
const NEWLINE = "\n";

export interface CsvHeader {
    delimiter: string;
    columnKeys: string[];
    /** The index in the text of the first character after the header line. */
    endOffset: number;
}

function splitLine(line: string, delimiter: string): string[] {
    return Papa.parse<string[]>(line, { delimiter, newline: NEWLINE }).data[0] ?? [];
}

function isBlank(cell: string): boolean {
    return cell.trim() === "";
}

// A spreadsheet that expects another delimiter saves a whole comma-separated row as its first cell.
function unwrapRow(cells: string[]): string[] {
    const isWrapped = cells.every((cell, index) => index === 0 || isBlank(cell));
    const innerCells = isWrapped ? splitLine(cells[0] ?? "", ",") : [];
    return innerCells.length >= cells.length ? innerCells : cells;
}

// Exporters write `="0123"` to keep leading zeros, and `'=1+1` to keep text from running as a formula.
function unescapeCell(cell: string): string {
    const text = cell.trim();
    if (text.startsWith('="') && text.endsWith('"')) {
        return text.slice(2, -1);
    }
    return text.startsWith("'") ? text.replace(/^'(?=[=+@-])/, "") : text;
}

/** Returns the first line near the start of `text`, with any delimiter, whose column keys satisfy `isHeader`. */
export function findCsvHeader(text: string, isHeader: (columnKeys: Set<string>) => boolean): CsvHeader | null {
    let endOffset = 0;
    for (const line of text.slice(0, HEADER_SEARCH_LENGTH).split(NEWLINE)) {
        endOffset += line.length + NEWLINE.length;
        for (const delimiter of DELIMITERS) {
            const keys = unwrapRow(splitLine(line, delimiter)).map(toColumnKey);
            if (isHeader(new Set(keys))) {
                return { delimiter, columnKeys: keys.slice(0, keys.findLastIndex(Boolean) + 1), endOffset };
            }
        }
    }
    return null;
}

// Papa extends a cell with an unbalanced quote to the next closing quote, which can be many rows later.
function assertBalancedQuotes({ data, errors }: Papa.ParseResult<string[]>): void {
    const cells = errors.flatMap(({ type, row = -1 }) => (type === "Quotes" ? (data[row] ?? []) : []));
    if (cells.some((cell) => cell.trim().includes(NEWLINE))) {
        throw new ImportRefusedError("unbalanced_quote");
    }
}

function splitRows(text: string, delimiter: string, task: ImportTask): Promise<string[][]> {
    const rows: string[][] = [];

    async function appendChunk(chunk: Papa.ParseResult<string[]>): Promise<void> {
        assertBalancedQuotes(chunk);
        // Papa's `skipEmptyLines` would shift `data` against the row indexes in `errors`.
        chunk.data.filter((cells) => !cells.every(isBlank)).forEach((cells) => rows.push(cells));
        assertRowCount(rows.length);
        await task.reportProgress("reading", chunk.meta.cursor / Math.max(text.length, 1));
    }

    return new Promise((resolve, reject) => {
        // Papa streams a string as it does a file, but its types allow `chunk` only for files.
        Papa.parse<string[]>(text as unknown as Papa.LocalFile, {
            delimiter,
            newline: NEWLINE,
            chunkSize: CHUNK_LENGTH,
            chunk: (result, parser) => {
                parser.pause();
                appendChunk(result)
                    .then(() => parser.resume())
                    .catch(reject);
            },
            complete: () => resolve(rows),
        });
    });
}

/** Reads the rows after `header` in `text`, whose line ends are LF. A row with another cell count is skipped. */
export async function readCsvTable(text: string, header: CsvHeader, task: ImportTask): Promise<Table> {
    const { delimiter, columnKeys, endOffset } = header;
    const indexByKey = new Map(columnKeys.map((key) => [key, columnKeys.indexOf(key)]));
    const table: Table = { columnKeys: new Set(columnKeys), rows: [], skippedRows: [] };

    const isRepeatedHeader = (cells: string[]): boolean =>
        columnKeys.every((key, index) => toColumnKey(cells[index] ?? "") === key);
    const cellRows = (await splitRows(text.slice(endOffset), delimiter, task))
        .map(unwrapRow)
        .filter((cells) => !isRepeatedHeader(cells));

    cellRows.forEach((cells, index) => {
        const rowNumber = index + 1;
        const getCell = (columnKey: string): string => {
            const columnIndex = indexByKey.get(columnKey);
            return columnIndex === undefined ? "" : unescapeCell(cells[columnIndex] ?? "");
        };
        if (cells.length >= columnKeys.length && cells.slice(columnKeys.length).every(isBlank)) {
            table.rows.push({ rowNumber, getCell });
        } else {
            table.skippedRows.push({ rowNumber, reason: "column_count_mismatch", title: getCell("title") });
        }
    });
    return table;
}
