import { type CSSProperties, memo, type ReactNode, useEffect, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";

import { useVirtualRange } from "./use-virtual-range";
import { END_REACHED_THRESHOLD, type VirtualListProps } from "./virtual-list-props";

// The virtualizer corrects the scroll offset when an item resizes, so the browser must not do so too.
const SCROLL_STYLE: CSSProperties = {
    flex: "1 1 0",
    overflow: "hidden auto",
    willChange: "scroll-position",
    overflowAnchor: "none",
};
// A clip lets Chromium reuse an item's paint while scrolling. Its margin leaves room for shadows and focus rings.
const ITEM_STYLE: CSSProperties = { display: "flex", flexDirection: "column", clipPath: "inset(-16px)" };

type ItemContentProps<Item> = { item: Item; index: number } & Pick<VirtualListProps<Item>, "renderItem">;

function ItemContent<Item>({ item, index, renderItem }: ItemContentProps<Item>): ReactNode {
    return renderItem(item, index);
}

const MemoizedItemContent = memo(ItemContent) as typeof ItemContent;

/** The browser's VirtualList. It recycles nothing, because Tab and screen readers follow the order of the DOM. */
export function VirtualList<Item>({ ref, ...props }: VirtualListProps<Item>): ReactNode {
    const { items, renderItem, estimatedItemHeight, getItemKey, queryHash, header, onEndReached } = props;
    const scrollRef = useRef<HTMLDivElement>(null);
    const [headerHeight, setHeaderHeight] = useState(0);
    const { virtualItems, totalHeight, measureItem } = useVirtualRange({
        items,
        estimatedItemHeight,
        headerHeight,
        scrollRef,
        getKey: (index) => getItemKey?.(items[index] as Item) ?? index,
    });
    const firstItemOffset = (virtualItems[0]?.start ?? headerHeight) - headerHeight;
    const remainingHeight = headerHeight + totalHeight - (virtualItems.at(-1)?.end ?? 0);
    const isEndReached = remainingHeight < END_REACHED_THRESHOLD * window.innerHeight;

    useEffect(() => {
        scrollRef.current?.scrollTo({ top: 0 });
    }, [queryHash]);
    useEffect(() => {
        if (isEndReached) {
            onEndReached?.();
        }
    }, [isEndReached, items, onEndReached]);
    useImperativeHandle(ref, () => ({
        revealItemStart(index) {
            const list = scrollRef.current;
            const item = list?.querySelector(`[data-index="${index}"]`);
            if (list && item) {
                list.scrollTop += Math.min(0, item.getBoundingClientRect().top - list.getBoundingClientRect().top);
            }
        },
    }));

    function attachItem(element: HTMLDivElement): () => void {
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
    }

    return (
        <div
            ref={scrollRef}
            data-testid={props.testID}
            role={props.role}
            aria-label={props["aria-label"]}
            tabIndex={props.tabIndex ?? -1}
            style={SCROLL_STYLE}
        >
            <View style={props.contentContainerStyle}>
                <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
                <div style={{ minHeight: totalHeight - firstItemOffset, paddingTop: firstItemOffset }}>
                    {virtualItems.map(({ key, index }) => (
                        <div key={key} ref={attachItem} data-index={index} style={ITEM_STYLE}>
                            <MemoizedItemContent item={items[index] as Item} index={index} renderItem={renderItem} />
                        </div>
                    ))}
                </div>
                {items.length === 0 && props.emptyState}
                {props.footer}
            </View>
        </div>
    );
}
