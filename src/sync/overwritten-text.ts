import type { AnyRecord } from "@/models/records";
import { listRecordsById } from "@/storage/record-queries";
import { insertRecords } from "@/storage/record-writes";
import type { Transaction } from "@/storage/transaction";
import { toCalendarDate } from "@/utils/dates";

export interface Conflict {
    loser: AnyRecord;
    winner: AnyRecord;
}

/** Returns the review, quote comment or note text among a record's `fields`, or "" when it has none. */
export function getWrittenText(fields: Record<string, unknown>): string {
    const text = "comment" in fields ? fields.comment : (fields.review ?? fields.text);
    return typeof text === "string" ? text : "";
}

/** Saves as a Note each loser's note text, review or quote comment that its winner does not contain. */
export async function keepOverwrittenText(transaction: Transaction, conflicts: readonly Conflict[]): Promise<void> {
    const date = toCalendarDate(transaction.now);
    const notes = conflicts.flatMap(({ loser, winner }) => {
        const text = getWrittenText(loser);
        return "bookId" in winner && !getWrittenText(winner).includes(text)
            ? { bookId: winner.bookId, date, text }
            : [];
    });
    if (notes.length === 0) {
        return;
    }
    const bookIds = notes.map((note) => note.bookId);
    const books = await listRecordsById(transaction.connection, "book", bookIds);
    const erasedBookIds = new Set(books.filter((book) => book.isErased).map((book) => book.id));
    const keptNotes = notes.filter((note) => !erasedBookIds.has(note.bookId));
    await insertRecords(transaction, "note", keptNotes);
}
