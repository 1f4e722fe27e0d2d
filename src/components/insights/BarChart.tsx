import { type ReactNode, useRef } from "react";
import { ScrollView, View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { type CategoryCount, describeCategory } from "@/models/statistics";
import { listIntensityColors } from "@/styles/chart-colors";
import { SPACING } from "@/styles/layout";
import { formatNumber } from "@/utils/number-format";

interface BarChartProps {
    bars: readonly CategoryCount[];
    /** The chart scrolls sideways, starting at its last bar, when the bars do not fit at this width. */
    minBarWidth?: number;
    /** Returns the short text under `bar`. Screen readers get the bar's own label and count. */
    formatAxisLabel: (bar: CategoryCount) => string;
    onSelect: (bar: CategoryCount) => void;
}

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;
const MAX_LABEL_SCALE = 1.2;

/** The room that one character of a count needs at MAX_LABEL_SCALE. */
const CHARACTER_WIDTH = 10;

const useStyles = createStylesHook((colors) => {
    const [emptyColor, barColor] = listIntensityColors(colors);
    return {
        chart: { flexGrow: 1, justifyContent: "center" },
        column: { flexGrow: 1, maxWidth: 72, alignItems: "center", justifyContent: "flex-end" },
        bar: { width: "74%", marginTop: 2, marginBottom: SPACING.xs, borderRadius: 5, backgroundColor: barColor },
        emptyBar: { backgroundColor: emptyColor },
        tallestBar: { backgroundColor: colors.accent },
    };
});

/** Vertical bars of book counts. Each bar is a button. */
export function BarChart({ bars, minBarWidth = 0, formatAxisLabel, onSelect }: BarChartProps): ReactNode {
    const styles = useStyles();
    const scrollView = useRef<ScrollView>(null);
    const maxCount = Math.max(1, ...bars.map((bar) => bar.readCount));
    const width = Math.max(minBarWidth, formatNumber(maxCount).length * CHARACTER_WIDTH);

    return (
        <ScrollView
            ref={scrollView}
            horizontal
            alwaysBounceHorizontal={false}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.chart}
            onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
        >
            {bars.map((bar, index) => (
                // Keyed by index, so that another period updates the bars and does not mount new ones.
                <Touchable
                    key={index}
                    label={describeCategory(bar)}
                    onPress={() => onSelect(bar)}
                    style={[styles.column, { width }]}
                >
                    {bar.readCount > 0 && (
                        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                            {formatNumber(bar.readCount)}
                        </AppText>
                    )}
                    <View
                        style={[
                            styles.bar,
                            bar.readCount === 0 && styles.emptyBar,
                            bar.readCount === maxCount && styles.tallestBar,
                            { height: Math.max(MIN_BAR_HEIGHT, (bar.readCount / maxCount) * MAX_BAR_HEIGHT) },
                        ]}
                    />
                    <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                        {formatAxisLabel(bar)}
                    </AppText>
                </Touchable>
            ))}
        </ScrollView>
    );
}
