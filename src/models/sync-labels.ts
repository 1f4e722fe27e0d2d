import { formatRelativeDate, formatTime } from "@/utils/date-format";
import { type CalendarDate, toCalendarDate } from "@/utils/dates";
import { formatCount, formatNumber } from "@/utils/number-format";

import type { SyncPhase, SyncProgress, SyncStatus, UnsyncedCounts } from "./sync-status";

/** A SyncPhase, or "incomplete" after a sync that left refused changes. */
export type SyncCondition = SyncPhase | "incomplete";

export const SYNC_CONDITION_LABELS: Record<SyncCondition, string> = {
    syncing: "Syncing…",
    synced: "Up to date",
    incomplete: "Needs attention",
    waiting: "Waiting",
    failed: "Couldn't sync",
    unauthorized: "Sign in again",
};

/** The toast for each phase that ends a sync early. */
export const SYNC_FAILURE_NOTICES = {
    waiting: "Can't reach your account. Your changes will sync later.",
    failed: "Couldn't sync. Your changes are saved on this device.",
    unauthorized: "Sign in again from More to keep syncing.",
};

/** Returns the condition to show, which is "synced" only when the server has every change. */
export function getSyncCondition(
    { phase }: SyncStatus,
    { pendingCount, rejectedCount }: UnsyncedCounts,
): SyncCondition {
    if (phase !== "synced") {
        return phase;
    }
    if (pendingCount > 0) {
        return "syncing";
    }
    return rejectedCount > 0 ? "incomplete" : "synced";
}

/** Describes `progress`, such as "Sent 500 of 1,200 changes". */
export function describeSyncProgress({ step, completedCount, totalCount }: SyncProgress): string {
    if (totalCount === null) {
        return `Received ${formatCount(completedCount, "change")} so far`;
    }
    return step === "push"
        ? `Sent ${formatNumber(completedCount)} of ${formatCount(totalCount, "change")}`
        : `Synced ${formatNumber(completedCount)} of ${formatCount(totalCount, "cover")}`;
}

/** Formats `lastSyncAt`, in epoch milliseconds, as "Today, 14:05". Null is "Not yet". */
export function formatLastSync(lastSyncAt: number | null, today: CalendarDate): string {
    if (lastSyncAt === null) {
        return "Not yet";
    }
    return `${formatRelativeDate(toCalendarDate(lastSyncAt), today)}, ${formatTime(new Date(lastSyncAt))}`;
}
