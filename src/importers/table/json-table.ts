import { assertRowCount, ImportRefusedError } from "../import-errors";
import { type ImportTask, processItems } from "../import-task";
import { parseJson } from "../values/json-values";
import { type Table, toColumnKey } from "./table";

/** Reads the JSON array of objects in `text` as a table of strings. Null and nested values are empty cells. */
export async function readJsonTable(text: string, task: ImportTask): Promise<Table> {
    const items = parseJson(text);
    if (!Array.isArray(items)) {
        throw new ImportRefusedError("damaged");
    }
    if (items.length === 0) {
        throw new ImportRefusedError("no_rows");
    }
    assertRowCount(items.length);

    const columnKeyByName = new Map<string, string>();
    const rows: Table["rows"] = [];
    const skippedRows: Table["skippedRows"] = [];
    await processItems<unknown>(task, "reading", items, (item, index) => {
        if (typeof item !== "object" || item === null) {
            skippedRows.push({ rowNumber: index + 1, reason: "invalid_record", title: "" });
            return;
        }
        const cellByKey = new Map<string, string>();
        for (const [name, value] of Object.entries(item)) {
            const columnKey = columnKeyByName.get(name) ?? toColumnKey(name);
            columnKeyByName.set(name, columnKey);
            cellByKey.set(columnKey, typeof value === "object" ? "" : String(value).trim());
        }
        rows.push({ rowNumber: index + 1, getCell: (columnKey) => cellByKey.get(columnKey) ?? "" });
    });
    return { columnKeys: new Set(columnKeyByName.values()), rows, skippedRows };
}
