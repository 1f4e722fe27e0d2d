import { type ReactNode, useRef, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { SliderView } from "@/components/controls/SliderView";
import { Field } from "@/components/form/Field";
import { describeRating, MAX_RATING, RATING_STEP, roundRating } from "@/models/rating";
import { playHaptic } from "@/services/haptics";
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

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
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

    function stepRating(stepCount: number): void {
        onChange(roundRating((value ?? 0) + stepCount * RATING_STEP, RATING_STEP));
    }

    return (
        <Field label={rating === null ? label : `${label} · ${formatNumber(rating)}`}>
            <View style={styles.row}>
                <SliderView
                    label={label}
                    value={(rating ?? 0) / RATING_STEP}
                    maxValue={MAX_RATING / RATING_STEP}
                    valueText={describeRating(rating)}
                    onStep={stepRating}
                    onResponderTerminationRequest={() => !touch.current.isDrag}
                    onResponderGrant={handleTouchStart}
                    onResponderMove={handleTouchMove}
                    onResponderRelease={handleTouchEnd}
                    onResponderTerminate={() => setDragRating(undefined)}
                >
                    <RatingStars rating={rating} size={INPUT_STAR_SIZE} />
                </SliderView>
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
