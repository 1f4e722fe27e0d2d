import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useOpenSheet } from "@/context/sheet-context";
import { useBookReviewCopies } from "@/hooks/review-copy/use-review-copies";
import type { Book } from "@/models/book";

import { ReviewCopySheet } from "./ReviewCopySheet";

/** The row on Book Detail that adds a review copy. Hidden once `book` has one. */
export function AddReviewCopySection({ book }: { book: Book }): ReactNode {
    const { data: reviewCopies } = useBookReviewCopies(book.id);
    const openSheet = useOpenSheet();

    return (
        reviewCopies?.length === 0 && (
            <Section title="Review copy">
                <RowGroup>
                    <ListRow
                        icon="time-outline"
                        title="Track a review deadline"
                        onPress={() => openSheet(<ReviewCopySheet book={book} />)}
                    />
                </RowGroup>
            </Section>
        )
    );
}
