import { useShowToast } from "@/context/toast-context";
import type { Action } from "@/hooks/library/use-action";
import { useLibraryMutation } from "@/hooks/library/use-library-mutation";
import type { BulkEdit } from "@/models/bulk-edit";
import { playHaptic } from "@/services/haptics";
import { applyBulkEdit } from "@/storage/bulk-edit-storage";
import { type RecordChanges, updateRecords } from "@/storage/record-writes";
import { formatCount } from "@/utils/number-format";

/** Returns the action that saves changes to existing books. */
export function useUpdateBooks(): Action<RecordChanges<"book">[]> {
    return useLibraryMutation((transaction, changesList: RecordChanges<"book">[]) =>
        updateRecords(transaction, "book", changesList),
    );
}

/** Returns the action that puts the book with a given id on the custom shelf with `shelfId`. */
export function useAddBookToShelf(shelfId: string): Action<string, unknown> {
    return useLibraryMutation((transaction, bookId: string) =>
        applyBulkEdit(transaction, [bookId], { field: "shelfIds", operation: "add", values: [shelfId] }),
    );
}

/** Returns the action that applies an edit to the books with `bookIds`, then reports it with Undo. */
export function useBulkEdit(bookIds: readonly string[]): Action<BulkEdit> {
    const showToast = useShowToast();
    const undo = useUpdateBooks();
    const mutation = useLibraryMutation((transaction, edit: BulkEdit) => applyBulkEdit(transaction, bookIds, edit));

    function run(edit: BulkEdit, onSuccess?: () => void): void {
        mutation.run(edit, (undoChangesList) => {
            const changedCount = undoChangesList.length;
            playHaptic();
            onSuccess?.();
            showToast(
                changedCount === 0
                    ? { message: "Nothing needed changing" }
                    : {
                          message: `${formatCount(changedCount, "book")} updated`,
                          onUndo: () => undo.run(undoChangesList),
                      },
            );
        });
    }

    return { ...mutation, run };
}
