import { defaultRangeExtractor, type Range, useVirtualizer, type Virtualizer } from "@tanstack/react-virtual";
import { type RefObject, useDeferredValue, useState } from "react";
import { useWindowDimensions } from "react-native";

import { expandToBatches } from "./batch-range";
import type { VirtualListProps, VirtualListRef } from "./virtual-list-props";
import { createVisibleElementObservers } from "./visible-element-observers";

interface VirtualRangeOptions extends Pick<VirtualListProps<unknown>, "items" | "estimatedItemHeight" | "onScroll"> {
    headerHeight: number;
    scrollRef: RefObject<HTMLDivElement | null>;
    getKey: (index: number) => string | number;
}

interface VirtualRange {
    /** The index of the first item to mount. */
    startIndex: number;
    mountedCount: number;
    /** The height of the unmounted items above the mounted ones, and of those below. */
    paddingTop: number;
    paddingBottom: number;
    /** The ref of each item's element, which must have a `data-index`. */
    measureItem: (element: Element | null) => void;
    scrollToIndex: VirtualListRef["scrollToIndex"];
}

/** Web only. Tracks which of `items` are near the viewport of the element in `scrollRef`. */
export function useVirtualRange(options: VirtualRangeOptions): VirtualRange {
    "use no memo"; // The virtualizer is mutable, so React Compiler would cache its first results.
    const { items, estimatedItemHeight, headerHeight, scrollRef, getKey, onScroll } = options;
    const windowHeight = useWindowDimensions().height;
    const [observers] = useState(createVisibleElementObservers);
    const [isBackward, setIsBackward] = useState(false);
    const batchSize = Math.ceil(windowHeight / 2 / estimatedItemHeight);
    const hasNewItems = useDeferredValue(items, []) !== items;

    function listMountedIndexes(range: Range): number[] {
        // New results are drawn before their overscan, so that they appear sooner.
        if (hasNewItems && range.startIndex === 0) {
            return defaultRangeExtractor(range);
        }
        // Each commit costs a layout and a paint whatever its size, so items are mounted half a screen at a time.
        return defaultRangeExtractor({ ...range, ...expandToBatches(range, batchSize, isBackward) });
    }

    function handleChange(
        { range, scrollDirection, scrollElement }: Virtualizer<HTMLDivElement, Element>,
        isScrolling: boolean,
    ): void {
        if (isScrolling) {
            const firstVisibleIndex = range?.startIndex ?? 0;
            setIsBackward(scrollDirection === "backward" && firstVisibleIndex > 0);
            onScroll?.(firstVisibleIndex, scrollElement?.offsetWidth ?? 0);
        }
    }

    const virtualizer = useVirtualizer({
        ...observers,
        count: items.length,
        getScrollElement: () => scrollRef.current,
        getItemKey: getKey,
        estimateSize: () => estimatedItemHeight,
        initialRect: { width: 0, height: windowHeight },
        scrollMargin: headerHeight,
        overscan: 0,
        rangeExtractor: listMountedIndexes,
        useFlushSync: false,
        onChange: handleChange,
    });
    const virtualItems = virtualizer.getVirtualItems();
    const { index: startIndex = 0, start = headerHeight } = virtualItems[0] ?? {};
    const end = virtualItems.at(-1)?.end ?? headerHeight;
    return {
        startIndex,
        mountedCount: virtualItems.length,
        paddingTop: start - headerHeight,
        paddingBottom: headerHeight + virtualizer.getTotalSize() - end,
        measureItem: virtualizer.measureElement,
        scrollToIndex: (index) =>
            new Promise((onSettled) => virtualizer.scrollToIndex(index, { align: "start", onSettled })),
    };
}
