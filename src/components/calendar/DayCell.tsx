import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { BookCover } from "@/components/cover/BookCover";
import { AppText } from "@/components/ui/AppText";
import { useOpenSheet } from "@/context/sheet-context";
import { useToday } from "@/context/today-context";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import type { ReadingDay } from "@/models/calendar";
import { COVER_ASPECT_RATIO } from "@/styles/cover-design";
import { RADII } from "@/styles/layout";
import { formatDate } from "@/utils/date-format";
import type { CalendarDate } from "@/utils/dates";
import { formatCount } from "@/utils/number-format";

import { DaySheet } from "./DaySheet";

interface DayCellProps {
    date: CalendarDate;
    /** Absent when `date` has no Session. */
    day?: ReadingDay;
    isFinishDate: boolean;
    coverWidth: number;
}

const useStyles = createStylesHook((colors) => ({
    cell: { flex: 1, alignItems: "center", gap: 2 },
    placeholder: { borderRadius: 5, backgroundColor: colors.surfaceMuted },
    finishLabel: { flexDirection: "row", alignItems: "center", gap: 3 },
    badge: { width: 15, height: 15, alignItems: "center", borderRadius: RADII.round, backgroundColor: colors.accent },
    // Two borders of a rotated box, because a month of font icons takes much longer to mount.
    checkMark: {
        width: 4.5,
        height: 8,
        marginTop: 2.5,
        borderRightWidth: 1.5,
        borderBottomWidth: 1.5,
        borderColor: colors.onAccent,
        transform: [{ rotate: "45deg" }],
    },
    todayNumber: {
        minWidth: 26,
        overflow: "hidden",
        borderRadius: 8,
        fontWeight: "600",
        backgroundColor: colors.accent,
    },
}));

function describeDay({ date, day, isFinishDate }: DayCellProps): string {
    return [
        formatDate(date, "weekdayAndDay"),
        day?.book.title,
        day && day.bookCount > 1 && `and ${formatCount(day.bookCount - 1, "other book")}`,
        isFinishDate && "finished a book",
    ]
        .filter(Boolean)
        .join(", ");
}

/** One day of the month grid: its most-read cover, and a check mark when a book was finished. A future day is disabled. */
export function DayCell(props: DayCellProps): ReactNode {
    const { date, day, isFinishDate, coverWidth } = props;
    const styles = useStyles();
    const today = useToday();
    const openSheet = useOpenSheet();
    const isToday = date === today;
    const dayNumber = (
        <AppText
            variant="caption"
            color={isToday ? "onAccent" : "textMuted"}
            maxFontSizeMultiplier={1.4}
            isCentered
            style={isToday && styles.todayNumber}
        >
            {Number(date.slice(-2))}
        </AppText>
    );

    return (
        <Touchable
            label={describeDay(props)}
            disabled={date > today && !day}
            onPress={() => openSheet(<DaySheet date={date} />)}
            style={styles.cell}
        >
            {day ? (
                <BookCover book={day.book} width={coverWidth} />
            ) : (
                <View style={[styles.placeholder, { width: coverWidth, height: coverWidth / COVER_ASPECT_RATIO }]} />
            )}
            {isFinishDate ? (
                <View style={styles.finishLabel}>
                    {dayNumber}
                    <View style={styles.badge}>
                        <View style={styles.checkMark} />
                    </View>
                </View>
            ) : (
                dayNumber
            )}
        </Touchable>
    );
}
