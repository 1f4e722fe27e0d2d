import { and, eq } from "drizzle-orm";

import type { SyncRecord } from "@/api/sync-api";
import { type AnyRecord, isNewerVersion, RECORD_TYPES, type RecordType } from "@/models/records";
import { deleteBookLocalValues } from "@/storage/book-local-value-storage";
import { listRecordsById } from "@/storage/record-queries";
import { RECORD_TABLES } from "@/storage/record-tables";
import { putRecords } from "@/storage/record-writes";
import { unknownRecords } from "@/storage/schema/sync-state";
import { isInList, upsertRows } from "@/storage/sql-helpers";
import { updateSyncState } from "@/storage/sync-state-storage";
import type { Transaction } from "@/storage/transaction";
import { IS_DIRTY } from "@/storage/unsynced-storage";
import { groupByKey } from "@/utils/collections";

import { markVersionsSynced } from "./dirty-records";
import { filterConcurrentConflicts } from "./known-versions";
import { type Conflict, keepOverwrittenText } from "./overwritten-text";
import { decodeRecord } from "./record-codec";

function keepLocalCover(remoteRecord: AnyRecord, localRecord: AnyRecord): AnyRecord {
    const hasSameCover =
        "coverHash" in remoteRecord && "coverHash" in localRecord && remoteRecord.coverHash === localRecord.coverHash;
    return hasSameCover ? { ...remoteRecord, coverLocalPath: localRecord.coverLocalPath } : remoteRecord;
}

async function applyWinners(transaction: Transaction, type: RecordType, remoteRecords: AnyRecord[]): Promise<void> {
    const { connection } = transaction;
    const table = RECORD_TABLES[type];
    const ids = remoteRecords.map((record) => record.id);
    const localRecords = await listRecordsById(connection, type, ids);
    const localRecordById = new Map(localRecords.map((record) => [record.id, record]));
    // The server has a version of each of these, whether or not the local one wins.
    const dirtyRows = await connection
        .update(table)
        .set({ hasSynced: true })
        .where(and(IS_DIRTY, isInList(table.id, ids)))
        .returning({ id: table.id });
    const dirtyIds = new Set(dirtyRows.map((row) => row.id));

    const winners: AnyRecord[] = [];
    const lostConflicts: Conflict[] = [];
    const wonConflicts: Conflict[] = [];
    for (const remoteRecord of remoteRecords) {
        const localRecord = localRecordById.get(remoteRecord.id);
        if (!localRecord) {
            winners.push(remoteRecord);
        } else if (isNewerVersion(remoteRecord, localRecord)) {
            winners.push(keepLocalCover(remoteRecord, localRecord));
            if (dirtyIds.has(localRecord.id)) {
                lostConflicts.push({ loser: localRecord, winner: remoteRecord });
            }
        } else if (dirtyIds.has(localRecord.id)) {
            wonConflicts.push({ loser: remoteRecord, winner: localRecord });
        }
    }
    await keepOverwrittenText(transaction, await filterConcurrentConflicts(connection, wonConflicts));
    if (winners.length === 0) {
        return;
    }
    await putRecords(transaction, type, winners, "server");
    const erasedBookIds = winners.flatMap((record) => ("isErased" in record && record.isErased ? record.id : []));
    await deleteBookLocalValues(transaction, erasedBookIds);
    await keepOverwrittenText(transaction, lostConflicts);
    await connection.delete(unknownRecords).where(and(eq(unknownRecords.type, type), isInList(unknownRecords.id, ids)));
    await updateSyncState(transaction, { needsMerge: true });
}

async function storeUnknownRecords({ connection }: Transaction, syncRecords: readonly SyncRecord[]): Promise<void> {
    if (syncRecords.length === 0) {
        return;
    }
    const ids = syncRecords.map((syncRecord) => syncRecord.id);
    const storedRows = await connection.select().from(unknownRecords).where(isInList(unknownRecords.id, ids));
    // A restored server can return an older version than the stored one.
    const isOutdated = (syncRecord: SyncRecord): boolean =>
        storedRows.some(
            (row) => row.type === syncRecord.type && row.id === syncRecord.id && isNewerVersion(row, syncRecord),
        );
    const rows = syncRecords.flatMap((syncRecord) => (isOutdated(syncRecord) ? [] : { ...syncRecord, isDirty: false }));
    await upsertRows(connection, unknownRecords, rows);
}

/** Stores each of the server's `syncRecords` that wins over its local version. Unreadable ones are kept unchanged. */
export async function applyRemoteRecords(transaction: Transaction, syncRecords: readonly SyncRecord[]): Promise<void> {
    const syncRecordsByType = groupByKey(syncRecords, (syncRecord) => syncRecord.type);
    const unreadableRecords = new Set(syncRecords);

    for (const type of RECORD_TYPES) {
        const remoteRecords: AnyRecord[] = [];
        for (const syncRecord of syncRecordsByType.get(type) ?? []) {
            const record = decodeRecord(type, syncRecord);
            if (record) {
                remoteRecords.push(record);
                unreadableRecords.delete(syncRecord);
            }
        }
        if (remoteRecords.length > 0) {
            await applyWinners(transaction, type, remoteRecords);
        }
    }

    await storeUnknownRecords(transaction, [...unreadableRecords]);
    // A dirty version that the server already holds, as after a lost response, needs no push.
    await markVersionsSynced(transaction.connection, syncRecords);
}
