import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/styles/layout";

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, rowGap: SPACING.lg },
});

/** Lays out fields side by side, and wraps those that do not fit. Style each with `useRowFieldStyle`. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
    return <View style={styles.row}>{children}</View>;
}
