import { isNotNull } from "drizzle-orm";
import { z } from "zod";

import { getLocalValue, type LocalValue, setLocalValue } from "./local-value-storage";
import { RECORD_TABLES } from "./record-tables";
import { syncedCovers, unknownRecords } from "./schema/sync-state";
import type { Connection, DataScope, Transaction } from "./transaction";

const syncStateSchema = z.object({
    account: z.object({ id: z.string(), email: z.string() }),
    /** The server's sequence number of the last pulled record. */
    cursor: z.int(),
    checkpoint: z.string().nullable(),
    /** True from sign-in until the books that the account already has are merged. */
    isFirstSync: z.boolean(),
    /** True from a pulled change until the duplicates that it may have caused are merged. */
    needsMerge: z.boolean(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

/** It outlives a sign-out that keeps the library, so that the next sign-in can tell whose library it is. */
export const SYNC_STATE: LocalValue<SyncState> = { key: "syncState", schema: syncStateSchema };

/** Changes whenever sync alters what is pending or refused. */
export const SYNC_STATE_SCOPE: DataScope = `localValue:${SYNC_STATE.key}`;

/** Returns the sync state. Throws when this library has never been signed in. */
export async function getSyncState(connection: Connection): Promise<SyncState> {
    const state = await getLocalValue(connection, SYNC_STATE);
    if (!state) {
        throw new Error(`Local value not found: key=${SYNC_STATE.key}`);
    }
    return state;
}

/** Applies `changes` to the sync state. */
export async function updateSyncState(transaction: Transaction, changes: Partial<SyncState>): Promise<void> {
    await setLocalValue(transaction, SYNC_STATE, { ...(await getSyncState(transaction.connection)), ...changes });
}

/** Queues every record and cover for upload, keeping each record's version. */
export async function markLibraryDirty({ connection }: Transaction): Promise<void> {
    for (const table of Object.values(RECORD_TABLES)) {
        await connection.update(table).set({ isDirty: true, syncError: null });
    }
    await connection.update(unknownRecords).set({ isDirty: true });
    await connection.delete(syncedCovers);
}

/** Queues the library for upload to an account that has never held it. */
export async function markLibraryUnsynced(transaction: Transaction): Promise<void> {
    await markLibraryDirty(transaction);
    for (const table of Object.values(RECORD_TABLES)) {
        await transaction.connection.update(table).set({ hasSynced: false });
    }
}

/** Queues the records and covers that the server refused for another attempt. */
export async function clearSyncErrors(transaction: Transaction): Promise<void> {
    for (const table of Object.values(RECORD_TABLES)) {
        await transaction.connection.update(table).set({ syncError: null }).where(isNotNull(table.syncError));
    }
    await transaction.connection.delete(syncedCovers).where(isNotNull(syncedCovers.syncError));
    transaction.changedScopes.add(SYNC_STATE_SCOPE);
    transaction.hasLocalChanges = true;
}
