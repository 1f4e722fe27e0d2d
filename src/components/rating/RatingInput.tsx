import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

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

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});

/** Rates from a quarter star to five. A tap sets halves, and a drag sets quarters. */
export function RatingInput({ label, value, onChange }: RatingInputProps): ReactNode {
    const [dragRating, setDragRating] = useState<number | null>();
    const rating = dragRating === undefined ? value : dragRating;

    function handleRelease(offset: number, isDrag: boolean): void {
        setDragRating(undefined);
        playHaptic();
        onChange(roundRating(offset / INPUT_STAR_SIZE, isDrag ? RATING_STEP : TAP_STEP));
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
                    blocksScrolling
                    onDrag={(offset) => setDragRating(roundRating(offset / INPUT_STAR_SIZE, RATING_STEP))}
                    onRelease={handleRelease}
                    onCancel={() => setDragRating(undefined)}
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
