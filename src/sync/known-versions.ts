import { z } from "zod";

import type { SyncRecord } from "@/api/sync-api";
import { getLocalValue, type LocalValue, setLocalValue } from "@/storage/local-value-storage";
import type { Connection, Transaction } from "@/storage/transaction";

import { type Conflict, getWrittenText } from "./overwritten-text";

/** The `changeId` of each version with written text that this device has held and a pull may still return. */
const KNOWN_CHANGE_IDS: LocalValue<string[]> = { key: "knownChangeIds", schema: z.array(z.string()) };

async function getKnownChangeIds(connection: Connection): Promise<string[]> {
    return (await getLocalValue(connection, KNOWN_CHANGE_IDS)) ?? [];
}

/** Empties the known versions. Call it when the cursor has passed all of them, or no longer applies. */
export function clearKnownVersions(transaction: Transaction): Promise<void> {
    return setLocalValue(transaction, KNOWN_CHANGE_IDS, null);
}

/** Adds the versions in `syncRecords`, which a push is about to send or has returned. */
export async function markVersionsKnown(transaction: Transaction, syncRecords: readonly SyncRecord[]): Promise<void> {
    const changeIds = syncRecords.filter(({ data }) => getWrittenText(data)).map(({ changeId }) => changeId);
    if (changeIds.length === 0) {
        return;
    }
    const knownChangeIds = await getKnownChangeIds(transaction.connection);
    await setLocalValue(transaction, KNOWN_CHANGE_IDS, [...new Set([...knownChangeIds, ...changeIds])]);
}

/** Returns the `conflicts` whose loser is not a known version, so that the local edit may have been made without it. */
export async function filterConcurrentConflicts(
    connection: Connection,
    conflicts: readonly Conflict[],
): Promise<Conflict[]> {
    if (conflicts.length === 0) {
        return [];
    }
    const knownChangeIds = new Set(await getKnownChangeIds(connection));
    return conflicts.filter(({ loser }) => !knownChangeIds.has(loser.changeId));
}
