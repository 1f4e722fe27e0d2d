import type { ReactNode } from "react";

import { CardsSkeleton } from "@/components/insights/CardsSkeleton";
import { SkeletonBlock } from "@/components/skeletons/SkeletonBlock";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { QueryView } from "@/components/ui/QueryView";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useHeatCells } from "@/hooks/insights/use-heat-cells";
import { useSessionDates } from "@/hooks/progress/use-sessions";

import { HeatStrip } from "./HeatStrip";
import { ReminderCard } from "./ReminderCard";
import { StreakSummary } from "./StreakSummary";

/** Streaks, the days-read strip and the optional reminder. */
export function HabitsTab(): ReactNode {
    const datesQuery = useSessionDates();
    const cellsQuery = useHeatCells();

    return (
        <TwoColumns
            left={
                <QueryView query={datesQuery} skeleton={<CardsSkeleton heights={[150, 76]} />}>
                    {(dates) => <StreakSummary dates={dates} />}
                </QueryView>
            }
            right={
                <>
                    <Card>
                        <AppText role="heading" aria-level={2} variant="label" color="textMuted">
                            Days read
                        </AppText>
                        <QueryView query={cellsQuery} skeleton={<SkeletonBlock height={150} />}>
                            {(cells) => <HeatStrip cells={cells} />}
                        </QueryView>
                    </Card>
                    <ReminderCard />
                </>
            }
        />
    );
}
