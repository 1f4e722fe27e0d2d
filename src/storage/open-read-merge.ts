import { and, eq } from "drizzle-orm";

import { compareByCreation } from "@/models/creation-order";
import { MAX_LONG_TEXT_LENGTH } from "@/models/fields";
import { getPositionUnit } from "@/models/position";
import type { Read } from "@/models/read";
import { groupByKey } from "@/utils/collections";

import { reorderReads } from "./book-status-storage";
import { listRecords } from "./record-queries";
import { deleteRecords, updateRecord, updateRecords } from "./record-writes";
import { reads, sessions } from "./schema/progress";
import { isInList } from "./sql-helpers";
import type { Transaction } from "./transaction";

type MergedFields = Pick<Read, "startedAt" | "startPos" | "rating" | "narrationRating" | "review">;

function combineFields(openReads: readonly Read[]): MergedFields {
    const reviews = new Set(openReads.flatMap((read) => read.review || []));
    return {
        startedAt: openReads.flatMap((read) => read.startedAt ?? []).sort()[0] ?? null,
        startPos: Math.min(...openReads.map((read) => read.startPos)),
        rating: openReads.flatMap((read) => read.rating ?? [])[0] ?? null,
        narrationRating: openReads.flatMap((read) => read.narrationRating ?? [])[0] ?? null,
        review: [...reviews].join("\n\n").slice(0, MAX_LONG_TEXT_LENGTH) || null,
    };
}

async function mergeReads(transaction: Transaction, oldestRead: Read, newerReads: readonly Read[]): Promise<void> {
    const fields = combineFields([oldestRead, ...newerReads]);
    // An unchanged Read is not rewritten, because the new version would win over an edit on another device.
    if (Object.entries(fields).some(([field, value]) => oldestRead[field as keyof MergedFields] !== value)) {
        await updateRecord(transaction, "read", { ...fields, id: oldestRead.id });
    }

    const newerReadIds = newerReads.map((read) => read.id);
    const isMovedSession = and(isInList(sessions.readId, newerReadIds), eq(sessions.deleted, false));
    const movedSessions = await listRecords(transaction.connection, "session", isMovedSession);
    const sessionChanges = movedSessions.map(({ id }) => ({ id, readId: oldestRead.id }));
    await updateRecords(transaction, "session", sessionChanges);
    await deleteRecords(transaction, "read", newerReadIds);
    await reorderReads(transaction, [oldestRead.bookId]);
}

/**
 * Leaves each of `bookIds` with at most one open Read per position unit. The Sessions, ratings and review of the
 * others move to the oldest, so every device keeps the same Read.
 */
export async function mergeOpenReads(transaction: Transaction, bookIds: readonly string[]): Promise<void> {
    const isOpen = and(isInList(reads.bookId, bookIds), eq(reads.outcome, "in_progress"), eq(reads.deleted, false));
    const openReads = (await listRecords(transaction.connection, "read", isOpen)).sort(compareByCreation);
    const groups = groupByKey(openReads, (read) => `${getPositionUnit(read.format)}:${read.bookId}`);
    for (const [oldestRead, ...newerReads] of groups.values()) {
        if (oldestRead && newerReads.length > 0) {
            await mergeReads(transaction, oldestRead, newerReads);
        }
    }
}
