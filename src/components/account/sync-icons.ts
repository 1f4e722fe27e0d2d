import type { IconName } from "@/components/ui/Icon";
import type { SyncCondition } from "@/models/sync-labels";

export const SYNC_CONDITION_ICONS: Record<SyncCondition, IconName> = {
    syncing: "sync-outline",
    synced: "cloud-done-outline",
    incomplete: "alert-circle-outline",
    waiting: "cloud-offline-outline",
    failed: "alert-circle-outline",
    unauthorized: "key-outline",
};
