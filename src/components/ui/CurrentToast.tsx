import { Toast } from "@gluestack-ui/themed";
import { type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Touchable } from "@/components/controls/Touchable";
import { CurrentToastContext, useHideToast } from "@/context/toast-context";
import { SHADOWS } from "@/styles/colors";
import { CONTROL_HEIGHT, SCREEN_MARGIN, SPACING } from "@/styles/layout";

import { AppText } from "./AppText";

// Clears the tab bar with its add button, and a pinned footer.
const BOTTOM_OFFSET = 140;

const styles = StyleSheet.create({
    layer: { position: "absolute", left: SCREEN_MARGIN, right: SCREEN_MARGIN, pointerEvents: "box-none" },
    toast: { alignSelf: "center", boxShadow: SHADOWS.floating },
    message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    undoButton: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.lg, justifyContent: "center" },
    passive: { pointerEvents: "none" },
});

/** The toast that is showing, if any. `isAtTop` keeps it clear of an open sheet's fields. */
export function CurrentToast({ isAtTop }: { isAtTop: boolean }): ReactNode {
    const insets = useSafeAreaInsets();
    const toast = useContext(CurrentToastContext);
    const hideToast = useHideToast();

    function handleUndo(): void {
        hideToast();
        toast?.onUndo?.();
    }

    if (!toast) {
        return null;
    }
    const position = isAtTop ? { top: insets.top + SPACING.sm } : { bottom: insets.bottom + BOTTOM_OFFSET };
    const Layer = isAtTop ? View : KeyboardStickyView;
    return (
        <Layer style={[styles.layer, position]}>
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
        </Layer>
    );
}
