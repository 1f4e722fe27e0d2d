import { useShowToast } from "@/context/toast-context";
import type { Action } from "@/hooks/library/use-action";
import { useLibraryMutation } from "@/hooks/library/use-library-mutation";
import { useUndoableDelete } from "@/hooks/library/use-undoable-delete";
import { useUndoableMutation } from "@/hooks/library/use-undoable-mutation";
import type { EntryBook, JournalEntry } from "@/models/journal-entry";
import { type EntrySubmission, moveEntry, saveEntry } from "@/storage/journal/entry-storage";
import { addReview, removeReview } from "@/storage/journal/review-storage";

/** Returns the action that creates or updates an entry. */
export function useSaveEntry(): Action<EntrySubmission> {
    return useLibraryMutation(saveEntry);
}

/** Returns a function that moves `entry` to `book` and offers Undo. */
export function useMoveEntry(): (entry: JournalEntry, book: EntryBook) => void {
    const showToast = useShowToast();
    const move = useLibraryMutation(moveEntry);

    return (entry, book) => {
        if (book.id === entry.book.id) {
            return;
        }
        move.run({ kind: entry.kind, entryId: entry.id, bookId: book.id }, (reverseMove) =>
            showToast({ message: `Moved to ${book.title}`, onUndo: () => move.run(reverseMove) }),
        );
    };
}

/** Returns a function that deletes `entry` and offers Undo. */
export function useDeleteEntry(): (entry: JournalEntry) => void {
    const deleteQuote = useUndoableDelete("quote", "Quote deleted");
    const deleteNote = useUndoableDelete("note", "Note deleted");
    const deleteReview = useUndoableMutation(removeReview, addReview, "Review deleted");

    const deleteByKind = { quote: deleteQuote, note: deleteNote, review: deleteReview };
    return (entry) => deleteByKind[entry.kind](entry.id);
}
