import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { useTheme } from "@/context/theme-context";
import { type CategoryCount, describeCategory } from "@/models/statistics";
import { getSeriesColor } from "@/styles/chart-colors";
import { MIN_TOUCH_SIZE, SPACING } from "@/styles/layout";
import { formatNumber } from "@/utils/number-format";

interface DonutChartProps {
    label: string;
    segments: readonly CategoryCount[];
    onSelect: (segment: CategoryCount) => void;
}

const SIZE = 116;
const STROKE_WIDTH = 21;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 1.5;
const MIN_LEGEND_WIDTH = 124;

const styles = StyleSheet.create({
    card: {
        paddingVertical: SPACING.xs,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "center",
        columnGap: SPACING.lg,
    },
    ring: { paddingVertical: SPACING.md },
    legend: { flexGrow: 1, flexShrink: 1 },
    row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
    swatch: { width: 10, height: 10, borderRadius: 3 },
    label: { flex: 1 },
});

function sumReadCounts(segments: readonly CategoryCount[]): number {
    return segments.reduce((sum, segment) => sum + segment.readCount, 0);
}

/** A ring of `segments` beside its legend, whose rows are the buttons and the text alternative. */
export function DonutChart({ label, segments, onSelect }: DonutChartProps): ReactNode {
    const { colorScheme } = useTheme();
    const { fontScale } = useWindowDimensions();
    const totalCount = sumReadCounts(segments);
    const gap = segments.length > 1 ? SEGMENT_GAP : 0;

    return (
        <Card role="group" aria-label={label} style={styles.card}>
            <View aria-hidden style={styles.ring}>
                <Svg width={SIZE} height={SIZE}>
                    {segments.map((segment, index) => {
                        const startAngle = (sumReadCounts(segments.slice(0, index)) / totalCount) * 360 - 90;
                        const arcLength = Math.max(gap, (segment.readCount / totalCount) * CIRCUMFERENCE - gap);
                        return (
                            <Circle
                                key={segment.key}
                                cx={CENTER}
                                cy={CENTER}
                                r={RADIUS}
                                fill="none"
                                stroke={getSeriesColor(index, colorScheme)}
                                strokeWidth={STROKE_WIDTH}
                                strokeDasharray={`${arcLength} ${CIRCUMFERENCE}`}
                                transform={`rotate(${startAngle} ${CENTER} ${CENTER})`}
                            />
                        );
                    })}
                </Svg>
            </View>
            <View style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
                {segments.map((segment, index) => (
                    <Touchable
                        key={segment.key}
                        label={describeCategory(segment)}
                        onPress={() => onSelect(segment)}
                        style={styles.row}
                    >
                        <View style={[styles.swatch, { backgroundColor: getSeriesColor(index, colorScheme) }]} />
                        <AppText numberOfLines={2} style={styles.label}>
                            {segment.label}
                        </AppText>
                        <AppText variant="bodyStrong">{formatNumber(segment.readCount)}</AppText>
                    </Touchable>
                ))}
            </View>
        </Card>
    );
}
