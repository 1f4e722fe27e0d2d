import type { ReactNode, Ref } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ADD_BUTTON_CLEARANCE, SCREEN_MARGIN, SPACING } from "@/styles/layout";

interface ScrollBodyProps extends ScrollViewProps {
    ref?: Ref<ScrollView>;
    /** Leaves room under the last row for the add button. */
    hasAddButton?: boolean;
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, gap: SPACING.md },
});

/** A screen's scrolling content, with the screen margin and the gap between blocks. */
export function ScrollBody({ hasAddButton, contentContainerStyle, ...props }: ScrollBodyProps): ReactNode {
    const paddingBottom = useSafeAreaInsets().bottom + (hasAddButton ? ADD_BUTTON_CLEARANCE : SPACING.xl);
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
            {...props}
        />
    );
}
