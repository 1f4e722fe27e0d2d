import { getSyncState, type SyncState, updateSyncState } from "@/storage/sync-state-storage";

import type { VersionKey } from "./dirty-records";
import { clearKnownVersions, markVersionsKnown } from "./known-versions";
import { applyRemoteRecords } from "./remote-records";
import { saveServerTime } from "./server-clock";
import type { SyncRun } from "./sync-run";

type SyncPosition = Pick<SyncState, "cursor" | "checkpoint">;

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
                await clearKnownVersions(transaction);
            }
        });
        if (!page.hasMore) {
            return;
        }
        completedCount += page.records.length;
        reportProgress({ step: "pull", completedCount, totalCount: null });
    }
}

/** Pulls every record from the start. Returns their versions, and the last page's position without storing it. */
export async function pullAllRecords({
    database,
    api,
}: SyncRun): Promise<{ position: SyncPosition; versions: VersionKey[] }> {
    let position: SyncPosition = { cursor: 0, checkpoint: null };
    const versions: VersionKey[] = [];
    while (true) {
        const page = await api.pullRecords(position.cursor, position.checkpoint);
        await database.write(async (transaction) => {
            await applyRemoteRecords(transaction, page.records);
            // A retry starts from the first page again, and must not keep the same text as another Note.
            await markVersionsKnown(transaction, page.records);
        });
        versions.push(...page.records.map(({ type, id, changeId }) => ({ type, id, changeId })));
        position = { cursor: page.cursor, checkpoint: page.checkpoint };
        if (!page.hasMore) {
            return { position, versions };
        }
    }
}
