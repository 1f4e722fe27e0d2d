import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useToday } from "@/context/today-context";
import { useRecentSessionDates } from "@/hooks/progress/use-sessions";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { listWeekDates } from "@/models/calendar";
import { countCurrentStreak } from "@/models/streak";
import { getFirstWeekday } from "@/services/first-weekday";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/styles/layout";
import { formatDate } from "@/utils/date-format";
import { formatCount, formatNumber } from "@/utils/number-format";

const useStyles = createStylesHook((colors) => ({
    strip: {
        minHeight: MIN_TOUCH_SIZE,
        marginTop: -SPACING.xs,
        marginBottom: -SPACING.sm,
        paddingVertical: SPACING.sm,
        alignContent: "center",
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        gap: SPACING.xs,
    },
    title: { flexGrow: 1 },
    week: { flexDirection: "row", gap: 3 },
    day: {
        width: 22,
        height: 22,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADII.round,
        backgroundColor: colors.surfaceMuted,
    },
    readDay: { backgroundColor: colors.accent },
    initial: { fontSize: 10, lineHeight: 14, fontWeight: "700" },
}));

/** The current streak, and this week's days with those read filled in. It opens Habits. */
export function StreakStrip(): ReactNode {
    const styles = useStyles();
    const today = useToday();
    const { data } = useRecentSessionDates(today);
    if (!data) {
        return <View style={styles.strip} />;
    }

    const sessionDates = new Set(data);
    const dayCount = countCurrentStreak(sessionDates, today);
    const title = dayCount > 0 ? `${formatNumber(dayCount)}-day streak` : "This week";
    const weekDates = listWeekDates(today, getFirstWeekday());
    const readDayCount = weekDates.filter((date) => sessionDates.has(date)).length;

    return (
        <Touchable
            label={`${title}, ${formatCount(readDayCount, "day")} read this week`}
            onPress={() => router.navigate("/insights?tab=habits")}
            style={styles.strip}
        >
            <Icon name={dayCount > 0 ? "flame" : "flame-outline"} size={20} color="accent" />
            <AppText variant="title" style={styles.title}>
                {title}
            </AppText>
            <View style={styles.week}>
                {weekDates.map((date) => (
                    <View key={date} style={[styles.day, sessionDates.has(date) && styles.readDay]}>
                        <AppText
                            color={sessionDates.has(date) ? "onAccent" : "textMuted"}
                            allowFontScaling={false}
                            style={styles.initial}
                        >
                            {formatDate(date, "weekdayInitial")}
                        </AppText>
                    </View>
                ))}
            </View>
        </Touchable>
    );
}
