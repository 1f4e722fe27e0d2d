import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/controls/Chip";
import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useOpenSheet } from "@/context/sheet-context";
import { useToday } from "@/context/today-context";
import type { Goal } from "@/models/goal";
import { describeGoal, listTimelineBars } from "@/models/overview";
import { ALL_TIME, getYearPeriod } from "@/models/period";
import { computePercent } from "@/models/position";
import type { PeriodOverview } from "@/models/statistics";
import { SPACING } from "@/styles/layout";
import { formatDate } from "@/utils/date-format";
import { formatNumber, pluralizeNoun } from "@/utils/number-format";

import { BarChart } from "./BarChart";
import { GoalSheet } from "./GoalSheet";
import { navigateToReads } from "./navigate-to-reads";

const styles = StyleSheet.create({
    header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
    total: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.xs + 2 },
    count: { fontSize: 40, lineHeight: 50 },
});

/** The number of books finished, the year's `goal`, and a bar for each month, or each year of All time. */
export function FinishedCard({ overview, goal }: { overview: PeriodOverview; goal?: Goal }): ReactNode {
    const openSheet = useOpenSheet();
    const currentYear = getYearPeriod(useToday());
    const { period } = overview;
    const { finishedCount } = overview.totals;
    const isAllTime = period === ALL_TIME;
    const caption = `${pluralizeNoun(finishedCount, "book")} finished`;
    const bars = listTimelineBars(overview);

    return (
        <Card>
            <View style={styles.header}>
                <Touchable
                    label={`${formatNumber(finishedCount)} ${caption}`}
                    onPress={() => navigateToReads(period, "finished")}
                    style={styles.total}
                >
                    <AppText variant="hero" maxFontSizeMultiplier={1.4} style={styles.count}>
                        {formatNumber(finishedCount)}
                    </AppText>
                    <AppText color="textMuted">{caption}</AppText>
                </Touchable>
                {(goal || period === currentYear) && (
                    <Chip
                        label={goal ? describeGoal(goal, finishedCount) : "Set a goal"}
                        onPress={() => openSheet(<GoalSheet year={Number(period)} goal={goal} />)}
                    />
                )}
            </View>
            {goal && period === currentYear && finishedCount < goal.targetBookCount && (
                <ProgressBar label="Goal progress" percent={computePercent(finishedCount, goal.targetBookCount)} />
            )}
            {bars.some((bar) => bar.readCount > 0) && (
                <BarChart
                    label={isAllTime ? "Books by year" : "Books by month"}
                    bars={bars}
                    formatAxisLabel={(bar) => formatDate(bar.key, isAllTime ? "year" : "monthInitial")}
                    onOpen={(bar) => navigateToReads(bar.key, "finished")}
                />
            )}
        </Card>
    );
}
