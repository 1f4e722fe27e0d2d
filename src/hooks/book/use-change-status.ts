import type { Action } from "@/hooks/library/use-action";
import { useLibraryMutation } from "@/hooks/library/use-library-mutation";
import type { BookStatus } from "@/models/book";
import { changeBookStatuses } from "@/storage/book-status-storage";

interface StatusChange {
    bookIds: string[];
    status: BookStatus;
}

/** Returns the action that moves books to a status. */
export function useChangeStatus(): Action<StatusChange> {
    return useLibraryMutation((transaction, { bookIds, status }: StatusChange) =>
        changeBookStatuses(transaction, bookIds, status),
    );
}
