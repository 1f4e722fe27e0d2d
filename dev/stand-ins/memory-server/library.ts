import type { ApiSchemas } from "@/api/api-client";
import type { PushResult, SyncRecord } from "@/api/sync-api";
import { isNewerVersion } from "@/models/records";

import { HttpError } from "./errors";

const MAX_RECORD_COUNT = 500;
const MAX_RECORD_BYTES = 256 * 1024;
const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000;
const IDENTIFIER_PATTERN = /^[!-~]{1,128}$/;

/** What the server holds for one account. */
export interface ServerLibrary {
    /** In sequence order. */
    entryByKey: Map<string, { record: SyncRecord; sequenceNumber: number }>;
    coverBytesByKey: Map<string, Uint8Array<ArrayBuffer>>;
    checkpoints: string[];
    lastSequenceNumber: number;
}

/** Returns a copy of `source`, or an empty library. */
export function createLibrary(source?: ServerLibrary): ServerLibrary {
    return {
        entryByKey: new Map(source?.entryByKey),
        coverBytesByKey: new Map(source?.coverBytesByKey),
        checkpoints: [...(source?.checkpoints ?? [])],
        lastSequenceNumber: source?.lastSequenceNumber ?? 0,
    };
}

/** Throws unless `checkpoint` is absent or one that `library` has issued. */
export function verifyCheckpoint(library: ServerLibrary, checkpoint?: string | null): void {
    if (checkpoint && !library.checkpoints.includes(checkpoint)) {
        throw new HttpError("unknown_checkpoint");
    }
}

function findRejectionReason(record: SyncRecord, serverTime: number): ApiSchemas["RejectedResult"]["reason"] | null {
    if (record.updatedAt < 0 || ![record.type, record.id, record.changeId].every((id) => IDENTIFIER_PATTERN.test(id))) {
        return "invalid_record";
    }
    if (record.updatedAt > serverTime + MAX_CLOCK_SKEW_MS) {
        return "clock_ahead";
    }
    return new TextEncoder().encode(JSON.stringify(record.data)).length > MAX_RECORD_BYTES ? "record_too_large" : null;
}

function storeRecord(library: ServerLibrary, record: SyncRecord, cursor: number, serverTime: number): PushResult {
    const identifiers = { type: record.type, id: record.id, changeId: record.changeId };
    const reason = findRejectionReason(record, serverTime);
    if (reason) {
        return { ...identifiers, status: "rejected", reason, message: reason };
    }
    const key = `${record.type} ${record.id}`;
    const entry = library.entryByKey.get(key);
    if (entry && isNewerVersion(entry.record, record)) {
        return { ...identifiers, status: "stale", record: entry.record };
    }
    const isRepeat = entry && !isNewerVersion(record, entry.record);
    if (isRepeat) {
        return { ...identifiers, status: "accepted" };
    }
    if (entry && entry.sequenceNumber > cursor) {
        return { ...identifiers, status: "rejected", reason: "cursor_behind", message: "cursor_behind" };
    }
    library.lastSequenceNumber += 1;
    library.entryByKey.delete(key);
    library.entryByKey.set(key, { record, sequenceNumber: library.lastSequenceNumber });
    return { ...identifiers, status: "accepted" };
}

/** Implements `POST /sync/push`. `checkpoint` is the new random id. */
export function pushRecords(
    library: ServerLibrary,
    request: ApiSchemas["PushRequest"],
    { checkpoint, serverTime }: Omit<ApiSchemas["PushResponse"], "results">,
): ApiSchemas["PushResponse"] {
    if (request.records.length > MAX_RECORD_COUNT) {
        throw new HttpError("invalid_request");
    }
    verifyCheckpoint(library, request.checkpoint);
    library.checkpoints.push(checkpoint);
    const cursor = request.cursor ?? Infinity;
    const results = request.records.map((record) => storeRecord(library, record, cursor, serverTime));
    return { results, checkpoint, serverTime };
}

/** Implements `GET /sync/pull`. */
export function pullRecords(
    library: ServerLibrary,
    query: URLSearchParams,
    serverTime: number,
): ApiSchemas["PullResponse"] {
    verifyCheckpoint(library, query.get("checkpoint"));
    const since = Number(query.get("since"));
    const entries = [...library.entryByKey.values()].filter((entry) => entry.sequenceNumber > since);
    const page = entries.slice(0, MAX_RECORD_COUNT);
    return {
        records: page.map((entry) => entry.record),
        cursor: page.at(-1)?.sequenceNumber ?? since,
        hasMore: entries.length > page.length,
        checkpoint: library.checkpoints.at(-1) ?? null,
        serverTime,
    };
}
