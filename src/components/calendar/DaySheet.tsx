import { router, usePathname } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { BookRow } from "@/components/book/BookRow";
import { Button } from "@/components/controls/Button";
import { SessionRow } from "@/components/progress/SessionRow";
import { Sheet } from "@/components/sheet/Sheet";
import { BookRowsSkeleton } from "@/components/skeletons/BookRowsSkeleton";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { useCloseSheet } from "@/context/sheet-context";
import { useDayEntries } from "@/hooks/insights/use-day-entries";
import type { DayEntry } from "@/models/calendar";
import { getPositionUnit } from "@/models/position";
import { formatDate } from "@/utils/date-format";
import type { CalendarDate } from "@/utils/dates";

import { useLogDay } from "./use-log-day";

function renderEntries(entries: DayEntry[]): ReactNode {
    if (entries.length === 0) {
        return <EmptyState icon="calendar-outline" title="Nothing logged" message="If you read, you can add it now." />;
    }
    return entries.map(({ book, sessions, isFinished }) => (
        <RowGroup key={book.readId}>
            <BookRow
                book={book}
                detail={isFinished ? "Finished on this day" : undefined}
                onPress={() => router.navigate(`/book/${book.id}`)}
            />
            {sessions.map((session) => (
                <SessionRow key={session.id} session={session} unit={getPositionUnit(book.format)} isDateHidden />
            ))}
        </RowGroup>
    ));
}

/** The books and Sessions of `date`, with a button that logs another Session on it. */
export function DaySheet({ date }: { date: CalendarDate }): ReactNode {
    const closeSheet = useCloseSheet();
    const logDay = useLogDay();
    const query = useDayEntries(date);
    const pathname = usePathname();

    // Sheets are drawn above the navigator, and both a book row and Log Progress can navigate from this one.
    useEffect(() => {
        if (pathname !== "/insights") {
            closeSheet();
        }
    }, [pathname, closeSheet]);

    return (
        <Sheet
            title={formatDate(date, "weekdayAndDay")}
            footer={<Button label="Log reading for this day" icon="add" onPress={() => logDay(date)} />}
        >
            <QueryView query={query} skeleton={<BookRowsSkeleton rowCount={1} />}>
                {renderEntries}
            </QueryView>
        </Sheet>
    );
}
