import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/context/theme-context";
import { describeRating, MAX_RATING } from "@/models/rating";

interface RatingStarsProps {
    /** From 0 to 5; null draws five outlines. */
    rating: number | null;
    /** The width of one star. */
    size?: number;
    /** What was rated, for screen readers. */
    label?: string;
}

const STAR_BOX = 24;
const STAR_INSET = 2;
const STAR_OUTLINE = "l2.7 6.7 7.3 .5 -5.6 4.7 1.8 7.1 -6.2 -3.9 -6.2 3.9 1.8 -7.1 -5.6 -4.7 7.3 -.5z";
const STARS_PATH = Array.from(
    { length: MAX_RATING },
    (_, index) => `M${(index + 0.5) * STAR_BOX} 2.4${STAR_OUTLINE}`,
).join("");

const styles = StyleSheet.create({ filledStars: { position: "absolute", overflow: "hidden" } });

/** Five stars, filled to the quarter. */
export function RatingStars({ rating, size = 15, label = "Rating" }: RatingStarsProps): ReactNode {
    const { colors } = useTheme();
    const width = size * MAX_RATING;
    const wholeStarCount = Math.floor(rating ?? 0);
    const fraction = (rating ?? 0) - wholeStarCount;
    const partialStarWidth = fraction === 0 ? 0 : (STAR_INSET + fraction * (STAR_BOX - 2 * STAR_INSET)) / STAR_BOX;

    const renderStars = (fill: string): ReactNode => (
        <Svg width={width} height={size} viewBox={`0 0 ${STAR_BOX * MAX_RATING} ${STAR_BOX}`}>
            <Path d={STARS_PATH} fill={fill} stroke={colors.star} strokeWidth={1.3} strokeLinejoin="round" />
        </Svg>
    );

    return (
        <View accessible role="img" aria-label={`${label}: ${describeRating(rating)}`} style={{ width, height: size }}>
            {renderStars("none")}
            <View style={[styles.filledStars, { width: size * (wholeStarCount + partialStarWidth) }]}>
                {renderStars(colors.star)}
            </View>
        </View>
    );
}
