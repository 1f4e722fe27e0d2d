import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type Ref, useEffect, useRef } from "react";
import { Platform } from "react-native";

type SearchListProps<Item> = { ref: Ref<FlashListRef<Item>> } & Pick<
    FlashListProps<Item>,
    "maintainVisibleContentPosition" | "keyboardShouldPersistTaps" | "keyboardDismissMode"
>;

/** Returns the props of a FlashList under a search field. The list scrolls to the top when `queryHash` changes. */
export function useSearchListProps<Item>(queryHash: string): SearchListProps<Item> {
    const listRef = useRef<FlashListRef<Item>>(null);
    useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [queryHash]);
    return {
        ref: listRef,
        maintainVisibleContentPosition: { disabled: true },
        keyboardShouldPersistTaps: "handled",
        // On web, "on-drag" also reacts to the scroll to the top, and would blur the search field while typing.
        keyboardDismissMode: Platform.OS === "web" ? "none" : "on-drag",
    };
}
