import type { UseQueryResult } from "@tanstack/react-query";

import type { Action } from "@/hooks/library/use-action";
import { useLibraryMutation } from "@/hooks/library/use-library-mutation";
import { useLibraryQuery } from "@/hooks/library/use-library-query";
import { RECORD_TYPES } from "@/models/records";
import type { UnsyncedCounts } from "@/models/sync-status";
import { clearSyncErrors, SYNC_STATE_SCOPE } from "@/storage/sync-state-storage";
import { countUnsyncedChanges, listRejectedChanges, type RejectedChange } from "@/storage/unsynced-storage";

const SCOPES = [...RECORD_TYPES, SYNC_STATE_SCOPE];

/** Counts the changes that the server lacks. */
export function useUnsyncedCounts(): UseQueryResult<UnsyncedCounts> {
    return useLibraryQuery({ queryKey: ["unsyncedCounts"], scopes: SCOPES, loadData: countUnsyncedChanges });
}

/** Lists the changes that the server refused. */
export function useRejectedChanges(): UseQueryResult<RejectedChange[]> {
    return useLibraryQuery({ queryKey: ["rejectedChanges"], scopes: SCOPES, loadData: listRejectedChanges });
}

/** Returns the action that sends the refused changes again. */
export function useRetryRejectedChanges(): Action<void> {
    return useLibraryMutation(clearSyncErrors);
}
