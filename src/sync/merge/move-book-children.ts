import { getPositionUnit } from "@/models/position";
import type { BookChildType, RecordByType } from "@/models/records";
import { listBookChildren } from "@/storage/record-queries";
import { deleteRecords, updateRecords } from "@/storage/record-writes";
import type { Transaction } from "@/storage/transaction";
import { groupByKey } from "@/utils/collections";

import { keepOverwrittenText } from "../overwritten-text";
import { combineReads } from "./combine-records";
import { combinePairs, mapDuplicateIds, type RecordPair } from "./record-pairs";

type IdMap = ReadonlyMap<string, string>;

/** Two children of one book are the same entry when these values are equal. */
const IDENTITY_GETTERS: { [Type in BookChildType]: (child: RecordByType[Type]) => unknown[] } = {
    read: ({ outcome, finishedAt, format }) => [outcome, finishedAt, getPositionUnit(format)],
    session: ({ readId, date, toPos, minutes }) => [readId, date, toPos, minutes],
    reviewCopy: ({ source, dueAt, state }) => [source, dueAt, state],
    quote: ({ text, comment }) => [text, comment],
    note: ({ text }) => [text],
};

/** Moves the children of `type` to the kept books and deletes those that are already there, which it returns. */
async function moveChildren<Type extends BookChildType>(
    transaction: Transaction,
    type: Type,
    keptBookIds: IdMap,
): Promise<RecordPair<RecordByType[Type]>[]> {
    const getKey = (child: RecordByType[Type]): string => JSON.stringify([child.bookId, IDENTITY_GETTERS[type](child)]);
    const keptChildren = await listBookChildren(transaction.connection, type, [...keptBookIds.values()]);
    const unmatchedChildrenByKey = groupByKey(keptChildren, getKey);
    const movedChildren: RecordByType[Type][] = [];
    const pairs: RecordPair<RecordByType[Type]>[] = [];

    for (const child of await listBookChildren(transaction.connection, type, [...keptBookIds.keys()])) {
        const movedChild = { ...child, bookId: keptBookIds.get(child.bookId) ?? child.bookId };
        const kept = unmatchedChildrenByKey.get(getKey(movedChild))?.shift();
        if (kept) {
            pairs.push({ kept, duplicate: movedChild });
        } else {
            movedChildren.push(movedChild);
        }
    }
    await updateRecords(transaction, type, movedChildren);
    await deleteRecords(transaction, type, [...mapDuplicateIds(pairs).keys()]);
    return pairs;
}

async function moveReads(transaction: Transaction, keptBookIds: IdMap): Promise<void> {
    const pairs = await moveChildren(transaction, "read", keptBookIds);
    await updateRecords(transaction, "read", combinePairs(pairs, combineReads));
    const conflicts = pairs.map(({ kept, duplicate }) => ({ loser: duplicate, winner: combineReads(kept, duplicate) }));
    await keepOverwrittenText(transaction, conflicts);

    const keptReadIds = mapDuplicateIds(pairs);
    const sessions = await listBookChildren(transaction.connection, "session", [...keptBookIds.keys()]);
    const changesList = sessions.flatMap((session) => {
        const readId = keptReadIds.get(session.readId);
        return readId ? { id: session.id, readId } : [];
    });
    await updateRecords(transaction, "session", changesList);
}

/** Moves everything attached to each duplicate book to its kept book. `keptBookIds` is keyed by the duplicate's id. */
export async function moveBookChildren(transaction: Transaction, keptBookIds: IdMap): Promise<void> {
    await moveReads(transaction, keptBookIds);
    for (const type of ["session", "reviewCopy", "quote", "note"] as const) {
        await moveChildren(transaction, type, keptBookIds);
    }
}
