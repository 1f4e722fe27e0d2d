import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { BookCoverFields } from "@/models/book";
import { DAYS_PER_WEEK, listMonthWeeks, listWeekDates } from "@/models/calendar";
import { fitCoverGrid } from "@/models/card-layout";
import type { Size } from "@/models/card-options";
import { listMonthFigures } from "@/models/card-text";
import { formatPeriod } from "@/models/period";
import type { CalendarCardContent } from "@/models/share-card";
import { getFirstWeekday } from "@/services/first-weekday";
import { CARD_CONTENT_WIDTH } from "@/styles/card-design";
import { formatDate } from "@/utils/date-format";
import { type CalendarDate, parseDate } from "@/utils/dates";
import { formatNumber } from "@/utils/number-format";

import { useCardAppearance } from "./card-context";
import { CardCover, CardTile } from "./CardCover";
import { CardFigures } from "./CardFigures";
import { CardHeading } from "./CardHeading";
import { CardText } from "./CardText";

// A Post is too short for figures under six weeks, so they stand beside the grid.
const LAYOUTS = {
    post: { gridBox: { width: 348, height: 422 }, figureColumnWidth: 86 },
    story: { gridBox: { width: CARD_CONTENT_WIDTH, height: 566 }, figureColumnWidth: undefined },
};

const styles = StyleSheet.create({
    post: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
    story: { flex: 1, justifyContent: "space-evenly" },
    week: { flexDirection: "row" },
    dayBadge: { position: "absolute", right: 2, bottom: 2, width: 16, paddingVertical: 1, borderRadius: 4 },
});

function DayCover({ date, book, width }: { date: CalendarDate; book?: BookCoverFields; width: number }): ReactNode {
    const { colors } = useCardAppearance();
    const dayNumber = formatNumber(parseDate(date).getDate());
    if (!book) {
        return <CardTile label={dayNumber} width={width} />;
    }
    return (
        <>
            <CardCover book={book} width={width} />
            <View style={[styles.dayBadge, { backgroundColor: colors.background }]}>
                <CardText variant="sansStrong" fontSize={10} isCentered>
                    {dayNumber}
                </CardText>
            </View>
        </>
    );
}

function CoverCalendar({ content, box }: { content: CalendarCardContent; box: Size }): ReactNode {
    const firstWeekday = getFirstWeekday();
    const weeks = listMonthWeeks(content.month, firstWeekday);
    const { coverWidth: width, gap } = fitCoverGrid(weeks.length * DAYS_PER_WEEK, DAYS_PER_WEEK, box);
    const bookByDate = new Map(content.days.map((day) => [day.date, day.book]));

    return (
        <View style={{ gap }}>
            <View style={[styles.week, { gap }]}>
                {listWeekDates(content.month, firstWeekday).map((date) => (
                    <CardText key={date} variant="label" color="textMuted" fontSize={13} isCentered style={{ width }}>
                        {formatDate(date, "weekdayInitial")}
                    </CardText>
                ))}
            </View>
            {weeks.map((dates, weekIndex) => (
                <View key={weekIndex} style={[styles.week, { gap }]}>
                    {dates.map((date, dayIndex) => (
                        <View key={dayIndex} style={{ width }}>
                            {date !== null && <DayCover date={date} book={bookByDate.get(date)} width={width} />}
                        </View>
                    ))}
                </View>
            ))}
        </View>
    );
}

/** A month with the cover of each day's book, and the month's totals. */
export function CalendarCardBody({ content }: { content: CalendarCardContent }): ReactNode {
    const { format } = useCardAppearance();
    const { gridBox, figureColumnWidth } = LAYOUTS[format];
    return (
        <>
            <CardHeading label="My month in books" title={formatPeriod(content.month)} />
            <View style={styles[format]}>
                <CoverCalendar content={content} box={gridBox} />
                <CardFigures figures={listMonthFigures(content)} columnWidth={figureColumnWidth} />
            </View>
        </>
    );
}
