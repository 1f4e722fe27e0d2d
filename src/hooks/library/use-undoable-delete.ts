import type { RecordType } from "@/models/records";
import { deleteRecords, updateRecords } from "@/storage/record-writes";

import { useUndoableMutation } from "./use-undoable-mutation";

/** Returns a function that deletes a record of `type` by id, then shows `message` with Undo. */
export function useUndoableDelete<Type extends RecordType>(type: Type, message: string): (id: string) => void {
    return useUndoableMutation(
        (transaction, id: string) => deleteRecords(transaction, type, [id]),
        (transaction, records) => updateRecords(transaction, type, records),
        message,
    );
}
