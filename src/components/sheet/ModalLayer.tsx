import { type ReactNode, useEffect, useRef } from "react";
import { BackHandler, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

export interface ModalLayerProps {
    /** How many points at the bottom of `children` the keyboard may cover, such as safe-area padding. */
    keyboardOverlap: number;
    onDismiss: () => void;
    children: ReactNode;
}

/** Keeps `children` above the keyboard, and calls `onDismiss` on Android back and VoiceOver's escape gesture. */
export function ModalLayer({ keyboardOverlap, onDismiss, children }: ModalLayerProps): ReactNode {
    const latestOnDismiss = useRef(onDismiss);
    useEffect(() => {
        latestOnDismiss.current = onDismiss;
    }, [onDismiss]);

    // Subscribes once, because BackHandler calls the newest listener first and the top sheet must be that one.
    useEffect(() => {
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            latestOnDismiss.current();
            return true;
        });
        return () => subscription.remove();
    }, []);

    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-keyboardOverlap}
            onAccessibilityEscape={onDismiss}
            style={StyleSheet.absoluteFill}
        >
            {children}
        </KeyboardAvoidingView>
    );
}
