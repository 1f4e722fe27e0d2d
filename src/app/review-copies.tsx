import type { ReactNode } from "react";

import { BookPickerSheet } from "@/components/book/BookPickerSheet";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { ReviewCopyList } from "@/components/review-copy/ReviewCopyList";
import { ReviewCopySheet } from "@/components/review-copy/ReviewCopySheet";
import { BookRowsSkeleton } from "@/components/skeletons/BookRowsSkeleton";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useOpenSheet } from "@/context/sheet-context";
import { useReviewCopies } from "@/hooks/review-copy/use-review-copies";

export default function ReviewCopiesScreen(): ReactNode {
    const query = useReviewCopies();
    const openSheet = useOpenSheet();

    function addReviewCopy(): void {
        openSheet(
            <BookPickerSheet
                title="Which book?"
                canAddBook
                onSelect={(book) => openSheet(<ReviewCopySheet book={book} />)}
            />,
        );
    }

    return (
        <Screen
            title="Review copies"
            headerRight={<IconButton icon="add" label="New review copy" onPress={addReviewCopy} />}
        >
            <QueryView query={query} skeleton={<BookRowsSkeleton />}>
                {(copies) =>
                    copies.length > 0 ? (
                        <ReviewCopyList copies={copies} />
                    ) : (
                        <ScrollBody>
                            <EmptyState
                                icon="time-outline"
                                title="No review copies"
                                message="Keep track of advance copies, when each review is due and where you posted it."
                            >
                                <Button label="Add a review copy" onPress={addReviewCopy} />
                            </EmptyState>
                        </ScrollBody>
                    )
                }
            </QueryView>
        </Screen>
    );
}
