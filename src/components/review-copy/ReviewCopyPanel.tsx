import type { ReactNode } from "react";

import { QueryView } from "@/components/ui/QueryView";
import { Section } from "@/components/ui/Section";
import { useBookReviewCopies } from "@/hooks/review-copy/use-review-copies";
import type { Book } from "@/models/book";

import { ReviewCopyCard } from "./ReviewCopyCard";

/** Book Detail's review copies. Hidden when `book` has none. */
export function ReviewCopyPanel({ book }: { book: Book }): ReactNode {
    const query = useBookReviewCopies(book.id);

    return (
        <QueryView query={query} skeleton={null}>
            {(reviewCopies) =>
                reviewCopies.length > 0 && (
                    <Section title="Review copy">
                        {reviewCopies.map((reviewCopy) => (
                            <ReviewCopyCard key={reviewCopy.id} book={book} reviewCopy={reviewCopy} />
                        ))}
                    </Section>
                )
            }
        </QueryView>
    );
}
