import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useOpenSheet } from "@/context/sheet-context";
import { useBookReviewCopies } from "@/hooks/review-copy/use-review-copies";
import type { Book } from "@/models/book";

import { ReviewCopyCard } from "./ReviewCopyCard";
import { ReviewCopySheet } from "./ReviewCopySheet";

/** Book Detail's review copies, or the row that adds one. */
export function ReviewCopyPanel({ book }: { book: Book }): ReactNode {
    const query = useBookReviewCopies(book.id);
    const openSheet = useOpenSheet();

    return (
        <QueryView query={query} skeleton={null}>
            {(reviewCopies) => (
                <Section title="Review copy">
                    {reviewCopies.map((reviewCopy) => (
                        <ReviewCopyCard key={reviewCopy.id} reviewCopy={reviewCopy} />
                    ))}
                    {reviewCopies.length === 0 && (
                        <RowGroup>
                            <ListRow
                                icon="time-outline"
                                title="Track a review deadline"
                                onPress={() => openSheet(<ReviewCopySheet bookId={book.id} />)}
                            />
                        </RowGroup>
                    )}
                </Section>
            )}
        </QueryView>
    );
}
