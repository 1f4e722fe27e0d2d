import { and, eq, isNotNull, isNull, notExists, or, sql } from "drizzle-orm";

import { ApiError, type ApiErrorCode } from "@/api/api-error";
import type { CoverKey } from "@/api/sync-api";
import { books } from "@/storage/schema/books";
import { syncedCovers } from "@/storage/schema/sync-state";
import { upsertRows } from "@/storage/sql-helpers";
import { getSyncState, SYNC_STATE_SCOPE, updateSyncState } from "@/storage/sync-state-storage";
import type { Transaction } from "@/storage/transaction";
import { IS_CURRENT_COVER, NEEDS_COVER_UPLOAD } from "@/storage/unsynced-storage";
import { splitIntoBatches } from "@/utils/collections";

import type { SyncRun } from "./sync-run";

const CONCURRENT_DOWNLOAD_COUNT = 5;
/** Up to this many covers transfer too quickly to show progress. */
const MAX_UNREPORTED_COVER_COUNT = 5;

/** Repeating a request that failed with one of these cannot succeed. */
const REJECTION_CODES: readonly ApiErrorCode[] = [
    "payload_too_large",
    "unsupported_cover_type",
    "cover_hash_mismatch",
    "invalid_request",
];

interface PendingCover extends CoverKey {
    /** Null for a download. */
    coverLocalPath: string | null;
}

type TransferResult = CoverKey &
    (
        | { status: "missingOnDevice" | "missingOnServer" }
        | { status: "uploaded"; checkpoint: string }
        | { status: "downloaded"; coverLocalPath: string }
        | { status: "rejected"; syncError: string }
    );

async function listPendingCovers({ connection }: Transaction): Promise<PendingCover[]> {
    // The server eventually deletes a replaced cover, so one that is chosen again must be uploaded again.
    await connection.delete(syncedCovers).where(notExists(sql`(select 1 from books where ${IS_CURRENT_COVER})`));
    return connection
        .select({ bookId: books.id, coverHash: sql<string>`${books.coverHash}`, coverLocalPath: books.coverLocalPath })
        .from(books)
        .leftJoin(syncedCovers, IS_CURRENT_COVER)
        .where(and(isNotNull(books.coverHash), or(isNull(books.coverLocalPath), NEEDS_COVER_UPLOAD)));
}

async function uploadCover(
    { api, coverStore, database }: SyncRun,
    key: CoverKey,
    path: string,
): Promise<TransferResult> {
    const jpegBytes = await coverStore.readCover(path);
    if (!jpegBytes) {
        return { ...key, status: "missingOnDevice" };
    }
    const { checkpoint } = await getSyncState(database.connection);
    return { ...key, status: "uploaded", checkpoint: await api.uploadCover(key, jpegBytes, checkpoint) };
}

async function downloadCover({ api, coverStore, database }: SyncRun, key: CoverKey): Promise<TransferResult> {
    const jpegBytes = await api.downloadCover(key);
    // Saving inside a write keeps a response that arrives after sign-out from leaving a file behind.
    const cover = jpegBytes && (await database.write(() => coverStore.saveCover(jpegBytes)));
    return cover?.coverHash === key.coverHash
        ? { ...key, ...cover, status: "downloaded" }
        : { ...key, status: "missingOnServer" };
}

async function transferCover(run: SyncRun, { coverLocalPath, ...key }: PendingCover): Promise<TransferResult> {
    try {
        return await (coverLocalPath === null ? downloadCover(run, key) : uploadCover(run, key, coverLocalPath));
    } catch (error) {
        if (error instanceof ApiError && REJECTION_CODES.includes(error.code)) {
            return { ...key, status: "rejected", syncError: error.code };
        }
        throw error;
    }
}

async function saveTransferResult(transaction: Transaction, result: TransferResult): Promise<void> {
    const { connection, changedScopes } = transaction;
    const { bookId, coverHash, status } = result;
    if (status === "downloaded" || status === "missingOnDevice") {
        await connection
            .update(books)
            .set({ coverLocalPath: status === "downloaded" ? result.coverLocalPath : null })
            .where(and(eq(books.id, bookId), eq(books.coverHash, coverHash)));
        changedScopes.add("book");
    }
    if (status === "uploaded" || status === "downloaded" || status === "rejected") {
        const syncError = status === "rejected" ? result.syncError : null;
        await upsertRows(connection, syncedCovers, [{ bookId, coverHash, syncError }]);
        changedScopes.add(SYNC_STATE_SCOPE);
    }
    if (status === "uploaded") {
        await updateSyncState(transaction, { checkpoint: result.checkpoint });
    }
}

/** Each upload is its own batch, because the checkpoints of concurrent uploads would have no known order. */
function splitIntoTransferBatches(covers: readonly PendingCover[]): PendingCover[][] {
    const uploads = covers.filter((cover) => cover.coverLocalPath !== null);
    const downloads = covers.filter((cover) => cover.coverLocalPath === null);
    return [...splitIntoBatches(uploads, 1), ...splitIntoBatches(downloads, CONCURRENT_DOWNLOAD_COUNT)];
}

/** Uploads the covers that the server lacks and downloads those that this device lacks. A 404 stays pending. */
export async function transferCovers(run: SyncRun): Promise<void> {
    const covers = await run.database.write(listPendingCovers);
    let completedCount = 0;
    for (const batch of splitIntoTransferBatches(covers)) {
        if (covers.length > MAX_UNREPORTED_COVER_COUNT) {
            run.reportProgress({ step: "covers", completedCount, totalCount: covers.length });
        }
        const results = await Promise.all(batch.map((cover) => transferCover(run, cover)));
        await run.database.write(async (transaction) => {
            for (const result of results) {
                await saveTransferResult(transaction, result);
            }
        });
        if (run.isNextSyncQueued()) {
            return;
        }
        completedCount += batch.length;
    }
}
