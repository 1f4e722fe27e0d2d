import { and, eq, type SQL, sql } from "drizzle-orm";

import type { SyncRecord } from "@/api/sync-api";
import { RECORD_TYPES } from "@/models/records";
import { listRecords } from "@/storage/record-queries";
import { RECORD_TABLES } from "@/storage/record-tables";
import { unknownRecords } from "@/storage/schema/sync-state";
import type { Connection } from "@/storage/transaction";
import { IS_DIRTY } from "@/storage/unsynced-storage";
import { groupByKey } from "@/utils/collections";

import { encodeRecord } from "./record-codec";

export type VersionKey = Pick<SyncRecord, "type" | "id" | "changeId">;

interface VersionChanges {
    isDirty?: boolean;
    hasSynced?: boolean;
    syncError?: string | null;
    updatedAt?: number;
    changeId?: string;
}

function matchVersions(versions: readonly VersionKey[]): SQL {
    const pairs = JSON.stringify(versions.map(({ id, changeId }) => [id, changeId]));
    return sql`(id, change_id) in (select value ->> 0, value ->> 1 from json_each(${pairs}))`;
}

/** Returns up to `limit` dirty records that the server has not refused, books first. */
export async function listDirtyRecords(connection: Connection, limit: number): Promise<SyncRecord[]> {
    const syncRecords: SyncRecord[] = [];
    for (const type of RECORD_TYPES) {
        const remainingCount = limit - syncRecords.length;
        const isPending = sql`id in (
            select id from ${RECORD_TABLES[type]} where ${IS_DIRTY} and sync_error is null limit ${remainingCount})`;
        const records = await listRecords(connection, type, isPending);
        syncRecords.push(...records.map((record) => encodeRecord(type, record)));
    }
    const unknownRows = await connection
        .select()
        .from(unknownRecords)
        .where(IS_DIRTY)
        .limit(limit - syncRecords.length);
    return [...syncRecords, ...unknownRows.map(({ isDirty, ...syncRecord }) => syncRecord)];
}

/** Applies `changes` to the rows that still hold one of `versions`. A row that was edited since is left as it is. */
export async function updateVersions(
    connection: Connection,
    versions: readonly VersionKey[],
    changes: VersionChanges,
): Promise<void> {
    const versionsByType = groupByKey(versions, (version) => version.type);
    for (const type of RECORD_TYPES) {
        const typeVersions = versionsByType.get(type);
        if (typeVersions) {
            await connection.update(RECORD_TABLES[type]).set(changes).where(matchVersions(typeVersions));
        }
    }
}

/** Clears the dirty flag of the rows that still hold one of `versions`. */
export function markVersionsSynced(connection: Connection, versions: readonly VersionKey[]): Promise<void> {
    return updateVersions(connection, versions, { isDirty: false, hasSynced: true, syncError: null });
}

/** Clears the dirty flag of the unknown records among `versions`. This release could not correct a refused one. */
export async function markUnknownRecordsPushed(connection: Connection, versions: readonly VersionKey[]): Promise<void> {
    for (const [type, typeVersions] of groupByKey(versions, (version) => version.type)) {
        await connection
            .update(unknownRecords)
            .set({ isDirty: false })
            .where(and(eq(unknownRecords.type, type), matchVersions(typeVersions)));
    }
}
