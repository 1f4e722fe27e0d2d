import { and, eq } from "drizzle-orm";

import type { SyncRecord } from "@/api/sync-api";
import { isNewerVersion, RECORD_TYPES, type RecordByType, type RecordType } from "@/models/records";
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
import { type Conflict, keepOverwrittenText } from "./overwritten-text";
import { decodeRecord } from "./record-codec";

type AnyRecord = RecordByType[RecordType];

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
    const conflicts: Conflict[] = [];
    for (const remoteRecord of remoteRecords) {
        const localRecord = localRecordById.get(remoteRecord.id);
        if (!localRecord) {
            winners.push(remoteRecord);
        } else if (isNewerVersion(remoteRecord, localRecord)) {
            winners.push(keepLocalCover(remoteRecord, localRecord));
            if (dirtyIds.has(localRecord.id)) {
                conflicts.push({ loser: localRecord, winner: remoteRecord });
            }
        }
    }
    if (winners.length === 0) {
        return;
    }
    await putRecords(transaction, type, winners, "server");
    const erasedBookIds = winners.flatMap((record) => ("isErased" in record && record.isErased ? record.id : []));
    await deleteBookLocalValues(transaction, erasedBookIds);
    await keepOverwrittenText(transaction, conflicts);
    await connection.delete(unknownRecords).where(and(eq(unknownRecords.type, type), isInList(unknownRecords.id, ids)));
    await updateSyncState(transaction, { needsMerge: true });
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

    const unknownRows = [...unreadableRecords].map((syncRecord) => ({ ...syncRecord, isDirty: false }));
    await upsertRows(transaction.connection, unknownRecords, unknownRows);
    // A dirty version that the server already holds, as after a lost response, needs no push.
    await markVersionsSynced(transaction.connection, syncRecords);
}
