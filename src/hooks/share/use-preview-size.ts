import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsWideLayout } from "@/hooks/theme/use-is-wide-layout";
import type { Size } from "@/models/card-options";
import { CONTENT_MAX_WIDTHS, SCREEN_MARGIN, SPACING } from "@/styles/layout";

/** The height of everything above and below the preview. A wide layout has its controls beside it. */
const RESERVED_HEIGHTS = { narrow: 388, wide: 150 };
const MIN_PREVIEW_HEIGHT = 330;
const MAX_PREVIEW_HEIGHT = 640;

/** Returns the room for the card preview that leaves the Share screen's controls in view. */
export function usePreviewSize(): Size {
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const isWideLayout = useIsWideLayout();
    const columnWidth = (Math.min(width, CONTENT_MAX_WIDTHS.wide) - 2 * SCREEN_MARGIN - SPACING.xl) / 2;
    const freeHeight = height - insets.top - insets.bottom - RESERVED_HEIGHTS[isWideLayout ? "wide" : "narrow"];
    return {
        width: isWideLayout ? columnWidth : width,
        height: Math.min(MAX_PREVIEW_HEIGHT, Math.max(MIN_PREVIEW_HEIGHT, freeHeight)),
    };
}
