import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from "react";
import { type NativeScrollEvent, type NativeSyntheticEvent, useWindowDimensions } from "react-native";

import { END_REACHED_THRESHOLD, type VirtualListProps } from "./virtual-list-props";

/** FlashList's default, in points. */
const DRAW_DISTANCE = 250;

/** A vertical list that mounts only the items near the viewport, and recycles their views. */
export function VirtualList<Item>({
    ref,
    items,
    renderItem,
    estimatedItemHeight,
    getItemKey,
    queryHash,
    header,
    footer,
    emptyState,
    onScroll,
    ...listProps
}: VirtualListProps<Item>): ReactNode {
    const listRef = useRef<FlashListRef<Item>>(null);
    const windowHeight = useWindowDimensions().height;
    const [scrolledQueryHash, setScrolledQueryHash] = useState<string>();
    useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [queryHash]);
    useImperativeHandle(ref, () => ({
        revealItemStart(index) {
            const list = listRef.current;
            const layout = list?.getLayout(index);
            if (list && layout) {
                const offset = Math.min(list.getFirstItemOffset() + layout.y, list.getAbsoluteLastScrollOffset());
                list.scrollToOffset({ offset, animated: false });
            }
        },
        scrollToIndex: async (index) => listRef.current?.scrollToIndex({ index, animated: false }),
    }));

    function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
        if (nativeEvent.contentOffset.y > 0) {
            setScrolledQueryHash(queryHash);
        }
        onScroll?.(listRef.current?.getFirstVisibleIndex() ?? 0, nativeEvent.layoutMeasurement.width);
    }

    return (
        <FlashList
            ref={listRef}
            data={items}
            renderItem={({ item, index }) => renderItem(item, index)}
            keyExtractor={getItemKey}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            ListEmptyComponent={emptyState}
            // FlashList measures after each batch of its first render, and the default of 2 takes several batches.
            overrideProps={{ initialDrawBatchSize: Math.ceil(windowHeight / estimatedItemHeight) }}
            // Until a search's results are scrolled, only the visible ones are drawn, so that they appear sooner.
            drawDistance={scrolledQueryHash === queryHash ? DRAW_DISTANCE : 0}
            onScroll={handleScroll}
            onEndReachedThreshold={END_REACHED_THRESHOLD}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            {...listProps}
        />
    );
}
