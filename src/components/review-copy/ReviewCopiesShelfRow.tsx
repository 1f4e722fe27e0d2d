import { router } from "expo-router";
import type { ReactNode } from "react";

import { ShelfRow } from "@/components/shelf/ShelfRow";
import { useToday } from "@/context/today-context";
import { useReviewCopies } from "@/hooks/review-copy/use-review-copies";
import { getReviewGroup } from "@/models/review-deadline";
import { formatNumber } from "@/utils/number-format";

/** The row on Shelves that opens Review copies. */
export function ReviewCopiesShelfRow(): ReactNode {
    const today = useToday();
    const { data = [] } = useReviewCopies();
    const openCopies = data.filter(({ reviewCopy }) => reviewCopy.state === "pending");
    const overdueCount = openCopies.filter(({ reviewCopy }) => getReviewGroup(reviewCopy, today) === "overdue").length;
    const openText = openCopies.length > 0 ? `${formatNumber(openCopies.length)} open` : "None open";

    return (
        <ShelfRow
            title="Review copies"
            subtitle={overdueCount > 0 ? `${openText} · ${formatNumber(overdueCount)} overdue` : openText}
            books={openCopies.map(({ book }) => book)}
            onPress={() => router.navigate("/review-copies")}
        />
    );
}
