import { getSyncState, updateSyncState } from "@/storage/sync-state-storage";
import type { Transaction } from "@/storage/transaction";

import { mergeBooks } from "./merge-books";
import { mergeReads } from "./merge-reads";
import { mergeShelves } from "./merge-shelves";

/** After a complete pull, merges what two devices created independently: books, shelves and open Reads. */
export async function mergeDuplicates(transaction: Transaction): Promise<void> {
    const { isFirstSync, needsMerge } = await getSyncState(transaction.connection);
    if (!isFirstSync && !needsMerge) {
        return;
    }
    if (isFirstSync) {
        await mergeBooks(transaction);
    }
    // At time 0, each new version is only 1 ms after the one it replaces, so any edit on another device wins over it.
    const backdatedTransaction = { ...transaction, now: 0 };
    await mergeShelves(backdatedTransaction);
    await mergeReads(backdatedTransaction);
    await updateSyncState(transaction, { isFirstSync: false, needsMerge: false });
}
