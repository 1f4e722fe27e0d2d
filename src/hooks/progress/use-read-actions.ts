import type { Action } from "@/hooks/library/use-action";
import { useLibraryMutation } from "@/hooks/library/use-library-mutation";
import { useUndoableMutation } from "@/hooks/library/use-undoable-mutation";
import {
    deleteRead,
    type FinishEntry,
    finishRead,
    type ReadEntry,
    type ReadReopening,
    reopenRead,
    restoreRead,
    saveRead,
    startRead,
} from "@/storage/read-storage";

/** Returns the action that opens a first Read or a re-read. */
export function useStartRead(): Action<ReadEntry> {
    return useLibraryMutation(startRead);
}

/** Returns the action that closes a Read. */
export function useFinishRead(): Action<FinishEntry> {
    return useLibraryMutation(finishRead);
}

/** Returns a function that reopens a finished or stopped Read and offers Undo. */
export function useReopenRead(): (reopening: ReadReopening) => void {
    return useUndoableMutation(reopenRead, restoreRead, "Read reopened");
}

/** Returns the action that edits a Read or adds a past one. */
export function useSaveRead(): Action<ReadEntry> {
    return useLibraryMutation(saveRead);
}

/** Returns a function that deletes a Read with its Sessions and offers Undo. */
export function useDeleteRead(): (readId: string, onDeleted: () => void) => void {
    return useUndoableMutation(deleteRead, restoreRead, "Read deleted");
}
