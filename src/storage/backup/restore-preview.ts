import { planMerge } from "@/models/backup-merge";
import {
    countLiveRecords,
    type LibrarySummary,
    type MergeSummary,
    summarizeMerge,
    summarizeRecords,
} from "@/models/backup-summary";
import type { Connection } from "@/storage/transaction";

import type { Backup } from "./read-backup";
import { readStoredVersions } from "./stored-versions";

export interface RestorePreview {
    backup: Backup;
    backupSummary: LibrarySummary;
    /** Null when the device has no records, where merging and replacing give the same result. */
    mergeSummary: MergeSummary | null;
    /** The number of books on the device that are not deleted. */
    deviceBookCount: number;
}

/** Compares `backup` with the device's records, and writes nothing. */
export async function previewRestore(connection: Connection, backup: Backup): Promise<RestorePreview> {
    const storedVersions = await readStoredVersions(connection);
    const hasRecords = Object.values(storedVersions).some((versions) => versions.size > 0);
    return {
        backup,
        backupSummary: summarizeRecords(backup.records),
        mergeSummary: hasRecords ? summarizeMerge(planMerge(backup.records, storedVersions)) : null,
        deviceBookCount: countLiveRecords([...storedVersions.book.values()]),
    };
}
