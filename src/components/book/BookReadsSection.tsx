import { router } from "expo-router";
import type { ReactNode } from "react";

import { TextButton } from "@/components/controls/TextButton";
import { RatingStars } from "@/components/rating/RatingStars";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useToday } from "@/context/today-context";
import { type BookDetail, getReadProgress } from "@/models/book-detail";
import { describeRating } from "@/models/rating";
import { describeRead, formatReadName } from "@/models/read-labels";

/** A book's Reads, newest first. Each opens for editing. */
export function BookReadsSection({ detail }: { detail: BookDetail }): ReactNode {
    const { book, reads, sessions } = detail;
    const today = useToday();
    if (reads.length === 0) {
        return null;
    }
    const rows = reads.map((read, index) => {
        const description = describeRead(read, getReadProgress(detail, read), today);
        return (
            <ListRow
                key={read.id}
                title={formatReadName(index)}
                titleVariant="bodyStrong"
                subtitle={description}
                accessibilityLabel={`${formatReadName(index)}, ${description}, ${describeRating(read.rating)}`}
                trailing={read.rating !== null && <RatingStars rating={read.rating} size={14} />}
                onPress={() => router.navigate(`/book/${book.id}/read?readId=${read.id}`)}
            />
        );
    });

    return (
        <Section
            title="Your reads"
            action={
                sessions.length > 0 && (
                    <TextButton label="Sessions" onPress={() => router.navigate(`/book/${book.id}/sessions`)} />
                )
            }
        >
            <RowGroup>{rows.reverse()}</RowGroup>
        </Section>
    );
}
