import { toByteArray } from "base64-js";
import type { RefObject } from "react";
import { PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { Size } from "@/models/card-options";

/** A multiple of this width has a whole height at both 4:5 and 9:16. */
const WEB_WIDTH_STEP = 36;

function convertPixelsToPoints(pixelCount: number): number {
    return pixelCount / PixelRatio.get();
}

/** Returns the width in points at which a view covers `pixelWidth` physical pixels. */
export function getCaptureWidth(pixelWidth: number): number {
    const width = convertPixelsToPoints(pixelWidth);
    // The web capture rounds a fractional size up, and fills the difference with white.
    return Platform.OS === "web" ? Math.ceil(width / WEB_WIDTH_STEP) * WEB_WIDTH_STEP : width;
}

/** Returns the view as a PNG of exactly `pixelSize`. It is sharp when the view is sized with `getCaptureWidth`. */
export async function capturePng(viewRef: RefObject<View | null>, pixelSize: Size): Promise<Uint8Array> {
    // view-shot reads `width` and `height` as points on iOS, and as pixels on Android and the web.
    const size =
        Platform.OS === "ios"
            ? { width: convertPixelsToPoints(pixelSize.width), height: convertPixelsToPoints(pixelSize.height) }
            : pixelSize;
    return toByteArray(await captureRef(viewRef, { ...size, format: "png", result: "base64" }));
}
