import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useToday } from "@/context/today-context";
import { useReviewCopies } from "@/hooks/review-copy/use-review-copies";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { describeReviewStatus, getReviewGroup } from "@/models/review-deadline";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/styles/layout";
import { formatNumber } from "@/utils/number-format";

const MAX_ROW_COUNT = 3;

const useStyles = createStylesHook((colors) => ({
    banner: {
        paddingHorizontal: SPACING.lg - 2,
        paddingVertical: SPACING.xs,
        borderRadius: RADII.card,
        backgroundColor: colors.dangerMuted,
    },
    row: {
        minHeight: MIN_TOUCH_SIZE,
        paddingVertical: SPACING.xs + 2,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: SPACING.md,
    },
    text: { flex: 1 },
}));

/** Home's overdue review copies, each linking to its book. Hidden when there are none. */
export function OverdueReviewsBanner(): ReactNode {
    const styles = useStyles();
    const today = useToday();
    const { data = [] } = useReviewCopies();
    const overdueCopies = data.filter(({ reviewCopy }) => getReviewGroup(reviewCopy, today) === "overdue");
    const seeAllLabel = `See all ${formatNumber(overdueCopies.length)} overdue`;

    if (overdueCopies.length === 0) {
        return null;
    }
    return (
        <View style={styles.banner}>
            {overdueCopies.slice(0, MAX_ROW_COUNT).map(({ reviewCopy, book }) => {
                const title = `Review overdue: ${book.title}`;
                const subtitle = `${reviewCopy.source} · ${describeReviewStatus(reviewCopy, today)}`;
                return (
                    <Touchable
                        key={reviewCopy.id}
                        label={`${title}, ${subtitle}`}
                        onPress={() => router.navigate(`/book/${book.id}`)}
                        style={styles.row}
                    >
                        <Icon name="time-outline" color="danger" />
                        <View style={styles.text}>
                            <AppText variant="bodyStrong" color="danger" numberOfLines={2}>
                                {title}
                            </AppText>
                            <AppText variant="secondary" color="danger" numberOfLines={2}>
                                {subtitle}
                            </AppText>
                        </View>
                        <Icon name="chevron-forward" size={17} color="danger" />
                    </Touchable>
                );
            })}
            {overdueCopies.length > MAX_ROW_COUNT && (
                <Touchable label={seeAllLabel} onPress={() => router.navigate("/review-copies")} style={styles.row}>
                    <AppText variant="secondaryStrong" color="danger">
                        {seeAllLabel}
                    </AppText>
                </Touchable>
            )}
        </View>
    );
}
