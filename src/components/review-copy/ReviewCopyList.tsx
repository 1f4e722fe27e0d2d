import { router } from "expo-router";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BOOK_ROW_HEIGHT, BookRow } from "@/components/book/BookRow";
import { VirtualList } from "@/components/list/VirtualList";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useToday } from "@/context/today-context";
import {
    describeReviewStatus,
    groupReviewCopies,
    REVIEW_GROUP_LABELS,
    type ReviewCopyWithBook,
} from "@/models/review-deadline";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";
import { formatNumber } from "@/utils/number-format";

/** `copies` under the headings Overdue, Due soon, Later, Posted and Declined. */
export function ReviewCopyList({ copies }: { copies: ReviewCopyWithBook[] }): ReactNode {
    const today = useToday();
    const insets = useSafeAreaInsets();
    const items = groupReviewCopies(copies, today).flatMap((section) => [
        { group: section.group, copyCount: section.copies.length },
        ...section.copies,
    ]);

    return (
        <VirtualList
            estimatedItemHeight={BOOK_ROW_HEIGHT}
            items={items}
            getItemKey={(item) => ("group" in item ? item.group : item.reviewCopy.id)}
            getItemType={(item) => ("group" in item ? "heading" : "copy")}
            contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + SPACING.lg }}
            renderItem={(item) =>
                "group" in item ? (
                    <AppText
                        role="heading"
                        aria-level={2}
                        variant="label"
                        color={item.group === "overdue" ? "danger" : "textMuted"}
                        style={{ paddingTop: SPACING.lg }}
                    >
                        {`${REVIEW_GROUP_LABELS[item.group]} · ${formatNumber(item.copyCount)}`}
                    </AppText>
                ) : (
                    <BookRow
                        book={item.book}
                        detail={`Review ${describeReviewStatus(item.reviewCopy, today)} · ${item.reviewCopy.source}`}
                        trailing={<Icon name="chevron-forward" size={17} color="textMuted" />}
                        onPress={() => router.navigate(`/book/${item.book.id}`)}
                    />
                )
            }
        />
    );
}
