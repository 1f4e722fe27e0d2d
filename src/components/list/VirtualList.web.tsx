import { type CSSProperties, type ReactNode, useEffect, useImperativeHandle, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { MountedItems } from "./MountedItems";
import { useVirtualRange } from "./use-virtual-range";
import { END_REACHED_THRESHOLD, type VirtualListProps } from "./virtual-list-props";

// The virtualizer corrects the scroll offset when an item resizes, so the browser must not do so too.
const SCROLL_STYLE: CSSProperties = {
    flex: "1 1 0",
    overflow: "hidden auto",
    willChange: "scroll-position",
    overflowAnchor: "none",
};

/** The browser's VirtualList. It recycles nothing, because Tab and screen readers follow the order of the DOM. */
export function VirtualList<Item>({ ref, ...props }: VirtualListProps<Item>): ReactNode {
    const { items, renderItem, estimatedItemHeight, getItemKey, queryHash, header, onEndReached } = props;
    const scrollRef = useRef<HTMLDivElement>(null);
    const [headerHeight, setHeaderHeight] = useState(0);
    const getKey = (index: number): string | number => getItemKey?.(items[index] as Item) ?? index;
    const { startIndex, mountedCount, paddingTop, paddingBottom, measureItem, scrollToIndex } = useVirtualRange({
        items,
        estimatedItemHeight,
        headerHeight,
        scrollRef,
        getKey,
        onScroll: props.onScroll,
    });
    const isEndReached = paddingBottom < END_REACHED_THRESHOLD * useWindowDimensions().height;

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
        scrollToIndex,
    }));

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
                <div style={{ paddingTop, paddingBottom }}>
                    <MountedItems
                        items={items}
                        renderItem={renderItem}
                        startIndex={startIndex}
                        mountedCount={mountedCount}
                        scrollRef={scrollRef}
                        getKey={getKey}
                        measureItem={measureItem}
                    />
                </div>
                {items.length === 0 && props.emptyState}
                {props.footer}
            </View>
        </div>
    );
}
