import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLogDay } from "@/components/calendar/use-log-day";
import { TextButton } from "@/components/controls/TextButton";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { StatTiles } from "@/components/ui/StatTiles";
import { useToday } from "@/context/today-context";
import type { StreakTotals } from "@/models/streak";
import { SPACING } from "@/styles/layout";
import { formatNumber, pluralizeNoun } from "@/utils/number-format";

const styles = StyleSheet.create({
    summary: { flexGrow: 1, paddingTop: SPACING.lg, alignItems: "center", justifyContent: "center" },
    streak: { paddingBottom: SPACING.xs, alignItems: "center" },
});

/** The current streak, the longest streak and the number of days read. */
export function StreakSummary({ totals }: { totals: StreakTotals }): ReactNode {
    const today = useToday();
    const logDay = useLogDay();
    const dayCount = totals.currentDayCount;
    const caption = `${pluralizeNoun(dayCount, "day")} in a row`;

    return (
        <>
            <View style={styles.summary}>
                <View accessible role="group" aria-label={`${formatNumber(dayCount)} ${caption}`} style={styles.streak}>
                    <Icon name={dayCount > 0 ? "flame" : "flame-outline"} size={40} color="accent" />
                    <AppText variant="hero" maxFontSizeMultiplier={1.4}>
                        {formatNumber(dayCount)}
                    </AppText>
                    <AppText color="textMuted">{caption}</AppText>
                </View>
                {!totals.hasSessionToday && (
                    <TextButton label="Log today's reading" icon="add" onPress={() => logDay(today)} />
                )}
            </View>
            <StatTiles
                tiles={[
                    { value: formatNumber(totals.longestDayCount), label: "longest streak" },
                    {
                        value: formatNumber(totals.totalDayCount),
                        label: `${pluralizeNoun(totals.totalDayCount, "day")} read in all`,
                    },
                ]}
            />
        </>
    );
}
