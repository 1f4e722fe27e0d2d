import { Toast } from "@gluestack-ui/themed";
import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Touchable } from "@/components/controls/Touchable";
import { type ToastContent, ToastContext } from "@/context/toast-context";
import { SHADOWS } from "@/styles/colors";
import { CONTROL_HEIGHT, SCREEN_MARGIN, SPACING } from "@/styles/layout";

import { AppText } from "./AppText";

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

// Clears the tab bar with its add button, and a pinned footer.
const BOTTOM_OFFSET = 140;

const styles = StyleSheet.create({
    layer: { position: "absolute", left: SCREEN_MARGIN, right: SCREEN_MARGIN, pointerEvents: "box-none" },
    toast: { alignSelf: "center", boxShadow: SHADOWS.floating },
    message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    undoButton: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.lg, justifyContent: "center" },
    passive: { pointerEvents: "none" },
});

/** Provides `useShowToast`, and draws the current toast above `children`. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
    const insets = useSafeAreaInsets();
    const [toast, setToast] = useState<ToastContent | null>(null);

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timeoutId = setTimeout(() => setToast(null), toast.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [toast]);

    function handleUndo(): void {
        setToast(null);
        toast?.onUndo?.();
    }

    return (
        <ToastContext value={setToast}>
            {children}
            {toast && (
                <KeyboardStickyView style={[styles.layer, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
                    <View role="alert" style={!toast.onUndo && styles.passive}>
                        <Toast style={styles.toast}>
                            <AppText color="background" style={styles.message}>
                                {toast.message}
                            </AppText>
                            {toast.onUndo && (
                                <Touchable label="Undo" onPress={handleUndo} style={styles.undoButton}>
                                    <AppText variant="bodyStrong" color="accentMuted">
                                        Undo
                                    </AppText>
                                </Touchable>
                            )}
                        </Toast>
                    </View>
                </KeyboardStickyView>
            )}
        </ToastContext>
    );
}
