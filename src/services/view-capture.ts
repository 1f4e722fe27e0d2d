import { toByteArray } from "base64-js";
import type { RefObject } from "react";
import { PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { Size } from "@/models/card-options";

/** Converts `pixelCount` physical pixels to layout points. */
export function convertPixelsToPoints(pixelCount: number): number {
    return pixelCount / PixelRatio.get();
}

/** Returns the view as a PNG of exactly `pixelSize`. It is sharp when the view covers that many physical pixels. */
export async function capturePng(viewRef: RefObject<View | null>, pixelSize: Size): Promise<Uint8Array> {
    // view-shot reads `width` and `height` as points on iOS, and as pixels on Android and the web.
    const size =
        Platform.OS === "ios"
            ? { width: convertPixelsToPoints(pixelSize.width), height: convertPixelsToPoints(pixelSize.height) }
            : pixelSize;
    return toByteArray(await captureRef(viewRef, { ...size, format: "png", result: "base64" }));
}
