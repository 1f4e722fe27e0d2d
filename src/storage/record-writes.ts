import { z } from "zod";

import type { RecordMetadata } from "@/models/fields";
import { parseRecords, type RecordByType, type RecordInput, type RecordType } from "@/models/records";
import { getTombstoneFields } from "@/models/tombstones";
import { splitIntoBatches } from "@/utils/collections";

import { getLocalValue, type LocalValue } from "./local-value-storage";
import { listRecordsById } from "./record-queries";
import { type RecordOrigin, upsertRecordRows } from "./record-rows";
import type { Transaction } from "./transaction";

// Each statement journals every index page that it changes, so small batches of random ids are slow in a large library.
const UPSERT_BATCH_SIZE = 2000;

/** Server time minus device time, in milliseconds. Sync sets it; it is absent in Device mode. */
export const SERVER_CLOCK_OFFSET: LocalValue<number> = { key: "serverClockOffset", schema: z.int() };

export type RecordChanges<Type extends RecordType> = Partial<RecordByType[Type]> & { id: string };

/** Stores validated `records` with the versions that they carry, as a restore or a pull does. */
export async function putRecords<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    records: readonly RecordByType[Type][],
    origin: RecordOrigin,
): Promise<void> {
    if (records.length === 0) {
        return;
    }
    for (const batch of splitIntoBatches(records, UPSERT_BATCH_SIZE)) {
        await upsertRecordRows(transaction.connection, type, batch, origin);
    }
    transaction.changedScopes.add(type);
    transaction.hasLocalChanges ||= origin === "local";
    for (const record of records) {
        if ("bookId" in record) {
            transaction.changedBookIds.add(record.bookId);
        } else if (type === "book") {
            transaction.changedBookIds.add(record.id);
        }
    }
}

/** Returns the start of `transaction` on the server's clock, in epoch milliseconds. */
async function getServerTime(transaction: Transaction): Promise<number> {
    const { connection, now } = transaction;
    transaction.serverTime ??= now + ((await getLocalValue(connection, SERVER_CLOCK_OFFSET)) ?? 0);
    return transaction.serverTime;
}

/** Validates and stores `drafts`. Each gets a version that wins over the `updatedAt` it carries, whatever the time is. */
async function writeNewVersions<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    drafts: readonly Partial<RecordMetadata>[],
): Promise<RecordByType[Type][]> {
    if (drafts.length === 0) {
        return [];
    }
    const serverTime = await getServerTime(transaction);
    const changeId = transaction.createId();
    // Adding fields after a leading spread is several times slower in V8.
    const versions = drafts.map((draft) =>
        Object.assign({}, draft, {
            id: draft.id ?? transaction.createId(),
            createdAt: draft.createdAt ?? transaction.now,
            updatedAt: Math.max(serverTime, (draft.updatedAt ?? 0) + 1),
            changeId,
        }),
    );
    const records = parseRecords(type, versions);
    await putRecords(transaction, type, records, "local");
    return records;
}

/** Creates a record from each of `inputs`, and returns them in the same order. */
export function insertRecords<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    inputs: readonly RecordInput<Type>[],
): Promise<RecordByType[Type][]> {
    return writeNewVersions(transaction, type, inputs);
}

/** Creates one record from `input`. */
export async function insertRecord<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    input: RecordInput<Type>,
): Promise<RecordByType[Type]> {
    const [record] = await insertRecords(transaction, type, [input]);
    return record as RecordByType[Type];
}

/** Applies each of `changesList` to the record with its `id`. Throws when one does not exist. */
export async function updateRecords<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    changesList: readonly RecordChanges<Type>[],
): Promise<void> {
    if (changesList.length === 0) {
        return;
    }
    const ids = changesList.map((changes) => changes.id);
    const records = await listRecordsById(transaction.connection, type, ids);
    const recordById = new Map(records.map((record) => [record.id, record]));
    for (const changes of changesList) {
        const record = recordById.get(changes.id);
        if (!record) {
            throw new Error(`Cannot update a missing record: type=${type} id=${changes.id}`);
        }
        recordById.set(changes.id, { ...record, ...changes, updatedAt: record.updatedAt });
    }
    await writeNewVersions(transaction, type, [...recordById.values()]);
}

/** Applies `changes` to the record with its `id`. */
export function updateRecord<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    changes: RecordChanges<Type>,
): Promise<void> {
    return updateRecords(transaction, type, [changes]);
}

/** Creates, updates or undeletes the record with the fixed `input.id`. */
export async function upsertRecord<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    input: RecordInput<Type> & { id: string },
): Promise<void> {
    const [record] = await listRecordsById(transaction.connection, type, [input.id]);
    await writeNewVersions(transaction, type, [{ ...record, ...input, deleted: false }]);
}

/** Replaces the records with `ids` by empty tombstones. Returns them as they were; `updateRecords` with those is Undo. */
export async function deleteRecords<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    ids: readonly string[],
): Promise<RecordByType[Type][]> {
    if (ids.length === 0) {
        return [];
    }
    const records = await listRecordsById(transaction.connection, type, ids);
    const tombstones = records.map((record) => {
        const { id, createdAt, updatedAt } = record;
        return { ...getTombstoneFields(type, record), id, createdAt, updatedAt, deleted: true };
    });
    await writeNewVersions(transaction, type, tombstones);
    return records;
}
