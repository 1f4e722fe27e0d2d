import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { RatingStars } from "@/components/rating/RatingStars";
import { RateReadSheet } from "@/components/read/RateReadSheet";
import { AppText } from "@/components/ui/AppText";
import { useOpenSheet } from "@/context/sheet-context";
import { useOptimisticRating } from "@/hooks/progress/use-optimistic-rating";
import { type BookDetail, findRatedRead, type RatingField } from "@/models/book-detail";
import { describeRating } from "@/models/rating";
import type { Read } from "@/models/read";
import { MIN_TOUCH_SIZE, SPACING } from "@/styles/layout";
import { formatNumber } from "@/utils/number-format";

const RATING_FIELDS = [
    { field: "rating", label: "Book" },
    { field: "narrationRating", label: "Narration" },
] as const;

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.lg },
    rating: { minHeight: MIN_TOUCH_SIZE, justifyContent: "flex-end", gap: 2 },
});

/** The book's rating and, once it has an audio Read, its narration rating. Pressing one changes it. */
export function BookRatingRow({ detail: storedDetail }: { detail: BookDetail }): ReactNode {
    const openSheet = useOpenSheet();
    const navigation = useNavigation();
    const { detail, rateRead } = useOptimisticRating(storedDetail);

    function openRatingSheet(read: Read, field: RatingField): void {
        // After a failed save, the sheet opens again with the chosen rating, unless the reader has left the book.
        const saveRating = (rating: number | null): void =>
            rateRead({ id: read.id, [field]: rating }, () => {
                if (navigation.isFocused()) {
                    openRatingSheet({ ...read, [field]: rating }, field);
                }
            });
        openSheet(<RateReadSheet book={detail.book} read={read} field={field} onSave={saveRating} />);
    }

    return (
        <View style={styles.row}>
            {RATING_FIELDS.map(({ field, label }) => {
                const read = findRatedRead(detail.reads, field);
                const rating = detail[field];
                return (
                    read && (
                        <Touchable
                            key={field}
                            label={`${label} rating: ${describeRating(rating)}`}
                            onPress={() => openRatingSheet(read, field)}
                            style={styles.rating}
                        >
                            <AppText variant="caption" color="textMuted">
                                {rating === null
                                    ? `Rate the ${label.toLowerCase()}`
                                    : `${label} · ${formatNumber(rating)}`}
                            </AppText>
                            <RatingStars rating={rating} size={19} label={label} />
                        </Touchable>
                    )
                );
            })}
        </View>
    );
}
