import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RatingStars } from "@/components/rating/RatingStars";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import type { PeriodBreakdown } from "@/models/statistics";
import { SPACING } from "@/styles/layout";
import { formatNumber } from "@/utils/number-format";

import { BarChart } from "./BarChart";
import { navigateToReads } from "./navigate-to-reads";

const styles = StyleSheet.create({
    average: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
    caption: { flexGrow: 1 },
});

/** The average rating and a bar for each half star. It renders nothing when no finished book is rated. */
export function RatingsSection({ breakdown }: { breakdown: PeriodBreakdown }): ReactNode {
    const { period, ratings, averageRating } = breakdown;
    if (averageRating === null) {
        return null;
    }
    return (
        <Section title="Ratings">
            <Card>
                <View style={styles.average}>
                    <AppText variant="heading">{formatNumber(averageRating)}</AppText>
                    <AppText color="textMuted" style={styles.caption}>
                        on average
                    </AppText>
                    <RatingStars rating={averageRating} size={20} label="Average rating" />
                </View>
                <BarChart
                    label="Books by rating"
                    bars={ratings}
                    formatAxisLabel={(bar) => formatNumber(Number(bar.key))}
                    onOpen={(bar) => navigateToReads(period, "rating", bar)}
                />
            </Card>
        </Section>
    );
}
