import type { Action } from "@/hooks/library/use-action";
import { useLibraryMutation } from "@/hooks/library/use-library-mutation";
import { LENGTH_FIELDS, type PositionUnit } from "@/models/position";
import { updateRecord } from "@/storage/record-writes";

interface LengthChange {
    bookId: string;
    unit: PositionUnit;
    length: number;
}

/** Returns the action that sets a book's page count or runtime. */
export function useSetBookLength(): Action<LengthChange> {
    return useLibraryMutation((transaction, { bookId, unit, length }: LengthChange) =>
        updateRecord(transaction, "book", { id: bookId, [LENGTH_FIELDS[unit]]: length }),
    );
}
