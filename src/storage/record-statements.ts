import type { SQL } from "drizzle-orm";

import type { Book } from "@/models/book";
import { RECORD_SCHEMAS, type RecordByType, type RecordType } from "@/models/records";

import { deriveColumns } from "./derived-columns";
import { buildTagStatements } from "./derived-tags";
import { RECORD_TABLES } from "./record-tables";
import { buildUpserts } from "./sql-helpers";

const SYNC_STATE_BY_ORIGIN = {
    local: { isDirty: true, syncError: null },
    server: { isDirty: false, syncError: null, hasSynced: true },
};

/** Where a version was made. A "local" one is marked dirty. */
export type RecordOrigin = keyof typeof SYNC_STATE_BY_ORIGIN;

/** Returns the statements that store `records` with their derived columns, tags and sync state. */
export function buildRecordStatements<Type extends RecordType>(
    type: Type,
    records: readonly RecordByType[Type][],
    origin: RecordOrigin,
): SQL[] {
    const [firstRecord] = records;
    if (!firstRecord) {
        return [];
    }
    const syncState = SYNC_STATE_BY_ORIGIN[origin];
    const syncValues = Object.values(syncState);
    const recordFields = Object.keys(RECORD_SCHEMAS[type].shape) as (keyof RecordByType[Type] & string)[];
    const fields = [...recordFields, ...Object.keys(deriveColumns(type, firstRecord)), ...Object.keys(syncState)];
    // Merging the three parts of each row into one object would take longer than the insert.
    const tuples = records.map((record) =>
        recordFields
            .map((field): unknown => record[field])
            .concat(Object.values(deriveColumns(type, record)), syncValues),
    );
    const tagStatements = type === "book" ? buildTagStatements(records as readonly Book[]) : [];
    return [...buildUpserts(RECORD_TABLES[type], fields, tuples), ...tagStatements];
}
