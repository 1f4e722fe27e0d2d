import { useWindowDimensions } from "react-native";

import { WIDE_LAYOUT_MIN_WIDTH } from "@/styles/layout";

/** Returns true on tablets and wide browser windows. */
export function useIsWideLayout(): boolean {
    return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
