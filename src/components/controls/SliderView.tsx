import type { KeyboardEvent, ReactNode } from "react";
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { MIN_TOUCH_SIZE } from "@/styles/layout";

import { type SliderGestureOptions, useSliderGesture } from "./use-slider-gesture";

interface SliderViewProps extends SliderGestureOptions {
    /** Read by screen readers, before `valueText`. */
    label: string;
    /** An integer from 0 to `maxValue`, because native accessibility values are integers. */
    value: number;
    maxValue: number;
    valueText: string;
    /** Called with the change to `value` that a key or a screen reader asks for. */
    onStep: (stepCount: number) => void;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

const STEP_COUNT_BY_KEY: Record<string, number> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

const styles = StyleSheet.create({
    slider: {
        minHeight: MIN_TOUCH_SIZE,
        justifyContent: "center",
        // "box-only" makes this view the touch target, so that locationX is measured from its left edge.
        pointerEvents: "box-only",
        cursor: "pointer",
        // On web, a text selection would terminate the drag.
        userSelect: "none",
    },
});

/** The base of a custom slider: its role, value, steps and gestures. The caller draws `children`. */
export function SliderView(props: SliderViewProps): ReactNode {
    const { label, value, maxValue, valueText, onStep, style, children, ...gestureOptions } = props;
    const responderProps = useSliderGesture(gestureOptions);

    function handleKeyDown(event: KeyboardEvent): void {
        const stepCount = { Home: -value, End: maxValue - value }[event.key] ?? STEP_COUNT_BY_KEY[event.key];
        if (stepCount !== undefined) {
            event.preventDefault();
            onStep(stepCount);
        }
    }

    const keyboardProps = Platform.OS === "web" && { tabIndex: 0 as const, onKeyDown: handleKeyDown };

    return (
        <View
            accessible
            // iOS derives its adjustable trait from this value, and not from role="slider".
            accessibilityRole="adjustable"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={maxValue}
            aria-valuenow={value}
            aria-valuetext={valueText}
            accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
            onAccessibilityAction={(event) => onStep(event.nativeEvent.actionName === "increment" ? 1 : -1)}
            style={[styles.slider, style]}
            {...keyboardProps}
            {...responderProps}
        >
            <View aria-hidden>{children}</View>
        </View>
    );
}
