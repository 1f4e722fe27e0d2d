import type { UseQueryResult } from "@tanstack/react-query";

import { useToday } from "@/context/today-context";
import { STATISTICS_SCOPES } from "@/hooks/insights/statistics-scopes";
import { useLibraryQuery } from "@/hooks/library/use-library-query";
import type { CardOptions } from "@/models/card-options";
import type { CardContent, CardRequest } from "@/models/share-card";
import { getReaderProfile } from "@/storage/reader-card-storage";
import { findCardContent } from "@/storage/share/card-content-storage";
import { getCardOptions } from "@/storage/share/card-options-storage";

export interface ShareCard {
    content: CardContent;
    /** The Reader Card's handle, which signs every card. May be empty. */
    handle: string;
    initialOptions: CardOptions;
}

/** Loads the card of `request`. The data is null when there is nothing to put on it. */
export function useShareCard(request: CardRequest): UseQueryResult<ShareCard | null> {
    const today = useToday();
    return useLibraryQuery({
        queryKey: ["shareCard", request, today],
        scopes: [...STATISTICS_SCOPES, "quote", "shelf", "readerCard", "localValue:lastCardOptions"],
        loadData: async (connection) => {
            const content = await findCardContent(connection, request, today);
            const { handle } = await getReaderProfile(connection);
            return content && { content, handle, initialOptions: await getCardOptions(connection, request.card) };
        },
        // Keeps the screen, and its edited caption, mounted when `today` changes.
        keepsPreviousData: true,
    });
}
