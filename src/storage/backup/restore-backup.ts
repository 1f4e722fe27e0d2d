import type { Book } from "@/models/book";
import type { RecordLists } from "@/models/record-lists";
import { RECORD_TYPES } from "@/models/records";
import type { Settings } from "@/models/settings";
import { UserFacingError } from "@/models/user-facing-error";
import { createStoredCover } from "@/services/cover-store";
import { deleteBookLocalValues } from "@/storage/book-local-value-storage";
import { clearLibrary } from "@/storage/clear-library";
import { deleteUnusedCovers, listUsedCoverPaths } from "@/storage/cover-storage";
import { putRecords } from "@/storage/record-writes";
import { books } from "@/storage/schema/books";
import type { Transaction } from "@/storage/transaction";
import { hasAnyRecord } from "@/storage/unsynced-storage";

import { getCoverEntryName } from "./backup-format";
import type { LibraryStores } from "./export-backup";
import { mergeRecords } from "./merge-records";
import type { Backup } from "./read-backup";

export interface RestoreOptions {
    mode: "merge" | "replace";
    /** For "merge": also brings back the records that were deleted since the backup. */
    shouldUndelete: boolean;
    /** For "merge": also applies the backup's theme and palette, as "replace" always does. */
    shouldApplyAppearance: boolean;
}

/** Returns `book` with a `coverLocalPath` only when its cover is among `storedPaths`. */
function linkCover(book: Book, storedPaths: ReadonlySet<string>): Book {
    const path = book.coverHash && createStoredCover(book.coverHash).coverLocalPath;
    const coverLocalPath = path && storedPaths.has(path) ? path : null;
    return coverLocalPath === book.coverLocalPath ? book : { ...book, coverLocalPath };
}

async function replaceRecords(transaction: Transaction, records: RecordLists): Promise<void> {
    const keptBookIds = new Set(records.book.filter((book) => !book.isErased).map((book) => book.id));
    const storedBooks = await transaction.connection.select({ id: books.id }).from(books);
    const removedBookIds = storedBooks.map((book) => book.id).filter((id) => !keptBookIds.has(id));
    await deleteBookLocalValues(transaction, removedBookIds);
    await clearLibrary(transaction);
    for (const type of RECORD_TYPES) {
        await putRecords(transaction, type, records[type], "local");
    }
}

async function commitRestore(stores: LibraryStores, backup: Backup, options: RestoreOptions): Promise<void> {
    const { database, settingsStore } = stores;
    const { theme, palette, lastBackupAt } = settingsStore.getSettings();
    const isReplacing = options.mode === "replace";
    const settingsChanges: Partial<Settings> =
        isReplacing || options.shouldApplyAppearance ? { ...backup.appearance } : {};

    try {
        await database.writeInBulk(async (transaction) => {
            // The file counts as the last backup when the library holds nothing else.
            if (isReplacing || !(await hasAnyRecord(transaction.connection))) {
                settingsChanges.lastBackupAt = Math.min(backup.exportedAt, transaction.now);
            }
            if (isReplacing) {
                await replaceRecords(transaction, backup.records);
            } else {
                await mergeRecords(transaction, backup.records, options.shouldUndelete);
            }
            // The settings are outside SQLite. Saving them before the commit lets their failure roll the records back.
            await settingsStore.updateSettings(settingsChanges);
        });
    } catch (error) {
        await settingsStore.updateSettings({ theme, palette, lastBackupAt });
        throw error;
    }
}

/** Writes `backup` to the device. When it throws, the records, covers and settings are as they were. */
export async function restoreBackup(stores: LibraryStores, backup: Backup, options: RestoreOptions): Promise<void> {
    const { database, coverStore, settingsStore } = stores;
    if (options.mode === "replace" && settingsStore.getSettings().storageMode === "account") {
        throw new UserFacingError("A synced library can’t be replaced. Merge the backup instead.");
    }
    const previouslyUsedPaths = await listUsedCoverPaths(database.connection);
    const storedPaths = new Set(await coverStore.listCoverPaths());
    const newPaths = backup.coverPaths.filter((path) => !storedPaths.has(path));

    try {
        // A cover is stored under its hash, so saving it before the commit cannot overwrite one that is in use.
        for (const path of newPaths) {
            await coverStore.saveCover(await backup.archive.readEntry(getCoverEntryName(path)));
            storedPaths.add(path);
        }
        const records = { ...backup.records, book: backup.records.book.map((book) => linkCover(book, storedPaths)) };
        await commitRestore(stores, { ...backup, records }, options);
    } finally {
        // A failure here must not change the outcome. The next launch deletes unreferenced covers.
        await deleteUnusedCovers(database.connection, coverStore, [...previouslyUsedPaths, ...newPaths]).catch(
            (error: unknown) => console.warn("Cover cleanup after restore failed", error),
        );
    }
}
