import { type ReactNode, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { type CalendarMonth, DAYS_PER_WEEK, listMonthWeeks, listWeekDates } from "@/models/calendar";
import { formatPeriod } from "@/models/period";
import { getFirstWeekday } from "@/services/first-weekday";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";
import { formatDate } from "@/utils/date-format";

import { DayCell } from "./DayCell";

/** Caps the first frame's estimate, which is exact on phones, until a wide layout has measured its column. */
const MAX_ESTIMATED_WIDTH = 420;

const styles = StyleSheet.create({ grid: { gap: SPACING.xs }, week: { flexDirection: "row" }, cell: { flex: 1 } });

function computeCoverWidth(gridWidth: number): number {
    return Math.floor(gridWidth / DAYS_PER_WEEK) - SPACING.xs;
}

/** The month's days in weeks that start on the device's first weekday. */
export function MonthGrid({ calendarMonth }: { calendarMonth: CalendarMonth }): ReactNode {
    const { month, days, finishDates } = calendarMonth;
    const estimatedWidth = Math.min(useWindowDimensions().width - 2 * SCREEN_MARGIN, MAX_ESTIMATED_WIDTH);
    const [coverWidth, setCoverWidth] = useState(computeCoverWidth(estimatedWidth));
    const firstWeekday = getFirstWeekday();

    function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        // A browser measures 0 while the screen is hidden.
        if (layout.width > 0) {
            setCoverWidth(computeCoverWidth(layout.width));
        }
    }

    return (
        <View role="group" aria-label={formatPeriod(month)} onLayout={handleLayout} style={styles.grid}>
            <View aria-hidden style={styles.week}>
                {listWeekDates(month, firstWeekday).map((date) => (
                    <AppText key={date} variant="label" color="textMuted" isCentered style={styles.cell}>
                        {formatDate(date, "weekdayInitial")}
                    </AppText>
                ))}
            </View>
            {listMonthWeeks(month, firstWeekday).map((dates, weekIndex) => (
                <View key={weekIndex} style={styles.week}>
                    {dates.map((date, dayIndex) =>
                        date === null ? (
                            <View key={dayIndex} style={styles.cell} />
                        ) : (
                            <DayCell
                                key={dayIndex}
                                date={date}
                                day={days.find((day) => day.date === date)}
                                isFinishDate={finishDates.includes(date)}
                                coverWidth={coverWidth}
                            />
                        ),
                    )}
                </View>
            ))}
        </View>
    );
}
