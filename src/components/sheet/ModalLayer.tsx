import { type ReactNode, useEffect, useEffectEvent } from "react";
import { BackHandler, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

export interface ModalLayerProps {
    onDismiss: () => void;
    children: ReactNode;
}

/** Keeps `children` above the keyboard, and calls `onDismiss` on Android back and VoiceOver's escape gesture. */
export function ModalLayer({ onDismiss, children }: ModalLayerProps): ReactNode {
    const handleBackPress = useEffectEvent(() => {
        onDismiss();
        return true;
    });

    // Subscribes once, because BackHandler calls the newest listener first and the top sheet must be that one.
    useEffect(() => {
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
        return () => subscription.remove();
    }, []);

    return (
        <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
            {children}
        </KeyboardAvoidingView>
    );
}
