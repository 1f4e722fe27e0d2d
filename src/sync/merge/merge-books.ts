import { and, eq } from "drizzle-orm";

import type { Book } from "@/models/book";
import { deriveStatus } from "@/models/book-status";
import { getTitleKey, isSameBook } from "@/models/duplicates";
import { READER_CARD_ID } from "@/models/reader-card";
import { listReadsByBookId } from "@/storage/book-detail-storage";
import { reorderReads } from "@/storage/book-status-storage";
import { getLocalValue, setLocalValue } from "@/storage/local-value-storage";
import { getTimerValue } from "@/storage/reading-timer-storage";
import { findRecord, listRecords } from "@/storage/record-queries";
import { deleteRecords, updateRecord, updateRecords } from "@/storage/record-writes";
import { books } from "@/storage/schema/books";
import type { Connection, Transaction } from "@/storage/transaction";
import { groupByKey } from "@/utils/collections";

import { combineBooks } from "./combine-records";
import { moveBookChildren } from "./move-book-children";
import { combinePairs, mapDuplicateIds, type RecordPair } from "./record-pairs";

const MATCH_KEY_GETTERS: ((book: Book) => string | null)[] = [(book) => book.isbn13, (book) => getTitleKey(book.title)];

function listLiveBooks(connection: Connection, hasSynced: boolean): Promise<Book[]> {
    return listRecords(connection, "book", and(eq(books.deleted, false), eq(books.hasSynced, hasSynced)));
}

/** Each book is in at most one pair, and ISBNs are matched first, so two editions of a title stay two books. */
function pairBooks(accountBooks: readonly Book[], localBooks: readonly Book[]): RecordPair<Book>[] {
    const pairs: RecordPair<Book>[] = [];
    const pairedBooks = new Set<Book>();
    for (const getMatchKey of MATCH_KEY_GETTERS) {
        const accountBooksByKey = groupByKey(accountBooks, getMatchKey);
        accountBooksByKey.delete(null);
        for (const duplicate of localBooks.filter((book) => !pairedBooks.has(book))) {
            const candidates = accountBooksByKey.get(getMatchKey(duplicate));
            const kept = candidates?.find((book) => !pairedBooks.has(book) && isSameBook(book, duplicate));
            if (kept) {
                pairs.push({ kept, duplicate });
                pairedBooks.add(kept).add(duplicate);
            }
        }
    }
    return pairs;
}

async function updateKeptBooks(transaction: Transaction, pairs: readonly RecordPair<Book>[]): Promise<void> {
    const bookIds = pairs.map(({ kept }) => kept.id);
    await reorderReads(transaction, bookIds);
    const readsByBookId = await listReadsByBookId(transaction.connection, bookIds);
    const changedBooks = combinePairs(pairs, (kept, duplicate) => {
        const book = combineBooks(kept, duplicate);
        return { ...book, status: deriveStatus(readsByBookId.get(book.id) ?? [], book.status) };
    });
    await updateRecords(transaction, "book", changedBooks);
}

async function moveTimers(transaction: Transaction, pairs: readonly RecordPair<Book>[]): Promise<void> {
    for (const { kept, duplicate } of pairs.filter((pair) => pair.duplicate.status === "reading")) {
        const timer = await getLocalValue(transaction.connection, getTimerValue(duplicate.id));
        if (timer) {
            await setLocalValue(transaction, getTimerValue(kept.id), timer);
            await setLocalValue(transaction, getTimerValue(duplicate.id), null);
        }
    }
}

async function moveReaderCardCovers(transaction: Transaction, keptBookIds: ReadonlyMap<string, string>): Promise<void> {
    const card = await findRecord(transaction.connection, "readerCard", READER_CARD_ID);
    if (card?.coverBookIds.some((bookId) => bookId && keptBookIds.has(bookId))) {
        const coverBookIds = card.coverBookIds.map((bookId) => bookId && (keptBookIds.get(bookId) ?? bookId));
        await updateRecord(transaction, "readerCard", { id: card.id, coverBookIds });
    }
}

/** Merges each never-synced book into the account's copy of it. As in an import, only empty fields are filled. */
export async function mergeBooks(transaction: Transaction): Promise<void> {
    const localBooks = await listLiveBooks(transaction.connection, false);
    if (localBooks.length === 0) {
        return;
    }
    const pairs = pairBooks(await listLiveBooks(transaction.connection, true), localBooks);
    const keptBookIds = mapDuplicateIds(pairs);
    await moveBookChildren(transaction, keptBookIds);
    await updateKeptBooks(transaction, pairs);
    await moveTimers(transaction, pairs);
    await moveReaderCardCovers(transaction, keptBookIds);
    await deleteRecords(transaction, "book", [...keptBookIds.keys()]);
}
