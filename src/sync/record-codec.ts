import type { SyncRecord } from "@/api/sync-api";
import { RECORD_SCHEMAS, type RecordByType, type RecordType } from "@/models/records";

/** Each device derives these for itself. */
const DEVICE_ONLY_FIELDS = new Set(["coverLocalPath", "fromPos"]);

function filterFields(fields: object, isKept: (field: string) => boolean): Record<string, unknown> {
    return Object.fromEntries(Object.entries(fields).filter(([field]) => isKept(field)));
}

function isSyncedField(field: string): boolean {
    return !DEVICE_ONLY_FIELDS.has(field);
}

/** Returns `record` in its wire format, with its `unknownFields` beside the known ones. */
export function encodeRecord(type: RecordType, record: RecordByType[RecordType]): SyncRecord {
    const { id, updatedAt, changeId, deleted, unknownFields, ...fields } = record;
    return {
        type,
        id,
        updatedAt,
        changeId,
        deleted,
        data: { ...unknownFields, ...filterFields(fields, isSyncedField) },
    };
}

/** Returns the record of `type` that `syncRecord` holds, or null when it is invalid in this release. */
export function decodeRecord<Type extends RecordType>(type: Type, syncRecord: SyncRecord): RecordByType[Type] | null {
    const { id, updatedAt, changeId, deleted, data } = syncRecord;
    const schema = RECORD_SCHEMAS[type];
    const unknownFields = filterFields(data, (field) => !(field in schema.shape));
    const result = schema.safeParse({
        ...filterFields(data, isSyncedField),
        id,
        updatedAt,
        changeId,
        deleted,
        unknownFields: Object.keys(unknownFields).length > 0 ? unknownFields : null,
    });
    return result.success ? (result.data as RecordByType[Type]) : null;
}
