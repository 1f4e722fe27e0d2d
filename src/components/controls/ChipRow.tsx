import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useIsWideLayout } from "@/hooks/theme/use-is-wide-layout";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";

const styles = StyleSheet.create({
    wrappingRow: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
    // The vertical padding keeps the scroll view from clipping a focus ring.
    scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -SPACING.xs },
    scrollContent: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs, gap: SPACING.sm },
});

/** Lays out Chips. They wrap, or with `isScrollable` on a phone stay on one line that scrolls to the screen's edges. */
export function ChipRow({ isScrollable, children }: { isScrollable?: boolean; children: ReactNode }): ReactNode {
    const isWideLayout = useIsWideLayout();
    if (!isScrollable || isWideLayout) {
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
