import { type ReactNode, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { PrerenderedView } from "@/components/ui/PrerenderedView";
import { type CalendarMonth, DAYS_PER_WEEK, listMonthWeeks, listWeekDates } from "@/models/calendar";
import { formatPeriod } from "@/models/period";
import { getFirstWeekday } from "@/services/first-weekday";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";
import { formatDate } from "@/utils/date-format";

import { DayCell } from "./DayCell";

interface MonthGridProps {
    calendarMonth: CalendarMonth;
    /** The month that is likely to be shown next. It is rendered hidden, because a month of covers is slow to mount. */
    prerenderedMonth?: CalendarMonth;
}

/** Caps the first frame's estimate, which is exact on phones, until a wide layout has measured its column. */
const MAX_ESTIMATED_WIDTH = 420;

const styles = StyleSheet.create({ grid: { gap: SPACING.xs }, week: { flexDirection: "row" }, cell: { flex: 1 } });

function computeCoverWidth(gridWidth: number): number {
    return Math.floor(gridWidth / DAYS_PER_WEEK) - SPACING.xs;
}

function MonthWeeks({ calendarMonth, coverWidth }: { calendarMonth: CalendarMonth; coverWidth: number }): ReactNode {
    const { month, days, finishDates } = calendarMonth;
    return (
        <View role="group" aria-label={formatPeriod(month)} style={styles.grid}>
            {listMonthWeeks(month, getFirstWeekday()).map((dates, weekIndex) => (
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

/** The month's days in weeks that start on the device's first weekday. */
export function MonthGrid({ calendarMonth, prerenderedMonth }: MonthGridProps): ReactNode {
    const estimatedWidth = Math.min(useWindowDimensions().width - 2 * SCREEN_MARGIN, MAX_ESTIMATED_WIDTH);
    const [coverWidth, setCoverWidth] = useState(computeCoverWidth(estimatedWidth));
    const hiddenMonths = prerenderedMonth && prerenderedMonth.month !== calendarMonth.month ? [prerenderedMonth] : [];

    function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        // A hidden view measures 0.
        if (layout.width > 0) {
            setCoverWidth(computeCoverWidth(layout.width));
        }
    }

    return (
        <View onLayout={handleLayout} style={styles.grid}>
            <View aria-hidden style={styles.week}>
                {listWeekDates(calendarMonth.month, getFirstWeekday()).map((date, dayIndex) => (
                    <AppText key={dayIndex} variant="label" color="textMuted" isCentered style={styles.cell}>
                        {formatDate(date, "weekdayInitial")}
                    </AppText>
                ))}
            </View>
            {[calendarMonth, ...hiddenMonths].map((gridMonth) => (
                <PrerenderedView key={gridMonth.month} isVisible={gridMonth === calendarMonth}>
                    <MonthWeeks calendarMonth={gridMonth} coverWidth={coverWidth} />
                </PrerenderedView>
            ))}
        </View>
    );
}
