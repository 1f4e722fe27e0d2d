import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SCREEN_MARGIN, SPACING } from "@/styles/layout";

const styles = StyleSheet.create({
    wrappingRow: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
    scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
    scrollContent: { paddingHorizontal: SCREEN_MARGIN, gap: SPACING.sm },
});

/** Lays out Chips. They wrap, or with `isScrollable` stay on one line that scrolls to the screen's edges. */
export function ChipRow({ isScrollable, children }: { isScrollable?: boolean; children: ReactNode }): ReactNode {
    if (!isScrollable) {
        return <View style={styles.wrappingRow}>{children}</View>;
    }
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.scrollView}
            contentContainerStyle={styles.scrollContent}
        >
            {children}
        </ScrollView>
    );
}
