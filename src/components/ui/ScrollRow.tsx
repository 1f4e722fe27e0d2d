import type { ReactNode } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useIsWideLayout } from "@/hooks/theme/use-is-wide-layout";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";

interface ScrollRowProps {
    /** When false, the row wraps on a phone too. */
    isScrollable?: boolean;
    contentStyle: StyleProp<ViewStyle>;
    children: ReactNode;
}

const styles = StyleSheet.create({
    wrappingRow: { flexDirection: "row", flexWrap: "wrap" },
    scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -SPACING.xs },
    // The vertical padding keeps the scroll view from clipping a shadow or a focus ring.
    scrollContent: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
});

/** A row that scrolls to the screen's edges. It wraps in wide layouts, where a mouse cannot scroll it. */
export function ScrollRow({ isScrollable = true, contentStyle, children }: ScrollRowProps): ReactNode {
    const isWideLayout = useIsWideLayout();
    if (!isScrollable || isWideLayout) {
        return <View style={[styles.wrappingRow, contentStyle]}>{children}</View>;
    }
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.scrollView}
            contentContainerStyle={[styles.scrollContent, contentStyle]}
        >
            {children}
        </ScrollView>
    );
}
