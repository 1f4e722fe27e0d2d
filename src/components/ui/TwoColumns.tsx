import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsWideLayout } from "@/hooks/theme/use-is-wide-layout";
import { SPACING } from "@/styles/layout";

const styles = StyleSheet.create({
    stack: { gap: SPACING.md },
    row: { flexDirection: "row", gap: SPACING.xl },
    column: { flex: 1, gap: SPACING.md },
});

/** Places `left` and `right` side by side in wide layouts, and one above the other on phones. */
export function TwoColumns({ left, right }: { left: ReactNode; right: ReactNode }): ReactNode {
    const isWideLayout = useIsWideLayout();
    const columnStyle = isWideLayout ? styles.column : styles.stack;
    return (
        <View style={isWideLayout ? styles.row : styles.stack}>
            <View style={columnStyle}>{left}</View>
            <View style={columnStyle}>{right}</View>
        </View>
    );
}
