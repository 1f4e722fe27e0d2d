import { z } from "zod";

import type { SyncRecord } from "@/api/sync-api";
import { getLocalValue, type LocalValue, setLocalValue } from "@/storage/local-value-storage";
import type { Connection, Transaction } from "@/storage/transaction";

import { type Conflict, getWrittenText } from "./overwritten-text";

/**
 * The `changeId` of each version with written text that this device has held and a pull may still return.
 * Absent while a pull from the start is incomplete, because that can return any version the device has held.
 */
const KNOWN_CHANGE_IDS: LocalValue<string[]> = { key: "knownChangeIds", schema: z.array(z.string()) };

/** Treats every version as known until the next `resetKnownVersions`. Call it before a pull from the start. */
export function markAllVersionsKnown(transaction: Transaction): Promise<void> {
    return setLocalValue(transaction, KNOWN_CHANGE_IDS, null);
}

/** Empties the known versions. Call it when the cursor has passed all of them. */
export function resetKnownVersions(transaction: Transaction): Promise<void> {
    return setLocalValue(transaction, KNOWN_CHANGE_IDS, []);
}

/** Adds the versions in `syncRecords`, which a push is about to send or has returned. */
export async function markVersionsKnown(transaction: Transaction, syncRecords: readonly SyncRecord[]): Promise<void> {
    const changeIds = syncRecords.filter(({ data }) => getWrittenText(data)).map(({ changeId }) => changeId);
    if (changeIds.length === 0) {
        return;
    }
    const knownChangeIds = await getLocalValue(transaction.connection, KNOWN_CHANGE_IDS);
    if (knownChangeIds) {
        await setLocalValue(transaction, KNOWN_CHANGE_IDS, [...new Set([...knownChangeIds, ...changeIds])]);
    }
}

/** Returns the `conflicts` whose loser this device never held, so that its own edit did not replace it on purpose. */
export async function filterConcurrentConflicts(
    connection: Connection,
    conflicts: readonly Conflict[],
): Promise<Conflict[]> {
    const knownChangeIds = conflicts.length > 0 ? await getLocalValue(connection, KNOWN_CHANGE_IDS) : null;
    return knownChangeIds ? conflicts.filter(({ loser }) => !knownChangeIds.includes(loser.changeId)) : [];
}
