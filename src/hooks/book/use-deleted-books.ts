import type { UseQueryResult } from "@tanstack/react-query";

import { useLibrary } from "@/context/library-context";
import { useServices } from "@/context/services-context";
import { useShowToast } from "@/context/toast-context";
import { type Action, useAction } from "@/hooks/library/use-action";
import { useLibraryMutation } from "@/hooks/library/use-library-mutation";
import { useLibraryQuery } from "@/hooks/library/use-library-query";
import { deleteUnusedCovers } from "@/storage/cover-storage";
import { type DeletedBook, eraseBooks, listDeletedBooks, setBooksDeleted } from "@/storage/deleted-book-storage";
import { formatCount } from "@/utils/number-format";

/** Loads the books in Recently deleted. */
export function useDeletedBooks(): UseQueryResult<DeletedBook[]> {
    return useLibraryQuery({ queryKey: ["deletedBooks"], scopes: ["book"], loadData: listDeletedBooks });
}

/** Returns the action that brings books back from Recently deleted. */
export function useRecoverBooks(): Action<string[]> {
    return useLibraryMutation((transaction, bookIds: string[]) => setBooksDeleted(transaction, bookIds, false));
}

/** Returns a function that moves books to Recently deleted and offers Undo. */
export function useDeleteBooks(): (bookIds: string[], onDeleted?: () => void) => void {
    const showToast = useShowToast();
    const recovery = useRecoverBooks();
    const deletion = useLibraryMutation((transaction, bookIds: string[]) =>
        setBooksDeleted(transaction, bookIds, true),
    );

    return (bookIds, onDeleted) =>
        deletion.run(bookIds, () => {
            onDeleted?.();
            showToast({
                message: `${formatCount(bookIds.length, "book")} moved to Recently deleted`,
                onUndo: () => recovery.run(bookIds),
            });
        });
}

/** Returns the action that erases books for good, with their children and cover files. */
export function useEraseBooks(): Action<string[]> {
    const { database } = useLibrary();
    const { coverStore } = useServices();

    return useAction(async (bookIds: string[]) => {
        const coverPaths = await database.write((transaction) => eraseBooks(transaction, bookIds));
        await deleteUnusedCovers(database.connection, coverStore, coverPaths);
    }, "Couldn't finish deleting. Try again.");
}
