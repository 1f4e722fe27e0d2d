import type { ReactNode } from "react";

import { CardsSkeleton } from "@/components/insights/CardsSkeleton";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { QueryView } from "@/components/ui/QueryView";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useHabits } from "@/hooks/insights/use-habits";

import { HeatStrip } from "./HeatStrip";
import { ReminderCard } from "./ReminderCard";
import { StreakSummary } from "./StreakSummary";

/** Streaks, the days-read strip and the optional reminder. */
export function HabitsTab(): ReactNode {
    const query = useHabits();
    const skeleton = (
        <TwoColumns left={<CardsSkeleton heights={[150, 76]} />} right={<CardsSkeleton heights={[204, 58]} />} />
    );

    return (
        <QueryView query={query} skeleton={skeleton}>
            {({ streakTotals, heatCells }) => (
                <TwoColumns
                    left={<StreakSummary totals={streakTotals} />}
                    right={
                        <>
                            <Card>
                                <AppText role="heading" aria-level={2} variant="label" color="textMuted">
                                    Days read
                                </AppText>
                                <HeatStrip cells={heatCells} />
                            </Card>
                            <ReminderCard />
                        </>
                    }
                />
            )}
        </QueryView>
    );
}
