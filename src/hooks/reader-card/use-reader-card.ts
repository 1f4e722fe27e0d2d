import type { UseQueryResult } from "@tanstack/react-query";

import type { Action } from "@/hooks/library/use-action";
import { useLibraryMutation } from "@/hooks/library/use-library-mutation";
import { useLibraryQuery } from "@/hooks/library/use-library-query";
import type { BookSummary } from "@/models/book";
import type { CoverBookIds, ReaderProfile } from "@/models/reader-profile";
import type { ReaderCardContent } from "@/models/share-card";
import { getReaderProfile, listSlotBooks, saveReaderProfile } from "@/storage/reader-card-storage";
import { findReaderCard } from "@/storage/share/card-content-storage";

/** Loads what the Reader Card shows. The data is null while the card is empty. */
export function useReaderCard(): UseQueryResult<ReaderCardContent | null> {
    return useLibraryQuery({ queryKey: ["readerCard"], scopes: ["readerCard", "book"], loadData: findReaderCard });
}

/** Loads the Reader Card's editable fields. */
export function useReaderProfile(): UseQueryResult<ReaderProfile> {
    return useLibraryQuery({ queryKey: ["readerProfile"], scopes: ["readerCard"], loadData: getReaderProfile });
}

/** Loads the book of each slot in `coverBookIds`; null is an empty slot. */
export function useSlotBooks(coverBookIds: CoverBookIds): UseQueryResult<(BookSummary | null)[]> {
    return useLibraryQuery({
        queryKey: ["slotBooks", coverBookIds],
        scopes: ["book"],
        loadData: (connection) => listSlotBooks(connection, coverBookIds),
        keepsPreviousData: true,
    });
}

/** Returns the action that saves the Reader Card. */
export function useSaveReaderProfile(): Action<ReaderProfile> {
    return useLibraryMutation(saveReaderProfile);
}
