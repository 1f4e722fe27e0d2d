import { type ReadingTimer, readingTimerSchema } from "@/models/reading-timer";

import { deleteLocalValues, type LocalValue } from "./local-value-storage";
import { localValues } from "./schema/local-values";
import { isInList } from "./sql-helpers";
import type { Transaction } from "./transaction";

/** Names the timer of the book with `bookId`. It exists from Start until its time is logged or discarded. */
export function getTimerValue(bookId: string): LocalValue<ReadingTimer> {
    return { key: `timer:${bookId}`, schema: readingTimerSchema };
}

/** Deletes the timers of the books with `bookIds` in one statement. */
export async function deleteTimers(transaction: Transaction, bookIds: readonly string[]): Promise<void> {
    const keys = bookIds.map((bookId) => getTimerValue(bookId).key);
    await deleteLocalValues(transaction, isInList(localValues.key, keys));
}
