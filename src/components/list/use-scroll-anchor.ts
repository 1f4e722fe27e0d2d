import { useLayoutEffect, useRef } from "react";

import { SCREEN_MARGIN } from "@/styles/layout";

import type { VirtualListProps, VirtualListRef } from "./virtual-list-props";

/**
 * Returns the VirtualList props that keep the first visible book in view when a new `rowWidth`, which excludes the
 * screen's margins, moves it to another item. `listBookKeys` identifies an item's books; a heading has none.
 */
export function useScrollAnchor<Item>(
    items: readonly Item[],
    rowWidth: number,
    listBookKeys: (item: Item) => unknown[],
): Pick<VirtualListProps<Item>, "ref" | "onScroll"> {
    const listRef = useRef<VirtualListRef>(null);
    const anchorKey = useRef<unknown>(undefined);
    const previousRowWidth = useRef(rowWidth);
    const pendingScrollCount = useRef(0);

    useLayoutEffect(() => {
        if (rowWidth === previousRowWidth.current) {
            return;
        }
        previousRowWidth.current = rowWidth;
        const index = items.findIndex((item) => listBookKeys(item).includes(anchorKey.current));
        if (index !== -1 && listRef.current) {
            pendingScrollCount.current += 1;
            void listRef.current.scrollToIndex(index).then(() => (pendingScrollCount.current -= 1));
        }
    }, [items, rowWidth, listBookKeys]);

    function updateAnchor(firstVisibleIndex: number, listWidth: number): void {
        // A resize clamps the scroll offset before the new `rowWidth` is rendered.
        const isResizing = Math.abs(listWidth - 2 * SCREEN_MARGIN - rowWidth) > 1;
        if (isResizing || pendingScrollCount.current > 0) {
            return;
        }
        // At index 0 there is no anchor, so that a heading or header stays in view. Elsewhere a heading's row is used.
        const nearestItems = firstVisibleIndex === 0 ? [] : items.slice(firstVisibleIndex, firstVisibleIndex + 2);
        const bookKeys = nearestItems.map(listBookKeys).find((keys) => keys.length > 0) ?? [];
        // Keeping the same book prevents a drift over repeated resizes.
        if (!bookKeys.includes(anchorKey.current)) {
            anchorKey.current = bookKeys[0];
        }
    }

    return { ref: listRef, onScroll: updateAnchor };
}
