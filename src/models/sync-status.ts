/**
 * - "waiting": the server is unreachable or unavailable, and a retry is scheduled.
 * - "failed": this device could not store the result, and a retry is scheduled.
 * - "unauthorized": the token was refused, and nothing is sent until the next sign-in.
 */
export type SyncPhase = "syncing" | "synced" | "waiting" | "failed" | "unauthorized";

export interface SyncProgress {
    step: "pull" | "push" | "covers";
    completedCount: number;
    /** Null for a pull, whose size is unknown until its last page. */
    totalCount: number | null;
}

export interface SyncStatus {
    phase: SyncPhase;
    /** Set while a sync needs more than one batch. */
    progress?: SyncProgress;
}

export interface UnsyncedCounts {
    /** Records and covers that the next sync uploads. */
    pendingCount: number;
    /** Records and covers that the server refused. */
    rejectedCount: number;
}
