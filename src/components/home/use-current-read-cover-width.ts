import { useWindowDimensions } from "react-native";

const MAX_WIDTH = 88;
const MAX_WINDOW_WIDTH_RATIO = 0.235;

/** Returns the width of a current read's cover. It shrinks in a narrow window, so that "Log progress" fits one line. */
export function useCurrentReadCoverWidth(): number {
    return Math.min(MAX_WIDTH, useWindowDimensions().width * MAX_WINDOW_WIDTH_RATIO);
}
