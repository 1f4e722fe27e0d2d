import type { Candidate } from "../candidate";
import type { ParseContext, ParsedFile, SkippedRow, SkipReason } from "../import-file";
import { processItems } from "../import-task";
import { createDateParser, type DateParser } from "../values/date-values";
import { parseInteger } from "../values/number-values";

export interface TableRow {
    /** One-based, not counting the header or empty rows. */
    rowNumber: number;
    /** Returns the trimmed cell of the column with `columnKey`, or "" when there is no such column. */
    getCell: (columnKey: string) => string;
}

/** The content of a CSV file or a JSON array. */
export interface Table {
    columnKeys: ReadonlySet<string>;
    rows: TableRow[];
    skippedRows: SkippedRow[];
}

/** How the rows of one source become candidates. */
interface RowFormat {
    /** Returns the cells of `row` that hold one date each. */
    listDateCells: (row: TableRow) => string[];
    /** Returns the cells of `row` that hold one number each. */
    listNumberCells: (row: TableRow) => string[];
    parseRow: (row: TableRow, dateParser: DateParser) => Candidate;
    getSkipReason?: (row: TableRow) => SkipReason | null;
}

/** Returns the key by which a column is looked up, which is equal for "Is Finished?" and "is_finished". */
export function toColumnKey(columnName: string): string {
    return columnName.toLowerCase().replace(/[^a-z0-9]/g, "");
}

function isTotalRow({ fields }: Candidate): boolean {
    return fields.authors.length === 0 && /^(grand )?totals?:?$/i.test(fields.title);
}

function isUnreadableNumber(cell: string): boolean {
    return cell !== "" && parseInteger(cell) === null;
}

/** Converts each row of `table` to a candidate or a skipped row. */
export async function parseTable(table: Table, context: ParseContext, format: RowFormat): Promise<ParsedFile> {
    const dateCells = table.rows.flatMap(format.listDateCells);
    const dateParser = createDateParser(dateCells, context.options.dateOrder, context.today);
    const candidates: Candidate[] = [];
    const skippedRows = [...table.skippedRows];

    await processItems(context.task, "parsing", table.rows, (row) => {
        const candidate = format.parseRow(row, dateParser);
        const reason = isTotalRow(candidate) ? "invalid_record" : format.getSkipReason?.(row);
        if (reason) {
            skippedRows.push({ rowNumber: row.rowNumber, reason, title: candidate.fields.title });
        } else {
            candidates.push(candidate);
            dateParser.report.unreadableCells.push(...format.listNumberCells(row).filter(isUnreadableNumber));
        }
    });
    return { candidates, skippedRows, cellReport: dateParser.report };
}
