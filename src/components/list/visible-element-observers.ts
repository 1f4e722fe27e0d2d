import {
    measureElement,
    observeElementOffset,
    observeElementRect,
    type Virtualizer,
    type VirtualizerOptions,
} from "@tanstack/react-virtual";
import { startTransition } from "react";

/** Returns true when the items just above and just below the viewport are mounted. */
function hasMountedNeighbors({ range, options, elementsCache }: Virtualizer<HTMLDivElement, Element>): boolean {
    const neighborIndexes = range ? [range.startIndex - 1, range.endIndex + 1] : [];
    return neighborIndexes
        .filter((index) => index >= 0 && index < options.count)
        .every((index) => elementsCache.has(options.getItemKey(index)));
}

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
                // A transition renders new items in slices between frames, but a slow device can scroll past them.
                if (hasMountedNeighbors(virtualizer)) {
                    startTransition(() => onScroll(scrollOffset, isScrolling));
                } else {
                    onScroll(scrollOffset, isScrolling);
                }
            }),
    };
}
