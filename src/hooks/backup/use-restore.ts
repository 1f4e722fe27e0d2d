import { useState } from "react";

import { type Action, useAction } from "@/hooks/library/use-action";
import { UserFacingError } from "@/models/user-facing-error";
import { type PickedFile, pickFile } from "@/services/file-picker";
import { getFreeByteCount } from "@/services/free-space";
import { playHaptic } from "@/services/haptics";
import { computeSha256 } from "@/services/sha256";
import { type Backup, readBackup } from "@/storage/backup/read-backup";
import { restoreBackup, type RestoreOptions } from "@/storage/backup/restore-backup";
import { previewRestore, type RestorePreview } from "@/storage/backup/restore-preview";
import { assertFreeSpace } from "@/storage/backup/zip-archive";
import type { Connection } from "@/storage/transaction";

import { useLibraryStores } from "./use-library-stores";

type BackupChoice =
    | { status: "none" }
    | { status: "checking" }
    | { status: "refused"; fileName: string; message: string }
    | { status: "valid"; preview: RestorePreview };

async function checkFile(connection: Connection, file: PickedFile): Promise<BackupChoice> {
    try {
        const freeByteCount = await getFreeByteCount();
        assertFreeSpace(file.size, freeByteCount);
        const backup = await readBackup(await file.readBytes(), { computeSha256, freeByteCount });
        return { status: "valid", preview: await previewRestore(connection, backup) };
    } catch (error) {
        if (error instanceof UserFacingError) {
            return { status: "refused", fileName: file.name, message: error.message };
        }
        console.warn("Reading the backup file failed", error);
        const message = "The file couldn’t be opened. Copy it to this device, then try again.";
        return { status: "refused", fileName: file.name, message };
    }
}

/** Picks and validates a backup file. Cancelling the picker keeps the previous `choice`. */
export function useBackupChoice(): { choice: BackupChoice; chooseFile: () => void } {
    const { database } = useLibraryStores();
    const [choice, setChoice] = useState<BackupChoice>({ status: "none" });

    const action = useAction(async () => {
        const file = await pickFile();
        if (file) {
            setChoice({ status: "checking" });
            setChoice(await checkFile(database.connection, file));
        }
    }, "Couldn’t open your files.");

    return { choice, chooseFile: () => action.run() };
}

/** Returns the action that restores `backup`. */
export function useRestoreBackup(backup: Backup): Action<RestoreOptions> {
    const stores = useLibraryStores();
    return useAction(async (options: RestoreOptions) => {
        await restoreBackup(stores, backup, options);
        playHaptic();
    }, "Couldn’t restore, so nothing was changed. Check your free space, then try again.");
}
