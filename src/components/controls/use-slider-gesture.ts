import { useRef } from "react";
import type { GestureResponderEvent, GestureResponderHandlers } from "react-native";

/** Each `offset` is the distance in points from the slider's left edge. */
export interface SliderGestureOptions {
    /** On Android, keeps an enclosing ScrollView from taking over a drag that drifts vertically. */
    blocksScrolling?: boolean;
    onDrag: (offset: number) => void;
    /** Called at the end of a tap or of a horizontal drag. */
    onRelease: (offset: number, isDrag: boolean) => void;
    /** Called in place of `onRelease` when the touch was a vertical swipe. */
    onCancel?: () => void;
}

const DRAG_THRESHOLD = 6;
const SWIPE_THRESHOLD = 16;

/** Returns the responder props that tell a slider's taps and horizontal drags from vertical swipes. */
export function useSliderGesture(options: SliderGestureOptions): GestureResponderHandlers {
    const { blocksScrolling = false, onDrag, onRelease, onCancel } = options;
    const touch = useRef({ leftEdge: 0, startX: 0, startY: 0, isDrag: false });

    function isVertical({ nativeEvent: { pageX, pageY } }: GestureResponderEvent, threshold: number): boolean {
        const { startX, startY } = touch.current;
        return Math.abs(pageY - startY) > Math.max(threshold, Math.abs(pageX - startX));
    }

    function handleTouchStart({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent): boolean {
        touch.current = { leftEdge: pageX - locationX, startX: pageX, startY: pageY, isDrag: false };
        return blocksScrolling;
    }

    function handleTouchMove(event: GestureResponderEvent): void {
        const { pageX } = event.nativeEvent;
        const { leftEdge, startX, isDrag } = touch.current;
        if (isDrag || (Math.abs(pageX - startX) > DRAG_THRESHOLD && !isVertical(event, DRAG_THRESHOLD))) {
            touch.current.isDrag = true;
            onDrag(pageX - leftEdge);
        }
    }

    function handleTouchEnd(event: GestureResponderEvent): void {
        if (isVertical(event, SWIPE_THRESHOLD)) {
            onCancel?.();
        } else {
            onRelease(event.nativeEvent.pageX - touch.current.leftEdge, touch.current.isDrag);
        }
    }

    return {
        onStartShouldSetResponder: () => true,
        onResponderTerminationRequest: () => !touch.current.isDrag,
        onResponderGrant: handleTouchStart,
        onResponderMove: handleTouchMove,
        onResponderRelease: handleTouchEnd,
        onResponderTerminate: onCancel,
    };
}
