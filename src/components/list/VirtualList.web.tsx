import { type CSSProperties, memo, type ReactNode, useEffect, useRef, useState } from "react";
import { View } from "react-native";

import { useVirtualRange } from "./use-virtual-range";
import { END_REACHED_THRESHOLD, type VirtualListProps } from "./virtual-list-props";

const SCROLL_STYLE: CSSProperties = { flex: "1 1 0", overflow: "hidden auto", willChange: "scroll-position" };

type ItemContentProps<Item> = { item: Item; index: number } & Pick<VirtualListProps<Item>, "renderItem">;

function ItemContent<Item>({ item, index, renderItem }: ItemContentProps<Item>): ReactNode {
    return renderItem(item, index);
}

const MemoizedItemContent = memo(ItemContent) as typeof ItemContent;

/** The browser's VirtualList. It recycles nothing, because Tab and screen readers follow the order of the DOM. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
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
    const remainingHeight = headerHeight + totalHeight - (virtualItems.at(-1)?.end ?? 0);
    const isEndReached = remainingHeight < END_REACHED_THRESHOLD * window.innerHeight;

    useEffect(() => {
        scrollRef.current?.scrollTo({ top: 0 });
    }, [queryHash]);
    useEffect(() => {
        if (isEndReached) {
            onEndReached?.();
        }
    }, [isEndReached, onEndReached]);

    return (
        <div
            ref={scrollRef}
            data-testid={props.testID}
            role={props.role}
            aria-label={props["aria-label"]}
            tabIndex={props.tabIndex}
            style={SCROLL_STYLE}
        >
            <View style={props.contentContainerStyle}>
                <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
                <View style={{ height: totalHeight }}>
                    {virtualItems.map(({ key, index, start }) => (
                        <div
                            key={key}
                            ref={measureItem}
                            data-index={index}
                            style={{
                                position: "absolute",
                                top: start - headerHeight,
                                width: "100%",
                                display: "flex",
                                flexDirection: "column",
                            }}
                        >
                            <MemoizedItemContent item={items[index] as Item} index={index} renderItem={renderItem} />
                        </div>
                    ))}
                </View>
                {items.length === 0 && props.emptyState}
                {props.footer}
            </View>
        </div>
    );
}
