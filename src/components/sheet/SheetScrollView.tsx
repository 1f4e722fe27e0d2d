import { type ReactNode, useRef } from "react";
import { Platform, ScrollView, type StyleProp, TextInput, View, type ViewStyle } from "react-native";

import { SPACING } from "@/styles/layout";

interface SheetScrollViewProps {
    contentStyle: StyleProp<ViewStyle>;
    children: ReactNode;
}

// Leaves room under the input for its hint or error.
const INPUT_MARGIN = 2 * SPACING.xl;

/** A sheet's scrolling content. It keeps the focused input visible when the keyboard or the content changes size. */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps): ReactNode {
    const scrollView = useRef<ScrollView>(null);
    const content = useRef<View>(null);
    const viewportHeight = useRef(0);

    function scrollToFocusedInput(): void {
        // Android's ScrollView and browsers do this themselves.
        if (Platform.OS !== "ios" || !content.current) {
            return;
        }
        // The callback is not called for an input outside `content`.
        TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
            const offset = Math.max(0, top + height + INPUT_MARGIN - viewportHeight.current);
            scrollView.current?.scrollTo({ y: Math.min(top, offset), animated: false });
        });
    }

    return (
        <ScrollView
            ref={scrollView}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            onContentSizeChange={scrollToFocusedInput}
            onLayout={(event) => {
                viewportHeight.current = event.nativeEvent.layout.height;
                scrollToFocusedInput();
            }}
        >
            <View ref={content} collapsable={false} style={contentStyle}>
                {children}
            </View>
        </ScrollView>
    );
}
