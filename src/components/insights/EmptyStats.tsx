import { router } from "expo-router";
import type { ReactNode } from "react";

import { useLogDay } from "@/components/calendar/use-log-day";
import { Button } from "@/components/controls/Button";
import { CoverFan } from "@/components/cover/CoverFan";
import { EmptyState } from "@/components/ui/EmptyState";
import { useOpenSheet } from "@/context/sheet-context";
import { useToday } from "@/context/today-context";
import { useStatusCounts } from "@/hooks/home/use-home-books";
import type { Goal } from "@/models/goal";
import { describeGoal } from "@/models/overview";
import { getYearPeriod } from "@/models/period";

import { GoalSheet } from "./GoalSheet";

/** The Stats tab before anything has been logged or finished. `goal` is the current year's. */
export function EmptyStats({ goal }: { goal?: Goal }): ReactNode {
    const today = useToday();
    const openSheet = useOpenSheet();
    const logDay = useLogDay();
    const hasBooks = Object.values(useStatusCounts().data ?? {}).some((bookCount) => bookCount > 0);

    return (
        <EmptyState
            illustration={<CoverFan coverWidth={76} />}
            title="Your reading, in numbers"
            message="Log a few pages or finish a book, and your totals, genres and favorite authors appear here."
        >
            {hasBooks ? (
                <Button label="Log today's reading" onPress={() => logDay(today)} />
            ) : (
                <Button label="Add a book" onPress={() => router.navigate("/add")} />
            )}
            <Button label="Import your history" variant="secondary" onPress={() => router.navigate("/import")} />
            <Button
                label={goal ? describeGoal(goal, 0) : "Set a goal"}
                variant="plain"
                onPress={() => openSheet(<GoalSheet year={Number(getYearPeriod(today))} goal={goal} />)}
            />
        </EmptyState>
    );
}
