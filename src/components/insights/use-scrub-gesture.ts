import { useRef } from "react";
import type { GestureResponderEvent, GestureResponderHandlers } from "react-native";

const DRAG_THRESHOLD = 6;

/**
 * Returns responder props that call `onScrub` with the distance in points from the view's left edge, after a tap and
 * during a horizontal drag. A vertical drag is left to the enclosing ScrollView.
 */
export function useScrubGesture(onScrub: (offset: number) => void): GestureResponderHandlers {
    const touch = useRef({ leftEdge: 0, startX: 0, startY: 0, isDrag: false });

    function handleTouchStart({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent): void {
        touch.current = { leftEdge: pageX - locationX, startX: pageX, startY: pageY, isDrag: false };
    }

    function handleTouchMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
        const { leftEdge, startX, startY, isDrag } = touch.current;
        if (isDrag || Math.abs(pageX - startX) > Math.max(DRAG_THRESHOLD, Math.abs(pageY - startY))) {
            touch.current.isDrag = true;
            onScrub(pageX - leftEdge);
        }
    }

    // A ScrollView that starts to scroll terminates the responder, so no release follows.
    function handleTouchEnd({ nativeEvent: { pageX } }: GestureResponderEvent): void {
        onScrub(pageX - touch.current.leftEdge);
    }

    return { onResponderGrant: handleTouchStart, onResponderMove: handleTouchMove, onResponderRelease: handleTouchEnd };
}
