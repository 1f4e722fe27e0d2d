import { z } from "zod";

import type { SqlDriver, SqlValue } from "@/services/sql-driver";

import { compileSchemaLazily } from "../lazy-schema";
import { assertRowCount, ImportRefusedError } from "../import-errors";
import { type ImportTask, processItems } from "../import-task";
import { parseJson } from "../values/json-values";

/** Opens the SQLite file in `bytes` in memory. */
export type OpenSqliteFile = (bytes: Uint8Array) => Promise<SqlDriver>;

/** One record of sembast, the document store that Bookmory uses. */
export interface SembastRecord {
    store: string;
    key: string;
    /** Undefined when the stored JSON is invalid. */
    value: unknown;
}

// A live row has NULL in `deleted`.
const SELECT_RECORDS = `
    select store, cast(key as text), value from entry
    where coalesce(deleted, 0) = 0 and store in ('books', 'notes', 'collections', 'series', 'timezone_segments')
    order by id`;

const lineSchema = compileSchemaLazily(
    z.object({
        store: z.string().default("_main"),
        key: z.union([z.string(), z.number()]).transform(String),
        value: z.unknown().optional(),
        deleted: z.boolean().default(false),
    }),
);

async function selectRows(bytes: Uint8Array, openSqliteFile: OpenSqliteFile): Promise<SqlValue[][]> {
    const driver = await openSqliteFile(bytes);
    try {
        return await driver.executeSql(SELECT_RECORDS, []);
    } finally {
        await driver.close();
    }
}

/** Returns the live records of the SQLite file in `bytes`. */
export async function readSqliteRecords(
    bytes: Uint8Array,
    openSqliteFile: OpenSqliteFile,
    task: ImportTask,
): Promise<SembastRecord[]> {
    const rows = await selectRows(bytes, openSqliteFile).catch((error: unknown) => {
        throw new ImportRefusedError("damaged", error);
    });
    assertRowCount(rows.length);

    const records: SembastRecord[] = [];
    await processItems(task, "reading", rows, ([store, key, value]) => {
        records.push({ store: String(store), key: String(key), value: parseJson(String(value)) });
    });
    return records;
}

/** Returns the live records of sembast's JSON lines format, in which the last line for a store and key wins. */
export async function readJsonLineRecords(text: string, task: ImportTask): Promise<SembastRecord[]> {
    // The first line holds the format's version.
    const lines = text
        .split("\n")
        .filter((line) => line.trim() !== "")
        .slice(1);
    const recordByPath = new Map<string, SembastRecord>();

    await processItems(task, "reading", lines, (line, index) => {
        const { data } = lineSchema.safeParse(parseJson(line));
        // An unreadable line names no store. It is kept as an invalid book, so that it is listed as skipped.
        const { store, key, value, deleted } = data ?? { store: "books", key: `line ${index}`, deleted: false };
        if (deleted) {
            recordByPath.delete(`${store}/${key}`);
        } else {
            recordByPath.set(`${store}/${key}`, { store, key, value });
        }
        assertRowCount(recordByPath.size);
    });
    return [...recordByPath.values()];
}
