import { and, eq, inArray, sql } from "drizzle-orm";

import type { Account } from "@/api/account-api";
import { BOOK_CHILD_TYPES } from "@/models/records";
import type { CoverStore } from "@/services/cover-store";
import { clearLibrary } from "@/storage/clear-library";
import { deleteUnusedCovers } from "@/storage/cover-storage";
import type { Database } from "@/storage/database";
import { deleteLocalValues, getLocalValue, setLocalValue } from "@/storage/local-value-storage";
import { RECORD_TABLES } from "@/storage/record-tables";
import { books } from "@/storage/schema/books";
import { markLibraryUnsynced, SYNC_STATE } from "@/storage/sync-state-storage";
import type { Connection, Transaction } from "@/storage/transaction";
import { hasAnyRecord, hasSyncedRecord } from "@/storage/unsynced-storage";

import { clearKnownVersions } from "./known-versions";

/** Returns true when this device holds records and last synced with an account other than `account`. */
export async function belongsToOtherAccount(connection: Connection, account: Account): Promise<boolean> {
    const state = await getLocalValue(connection, SYNC_STATE);
    return state !== null && state.account.id !== account.id && (await hasAnyRecord(connection));
}

/**
 * Makes the tombstones of books that were erased before they ever synced lose to any version in the account.
 * Such a book came from a backup, and may have been recovered on another device since.
 */
async function backdateUnsyncedErasures({ connection }: Transaction): Promise<void> {
    const isUnsyncedErasure = and(eq(books.isErased, true), eq(books.hasSynced, false));
    const bookIds = connection.select({ id: books.id }).from(books).where(isUnsyncedErasure);
    for (const type of BOOK_CHILD_TYPES) {
        const table = RECORD_TABLES[type];
        await connection.update(table).set({ updatedAt: 0 }).where(inArray(table.bookId, bookIds));
    }
    await connection.update(books).set({ updatedAt: 0 }).where(isUnsyncedErasure);
}

/** Makes `account` the one that the library syncs with. A return to the same account resumes from the stored cursor. */
export async function assignLibrary(transaction: Transaction, account: Account): Promise<void> {
    const previousState = await getLocalValue(transaction.connection, SYNC_STATE);
    const isSameAccount = previousState?.account.id === account.id;
    if (!isSameAccount) {
        await markLibraryUnsynced(transaction);
    }
    // Replacing the library with a backup leaves no synced record, and may remove records from before the cursor.
    const canResume = isSameAccount && (await hasSyncedRecord(transaction.connection));
    if (!canResume) {
        await clearKnownVersions(transaction);
    }
    await backdateUnsyncedErasures(transaction);
    await setLocalValue(transaction, SYNC_STATE, {
        account,
        cursor: canResume ? previousState.cursor : 0,
        checkpoint: isSameAccount ? previousState.checkpoint : null,
        isFirstSync: true,
        needsMerge: false,
    });
}

/** Removes every record, draft and timer, and the sync state. It writes no tombstones. */
export async function removeLocalLibrary(transaction: Transaction): Promise<void> {
    await clearLibrary(transaction);
    await deleteLocalValues(transaction);
}

/** Erases what `removeLocalLibrary` leaves on disk: cover files, and text in SQLite's free pages and write-ahead log. */
export async function purgeLibraryFiles(database: Database, coverStore: CoverStore): Promise<void> {
    await deleteUnusedCovers(database.connection, coverStore, await coverStore.listCoverPaths());
    await database.runExclusive(async (connection) => {
        await connection.run(sql`vacuum`);
        await connection.run(sql`pragma wal_checkpoint(truncate)`);
    });
}
