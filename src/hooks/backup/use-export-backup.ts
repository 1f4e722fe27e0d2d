import type { UseQueryResult } from "@tanstack/react-query";

import { useShowToast } from "@/context/toast-context";
import { type Action, useAction } from "@/hooks/library/use-action";
import { useLibraryQuery } from "@/hooks/library/use-library-query";
import type { LibrarySummary } from "@/models/backup-summary";
import { saveFile } from "@/services/file-saving";
import { shareFile } from "@/services/file-sharing";
import { playHaptic } from "@/services/haptics";
import { computeSha256 } from "@/services/sha256";
import { exportBackup } from "@/storage/backup/export-backup";
import { summarizeLibrary } from "@/storage/backup/library-status";

import { useLibraryStores } from "./use-library-stores";

/** Counts what an export would hold. */
export function useLibrarySummary(): UseQueryResult<LibrarySummary> {
    return useLibraryQuery({
        queryKey: ["librarySummary"],
        scopes: ["book", "read", "quote", "note"],
        loadData: summarizeLibrary,
    });
}

/** Returns the action that exports through the system's `dialog`, and sets `lastBackupAt` unless that was cancelled. */
export function useExportBackup(dialog: "save" | "share"): Action<void> {
    const stores = useLibraryStores();
    const showToast = useShowToast();

    return useAction(async () => {
        const file = await exportBackup(stores, computeSha256);
        if (dialog === "share") {
            await shareFile(file);
        } else if (await saveFile(file)) {
            playHaptic();
            showToast({ message: "Backup exported" });
        } else {
            return;
        }
        await stores.settingsStore.updateSettings({ lastBackupAt: file.exportedAt });
    }, "Couldn’t export. Check your free space, then try again.");
}
