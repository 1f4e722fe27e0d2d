import { getSyncState, updateSyncState } from "@/storage/sync-state-storage";

import { markAllVersionsKnown, resetKnownVersions } from "./known-versions";
import { applyRemoteRecords } from "./remote-records";
import { saveServerTime } from "./server-clock";
import type { SyncRun } from "./sync-run";

/** Pulls every record after the stored cursor. Each page and its cursor are stored in one transaction. */
export async function pullChanges({ database, api, reportProgress }: SyncRun): Promise<void> {
    let completedCount = 0;
    while (true) {
        const { cursor, checkpoint } = await getSyncState(database.connection);
        const page = await api.pullRecords(cursor, checkpoint);
        await database.write(async (transaction) => {
            await saveServerTime(transaction, page.serverTime);
            await applyRemoteRecords(transaction, page.records);
            await updateSyncState(transaction, { cursor: page.cursor, checkpoint: page.checkpoint });
            if (!page.hasMore) {
                await resetKnownVersions(transaction);
            }
        });
        if (!page.hasMore) {
            return;
        }
        completedCount += page.records.length;
        reportProgress({ step: "pull", completedCount, totalCount: null });
    }
}

/** Pulls every record from the start, leaving the stored cursor and checkpoint unchanged. */
export async function pullAllRecords({ database, api }: SyncRun): Promise<void> {
    await database.write(markAllVersionsKnown);
    let cursor = 0;
    while (true) {
        const page = await api.pullRecords(cursor, null);
        await database.write((transaction) => applyRemoteRecords(transaction, page.records));
        if (!page.hasMore) {
            return;
        }
        cursor = page.cursor;
    }
}
