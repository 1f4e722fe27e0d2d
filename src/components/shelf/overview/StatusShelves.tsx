import { router } from "expo-router";
import type { ReactNode } from "react";

import { TextButton } from "@/components/controls/TextButton";
import { ReviewCopiesShelfRow } from "@/components/review-copy/ReviewCopiesShelfRow";
import { ShelfRow } from "@/components/shelf/ShelfRow";
import { BookRowsSkeleton } from "@/components/skeletons/BookRowsSkeleton";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useStatusCounts } from "@/hooks/home/use-home-books";
import { useStatusCovers } from "@/hooks/shelf/use-shelf-previews";
import { BOOK_STATUSES } from "@/models/book";
import { STATUS_LABELS } from "@/models/book-labels";
import { ALL_BOOKS_SHELF_ID } from "@/models/shelf-query";
import { formatCount } from "@/utils/number-format";

const SHELF_TITLES = { ...STATUS_LABELS, reading: "Currently reading" };

/** The shelf of each status, then Review copies. Paused is listed only while it has a book. */
export function StatusShelves(): ReactNode {
    const countsQuery = useStatusCounts();
    const coversQuery = useStatusCovers();
    const skeleton = <BookRowsSkeleton rowCount={5} coverWidth={36} />;

    return (
        <Section
            title="Your library"
            action={<TextButton label="All books" onPress={() => router.navigate(`/shelves/${ALL_BOOKS_SHELF_ID}`)} />}
        >
            <QueryView query={countsQuery} skeleton={skeleton}>
                {(counts) => (
                    <QueryView query={coversQuery} skeleton={skeleton}>
                        {(covers) => (
                            <RowGroup>
                                {BOOK_STATUSES.filter((status) => status !== "paused" || counts.paused > 0).map(
                                    (status) => (
                                        <ShelfRow
                                            key={status}
                                            title={SHELF_TITLES[status]}
                                            subtitle={formatCount(counts[status], "book")}
                                            books={covers.filter((cover) => cover.status === status)}
                                            onPress={() => router.navigate(`/shelves/${status}`)}
                                        />
                                    ),
                                )}
                                <ReviewCopiesShelfRow />
                            </RowGroup>
                        )}
                    </QueryView>
                )}
            </QueryView>
        </Section>
    );
}
