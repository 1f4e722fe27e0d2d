import { type ReactNode, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView, KeyboardToolbar } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN, SPACING } from "@/styles/layout";

import { ActionFooter } from "./ActionFooter";

// keyboard-controller does not export this. Its toolbar is 42 pt high, and from iOS 26 floats 11 pt above the keyboard.
const KEYBOARD_TOOLBAR_HEIGHT = Platform.OS === "ios" && parseInt(Platform.Version, 10) >= 26 ? 53 : 42;

const styles = StyleSheet.create({
    content: { padding: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.xl, gap: SPACING.lg },
});

/** A form's scrolling fields and pinned `footer`. Both stay above the keyboard, which has previous, next and done. */
export function FormBody({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactNode {
    const insets = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(0);
    const heightAboveKeyboard = footerHeight - insets.bottom + KEYBOARD_TOOLBAR_HEIGHT;

    return (
        <>
            <KeyboardAwareScrollView
                bottomOffset={heightAboveKeyboard + 2 * SPACING.xl}
                extraKeyboardSpace={KEYBOARD_TOOLBAR_HEIGHT}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            >
                {children}
            </KeyboardAwareScrollView>
            <KeyboardStickyView offset={{ opened: insets.bottom - KEYBOARD_TOOLBAR_HEIGHT }}>
                <ActionFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
                    {footer}
                </ActionFooter>
            </KeyboardStickyView>
            {Platform.OS !== "web" && <KeyboardToolbar />}
        </>
    );
}
