import { useShowToast } from "@/context/toast-context";
import type { RecordByType, RecordType } from "@/models/records";
import { deleteRecords, updateRecords } from "@/storage/record-writes";

import { useLibraryMutation } from "./use-library-mutation";

/** Returns a function that deletes a record of `type` by id, then shows `message` with Undo. */
export function useUndoableDelete<Type extends RecordType>(type: Type, message: string): (id: string) => void {
    const showToast = useShowToast();
    const deletion = useLibraryMutation((transaction, id: string) => deleteRecords(transaction, type, [id]));
    const undo = useLibraryMutation((transaction, records: RecordByType[Type][]) =>
        updateRecords(transaction, type, records),
    );

    return (id) => deletion.run(id, (records) => showToast({ message, onUndo: () => undo.run(records) }));
}
