import type { RecordInput, RecordType } from "@/models/records";
import type { StoredCover } from "@/services/cover-store";
import {
    getServerTime,
    type PreparedWrite,
    prepareInsert,
    type RecordChanges,
    updateRecords,
} from "@/storage/record-writes";
import type { Transaction } from "@/storage/transaction";
import { splitIntoBatches } from "@/utils/collections";

import type { ImportTask } from "./import-task";
import type { ImportPlan } from "./plan/plan-import";

const WRITE_BATCH_SIZE = 500;

type PrepareBatch = () => PreparedWrite;

/** Writes `batches` in order, preparing each while SQLite's thread stores the previous one. */
async function writeBatches(batches: readonly PrepareBatch[], task: ImportTask): Promise<void> {
    let runningWrite = Promise.resolve();
    try {
        for (const [index, prepareBatch] of batches.entries()) {
            const writeBatch = prepareBatch();
            await runningWrite;
            await task.reportProgress("saving", index / batches.length);
            runningWrite = writeBatch();
            // Its first statement is sent within the current task.
            await Promise.race([runningWrite, new Promise((resolve) => setTimeout(resolve, 0))]);
        }
    } finally {
        // A rollback must not start while a write is running.
        await runningWrite;
    }
    await task.reportProgress("saving", 1);
}

/** Writes the records of `plan` in `transaction`, giving each book its cover from `coverByBookId`. */
export async function writeImportPlan(
    transaction: Transaction,
    { newShelves, bookChanges }: ImportPlan,
    coverByBookId: ReadonlyMap<string, StoredCover>,
    task: ImportTask,
): Promise<void> {
    const serverTime = await getServerTime(transaction);

    function batchInserts<Type extends RecordType>(type: Type, inputs: RecordInput<Type>[]): PrepareBatch[] {
        const inputBatches = splitIntoBatches(inputs, WRITE_BATCH_SIZE);
        return inputBatches.map((batch) => () => prepareInsert(transaction, type, batch, serverTime));
    }

    // An update reads its records first, so nothing of it can be prepared.
    function batchUpdates<Type extends RecordType>(type: Type, changesList: RecordChanges<Type>[]): PrepareBatch[] {
        const changeBatches = splitIntoBatches(changesList, WRITE_BATCH_SIZE);
        return changeBatches.map((batch) => () => () => updateRecords(transaction, type, batch));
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
    await writeBatches(batches, task);
}
