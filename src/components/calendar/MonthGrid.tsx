import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { PrerenderedView } from "@/components/ui/PrerenderedView";
import { useMeasuredWidth } from "@/hooks/layout/use-measured-width";
import { type CalendarMonth, DAYS_PER_WEEK, listMonthWeeks, listWeekDates } from "@/models/calendar";
import { formatPeriod } from "@/models/period";
import { getFirstWeekday } from "@/services/first-weekday";
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from "@/styles/layout";
import { formatDate } from "@/utils/date-format";

import { DayCell } from "./DayCell";

interface MonthGridProps {
    calendarMonth: CalendarMonth;
    /** The month that is likely to be shown next. It is rendered hidden, because a month of covers is slow to mount. */
    prerenderedMonth?: CalendarMonth;
}

const MIN_GRID_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE;

/** Caps the first frame's estimate, which is exact on phones, until a wide layout has measured its column. */
const MAX_ESTIMATED_WIDTH = 420;

const styles = StyleSheet.create({ grid: { gap: SPACING.xs }, week: { flexDirection: "row" }, cell: { flex: 1 } });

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
    const contentWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
    // On the narrowest phones, the grid extends into the screen margins to reach MIN_GRID_WIDTH.
    const marginHorizontal = Math.max(-SCREEN_MARGIN, Math.min(0, (contentWidth - MIN_GRID_WIDTH) / 2));
    const estimatedWidth = Math.min(contentWidth - 2 * marginHorizontal, MAX_ESTIMATED_WIDTH);
    const [gridWidth, handleLayout] = useMeasuredWidth(estimatedWidth);
    const coverWidth = Math.floor(gridWidth / DAYS_PER_WEEK) - SPACING.xs;
    const hiddenMonths = prerenderedMonth && prerenderedMonth.month !== calendarMonth.month ? [prerenderedMonth] : [];

    return (
        <View testID="month-grid" onLayout={handleLayout} style={[styles.grid, { marginHorizontal }]}>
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
