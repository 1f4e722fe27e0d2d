import type { ServerTransport } from "@/services/server-transport";
import { concatenateBytes } from "@/utils/collections";

import { type ApiSchemas, createApiClient, unwrapResult } from "./api-client";

export type SyncRecord = ApiSchemas["SyncRecord"];
export type PushResult = ApiSchemas["PushResponse"]["results"][number];

export interface CoverKey {
    bookId: string;
    coverHash: string;
}

/** The sync routes for one token. Each rejects with an ApiError. */
export interface SyncApi {
    /** With `cursor`, a record that would replace a version stored after it is rejected as "cursor_behind". */
    pushRecords: (
        records: SyncRecord[],
        checkpoint: string | null,
        cursor?: number,
    ) => Promise<ApiSchemas["PushResponse"]>;
    pullRecords: (cursor: number, checkpoint: string | null) => Promise<ApiSchemas["PullResponse"]>;
    /** Resolves to the checkpoint to send with the next request. */
    uploadCover: (key: CoverKey, jpegBytes: Uint8Array, checkpoint: string | null) => Promise<string>;
    /** Resolves to null when no device has uploaded the cover yet. */
    downloadCover: (key: CoverKey) => Promise<Uint8Array | null>;
}

// React Native's Blob and FormData cannot hold bytes, whereas every platform's fetch sends a Uint8Array.
function encodeMultipartFile(jpegBytes: Uint8Array, boundary: string): Uint8Array {
    const encoder = new TextEncoder();
    const headers = 'Content-Disposition: form-data; name="file"; filename="cover.jpg"\r\nContent-Type: image/jpeg';
    const prefix = encoder.encode(`--${boundary}\r\n${headers}\r\n\r\n`);
    const suffix = encoder.encode(`\r\n--${boundary}--\r\n`);
    return concatenateBytes([prefix, jpegBytes, suffix]);
}

/** Returns the sync routes of the server behind `transport`, authorized by `token`. */
export function createSyncApi(transport: ServerTransport, token: string): SyncApi {
    const client = createApiClient(transport, token);
    return {
        pushRecords: async (records, checkpoint, cursor) =>
            unwrapResult(await client.POST("/sync/push", { body: { records, checkpoint, cursor } })),
        pullRecords: async (since, checkpoint) =>
            unwrapResult(await client.GET("/sync/pull", { params: { query: { since, checkpoint } } })),
        uploadCover: async ({ bookId, coverHash }, jpegBytes, checkpoint) => {
            // A file cannot contain its own hash, which makes the hash a safe boundary.
            const result = await client.PUT("/covers/{bookId}", {
                params: { path: { bookId }, query: { hash: coverHash, checkpoint } },
                headers: { "Content-Type": `multipart/form-data; boundary=${coverHash}` },
                body: { file: "cover.jpg" },
                bodySerializer: () => encodeMultipartFile(jpegBytes, coverHash),
            });
            return unwrapResult(result).checkpoint;
        },
        downloadCover: async ({ bookId, coverHash }) => {
            const result = await client.GET("/covers/{bookId}", {
                params: { path: { bookId }, query: { hash: coverHash } },
                parseAs: "arrayBuffer",
            });
            return result.response.status === 404 ? null : new Uint8Array(unwrapResult(result));
        },
    };
}
