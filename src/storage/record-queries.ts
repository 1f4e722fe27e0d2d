import { and, not, type SQL } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import { type BookChildType, RECORD_SCHEMAS, type RecordByType, type RecordType } from "@/models/records";

import { RECORD_TABLES } from "./record-tables";
import { pickRecordColumns } from "./schema/columns";
import { isInList } from "./sql-helpers";
import type { Connection } from "./transaction";

/** Returns the records of `type` that match `condition`, or all of them. Deleted records are included. */
export async function listRecords<Type extends RecordType>(
    connection: Connection,
    type: Type,
    condition?: SQL,
): Promise<RecordByType[Type][]> {
    const table: SQLiteTable = RECORD_TABLES[type];
    const columns = pickRecordColumns<SQLiteTable, string>(table, RECORD_SCHEMAS[type]);
    return (await connection.select(columns).from(table).where(condition)) as RecordByType[Type][];
}

/** Returns the records among `ids` that exist, in no fixed order. Deleted records are included. */
export function listRecordsById<Type extends RecordType>(
    connection: Connection,
    type: Type,
    ids: readonly string[],
): Promise<RecordByType[Type][]> {
    return listRecords(connection, type, isInList(RECORD_TABLES[type].id, ids));
}

/** Returns the record with `id`, or null when it is absent or deleted. */
export async function findRecord<Type extends RecordType>(
    connection: Connection,
    type: Type,
    id: string,
): Promise<RecordByType[Type] | null> {
    const [record] = await listRecordsById(connection, type, [id]);
    return record && !record.deleted ? record : null;
}

/** Returns the record with `id`. Throws when it is absent or deleted. */
export async function getRecord<Type extends RecordType>(
    connection: Connection,
    type: Type,
    id: string,
): Promise<RecordByType[Type]> {
    const record = await findRecord(connection, type, id);
    if (!record) {
        throw new Error(`Record not found: type=${type} id=${id}`);
    }
    return record;
}

/** Returns the records of `type` that belong to `bookIds` and are not deleted. */
export function listBookChildren<Type extends BookChildType>(
    connection: Connection,
    type: Type,
    bookIds: readonly string[],
): Promise<RecordByType[Type][]> {
    const table = RECORD_TABLES[type];
    return listRecords(connection, type, and(isInList(table.bookId, bookIds), not(table.deleted)));
}
