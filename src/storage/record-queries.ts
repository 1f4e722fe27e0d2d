import { and, not, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import { type BookChildType, RECORD_SCHEMAS, type RecordByType, type RecordType } from "@/models/records";

import { cachePreparedQuery } from "./prepared-query";
import { RECORD_TABLES } from "./record-tables";
import { pickRecordColumns } from "./schema/columns";
import { isInList } from "./sql-helpers";
import type { Connection } from "./transaction";

/** Returns the columns that select a record of `type`. */
export function getRecordColumns(type: RecordType): Record<string, SQLiteColumn> {
    return pickRecordColumns<SQLiteTable, string>(RECORD_TABLES[type], RECORD_SCHEMAS[type]);
}

const getRecordsByIdQuery = cachePreparedQuery((connection, type: RecordType) => {
    const table = RECORD_TABLES[type];
    const condition = isInList(table.id, sql.placeholder("ids"));
    return connection.select(getRecordColumns(type)).from(table).where(condition).prepare();
});

const getBookChildrenQuery = cachePreparedQuery((connection, type: BookChildType) => {
    const table = RECORD_TABLES[type];
    const condition = and(isInList(table.bookId, sql.placeholder("bookIds")), not(table.deleted));
    return connection.select(getRecordColumns(type)).from(table).where(condition).prepare();
});

/** Returns the records of `type` that match `condition`, or all of them. Deleted records are included. */
export async function listRecords<Type extends RecordType>(
    connection: Connection,
    type: Type,
    condition?: SQL,
): Promise<RecordByType[Type][]> {
    const query = connection.select(getRecordColumns(type)).from(RECORD_TABLES[type]).where(condition);
    return (await query) as RecordByType[Type][];
}

/** Returns the records among `ids` that exist, in no fixed order. Deleted records are included. */
export async function listRecordsById<Type extends RecordType>(
    connection: Connection,
    type: Type,
    ids: readonly string[],
): Promise<RecordByType[Type][]> {
    const query = getRecordsByIdQuery(connection, type);
    return (await query.all({ ids: JSON.stringify(ids) })) as RecordByType[Type][];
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
export async function listBookChildren<Type extends BookChildType>(
    connection: Connection,
    type: Type,
    bookIds: readonly string[],
): Promise<RecordByType[Type][]> {
    const query = getBookChildrenQuery(connection, type);
    return (await query.all({ bookIds: JSON.stringify(bookIds) })) as RecordByType[Type][];
}
