import type { ReactElement, Ref } from "react";
import type { ScrollViewProps } from "react-native";

type ScrollProps = Pick<
    ScrollViewProps,
    "testID" | "role" | "aria-label" | "tabIndex" | "contentContainerStyle" | "refreshControl"
>;

export interface VirtualListRef {
    /** Scrolls back to the start of the mounted item at `index`, if that is above the viewport. */
    revealItemStart: (index: number) => void;
    /** Puts the item at `index`, mounted or not, at the top of the viewport. Resolves when the scroll has ended. */
    scrollToIndex: (index: number) => Promise<unknown>;
}

/** The props of VirtualList on every platform. The web has no pull to refresh, so it ignores `refreshControl`. */
export interface VirtualListProps<Item> extends ScrollProps {
    ref?: Ref<VirtualListRef>;
    items: readonly Item[];
    renderItem: (item: Item, index: number) => ReactElement;
    /** A typical item's height in points, which decides how many are mounted before they are measured. */
    estimatedItemHeight: number;
    /** Defaults to the item's index. */
    getItemKey?: (item: Item) => string;
    /** On a phone, an item's views are recycled only for items of the same type. */
    getItemType?: (item: Item) => string;
    /** Identifies the query that produced `items`. The list scrolls to the top when it changes. */
    queryHash?: string;
    header?: ReactElement | null;
    footer?: ReactElement | null;
    /** Shown between `header` and `footer` when `items` is empty. */
    emptyState?: ReactElement | null;
    /** Called, possibly more than once, while the last item is within END_REACHED_THRESHOLD of the viewport. */
    onEndReached?: (() => void) | null;
    /** Called at least once for each scroll that changes `firstVisibleIndex`. `listWidth` is in points. */
    onScroll?: (firstVisibleIndex: number, listWidth: number) => void;
}

/** In viewport heights. */
export const END_REACHED_THRESHOLD = 2;
