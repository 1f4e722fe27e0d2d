import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Returns a view's width, which is `estimatedWidth` until it is measured, and the view's `onLayout` handler. */
export function useMeasuredWidth(estimatedWidth: number): [number, (event: LayoutChangeEvent) => void] {
    const [width, setWidth] = useState(estimatedWidth);

    function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        // A hidden view measures 0, and so does a covered screen on web.
        if (layout.width > 0) {
            setWidth(layout.width);
        }
    }

    return [width, handleLayout];
}
