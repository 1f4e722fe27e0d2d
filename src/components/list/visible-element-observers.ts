import {
    measureElement,
    observeElementOffset,
    observeElementRect,
    type VirtualizerOptions,
} from "@tanstack/react-virtual";
import { startTransition } from "react";

/**
 * Creates the options with which one virtualizer keeps the sizes and the scroll offset that it last had while visible.
 * A screen under another has `display: none`, where they all read 0.
 */
export function createVisibleElementObservers(): Partial<VirtualizerOptions<HTMLDivElement, Element>> {
    let scrollOffset = 0;

    return {
        measureElement: (element, entry, virtualizer) =>
            measureElement(element, entry, virtualizer) ||
            (virtualizer.measurementsCache[virtualizer.indexFromElement(element)]?.size ?? 0),
        observeElementRect: (virtualizer, onResize) =>
            observeElementRect(virtualizer, (rect) => {
                if (rect.height === 0) {
                    return;
                }
                // Switching between the tab bar and the side rail moves the list in the DOM, which resets scrollTop.
                if (virtualizer.scrollElement?.scrollTop === 0) {
                    virtualizer.scrollElement.scrollTop = scrollOffset;
                }
                onResize(rect);
            }),
        observeElementOffset: (virtualizer, onScroll) =>
            observeElementOffset(virtualizer, (offset, isScrolling) => {
                // The end of a scroll is reported by a timer, when the list may be hidden already.
                if (isScrolling) {
                    scrollOffset = offset;
                }
                // A transition renders new items in slices between frames.
                startTransition(() => onScroll(scrollOffset, isScrolling));
            }),
    };
}
