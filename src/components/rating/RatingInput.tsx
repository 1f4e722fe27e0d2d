import { type KeyboardEvent, type ReactNode, useRef, useState } from "react";
import { type GestureResponderEvent, Platform, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { Field } from "@/components/form/Field";
import { describeRating, MAX_RATING, RATING_STEP, roundRating } from "@/models/rating";
import { playHaptic } from "@/services/haptics";
import { MIN_TOUCH_SIZE } from "@/styles/layout";
import { formatNumber } from "@/utils/number-format";

import { RatingStars } from "./RatingStars";

interface RatingInputProps {
    label: string;
    /** Null is unrated. */
    value: number | null;
    onChange: (rating: number | null) => void;
}

export const INPUT_STAR_SIZE = 40;
const TAP_STEP = 0.5;
const DRAG_THRESHOLD = 6;
const SCROLL_THRESHOLD = 16;
const STEP_COUNT_BY_KEY: Record<string, number> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
    // "box-only" makes this view the touch target, so that locationX is measured from its left edge.
    slider: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", pointerEvents: "box-only", cursor: "pointer" },
});

/** Rates from a quarter star to five. A tap sets halves, and a drag sets quarters. */
export function RatingInput({ label, value, onChange }: RatingInputProps): ReactNode {
    const touch = useRef({ leftEdge: 0, startX: 0, startY: 0, isDrag: false });
    const [dragRating, setDragRating] = useState<number | null>();
    const rating = dragRating === undefined ? value : dragRating;

    function getTouchRating({ nativeEvent }: GestureResponderEvent): number | null {
        const starCount = (nativeEvent.pageX - touch.current.leftEdge) / INPUT_STAR_SIZE;
        return roundRating(starCount, touch.current.isDrag ? RATING_STEP : TAP_STEP);
    }

    function handleTouchStart({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent): boolean {
        touch.current = { leftEdge: pageX - locationX, startX: pageX, startY: pageY, isDrag: false };
        // On Android, true keeps an enclosing ScrollView from cancelling a drag that drifts vertically.
        return true;
    }

    function handleTouchMove(event: GestureResponderEvent): void {
        if (touch.current.isDrag || Math.abs(event.nativeEvent.pageX - touch.current.startX) > DRAG_THRESHOLD) {
            touch.current.isDrag = true;
            setDragRating(getTouchRating(event));
        }
    }

    function isVerticalSwipe({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
        const { startX, startY } = touch.current;
        return Math.abs(pageY - startY) > Math.max(SCROLL_THRESHOLD, Math.abs(pageX - startX));
    }

    function handleTouchEnd(event: GestureResponderEvent): void {
        setDragRating(undefined);
        if (!isVerticalSwipe(event)) {
            playHaptic();
            onChange(getTouchRating(event));
        }
    }

    function stepRating(stepCount: number | undefined): void {
        if (stepCount !== undefined) {
            onChange(roundRating((value ?? 0) + stepCount * RATING_STEP, RATING_STEP));
        }
    }

    const keyboardProps = Platform.OS === "web" && {
        tabIndex: 0 as const,
        onKeyDown: (event: KeyboardEvent) => stepRating(STEP_COUNT_BY_KEY[event.key]),
    };

    return (
        <Field label={rating === null ? label : `${label} · ${formatNumber(rating)}`}>
            <View style={styles.row}>
                <View
                    accessible
                    // iOS derives its adjustable trait from this value, and not from role="slider".
                    accessibilityRole="adjustable"
                    aria-label={label}
                    // Native accessibility values are integers, so the range is counted in quarter stars.
                    aria-valuemin={0}
                    aria-valuemax={MAX_RATING / RATING_STEP}
                    aria-valuenow={(rating ?? 0) / RATING_STEP}
                    aria-valuetext={describeRating(rating)}
                    accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
                    onAccessibilityAction={(event) => stepRating(event.nativeEvent.actionName === "increment" ? 1 : -1)}
                    onStartShouldSetResponder={() => true}
                    onResponderTerminationRequest={() => !touch.current.isDrag}
                    onResponderGrant={handleTouchStart}
                    onResponderMove={handleTouchMove}
                    onResponderRelease={handleTouchEnd}
                    onResponderTerminate={() => setDragRating(undefined)}
                    style={styles.slider}
                    {...keyboardProps}
                >
                    <View aria-hidden>
                        <RatingStars rating={rating} size={INPUT_STAR_SIZE} />
                    </View>
                </View>
                {rating !== null && (
                    <IconButton
                        icon="close-circle"
                        color="textMuted"
                        label={`Clear ${label.toLowerCase()}`}
                        onPress={() => onChange(null)}
                    />
                )}
            </View>
        </Field>
    );
}
