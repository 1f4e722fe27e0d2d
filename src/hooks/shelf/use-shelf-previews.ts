import type { UseQueryResult } from "@tanstack/react-query";

import { useLibraryQuery } from "@/hooks/library/use-library-query";
import {
    listShelfPreviews,
    listStatusCovers,
    type ShelfPreview,
    type StatusCover,
} from "@/storage/shelf-preview-storage";

/** Loads the covers that the status shelves show. */
export function useStatusCovers(): UseQueryResult<StatusCover[]> {
    return useLibraryQuery({ queryKey: ["statusCovers"], scopes: ["book"], loadData: listStatusCovers });
}

/** Loads the custom shelves with their counts and covers. */
export function useShelfPreviews(): UseQueryResult<ShelfPreview[]> {
    return useLibraryQuery({ queryKey: ["shelfPreviews"], scopes: ["book", "shelf"], loadData: listShelfPreviews });
}
