import { useEffect } from "react";

import { useLibrary } from "@/context/library-context";
import { useServices } from "@/context/services-context";
import { deleteUnusedCovers } from "@/storage/cover-storage";
import { eraseExpiredUnsyncedBooks } from "@/storage/deleted-book-storage";

/** Once per launch, erases the books whose time in Recently deleted is over, and deletes unreferenced cover files. */
export function useStartupCleanup(): void {
    const { database, settingsStore } = useLibrary();
    const { coverStore } = useServices();

    useEffect(() => {
        async function runCleanup(): Promise<void> {
            // Listed first, so that a cover saved later in this launch is never a candidate.
            const coverPaths = await coverStore.listCoverPaths();
            // In account mode sync erases them after a pull, so that a recovery on another device is not undone.
            if (settingsStore.getSettings().storageMode === "device") {
                await database.write(eraseExpiredUnsyncedBooks);
            }
            await deleteUnusedCovers(database.connection, coverStore, coverPaths);
        }

        runCleanup().catch((error: unknown) => console.warn("Startup cleanup failed", error));
    }, [database, settingsStore, coverStore]);
}
