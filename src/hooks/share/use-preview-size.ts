import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Size } from "@/models/card-options";
import { CONTENT_MAX_WIDTHS, SCREEN_MARGIN, SIDE_COLUMN_MIN_WIDTH, SPACING } from "@/styles/layout";

interface PreviewSize extends Size {
    /** False when the controls are above and below the preview. */
    isBesideControls: boolean;
}

/** The height of everything above and below the preview. */
const RESERVED_HEIGHTS = { stacked: 388, besideControls: 150 };
const MIN_PREVIEW_HEIGHT = 330;
const MAX_PREVIEW_HEIGHT = 740;

/** Returns the room for the card preview that leaves the Share screen's controls in view. */
export function usePreviewSize(): PreviewSize {
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const isBesideControls = width >= SIDE_COLUMN_MIN_WIDTH;
    const screenWidth = Math.min(width, CONTENT_MAX_WIDTHS.wide);
    const reservedHeight =
        insets.top + insets.bottom + RESERVED_HEIGHTS[isBesideControls ? "besideControls" : "stacked"];
    return {
        width: isBesideControls ? (screenWidth - 2 * SCREEN_MARGIN - SPACING.xl) / 2 : screenWidth,
        height: Math.min(MAX_PREVIEW_HEIGHT, Math.max(MIN_PREVIEW_HEIGHT, height - reservedHeight)),
        isBesideControls,
    };
}
