import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING, WIDE_LAYOUT_MIN_WIDTH } from "@/styles/layout";

interface TwoColumnsProps {
    left: ReactNode;
    right: ReactNode;
    /** The window width, in points, from which the columns are side by side. */
    minWidth?: number;
}

const styles = StyleSheet.create({
    stack: { gap: SPACING.md },
    row: { flexDirection: "row", gap: SPACING.xl },
    column: { flex: 1, gap: SPACING.md },
});

/** Places `left` and `right` side by side in wide layouts, and one above the other on phones. */
export function TwoColumns({ left, right, minWidth = WIDE_LAYOUT_MIN_WIDTH }: TwoColumnsProps): ReactNode {
    const isWideLayout = useWindowDimensions().width >= minWidth;
    const columnStyle = isWideLayout ? styles.column : styles.stack;
    return (
        <View style={isWideLayout ? styles.row : styles.stack}>
            <View style={columnStyle}>{left}</View>
            <View style={columnStyle}>{right}</View>
        </View>
    );
}
