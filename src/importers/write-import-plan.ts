import type { RecordInput, RecordType } from "@/models/records";
import type { StoredCover } from "@/services/cover-store";
import { insertRecords, type RecordChanges, updateRecords } from "@/storage/record-writes";
import type { Transaction } from "@/storage/transaction";
import { splitIntoBatches } from "@/utils/collections";

import type { ImportTask } from "./import-task";
import type { ImportPlan } from "./plan/plan-import";

// The screen can respond to Cancel only between batches.
const WRITE_BATCH_SIZE = 500;

type WriteBatch = () => Promise<unknown>;

/** Writes the records of `plan` in `transaction`, giving each book its cover from `coverByBookId`. */
export async function writeImportPlan(
    transaction: Transaction,
    { newShelves, bookChanges }: ImportPlan,
    coverByBookId: ReadonlyMap<string, StoredCover>,
    task: ImportTask,
): Promise<void> {
    function batchInserts<Type extends RecordType>(type: Type, inputs: RecordInput<Type>[]): WriteBatch[] {
        const inputBatches = splitIntoBatches(inputs, WRITE_BATCH_SIZE);
        return inputBatches.map((batch) => () => insertRecords(transaction, type, batch));
    }

    function batchUpdates<Type extends RecordType>(type: Type, changesList: RecordChanges<Type>[]): WriteBatch[] {
        const changeBatches = splitIntoBatches(changesList, WRITE_BATCH_SIZE);
        return changeBatches.map((batch) => () => updateRecords(transaction, type, batch));
    }

    const addCover = <Fields extends { id: string }>(book: Fields): Fields =>
        coverByBookId.has(book.id) ? { ...book, ...coverByBookId.get(book.id) } : book;
    const newBooks = bookChanges.flatMap((changes) => changes.newBook ?? []).map(addCover);
    const changedBooks = bookChanges.flatMap((changes) => changes.changedBook ?? []).map(addCover);
    const newReads = bookChanges.flatMap((changes) => changes.newReads);
    const changedReads = bookChanges.flatMap((changes) => changes.changedReads);
    const newSessions = bookChanges.flatMap((changes) => changes.newSessions);
    const changedSessions = bookChanges.flatMap((changes) => changes.changedSessions);
    const newQuotes = bookChanges.flatMap((changes) => changes.newQuotes);
    const changedQuotes = bookChanges.flatMap((changes) => changes.changedQuotes);
    const newNotes = bookChanges.flatMap((changes) => changes.newNotes);
    const changedNotes = bookChanges.flatMap((changes) => changes.changedNotes);

    const batches = [
        ...batchInserts("book", newBooks),
        ...batchUpdates("book", changedBooks),
        ...batchInserts("read", newReads),
        ...batchUpdates("read", changedReads),
        ...batchInserts("session", newSessions),
        ...batchUpdates("session", changedSessions),
        ...batchInserts("quote", newQuotes),
        ...batchUpdates("quote", changedQuotes),
        ...batchInserts("note", newNotes),
        ...batchUpdates("note", changedNotes),
        ...batchInserts("shelf", newShelves),
    ];
    for (const [index, writeBatch] of batches.entries()) {
        await task.reportProgress("saving", index / batches.length);
        await writeBatch();
    }
    await task.reportProgress("saving", 1);
}
