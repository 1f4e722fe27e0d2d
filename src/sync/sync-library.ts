import { hasErrorCode } from "@/api/api-error";
import { eraseExpiredBooks } from "@/storage/deleted-book-storage";
import { markLibraryDirty, updateSyncState } from "@/storage/sync-state-storage";

import { markVersionsSynced } from "./dirty-records";
import { mergeDuplicates } from "./merge/merge-duplicates";
import { pullAllRecords, pullChanges } from "./pull-changes";
import { pushChanges } from "./push-changes";
import { isDeviceClockAhead } from "./server-clock";
import type { SyncRun } from "./sync-run";
import { transferCovers } from "./transfer-covers";

async function runSyncSteps(run: SyncRun): Promise<void> {
    await pullChanges(run);
    await run.database.write(async (transaction) => {
        await mergeDuplicates(transaction);
        // A fast clock would erase books from Recently deleted early, on every device.
        if (!(await isDeviceClockAhead(transaction))) {
            await eraseExpiredBooks(transaction);
        }
    });
    await pushChanges(run);
    await transferCovers(run);
}

/** Queues every version that the server lacks. Restored from a backup, it may lack any that it once accepted. */
async function queueFullUpload(run: SyncRun): Promise<void> {
    // Outdated rows are replaced first: once dirty, they would count as unsynced edits and be kept as Notes.
    const { position, versions } = await pullAllRecords(run);
    await run.database.write(async (transaction) => {
        await markLibraryDirty(transaction);
        await markVersionsSynced(transaction.connection, versions);
        await updateSyncState(transaction, position);
    });
}

/** Runs one sync: pull, merge, push, then covers. It can be interrupted at any point and run again. */
export async function syncLibrary(run: SyncRun): Promise<void> {
    try {
        await runSyncSteps(run);
    } catch (error) {
        if (!hasErrorCode(error, "unknown_checkpoint")) {
            throw error;
        }
        await queueFullUpload(run);
        await runSyncSteps(run);
    }
}
