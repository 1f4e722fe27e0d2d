import type { ReactElement } from "react";
import type { ScrollViewProps } from "react-native";

type ScrollProps = Pick<
    ScrollViewProps,
    "testID" | "role" | "aria-label" | "tabIndex" | "contentContainerStyle" | "refreshControl"
>;

/** The props of VirtualList on every platform. */
export interface VirtualListProps<Item> extends ScrollProps {
    items: readonly Item[];
    renderItem: (item: Item, index: number) => ReactElement;
    /** A typical item's height in points, which the web uses until it has measured the item. */
    estimatedItemHeight: number;
    /** Defaults to the item's index. */
    getItemKey?: (item: Item) => string;
    /** On a phone, an item's views are recycled only for items of the same type. */
    getItemType?: (item: Item) => string;
    /** Identifies the search that `items` answer. The list scrolls to the top when it changes. */
    queryHash?: string;
    header?: ReactElement | null;
    footer?: ReactElement | null;
    /** Shown between `header` and `footer` when `items` is empty. */
    emptyState?: ReactElement | null;
    /** Called when the last item is within END_REACHED_THRESHOLD of the viewport. */
    onEndReached?: (() => void) | null;
}

/** In viewport heights. */
export const END_REACHED_THRESHOLD = 2;
