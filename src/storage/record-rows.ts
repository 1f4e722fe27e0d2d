import type { Book } from "@/models/book";
import { RECORD_SCHEMAS, type RecordByType, type RecordType } from "@/models/records";

import { deriveColumns } from "./derived-columns";
import { rebuildTags } from "./derived-tags";
import { RECORD_TABLES } from "./record-tables";
import { upsertTuples } from "./sql-helpers";
import type { Connection } from "./transaction";

const SYNC_STATE_BY_ORIGIN = {
    local: { isDirty: true, syncError: null },
    server: { isDirty: false, syncError: null, hasSynced: true },
};

/** Where a version was made. A "local" one is marked dirty. */
export type RecordOrigin = keyof typeof SYNC_STATE_BY_ORIGIN;

/** Stores one batch of `records` with their derived columns, tags and sync state. */
export async function upsertRecordRows<Type extends RecordType>(
    connection: Connection,
    type: Type,
    records: readonly RecordByType[Type][],
    origin: RecordOrigin,
): Promise<void> {
    const [firstRecord] = records;
    if (!firstRecord) {
        return;
    }
    // With the slowest statement last, a bulk write validates its next batch while that one runs.
    if (type === "book") {
        await rebuildTags(connection, records as readonly Book[]);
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
    await upsertTuples(connection, RECORD_TABLES[type], fields, tuples);
}
