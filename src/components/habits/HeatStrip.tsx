import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { useTheme } from "@/context/theme-context";
import { DAYS_PER_WEEK } from "@/models/calendar";
import { HEAT_STRIP_WEEK_COUNT, type HeatCell } from "@/models/heat-strip";
import { getMonthPeriod } from "@/models/period";
import { listIntensityColors } from "@/styles/chart-colors";
import { SPACING } from "@/styles/layout";
import { groupByKey } from "@/utils/collections";
import { formatDate } from "@/utils/date-format";
import { formatCount } from "@/utils/number-format";

const CELL_SIZE = 15;
const CELL_GAP = 3;
const CELL_RADIUS = 4;
const CELL_STEP = CELL_SIZE + CELL_GAP;
const WIDTH = HEAT_STRIP_WEEK_COUNT * CELL_STEP - CELL_GAP;
const HEIGHT = DAYS_PER_WEEK * CELL_STEP - CELL_GAP;

const styles = StyleSheet.create({
    strip: { gap: SPACING.sm },
    grid: { aspectRatio: WIDTH / HEIGHT },
    months: { flexDirection: "row" },
    month: { flexBasis: 0, minWidth: 30 },
});

// The square is inset by CELL_RADIUS, and the arcs between its sides form the corners.
function createCellPath({ weekIndex, dayIndex }: HeatCell): string {
    const side = CELL_SIZE - 2 * CELL_RADIUS;
    const arc = `a${CELL_RADIUS} ${CELL_RADIUS} 0 0 1`;
    return [
        `M${weekIndex * CELL_STEP + CELL_RADIUS} ${dayIndex * CELL_STEP}`,
        `h${side} ${arc} ${CELL_RADIUS} ${CELL_RADIUS}`,
        `v${side} ${arc} -${CELL_RADIUS} ${CELL_RADIUS}`,
        `h-${side} ${arc} -${CELL_RADIUS} -${CELL_RADIUS}`,
        `v-${side} ${arc} ${CELL_RADIUS} -${CELL_RADIUS}z`,
    ].join("");
}

/** A column of days for each recent week, stronger in color the more was read. All cells of one color share a path. */
export function HeatStrip({ cells }: { cells: readonly HeatCell[] }): ReactNode {
    const intensityColors = listIntensityColors(useTheme().colors);
    const cellsByIntensity = groupByKey(cells, (cell) => cell.intensity);
    const cellsByMonth = groupByKey(cells, (cell) => getMonthPeriod(cell.date));
    const monthSummaries = [...cellsByMonth].map(([month, monthCells]) => {
        const readDayCount = monthCells.filter((cell) => cell.intensity > 0).length;
        return `${formatCount(readDayCount, "day")} in ${formatDate(month, "monthName")}`;
    });

    return (
        <View
            accessible
            role="img"
            aria-label={`Days read in the last ${HEAT_STRIP_WEEK_COUNT} weeks: ${monthSummaries.join(", ")}`}
            style={styles.strip}
        >
            <View style={styles.grid}>
                <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
                    {[...cellsByIntensity].map(([intensity, group]) => (
                        <Path
                            key={intensity}
                            d={group.map(createCellPath).join("")}
                            fill={intensityColors[intensity]}
                        />
                    ))}
                </Svg>
            </View>
            <View style={styles.months}>
                {[...cellsByMonth].map(([month, monthCells]) => (
                    <AppText
                        key={month}
                        variant="caption"
                        color="textMuted"
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.2}
                        style={[styles.month, { flexGrow: monthCells.length }]}
                    >
                        {formatDate(month, "shortMonthName")}
                    </AppText>
                ))}
            </View>
        </View>
    );
}
