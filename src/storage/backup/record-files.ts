import { getTableName, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { RecordType } from "@/models/records";
import { getRecordColumns } from "@/storage/record-queries";
import { RECORD_TABLES } from "@/storage/record-tables";
import type { Connection } from "@/storage/transaction";

import { ARCHIVE_LIMITS, BYTES_PER_MEGABYTE } from "./zip-archive";

const MAX_RECORDS_PER_FILE = 10_000;

/** A JSON array of records of one type, as UTF-8. */
export interface RecordFile {
    name: string;
    type: RecordType;
    bytes: Uint8Array;
}

/** Returns the JSON text of `column`, or SQL null where it is null. */
function toJsonValue(column: SQLiteColumn): SQL {
    if (column.dataType === "boolean") {
        return sql`iif(${column}, 'true', 'false')`;
    }
    return column.dataType === "string" ? sql`iif(${column} is null, null, json_quote(${column}))` : sql`${column}`;
}

/** Returns the JSON text of a record of `type`. `concat_ws` leaves out null fields, which parsing fills in again. */
function toJsonObject(type: RecordType): SQL {
    const members = Object.entries(getRecordColumns(type)).map(
        ([field, column]) => sql`${sql.raw(`'"${field}":'`)} || ${toJsonValue(column)}`,
    );
    return sql`concat('{', concat_ws(',', ${sql.join(members, sql`, `)}), '}')`;
}

/**
 * Returns every record of `type`, tombstones included, in one or more files of at most `maxByteCount` each.
 * SQLite builds the bytes, so no row becomes a JavaScript object.
 */
export async function serializeRecordFiles(
    connection: Connection,
    type: RecordType,
    maxByteCount = ARCHIVE_LIMITS.maxEntryMegabytes * BYTES_PER_MEGABYTE,
): Promise<RecordFile[]> {
    const table: SQLiteTable = RECORD_TABLES[type];
    const jsonArray = sql`concat('[', group_concat(${toJsonObject(type)}, ${",\n"}), ']')`;

    async function serializeRowsAfter(rowId: number, rowCount: number): Promise<Uint8Array[]> {
        const [row] = await connection.values(sql`
            select cast(${jsonArray} as blob), exists (select 1 from ${table} where rowid > ${rowId + rowCount})
            from ${table} where rowid > ${rowId} and rowid <= ${rowId + rowCount}`);
        const [bytes, hasMoreRows] = row as [Uint8Array, 0 | 1];
        if (bytes.length > maxByteCount && rowCount > 1) {
            return serializeRowsAfter(rowId, Math.ceil(rowCount / 2));
        }
        return hasMoreRows ? [bytes, ...(await serializeRowsAfter(rowId + rowCount, rowCount))] : [bytes];
    }

    const parts = await serializeRowsAfter(0, MAX_RECORDS_PER_FILE);
    return parts.map((bytes, index) => {
        const suffix = index === 0 ? "" : `-${index + 1}`;
        return { name: `records/${getTableName(table)}${suffix}.json`, type, bytes };
    });
}
