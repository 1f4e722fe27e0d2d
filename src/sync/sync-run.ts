import type { SyncApi } from "@/api/sync-api";
import type { SyncProgress } from "@/models/sync-status";
import type { CoverStore } from "@/services/cover-store";
import type { Database } from "@/storage/database";

/** What the steps of one sync work with. */
export interface SyncRun {
    /** `write` rejects once the engine has stopped, so a late response never reaches another account's library. */
    database: Pick<Database, "connection" | "write">;
    api: SyncApi;
    coverStore: CoverStore;
    reportProgress: (progress: SyncProgress) => void;
    /** True when another sync is waiting. Cover transfers then pause, so that they never delay a record. */
    isNextSyncQueued: () => boolean;
}
