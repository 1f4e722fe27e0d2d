import { ENTRY_DRAFTS, listDrafts } from "./journal/draft-storage";
import { setLocalValue } from "./local-value-storage";
import { deleteTimers } from "./reading-timer-storage";
import type { Transaction } from "./transaction";

/** Deletes the timers and the journal drafts of the books with `bookIds`. */
export async function deleteBookLocalValues(transaction: Transaction, bookIds: readonly string[]): Promise<void> {
    if (bookIds.length === 0) {
        return;
    }
    await deleteTimers(transaction, bookIds);
    const drafts = await listDrafts(transaction.connection);
    const remainingDrafts = drafts.filter((draft) => !bookIds.includes(draft.values.bookId));
    await setLocalValue(transaction, ENTRY_DRAFTS, remainingDrafts);
}
