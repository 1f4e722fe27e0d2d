import { useLibrary } from "@/context/library-context";
import { useServices } from "@/context/services-context";
import type { LibraryStores } from "@/storage/backup/export-backup";

/** Returns the stores that export reads and restore writes. */
export function useLibraryStores(): LibraryStores {
    return { ...useLibrary(), coverStore: useServices().coverStore };
}
