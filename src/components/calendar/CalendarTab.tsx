import { type ReactNode, useDeferredValue, useState } from "react";
import { StyleSheet } from "react-native";

import { MonthPickerSheet } from "@/components/date/MonthPickerSheet";
import { CardsSkeleton } from "@/components/insights/CardsSkeleton";
import { PeriodHeader } from "@/components/insights/PeriodHeader";
import { DeferredContent } from "@/components/ui/DeferredContent";
import { PrerenderedView } from "@/components/ui/PrerenderedView";
import { QueryView } from "@/components/ui/QueryView";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StaleView } from "@/components/ui/StaleView";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useOpenSheet } from "@/context/sheet-context";
import { useToday } from "@/context/today-context";
import { useCalendarMonth } from "@/hooks/insights/use-calendar-month";
import { useDeferredFocus } from "@/hooks/library/use-deferred-focus";
import { addCalendarMonths, type CalendarMonth } from "@/models/calendar";
import { getMonthPeriod, type Period } from "@/models/period";
import { SIDE_COLUMN_MIN_WIDTH } from "@/styles/layout";
import { getDatePrecision, type PartialDate } from "@/utils/dates";

import { MonthGrid } from "./MonthGrid";
import { MonthSummary } from "./MonthSummary";

interface CalendarTabProps {
    isVisible: boolean;
    month: Period;
    onSelectMonth: (month: Period) => void;
}

const styles = StyleSheet.create({ tab: { flex: 1 } });

/** Returns `date` when it is a month, and its January when it is a year. */
function toMonth(date: PartialDate): Period {
    return getDatePrecision(date) === "year" ? `${date}-01` : date;
}

/** The reading calendar for `month`. It is prerendered while another tab is shown. */
export function CalendarTab({ isVisible, month, onSelectMonth }: CalendarTabProps): ReactNode {
    const today = useToday();
    const openSheet = useOpenSheet();
    const isFocused = useDeferredFocus();
    const [draftDate, setDraftDate] = useState<PartialDate | null>(null);
    const query = useCalendarMonth(month, isFocused);
    const previousMonth = addCalendarMonths(month, -1);
    const likelyNextMonth = draftDate && draftDate !== month ? toMonth(draftDate) : previousMonth;
    const likelyNextQuery = useCalendarMonth(useDeferredValue(likelyNextMonth), isFocused);

    function openPicker(): void {
        openSheet(
            <MonthPickerSheet
                title="Go to a month"
                initialDate={month}
                maxDate={today}
                onDraftChange={setDraftDate}
                onSelect={(date) => onSelectMonth(toMonth(date))}
            />,
        );
    }

    function renderMonth(calendarMonth: CalendarMonth): ReactNode {
        const grid = <MonthGrid calendarMonth={calendarMonth} prerenderedMonth={likelyNextQuery.data} />;
        // The key keeps one month's totals from staying beside the next month's grid.
        const summary = (
            <DeferredContent key={calendarMonth.month}>
                {isVisible && <MonthSummary calendarMonth={calendarMonth} />}
            </DeferredContent>
        );
        return (
            <StaleView isStale={query.isPlaceholderData}>
                <TwoColumns minWidth={SIDE_COLUMN_MIN_WIDTH} left={grid} right={summary} />
            </StaleView>
        );
    }

    return (
        <PrerenderedView isVisible={isVisible} style={styles.tab}>
            <ScrollBody>
                <PeriodHeader
                    period={month}
                    unit="month"
                    previousPeriod={previousMonth}
                    nextPeriod={month < getMonthPeriod(today) ? addCalendarMonths(month, 1) : undefined}
                    onChange={onSelectMonth}
                    onOpenPicker={openPicker}
                />
                <QueryView query={query} skeleton={<CardsSkeleton heights={[480, 76]} />}>
                    {renderMonth}
                </QueryView>
            </ScrollBody>
        </PrerenderedView>
    );
}
