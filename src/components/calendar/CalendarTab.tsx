import { type ReactNode, useDeferredValue } from "react";
import { StyleSheet } from "react-native";

import { MonthPickerSheet } from "@/components/date/MonthPickerSheet";
import { CardsSkeleton } from "@/components/insights/CardsSkeleton";
import { PeriodHeader } from "@/components/insights/PeriodHeader";
import { DeferredContent } from "@/components/ui/DeferredContent";
import { PrerenderedView } from "@/components/ui/PrerenderedView";
import { QueryView } from "@/components/ui/QueryView";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useOpenSheet } from "@/context/sheet-context";
import { useToday } from "@/context/today-context";
import { useCalendarMonth } from "@/hooks/insights/use-calendar-month";
import { useDeferredFocus } from "@/hooks/library/use-deferred-focus";
import { addCalendarMonths, type CalendarMonth } from "@/models/calendar";
import { getMonthPeriod, type Period } from "@/models/period";
import { getDatePrecision } from "@/utils/dates";

import { MonthGrid } from "./MonthGrid";
import { MonthSummary } from "./MonthSummary";

interface CalendarTabProps {
    isVisible: boolean;
    month: Period;
    onSelectMonth: (month: Period) => void;
}

// On a portrait tablet, half the width would leave the month as small as on a phone.
const MIN_WIDTH_FOR_TWO_COLUMNS = 900;

const styles = StyleSheet.create({ tab: { flex: 1 } });

/** The reading calendar for `month`. A month of covers is slow to mount, so the next one to be shown is prerendered. */
export function CalendarTab({ isVisible, month, onSelectMonth }: CalendarTabProps): ReactNode {
    const today = useToday();
    const openSheet = useOpenSheet();
    const query = useCalendarMonth(month, useDeferredFocus());
    const previousMonth = addCalendarMonths(month, -1);
    const previousQuery = useCalendarMonth(useDeferredValue(previousMonth), useDeferredValue(isVisible));

    function openPicker(): void {
        openSheet(
            <MonthPickerSheet
                title="Go to a month"
                initialDate={`${month}-01`}
                maxDate={today}
                onSelect={(date) => onSelectMonth(getDatePrecision(date) === "year" ? `${date}-01` : date)}
            />,
        );
    }

    function renderMonth(calendarMonth: CalendarMonth): ReactNode {
        const hiddenMonths =
            previousQuery.data && previousQuery.data.month !== calendarMonth.month ? [previousQuery.data] : [];
        const grids = [calendarMonth, ...hiddenMonths].map((gridMonth) => (
            <PrerenderedView key={gridMonth.month} isVisible={gridMonth === calendarMonth}>
                <MonthGrid calendarMonth={gridMonth} />
            </PrerenderedView>
        ));
        const summary = (
            <DeferredContent>{isVisible && <MonthSummary calendarMonth={calendarMonth} />}</DeferredContent>
        );
        return <TwoColumns minWidth={MIN_WIDTH_FOR_TWO_COLUMNS} left={grids} right={summary} />;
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
