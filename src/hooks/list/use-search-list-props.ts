import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type Ref, useEffect, useRef, useState } from "react";
import { Platform } from "react-native";

type SearchListProps<Item> = { ref: Ref<FlashListRef<Item>> } & Pick<
    FlashListProps<Item>,
    | "overrideProps"
    | "drawDistance"
    | "onScroll"
    | "maintainVisibleContentPosition"
    | "keyboardShouldPersistTaps"
    | "keyboardDismissMode"
>;

// FlashList's default on phones. Its web default is twice that.
const DRAW_DISTANCE = 250;

/** Returns the props of a FlashList under a search field. The list scrolls to the top when `queryHash` changes. */
export function useSearchListProps<Item>(queryHash: string): SearchListProps<Item> {
    const listRef = useRef<FlashListRef<Item>>(null);
    const [scrolledQueryHash, setScrolledQueryHash] = useState<string>();
    useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [queryHash]);
    return {
        ref: listRef,
        // FlashList measures after each batch of its first render, and the default of 2 takes several batches.
        overrideProps: { initialDrawBatchSize: 5 },
        // Until the reader scrolls, only the visible rows are drawn, so that new results appear sooner.
        drawDistance: scrolledQueryHash === queryHash ? DRAW_DISTANCE : 0,
        onScroll: ({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolledQueryHash(queryHash),
        maintainVisibleContentPosition: { disabled: true },
        keyboardShouldPersistTaps: "handled",
        // On web, "on-drag" also reacts to the scroll to the top, and would blur the search field while typing.
        keyboardDismissMode: Platform.OS === "web" ? "none" : "on-drag",
    };
}
