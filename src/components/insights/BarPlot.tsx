import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import type { CategoryCount } from "@/models/statistics";
import { listIntensityColors } from "@/styles/chart-colors";
import { SPACING } from "@/styles/layout";
import { formatNumber } from "@/utils/number-format";

interface BarPlotProps {
    bars: readonly CategoryCount[];
    /** The text under the bar at the same index. */
    axisLabels: readonly string[];
    columnWidth: number;
    selectedIndex: number;
}

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;
const MAX_LABEL_SCALE = 1.2;

/** An upper bound on the width of a caption's digit at a font scale of 1. */
const DIGIT_WIDTH = 8;

const useStyles = createStylesHook((colors) => {
    const [emptyColor, barColor] = listIntensityColors(colors);
    return {
        plot: { flexDirection: "row" },
        column: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
        bar: { width: "74%", marginTop: 2, marginBottom: SPACING.xs, borderRadius: 5, backgroundColor: barColor },
        emptyBar: { backgroundColor: emptyColor },
        selectedBar: { backgroundColor: colors.accent },
        hiddenLabel: { opacity: 0 },
    };
});

/** Returns the width that the longest of `labels` needs, with a gap to the next label. */
function estimateLabelWidth(labels: readonly string[], fontScale: number): number {
    const characterCount = Math.max(...labels.map((label) => label.length));
    return characterCount * DIGIT_WIDTH * Math.min(fontScale, MAX_LABEL_SCALE) + SPACING.xs;
}

/** Draws `bars`. Where `columnWidth` is too narrow, it omits the counts and shows only every nth axis label. */
export function BarPlot({ bars, axisLabels, columnWidth, selectedIndex }: BarPlotProps): ReactNode {
    const styles = useStyles();
    const { fontScale } = useWindowDimensions();
    const maxCount = Math.max(1, ...bars.map((bar) => bar.readCount));
    const hasCounts = estimateLabelWidth([formatNumber(maxCount)], fontScale) <= columnWidth;
    const axisLabelWidth = estimateLabelWidth(axisLabels, fontScale);
    const axisLabelInterval = Math.ceil(axisLabelWidth / columnWidth);

    return (
        <View style={styles.plot}>
            {bars.map((bar, index) => (
                // Keyed by index, so that another period updates the bars and does not mount new ones.
                <View key={index} style={styles.column}>
                    {hasCounts && bar.readCount > 0 && (
                        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                            {formatNumber(bar.readCount)}
                        </AppText>
                    )}
                    <View
                        style={[
                            styles.bar,
                            bar.readCount === 0 && styles.emptyBar,
                            index === selectedIndex && styles.selectedBar,
                            { height: Math.max(MIN_BAR_HEIGHT, (bar.readCount / maxCount) * MAX_BAR_HEIGHT) },
                        ]}
                    />
                    <AppText
                        variant="caption"
                        color="textMuted"
                        maxFontSizeMultiplier={MAX_LABEL_SCALE}
                        isCentered
                        style={[
                            { width: axisLabelWidth },
                            (bars.length - 1 - index) % axisLabelInterval !== 0 && styles.hiddenLabel,
                        ]}
                    >
                        {axisLabels[index]}
                    </AppText>
                </View>
            ))}
        </View>
    );
}
