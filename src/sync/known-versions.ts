import { z } from "zod";

import type { SyncRecord } from "@/api/sync-api";
import { getLocalValue, type LocalValue, setLocalValue } from "@/storage/local-value-storage";
import type { Connection, Transaction } from "@/storage/transaction";

import { type Conflict, getWrittenText } from "./overwritten-text";

/**
 * The key of each version with written text that this device has held and a pull may still return.
 * An entry stored by release 1.0.0 is a bare `changeId`.
 */
const KNOWN_VERSION_KEYS: LocalValue<string[]> = { key: "knownChangeIds", schema: z.array(z.string()) };

// The records of one write share a `changeId`.
function getVersionKey({ id, changeId }: Pick<SyncRecord, "id" | "changeId">): string {
    return `${id} ${changeId}`;
}

async function getKnownKeys(connection: Connection): Promise<string[]> {
    return (await getLocalValue(connection, KNOWN_VERSION_KEYS)) ?? [];
}

/** Empties the known versions. Call it when the cursor has passed all of them, or no longer applies. */
export function clearKnownVersions(transaction: Transaction): Promise<void> {
    return setLocalValue(transaction, KNOWN_VERSION_KEYS, null);
}

/** Adds the versions in `syncRecords`, which this device is about to push or has received. */
export async function markVersionsKnown(transaction: Transaction, syncRecords: readonly SyncRecord[]): Promise<void> {
    const keys = syncRecords.filter(({ data }) => getWrittenText(data)).map(getVersionKey);
    if (keys.length === 0) {
        return;
    }
    const knownKeys = await getKnownKeys(transaction.connection);
    await setLocalValue(transaction, KNOWN_VERSION_KEYS, [...new Set([...knownKeys, ...keys])]);
}

/** Returns the `conflicts` whose loser is not a known version, so that the local edit may have been made without it. */
export async function filterConcurrentConflicts(
    connection: Connection,
    conflicts: readonly Conflict[],
): Promise<Conflict[]> {
    if (conflicts.length === 0) {
        return [];
    }
    const knownKeys = new Set(await getKnownKeys(connection));
    return conflicts.filter(({ loser }) => !knownKeys.has(getVersionKey(loser)) && !knownKeys.has(loser.changeId));
}
