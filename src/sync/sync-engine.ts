import { Mutex } from "async-mutex";

import { ApiError, hasErrorCode } from "@/api/api-error";
import { createSyncApi } from "@/api/sync-api";
import type { SyncStatus } from "@/models/sync-status";
import type { CoverStore } from "@/services/cover-store";
import type { ServerTransport } from "@/services/server-transport";
import type { Database } from "@/storage/database";

import { subscribeToLiveUpdates } from "./live-updates";
import { getRetryDelay } from "./retry-delay";
import { syncLibrary } from "./sync-library";
import type { SyncRun } from "./sync-run";

/** Lets the screen finish updating first, and sends a burst of edits together. */
const WRITE_DEBOUNCE_MS = 500;

export interface SyncEngine {
    /** Resolves when a sync that began after the call has ended. It never rejects: the status reports a failure. */
    requestSync: () => Promise<void>;
    /** Replaces the WebSocket, which can break silently in the background or when the network changes, and syncs. */
    resumeSync: () => void;
    stopSync: () => void;
}

interface SyncEngineDependencies {
    database: Database;
    coverStore: CoverStore;
    transport: ServerTransport;
    token: string;
    onStatusChange: (status: SyncStatus) => void;
}

/** Syncs now, after each local write and on each live update, one sync at a time, until it is stopped or gets a 401. */
export function startSyncEngine(dependencies: SyncEngineDependencies): SyncEngine {
    const { database, coverStore, transport, token, onStatusChange } = dependencies;
    const mutex = new Mutex();
    let isSyncQueued = false;
    let isStopped = false;
    let failureCount = 0;
    let syncTimeoutId: ReturnType<typeof setTimeout> | undefined;

    const run: SyncRun = {
        database: {
            connection: database.connection,
            write: (operation) =>
                database.write((transaction) =>
                    isStopped ? Promise.reject(new Error("The sync engine has stopped")) : operation(transaction),
                ),
        },
        api: createSyncApi(transport, token),
        coverStore,
        reportProgress: (progress) => reportStatus({ phase: "syncing", progress }),
        isNextSyncQueued: () => isSyncQueued,
    };

    function reportStatus(status: SyncStatus): void {
        if (!isStopped) {
            onStatusChange(status);
        }
    }

    function scheduleSync(delayMs: number): void {
        clearTimeout(syncTimeoutId);
        syncTimeoutId = setTimeout(() => void requestSync(), delayMs);
    }

    function handleFailure(error: unknown): void {
        if (isStopped) {
            return;
        }
        if (hasErrorCode(error, "unauthorized")) {
            reportStatus({ phase: "unauthorized" });
            stopSync();
            return;
        }
        if (error instanceof ApiError) {
            reportStatus({ phase: "waiting" });
        } else {
            console.warn("Sync failed", error);
            reportStatus({ phase: "failed" });
        }
        failureCount += 1;
        scheduleSync(getRetryDelay(failureCount));
    }

    async function runQueuedSync(): Promise<void> {
        // One sync serves every request that was made before it began.
        if (!isSyncQueued || isStopped) {
            return;
        }
        isSyncQueued = false;
        clearTimeout(syncTimeoutId);
        reportStatus({ phase: "syncing" });
        try {
            await syncLibrary(run);
            failureCount = 0;
            reportStatus({ phase: isSyncQueued ? "syncing" : "synced" });
        } catch (error) {
            handleFailure(error);
        }
    }

    function requestSync(): Promise<void> {
        isSyncQueued = true;
        return mutex.runExclusive(runQueuedSync);
    }

    function openLiveUpdates(): () => void {
        return subscribeToLiveUpdates(transport, token, () => void requestSync());
    }

    function resumeSync(): void {
        if (!isStopped) {
            closeLiveUpdates();
            closeLiveUpdates = openLiveUpdates();
            void requestSync();
        }
    }

    function stopSync(): void {
        isStopped = true;
        clearTimeout(syncTimeoutId);
        closeLiveUpdates();
        unsubscribeFromCommits();
    }

    let closeLiveUpdates = openLiveUpdates();
    const unsubscribeFromCommits = database.subscribe(({ hasLocalChanges }) => {
        if (hasLocalChanges) {
            scheduleSync(WRITE_DEBOUNCE_MS);
        }
    });
    void requestSync();
    return { requestSync, resumeSync, stopSync };
}
