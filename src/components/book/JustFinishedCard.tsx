import { router } from "expo-router";
import type { ReactNode } from "react";

import { TextButton } from "@/components/controls/TextButton";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useToday } from "@/context/today-context";
import { formatReadSummary, isJustFinished } from "@/models/book-card";
import type { BookDetail } from "@/models/book-detail";

/** Summarizes a recently finished Read and offers its share card. Hidden unless that Read is the book's latest. */
export function JustFinishedCard({ detail }: { detail: BookDetail }): ReactNode {
    const today = useToday();
    const read = detail.reads.at(-1);

    if (!read || !isJustFinished(read, today)) {
        return null;
    }
    return (
        <RowGroup>
            <ListRow
                icon="checkmark-circle"
                title="Just finished"
                titleVariant="title"
                subtitle={formatReadSummary(detail, read) ?? undefined}
                trailing={
                    <TextButton
                        icon="share-outline"
                        label="Share"
                        onPress={() => router.navigate(`/share?card=book&bookId=${detail.book.id}`)}
                    />
                }
            />
        </RowGroup>
    );
}
