import type { RecordMetadata } from "./fields";
import { createRecordLists, type RecordLists } from "./record-lists";
import { isNewerVersion, RECORD_TYPES, type RecordByType, type RecordType } from "./records";

export type StoredVersion = Pick<RecordMetadata, "updatedAt" | "changeId" | "deleted">;

/** The version of each record on the device, by type and id. */
export type StoredVersions = Record<RecordType, Map<string, StoredVersion>>;

/** The records of a backup, grouped by how each compares with the device's version. */
export interface MergePlan {
    /** The device has no version. */
    absent: RecordLists;
    /** The backup's version is later, and deletes a record that is live on the device. */
    deletedInBackup: RecordLists;
    /** Any other later version. */
    newer: RecordLists;
    /** The device deleted the record after the backup's version. */
    deletedSince: RecordLists;
    /** The device's version is the same or later. */
    unchanged: RecordLists;
}

function compareVersions(record: RecordMetadata, storedVersion: StoredVersion | undefined): keyof MergePlan {
    if (!storedVersion) {
        return "absent";
    }
    if (isNewerVersion(record, storedVersion)) {
        return record.deleted && !storedVersion.deleted ? "deletedInBackup" : "newer";
    }
    return storedVersion.deleted && !record.deleted ? "deletedSince" : "unchanged";
}

/** Compares each of a backup's `records` with `storedVersions` under last-write-wins. */
export function planMerge(records: RecordLists, storedVersions: StoredVersions): MergePlan {
    const plan: MergePlan = {
        absent: createRecordLists(),
        deletedInBackup: createRecordLists(),
        newer: createRecordLists(),
        deletedSince: createRecordLists(),
        unchanged: createRecordLists(),
    };
    for (const type of RECORD_TYPES) {
        for (const record of records[type]) {
            const group: RecordByType[RecordType][] =
                plan[compareVersions(record, storedVersions[type].get(record.id))][type];
            group.push(record);
        }
    }
    return plan;
}
