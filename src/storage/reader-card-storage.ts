import { and, not } from "drizzle-orm";

import type { BookSummary } from "@/models/book";
import { READER_CARD_ID } from "@/models/reader-card";
import { type CoverBookIds, type ReaderProfile, readerProfileSchema } from "@/models/reader-profile";

import { findRecord } from "./record-queries";
import { upsertRecord } from "./record-writes";
import { books, bookSummaryColumns } from "./schema/books";
import { isInList } from "./sql-helpers";
import type { Connection, Transaction } from "./transaction";

/** Returns the Reader Card's editable fields, which are empty until it is first saved. */
export async function getReaderProfile(connection: Connection): Promise<ReaderProfile> {
    return readerProfileSchema.parse((await findRecord(connection, "readerCard", READER_CARD_ID)) ?? {});
}

/** Creates or updates the Reader Card. */
export function saveReaderProfile(transaction: Transaction, profile: ReaderProfile): Promise<void> {
    return upsertRecord(transaction, "readerCard", { ...profile, id: READER_CARD_ID });
}

/** Returns the book of each slot in `coverBookIds`; null when the slot is empty or its book is deleted. */
export async function listSlotBooks(
    connection: Connection,
    coverBookIds: CoverBookIds,
): Promise<(BookSummary | null)[]> {
    const bookIds = coverBookIds.filter((id) => id !== null);
    const rows = await connection
        .select(bookSummaryColumns)
        .from(books)
        .where(and(isInList(books.id, bookIds), not(books.deleted)));
    return coverBookIds.map((id) => rows.find((book) => book.id === id) ?? null);
}
