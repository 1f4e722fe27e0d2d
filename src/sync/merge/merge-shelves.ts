import { and, eq, inArray, ne } from "drizzle-orm";

import { compareByCreation } from "@/models/creation-order";
import { listRecords } from "@/storage/record-queries";
import { updateRecords } from "@/storage/record-writes";
import { books, bookTags } from "@/storage/schema/books";
import { shelves } from "@/storage/schema/shelves";
import { isInList } from "@/storage/sql-helpers";
import type { Transaction } from "@/storage/transaction";
import { groupByKey } from "@/utils/collections";
import { normalizeText } from "@/utils/text";

async function moveBooks(transaction: Transaction, keptIdByMergedId: ReadonlyMap<string, string>): Promise<void> {
    const bookIds = transaction.connection
        .select({ bookId: bookTags.bookId })
        .from(bookTags)
        .where(and(eq(bookTags.kind, "shelf"), isInList(bookTags.key, [...keptIdByMergedId.keys()])));
    const movedBooks = await listRecords(transaction.connection, "book", inArray(books.id, bookIds));
    const changesList = movedBooks.map(({ id, shelfIds }) => ({
        id,
        shelfIds: [...new Set(shelfIds.map((shelfId) => keptIdByMergedId.get(shelfId) ?? shelfId))],
    }));
    await updateRecords(transaction, "book", changesList);
}

/**
 * Merges shelves of the same name into the oldest. A merged shelf keeps its name in its tombstone, so a book that an
 * offline device adds to it later is moved too.
 */
export async function mergeShelves(transaction: Transaction): Promise<void> {
    const namedShelves = await listRecords(transaction.connection, "shelf", ne(shelves.name, ""));
    const groups = groupByKey(namedShelves.sort(compareByCreation), (shelf) => normalizeText(shelf.name));
    const keptIdByMergedId = new Map<string, string>();
    for (const group of groups.values()) {
        const keptShelf = group.find((shelf) => !shelf.deleted);
        for (const shelf of group) {
            if (keptShelf && shelf !== keptShelf) {
                keptIdByMergedId.set(shelf.id, keptShelf.id);
            }
        }
    }

    const duplicateShelves = namedShelves.filter((shelf) => !shelf.deleted && keptIdByMergedId.has(shelf.id));
    const changesList = duplicateShelves.map(({ id }) => ({ id, deleted: true }));
    await updateRecords(transaction, "shelf", changesList);
    await moveBooks(transaction, keptIdByMergedId);
}
