import type { UseQueryResult } from "@tanstack/react-query";
import { Platform } from "react-native";

import { useShowToast } from "@/context/toast-context";
import { type Action, useAction } from "@/hooks/library/use-action";
import { useLibraryQuery } from "@/hooks/library/use-library-query";
import type { LibrarySummary } from "@/models/backup-summary";
import { saveFile } from "@/services/file-saving";
import { shareFile } from "@/services/file-sharing";
import { playHaptic } from "@/services/haptics";
import { computeSha256 } from "@/services/sha256";
import { type BackupFile, exportBackup } from "@/storage/backup/export-backup";
import { summarizeLibrary } from "@/storage/backup/library-status";

import { useLibraryStores } from "./use-library-stores";

const FAILURE_MESSAGE = "Couldn’t export. Check your free space, then try again.";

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

    async function deliverFile(file: BackupFile): Promise<void> {
        if (dialog === "share") {
            await shareFile(file);
        } else if (await saveFile(file)) {
            playHaptic();
            showToast({ message: "Backup exported" });
        } else {
            return;
        }
        await stores.settingsStore.updateSettings({ lastBackupAt: file.exportedAt });
    }

    return useAction(async () => {
        const file = await exportBackup(stores, computeSha256);
        const delivery = deliverFile(file).catch((error: unknown) => {
            console.warn(`Backup delivery failed: dialog=${dialog}`, error);
            showToast({ message: FAILURE_MESSAGE });
        });
        // On iOS, `saveFile` may never settle, and a pending action ignores every later tap.
        if (Platform.OS !== "ios") {
            await delivery;
        }
    }, FAILURE_MESSAGE);
}
