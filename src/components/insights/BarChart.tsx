import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { SliderView } from "@/components/controls/SliderView";
import { CARD_BORDER_WIDTH, CARD_PADDING } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useMeasuredWidth } from "@/hooks/layout/use-measured-width";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { type CategoryCount, describeCategory } from "@/models/statistics";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";
import { formatCount } from "@/utils/number-format";

import { BarPlot } from "./BarPlot";

interface BarChartProps {
    /** Read by screen readers. */
    label: string;
    /** Must not be empty. */
    bars: readonly CategoryCount[];
    /** Returns the short text under `bar`. Screen readers get the bar's own label and count. */
    formatAxisLabel: (bar: CategoryCount) => string;
    onOpen: (bar: CategoryCount) => void;
}

const MAX_COLUMN_WIDTH = 72;

const useStyles = createStylesHook((colors) => ({
    chart: { marginBottom: -CARD_PADDING, gap: SPACING.sm },
    slider: { width: "100%", alignSelf: "center" },
    selection: { borderTopWidth: 1, borderColor: colors.border },
}));

/** Returns the index of the bar with `selectedKey`, or else that of the last of the tallest bars. */
function findSelectedIndex(bars: readonly CategoryCount[], selectedKey: string | undefined): number {
    const keyIndex = bars.findIndex((bar) => bar.key === selectedKey);
    const counts = bars.map((bar) => bar.readCount);
    return keyIndex === -1 ? counts.lastIndexOf(Math.max(...counts)) : keyIndex;
}

/**
 * Vertical bars of book counts, for the end of a Card. A bar can be narrower than MIN_TOUCH_SIZE, so the plot is one
 * slider that selects a bar, and the row below it calls `onOpen`.
 */
export function BarChart({ label, bars, formatAxisLabel, onOpen }: BarChartProps): ReactNode {
    const styles = useStyles();
    const estimatedWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + CARD_BORDER_WIDTH + CARD_PADDING);
    const [width, handleLayout] = useMeasuredWidth(estimatedWidth);
    const [selectedKey, setSelectedKey] = useState<string>();
    const selectedIndex = findSelectedIndex(bars, selectedKey);
    const selectedBar = bars[selectedIndex] as CategoryCount;
    const lastIndex = bars.length - 1;
    const columnWidth = Math.min(MAX_COLUMN_WIDTH, width / bars.length);

    function selectBar(index: number): void {
        setSelectedKey(bars[Math.max(0, Math.min(lastIndex, index))]?.key);
    }

    const selectBarAt = (offset: number): void => selectBar(Math.floor(offset / columnWidth));

    return (
        <View onLayout={handleLayout} style={styles.chart}>
            <SliderView
                label={label}
                value={selectedIndex}
                maxValue={lastIndex}
                valueText={describeCategory(selectedBar)}
                onStep={(stepCount) => selectBar(selectedIndex + stepCount)}
                style={[styles.slider, { maxWidth: bars.length * MAX_COLUMN_WIDTH }]}
                onDrag={selectBarAt}
                onRelease={selectBarAt}
            >
                <BarPlot
                    bars={bars}
                    axisLabels={bars.map(formatAxisLabel)}
                    columnWidth={columnWidth}
                    selectedIndex={selectedIndex}
                />
            </SliderView>
            <View style={styles.selection}>
                <ListRow
                    title={selectedBar.label}
                    value={formatCount(selectedBar.readCount, "book")}
                    onPress={() => onOpen(selectedBar)}
                />
            </View>
        </View>
    );
}
