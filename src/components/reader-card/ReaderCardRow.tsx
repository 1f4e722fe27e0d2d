import { router } from "expo-router";
import type { ReactNode } from "react";

import { CoverFan } from "@/components/cover/CoverFan";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useReaderCard } from "@/hooks/reader-card/use-reader-card";

/** The row at the top of More that opens the Reader Card editor. */
export function ReaderCardRow(): ReactNode {
    const { data: card } = useReaderCard();
    return (
        <RowGroup>
            <ListRow
                leading={<CoverFan books={card?.books.length ? card.books : undefined} coverWidth={34} />}
                title={card?.handle || "Your Reader Card"}
                titleVariant="title"
                subtitle={card?.handle ? "Your Reader Card" : "Show what you love to read"}
                onPress={() => router.navigate("/reader-card")}
            />
        </RowGroup>
    );
}
