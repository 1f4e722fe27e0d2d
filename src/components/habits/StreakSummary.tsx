import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLogDay } from "@/components/calendar/use-log-day";
import { TextButton } from "@/components/controls/TextButton";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { StatTile, StatTileRow } from "@/components/ui/StatTile";
import { useToday } from "@/context/today-context";
import { countCurrentStreak, countLongestStreak } from "@/models/streak";
import { SPACING } from "@/styles/layout";
import type { CalendarDate } from "@/utils/dates";
import { formatNumber, pluralizeNoun } from "@/utils/number-format";

const styles = StyleSheet.create({
    summary: { flexGrow: 1, paddingTop: SPACING.lg, alignItems: "center", justifyContent: "center" },
    streak: { paddingBottom: SPACING.xs, alignItems: "center" },
});

/** The current streak, the longest streak and the number of days read, from every date that has a Session. */
export function StreakSummary({ dates }: { dates: readonly CalendarDate[] }): ReactNode {
    const today = useToday();
    const logDay = useLogDay();
    const sessionDates = new Set(dates);
    const dayCount = countCurrentStreak(sessionDates, today);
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
                {!sessionDates.has(today) && (
                    <TextButton label="Log today's reading" icon="add" onPress={() => logDay(today)} />
                )}
            </View>
            <StatTileRow>
                <StatTile value={formatNumber(countLongestStreak(sessionDates))} label="longest streak" />
                <StatTile
                    value={formatNumber(dates.length)}
                    label={`${pluralizeNoun(dates.length, "day")} read in all`}
                />
            </StatTileRow>
        </>
    );
}
