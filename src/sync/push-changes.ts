import type { ApiSchemas } from "@/api/api-client";
import type { PushResult, SyncRecord } from "@/api/sync-api";
import { getSyncState, updateSyncState } from "@/storage/sync-state-storage";
import type { Transaction } from "@/storage/transaction";
import { countPendingRecords } from "@/storage/unsynced-storage";
import { groupByKey } from "@/utils/collections";

import { listDirtyRecords, markUnknownRecordsPushed, markVersionsSynced, updateVersions } from "./dirty-records";
import { markVersionsKnown } from "./known-versions";
import { pullChanges } from "./pull-changes";
import { applyRemoteRecords } from "./remote-records";
import { saveServerTime } from "./server-clock";
import type { SyncRun } from "./sync-run";

const MAX_BATCH_RECORD_COUNT = 500;
// At most 1.5 MB as UTF-8: well under the server's 5 MB, so that a slow network can send it before the timeout.
const MAX_BATCH_JSON_LENGTH = 500_000;

// Reading in a transaction keeps a concurrent write from being pushed in part.
async function prepareBatch(transaction: Transaction): Promise<SyncRecord[]> {
    const batch: SyncRecord[] = [];
    let jsonLength = 0;
    for (const record of await listDirtyRecords(transaction.connection, MAX_BATCH_RECORD_COUNT)) {
        jsonLength += JSON.stringify(record).length;
        if (jsonLength > MAX_BATCH_JSON_LENGTH && batch.length > 0) {
            break;
        }
        batch.push(record);
    }
    await markVersionsKnown(transaction, batch);
    return batch;
}

/** Returns true when the record of `result` would have replaced a version that this device has not pulled. */
function isCursorBehind(result: PushResult): boolean {
    return result.status === "rejected" && result.reason === "cursor_behind";
}

async function applyPushResponse(transaction: Transaction, response: ApiSchemas["PushResponse"]): Promise<void> {
    const { checkpoint, serverTime } = response;
    const results = response.results.filter((result) => !isCursorBehind(result));
    const winningRecords = results.flatMap((result) => (result.status === "stale" ? result.record : []));
    const settledResults = results.filter((result) => result.status !== "rejected");
    const rejectedResults = results.filter((result) => result.status === "rejected");

    await saveServerTime(transaction, serverTime);
    await applyRemoteRecords(transaction, winningRecords);
    await markVersionsKnown(transaction, winningRecords);
    await markVersionsSynced(transaction.connection, settledResults);
    await markUnknownRecordsPushed(transaction.connection, results);
    for (const [reason, versions] of groupByKey(rejectedResults, (result) => result.reason)) {
        const restampedVersion = { updatedAt: serverTime, changeId: transaction.createId() };
        const changes = reason === "clock_ahead" ? restampedVersion : { syncError: reason };
        await updateVersions(transaction.connection, versions, changes);
    }
    await updateSyncState(transaction, { checkpoint });
}

/** Pushes dirty records in batches until only refused ones remain. */
export async function pushChanges(run: SyncRun): Promise<void> {
    const { database, api, reportProgress } = run;
    const pendingCount = await countPendingRecords(database.connection);
    let completedCount = 0;
    let batch = pendingCount > 0 ? await database.write(prepareBatch) : [];
    while (batch.length > 0) {
        if (pendingCount > MAX_BATCH_RECORD_COUNT) {
            const totalCount = Math.max(pendingCount, completedCount + batch.length);
            reportProgress({ step: "push", completedCount, totalCount });
        }
        const { checkpoint, cursor } = await getSyncState(database.connection);
        const response = await api.pushRecords(batch, checkpoint, cursor);
        await database.write((transaction) => applyPushResponse(transaction, response));
        if (response.results.some(isCursorBehind)) {
            // The pull keeps the text of the unpulled versions, and the next batch sends these records again.
            await pullChanges(run);
        }
        completedCount += batch.length;
        batch = await database.write(prepareBatch);
    }
}
