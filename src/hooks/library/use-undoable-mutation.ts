import { useShowToast } from "@/context/toast-context";
import type { Transaction } from "@/storage/transaction";

import { useLibraryMutation } from "./use-library-mutation";

/** Returns a function that runs `writeData`, then shows `message` with an Undo that passes the result to `undoWrite`. */
export function useUndoableMutation<Input, Snapshot>(
    writeData: (transaction: Transaction, input: Input) => Promise<Snapshot>,
    undoWrite: (transaction: Transaction, snapshot: Snapshot) => Promise<unknown>,
    message: string,
): (input: Input, onSuccess?: () => void) => void {
    const showToast = useShowToast();
    const mutation = useLibraryMutation(writeData);
    const undo = useLibraryMutation(undoWrite);

    return (input, onSuccess) =>
        mutation.run(input, (snapshot) => {
            onSuccess?.();
            showToast({ message, onUndo: () => undo.run(snapshot) });
        });
}
