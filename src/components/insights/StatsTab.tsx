import type { ReactNode } from "react";

import { ActionSheet } from "@/components/sheet/ActionSheet";
import { QueryView } from "@/components/ui/QueryView";
import { StaleView } from "@/components/ui/StaleView";
import { useOpenSheet } from "@/context/sheet-context";
import { useToday } from "@/context/today-context";
import { useGoals } from "@/hooks/insights/use-goal";
import { getPeriodOverviewQuery, usePeriodOverview } from "@/hooks/insights/use-period-statistics";
import { usePrefetchLibraryQuery, usePrefetchOnFocus } from "@/hooks/library/use-library-prefetch";
import type { Goal } from "@/models/goal";
import { findRecapYear, hasReadingHistory } from "@/models/overview";
import { ALL_TIME, formatPeriod, getYearPeriod, listPeriods, type Period } from "@/models/period";
import type { PeriodOverview } from "@/models/statistics";

import { BreakdownSections } from "./BreakdownSections";
import { CardsSkeleton } from "./CardsSkeleton";
import { EmptyStats } from "./EmptyStats";
import { OverviewSections } from "./OverviewSections";
import { PeriodHeader } from "./PeriodHeader";
import { RecapBanner } from "./RecapBanner";

interface StatsTabProps {
    /** Null until the reader chooses one. */
    selectedPeriod: Period | null;
    onSelectPeriod: (period: Period) => void;
}

/** The statistics of one year or of All time. */
export function StatsTab({ selectedPeriod, onSelectPeriod }: StatsTabProps): ReactNode {
    const today = useToday();
    const openSheet = useOpenSheet();
    const goals = useGoals().data;
    const query = usePeriodOverview(selectedPeriod);
    const prefetchQuery = usePrefetchLibraryQuery();
    const previousYear = query.data?.activeYears.findLast((year) => year < query.data.period);
    usePrefetchOnFocus(previousYear ? getPeriodOverviewQuery(previousYear, today) : null);

    function findGoal(period: Period): Goal | undefined {
        return goals?.find((goal) => String(goal.year) === period);
    }

    function openPicker(periods: Period[], currentPeriod: Period): void {
        const actions = periods.map((period) => ({
            label: formatPeriod(period),
            isSelected: period === currentPeriod,
            onPress: () => onSelectPeriod(period),
        }));
        // All time is the slowest period to total, so it loads while the reader chooses.
        prefetchQuery(getPeriodOverviewQuery(ALL_TIME, today));
        openSheet(<ActionSheet title="Show stats for" actions={actions.reverse()} />);
    }

    function renderOverview(overview: PeriodOverview): ReactNode {
        if (!hasReadingHistory(overview)) {
            return <EmptyStats goal={findGoal(getYearPeriod(today))} />;
        }
        const period = selectedPeriod ?? overview.period;
        const periods = listPeriods(overview.activeYears, period, today);
        const periodIndex = periods.indexOf(period);
        const recapYear = findRecapYear(overview, today);

        return (
            <>
                <PeriodHeader
                    period={period}
                    unit="period"
                    previousPeriod={periods[periodIndex - 1]}
                    nextPeriod={periods[periodIndex + 1]}
                    onChange={onSelectPeriod}
                    onOpenPicker={() => openPicker(periods, period)}
                />
                <StaleView isStale={query.isPlaceholderData}>
                    <BreakdownSections period={overview.period}>
                        {recapYear !== null && (
                            <RecapBanner year={recapYear} onPress={() => onSelectPeriod(recapYear)} />
                        )}
                        <OverviewSections overview={overview} goal={findGoal(overview.period)} />
                    </BreakdownSections>
                </StaleView>
            </>
        );
    }

    return (
        <QueryView query={query} skeleton={<CardsSkeleton heights={[36, 190, 76, 186]} />}>
            {renderOverview}
        </QueryView>
    );
}
