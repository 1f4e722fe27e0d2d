import type { ReactNode } from "react";

import { TextButton } from "@/components/controls/TextButton";
import { FigureRows } from "@/components/insights/FigureRows";
import { FigureTiles } from "@/components/insights/FigureTiles";
import { FilteredReadRow } from "@/components/insights/FilteredReadRow";
import { navigateToReads } from "@/components/insights/navigate-to-reads";
import { BookRowsSkeleton } from "@/components/skeletons/BookRowsSkeleton";
import { AppText } from "@/components/ui/AppText";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useFilteredReads } from "@/hooks/insights/use-period-statistics";
import type { CalendarMonth } from "@/models/calendar";
import { createHourFigure, createPageFigure, type Figure, listUnloggedFigures } from "@/models/figures";
import type { Period } from "@/models/period";
import { getLeadingAmounts } from "@/models/statistics";
import { formatDate } from "@/utils/date-format";
import { formatNumber, pluralizeNoun } from "@/utils/number-format";

const PREVIEW_BOOK_COUNT = 4;

function FinishedBooksSection({ month, finishedCount }: { month: Period; finishedCount: number }): ReactNode {
    const query = useFilteredReads({ period: month, kind: "finished" }, PREVIEW_BOOK_COUNT);
    const seeAllButton = <TextButton label="See all" onPress={() => navigateToReads(month, "finished")} />;

    return (
        <Section
            title={`Finished in ${formatDate(month, "monthName")}`}
            action={finishedCount > PREVIEW_BOOK_COUNT && seeAllButton}
        >
            <QueryView query={query} skeleton={<BookRowsSkeleton rowCount={1} />}>
                {({ reads }) => (
                    <RowGroup>
                        {reads.map((read) => (
                            <FilteredReadRow key={read.readId} read={read} kind="finished" />
                        ))}
                    </RowGroup>
                )}
            </QueryView>
        </Section>
    );
}

/** The month's totals and its latest finished books. */
export function MonthSummary({ calendarMonth }: { calendarMonth: CalendarMonth }): ReactNode {
    const { month, days, totals } = calendarMonth;
    const { pages, minutes } = getLeadingAmounts(totals);
    const figures: Figure[] = [
        { kind: "sessions", value: formatNumber(days.length), label: `${pluralizeNoun(days.length, "day")} read` },
        { kind: "finished", value: formatNumber(totals.finishedCount), label: "finished" },
        createPageFigure(pages),
        createHourFigure(minutes),
    ];

    return (
        <>
            {days.length === 0 && (
                <AppText variant="secondary" color="textMuted" isCentered>
                    Tap a day to log what you read, and its cover appears there.
                </AppText>
            )}
            <FigureTiles period={month} figures={figures} />
            <FigureRows period={month} figures={listUnloggedFigures(totals)} />
            {totals.finishedCount > 0 && (
                <FinishedBooksSection key={month} month={month} finishedCount={totals.finishedCount} />
            )}
        </>
    );
}
