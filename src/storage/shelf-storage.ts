import { not } from "drizzle-orm";

import type { Shelf } from "@/models/shelf";
import { createShelfNameSchema } from "@/models/shelf-name";

import { listRecords } from "./record-queries";
import { insertRecord, updateRecord, updateRecords } from "./record-writes";
import { shelves } from "./schema/shelves";
import type { Connection, Transaction } from "./transaction";

export interface ShelfNameInput {
    /** The shelf to rename. Undefined creates one. */
    shelfId?: string;
    name: string;
}

/** `nameError` is the message for the name field; nothing was saved when it is set. */
export type ShelfNameResult = { shelfId: string } | { nameError: string };

/** Returns the custom shelves in the reader's order. */
export async function listShelves(connection: Connection): Promise<Shelf[]> {
    const records = await listRecords(connection, "shelf", not(shelves.deleted));
    return records.sort((first, second) => first.sortOrder - second.sortOrder || first.createdAt - second.createdAt);
}

/** Renames the shelf with `shelfId`, or creates a shelf after the last one. */
export async function saveShelfName(
    transaction: Transaction,
    { shelfId, name }: ShelfNameInput,
): Promise<ShelfNameResult> {
    const otherShelves = (await listShelves(transaction.connection)).filter((shelf) => shelf.id !== shelfId);
    const issue = createShelfNameSchema(otherShelves.map((shelf) => shelf.name)).safeParse(name).error?.issues[0];
    if (issue) {
        return { nameError: issue.message };
    }
    if (shelfId !== undefined) {
        await updateRecord(transaction, "shelf", { id: shelfId, name, deleted: false });
        return { shelfId };
    }
    const sortOrder = (otherShelves.at(-1)?.sortOrder ?? -1) + 1;
    return { shelfId: (await insertRecord(transaction, "shelf", { name, sortOrder })).id };
}

/** Moves the shelf with `shelfId` by `offset` positions; a negative `offset` moves it toward the start. */
export async function moveShelf(transaction: Transaction, shelfId: string, offset: number): Promise<void> {
    const orderedShelves = await listShelves(transaction.connection);
    const index = orderedShelves.findIndex((shelf) => shelf.id === shelfId);
    if (index === -1) {
        return;
    }
    orderedShelves.splice(Math.max(0, index + offset), 0, ...orderedShelves.splice(index, 1));
    const changesList = orderedShelves.flatMap((shelf, sortOrder) =>
        shelf.sortOrder === sortOrder ? [] : { id: shelf.id, sortOrder },
    );
    await updateRecords(transaction, "shelf", changesList);
}
