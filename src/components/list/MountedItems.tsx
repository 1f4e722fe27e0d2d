import { type CSSProperties, memo, type ReactNode, type RefObject, useCallback } from "react";

import type { VirtualListProps } from "./virtual-list-props";

interface MountedItemsProps<Item> extends Pick<VirtualListProps<Item>, "items" | "renderItem"> {
    startIndex: number;
    mountedCount: number;
    scrollRef: RefObject<HTMLElement | null>;
    getKey: (index: number) => string | number;
    measureItem: (element: Element | null) => void;
}

type ItemContentProps<Item> = { item: Item; index: number } & Pick<VirtualListProps<Item>, "renderItem">;

// A clip lets Chromium reuse an item's paint while scrolling. Its margin leaves room for shadows and focus rings.
const ITEM_STYLE: CSSProperties = { display: "flex", flexDirection: "column", clipPath: "inset(-16px)" };

function ItemContent<Item>({ item, index, renderItem }: ItemContentProps<Item>): ReactNode {
    return renderItem(item, index);
}

const MemoizedItemContent = memo(ItemContent) as typeof ItemContent;

/** Web only. Renders `mountedCount` items from `startIndex`, each in an element that the virtualizer measures. */
export function MountedItems<Item>(props: MountedItemsProps<Item>): ReactNode {
    const { items, renderItem, startIndex, mountedCount, scrollRef, getKey, measureItem } = props;
    const attachItem = useCallback(
        (element: HTMLDivElement) => {
            measureItem(element);
            // This lays the item out now, which leaves only the painting to the next frame.
            element.getBoundingClientRect();
            return () => {
                measureItem(null);
                // The focus would move to the body, where Page Down no longer scrolls the list.
                if (element.contains(document.activeElement)) {
                    scrollRef.current?.focus({ preventScroll: true });
                }
            };
        },
        [measureItem, scrollRef],
    );

    return items.slice(startIndex, startIndex + mountedCount).map((item, offset) => {
        const index = startIndex + offset;
        return (
            <div key={getKey(index)} ref={attachItem} data-index={index} style={ITEM_STYLE}>
                <MemoizedItemContent item={item} index={index} renderItem={renderItem} />
            </div>
        );
    });
}
