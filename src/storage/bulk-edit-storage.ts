import { type BulkEdit, getEditedValue } from "@/models/bulk-edit";

import { listRecordsById } from "./record-queries";
import { type RecordChanges, updateRecords } from "./record-writes";
import type { Transaction } from "./transaction";

/** Applies `edit` to the books with `bookIds`, skipping deleted and unaffected ones. Returns the changes that undo it. */
export async function applyBulkEdit(
    transaction: Transaction,
    bookIds: readonly string[],
    edit: BulkEdit,
): Promise<RecordChanges<"book">[]> {
    const changesList: RecordChanges<"book">[] = [];
    const undoChangesList: RecordChanges<"book">[] = [];
    for (const book of await listRecordsById(transaction.connection, "book", bookIds)) {
        const editedValue = getEditedValue(book, edit);
        if (!book.deleted && JSON.stringify(editedValue) !== JSON.stringify(book[edit.field])) {
            changesList.push({ id: book.id, [edit.field]: editedValue });
            undoChangesList.push({ id: book.id, [edit.field]: book[edit.field] });
        }
    }
    await updateRecords(transaction, "book", changesList);
    return undoChangesList;
}
