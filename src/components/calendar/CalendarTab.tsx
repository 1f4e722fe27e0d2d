import type { ReactNode } from "react";

import { MonthPickerSheet } from "@/components/date/MonthPickerSheet";
import { CardsSkeleton } from "@/components/insights/CardsSkeleton";
import { PeriodHeader } from "@/components/insights/PeriodHeader";
import { DeferredContent } from "@/components/ui/DeferredContent";
import { QueryView } from "@/components/ui/QueryView";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useOpenSheet } from "@/context/sheet-context";
import { useToday } from "@/context/today-context";
import { getCalendarMonthQuery, useCalendarMonth } from "@/hooks/insights/use-calendar-month";
import { usePrefetchOnFocus } from "@/hooks/library/use-library-prefetch";
import { addCalendarMonths } from "@/models/calendar";
import { getMonthPeriod, type Period } from "@/models/period";
import { getDatePrecision } from "@/utils/dates";

import { MonthGrid } from "./MonthGrid";
import { MonthSummary } from "./MonthSummary";

interface CalendarTabProps {
    month: Period;
    onSelectMonth: (month: Period) => void;
}

/** The reading calendar for `month`. */
export function CalendarTab({ month, onSelectMonth }: CalendarTabProps): ReactNode {
    const today = useToday();
    const openSheet = useOpenSheet();
    const query = useCalendarMonth(month);
    const previousMonth = addCalendarMonths(month, -1);
    usePrefetchOnFocus([getCalendarMonthQuery(previousMonth)]);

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

    return (
        <>
            <PeriodHeader
                period={month}
                unit="month"
                previousPeriod={previousMonth}
                nextPeriod={month < getMonthPeriod(today) ? addCalendarMonths(month, 1) : undefined}
                onChange={onSelectMonth}
                onOpenPicker={openPicker}
            />
            <QueryView query={query} skeleton={<CardsSkeleton heights={[480, 76]} />}>
                {(calendarMonth) => (
                    <TwoColumns
                        left={<MonthGrid calendarMonth={calendarMonth} />}
                        right={
                            <DeferredContent>
                                <MonthSummary calendarMonth={calendarMonth} />
                            </DeferredContent>
                        }
                    />
                )}
            </QueryView>
        </>
    );
}
