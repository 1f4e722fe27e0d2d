import { useLayoutEffect, useRef } from "react";

import type { VirtualListProps, VirtualListRef } from "@/components/list/virtual-list-props";
import type { ShelfItem } from "@/models/shelf-items";

type ScrollAnchorProps = Pick<VirtualListProps<ShelfItem>, "ref" | "onFirstVisibleIndexChange">;

function containsBook(item: ShelfItem | undefined, bookId: string | undefined): boolean {
    return item?.type === "row" && item.books.some((book) => book.id === bookId);
}

/** Returns the list props that keep the first visible book in view when a new `width` moves it to another row. */
export function useScrollAnchor(items: readonly ShelfItem[], width: number): ScrollAnchorProps {
    const listRef = useRef<VirtualListRef>(null);
    const anchorBookId = useRef<string>(undefined);
    const previousWidth = useRef(width);

    useLayoutEffect(() => {
        if (width === previousWidth.current) {
            return;
        }
        previousWidth.current = width;
        const index = items.findIndex((item) => containsBook(item, anchorBookId.current));
        if (index !== -1) {
            listRef.current?.scrollToIndex(index);
        }
    }, [items, width]);

    function updateAnchor(index: number): void {
        // At index 0 there is no anchor, so that the first heading stays in view.
        const row = index === 0 ? undefined : items.slice(index, index + 2).find((item) => item.type === "row");
        // Keeping the same book prevents a drift over repeated changes.
        if (!containsBook(row, anchorBookId.current)) {
            anchorBookId.current = row?.books[0]?.id;
        }
    }

    return { ref: listRef, onFirstVisibleIndexChange: updateAnchor };
}
