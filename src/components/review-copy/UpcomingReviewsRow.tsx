import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useToday } from "@/context/today-context";
import { useReviewCopies } from "@/hooks/review-copy/use-review-copies";
import { describeReviewStatus, isReviewUpcoming } from "@/models/review-deadline";
import { formatCount } from "@/utils/number-format";

/** Home's notice of the reviews that are about to be due, naming the first. Hidden when there are none. */
export function UpcomingReviewsRow(): ReactNode {
    const today = useToday();
    const { data = [] } = useReviewCopies();
    const upcomingCopies = data.filter(({ reviewCopy }) => isReviewUpcoming(reviewCopy, today));
    const [nextCopy] = upcomingCopies;

    if (!nextCopy) {
        return null;
    }
    return (
        <RowGroup>
            <ListRow
                icon="time-outline"
                title={`${formatCount(upcomingCopies.length, "review")} due soon`}
                titleVariant="bodyStrong"
                subtitle={`${nextCopy.book.title} · ${describeReviewStatus(nextCopy.reviewCopy, today)}`}
                onPress={() => router.navigate("/review-copies")}
            />
        </RowGroup>
    );
}
