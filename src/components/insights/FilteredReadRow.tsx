import { router } from "expo-router";
import type { ReactNode } from "react";

import { BookRow } from "@/components/book/BookRow";
import { describeRating } from "@/models/rating";
import { describeFilteredRead, type FilteredRead, type ReadFilterKind } from "@/models/read-filter";

import { RatingBadge } from "./RatingBadge";

/** A book with what its `read` adds to the figure of `kind`. It opens the book. */
export function FilteredReadRow({ read, kind }: { read: FilteredRead; kind: ReadFilterKind }): ReactNode {
    const rating = kind === "narrator" ? read.narrationRating : read.rating;
    return (
        <BookRow
            book={read}
            detail={describeFilteredRead(read, kind)}
            accessibilityHint={describeRating(rating)}
            trailing={<RatingBadge rating={rating} />}
            onPress={() => router.navigate(`/book/${read.id}`)}
        />
    );
}
