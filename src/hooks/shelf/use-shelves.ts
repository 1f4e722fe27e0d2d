import type { UseQueryResult } from "@tanstack/react-query";

import type { Action } from "@/hooks/library/use-action";
import { useLibraryMutation } from "@/hooks/library/use-library-mutation";
import { useLibraryQuery } from "@/hooks/library/use-library-query";
import type { Shelf } from "@/models/shelf";
import {
    listShelves,
    moveShelf,
    saveShelfName,
    type ShelfNameInput,
    type ShelfNameResult,
} from "@/storage/shelf-storage";

interface ShelfMove {
    shelfId: string;
    offset: number;
}

/** Loads the custom shelves in the reader's order. */
export function useShelves(): UseQueryResult<Shelf[]> {
    return useLibraryQuery({ queryKey: ["shelves"], scopes: ["shelf"], loadData: listShelves });
}

/** Returns the action that creates or renames a shelf. */
export function useSaveShelfName(): Action<ShelfNameInput, ShelfNameResult> {
    return useLibraryMutation(saveShelfName);
}

/** Returns the action that moves a shelf up or down the list. */
export function useMoveShelf(): Action<ShelfMove> {
    return useLibraryMutation((transaction, { shelfId, offset }: ShelfMove) => moveShelf(transaction, shelfId, offset));
}
