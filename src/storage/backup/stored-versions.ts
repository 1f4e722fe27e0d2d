import { sql } from "drizzle-orm";

import type { StoredVersion, StoredVersions } from "@/models/backup-merge";
import { RECORD_TYPES } from "@/models/records";
import { RECORD_TABLES } from "@/storage/record-tables";
import type { Connection } from "@/storage/transaction";

function parseVersions(json: string): Map<string, StoredVersion> {
    const rows = JSON.parse(json) as [string, number, string, 0 | 1][];
    return new Map(
        rows.map(([id, updatedAt, changeId, deleted]) => [id, { updatedAt, changeId, deleted: deleted === 1 }]),
    );
}

/** Returns the version of every record on the device, tombstones included. */
export async function readStoredVersions(connection: Connection): Promise<StoredVersions> {
    // One JSON value per type crosses from SQLite much faster than one row per record.
    const queries = RECORD_TYPES.map(
        (type) => sql`
            select ${type}, json_group_array(json_array(id, updated_at, change_id, deleted))
            from ${RECORD_TABLES[type]}`,
    );
    const rows = await connection.values<[string, string]>(sql.join(queries, sql` union all `));
    return Object.fromEntries(rows.map(([type, json]) => [type, parseVersions(json)])) as StoredVersions;
}
