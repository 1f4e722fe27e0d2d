import { useToday } from "@/context/today-context";
import { useSettings } from "@/hooks/settings/use-settings";
import { formatLastSync, getSyncCondition, type SyncCondition } from "@/models/sync-labels";
import type { SyncStatus, UnsyncedCounts } from "@/models/sync-status";

import { useUnsyncedCounts } from "./use-unsynced-changes";

interface SyncSummary extends UnsyncedCounts {
    condition: SyncCondition;
    lastSyncText: string;
}

const EMPTY_COUNTS: UnsyncedCounts = { pendingCount: 0, rejectedCount: 0 };

/**
 * Combines the engine's `status` with the time of the last sync and the counts of unsynced changes. It counts again
 * after every batch, so a screen shows `status.progress` instead while that is set.
 */
export function useSyncSummary(status: SyncStatus): SyncSummary {
    const today = useToday();
    const { lastSyncAt } = useSettings();
    const counts = useUnsyncedCounts().data ?? EMPTY_COUNTS;
    return { ...counts, condition: getSyncCondition(status, counts), lastSyncText: formatLastSync(lastSyncAt, today) };
}
