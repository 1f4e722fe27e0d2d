import {
    defaultRangeExtractor,
    measureElement,
    observeElementOffset,
    observeElementRect,
    type Range,
    useVirtualizer,
    type VirtualItem,
    type VirtualizerOptions,
} from "@tanstack/react-virtual";
import { type RefObject, startTransition, useDeferredValue } from "react";
import { useWindowDimensions } from "react-native";

interface VirtualRangeOptions {
    items: readonly unknown[];
    estimatedItemHeight: number;
    headerHeight: number;
    scrollRef: RefObject<HTMLDivElement | null>;
    getKey: (index: number) => string | number;
}

interface VirtualRange {
    /** The items to mount. Their offsets include `headerHeight`. */
    virtualItems: VirtualItem[];
    /** The height of all items, mounted or not. */
    totalHeight: number;
    /** The ref of each item's element, which must have a `data-index`. */
    measureItem: (element: Element | null) => void;
}

/** The points beyond each edge of the viewport in which items are mounted. */
const OVERSCAN_DISTANCE = 400;

// A covered screen has `display: none`, so its sizes and scroll offset read 0. Their last values are kept.
const OBSERVERS: Partial<VirtualizerOptions<HTMLDivElement, Element>> = {
    observeElementRect: (virtualizer, onResize) =>
        observeElementRect(virtualizer, (rect) => rect.height > 0 && onResize(rect)),
    measureElement: (element, entry, virtualizer) =>
        measureElement(element, entry, virtualizer) ||
        (virtualizer.measurementsCache[virtualizer.indexFromElement(element)]?.size ?? 0),
    observeElementOffset: (virtualizer, onScroll) =>
        observeElementOffset(virtualizer, (offset, isScrolling) => {
            const isCovered = offset === 0 && virtualizer.scrollElement?.clientHeight === 0;
            // A transition renders new items in slices between frames.
            startTransition(() => onScroll(isCovered ? (virtualizer.scrollOffset ?? 0) : offset, isScrolling));
        }),
};

/** Web only. Tracks which of `items` are near the viewport of the element in `scrollRef`. */
export function useVirtualRange(options: VirtualRangeOptions): VirtualRange {
    "use no memo"; // The virtualizer is mutable, so React Compiler would cache its first results.
    const { items, estimatedItemHeight, headerHeight, scrollRef, getKey } = options;
    const windowHeight = useWindowDimensions().height;
    const hasNewItems = useDeferredValue(items, []) !== items;

    function listMountedIndexes(range: Range): number[] {
        // New results are drawn before their overscan, so that they appear sooner.
        if (hasNewItems && range.startIndex === 0) {
            return defaultRangeExtractor({ ...range, overscan: 0 });
        }
        // Each commit repaints the whole list, so both ends of the range move together, by one screen of items.
        const batchSize = Math.max(1, Math.floor(windowHeight / estimatedItemHeight));
        const endIndex = Math.ceil(range.endIndex / batchSize) * batchSize;
        const startIndex = Math.min(range.startIndex, endIndex - 2 * batchSize + 1);
        return defaultRangeExtractor({ ...range, startIndex, endIndex });
    }

    const virtualizer = useVirtualizer({
        ...OBSERVERS,
        count: items.length,
        getScrollElement: () => scrollRef.current,
        getItemKey: getKey,
        estimateSize: () => estimatedItemHeight,
        // A low estimate, because the items that it leaves out are added before the first paint.
        initialRect: { width: 0, height: windowHeight / 2 },
        scrollMargin: headerHeight,
        overscan: Math.ceil(OVERSCAN_DISTANCE / estimatedItemHeight),
        rangeExtractor: listMountedIndexes,
        useFlushSync: false,
    });
    return {
        virtualItems: virtualizer.getVirtualItems(),
        totalHeight: virtualizer.getTotalSize(),
        measureItem: virtualizer.measureElement,
    };
}
