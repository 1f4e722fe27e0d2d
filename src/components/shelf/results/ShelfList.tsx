import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useScrollAnchor } from "@/components/list/use-scroll-anchor";
import { VirtualList } from "@/components/list/VirtualList";
import { LAYOUT_DEFINITIONS } from "@/components/shelf/layouts/shelf-layouts";
import { useBookPressProps } from "@/components/shelf/layouts/use-book-press-props";
import { Section } from "@/components/ui/Section";
import type { BookSelection } from "@/hooks/shelf/use-book-selection";
import { useBottomInset } from "@/hooks/shelf/use-bottom-inset";
import type { LoadedShelf } from "@/hooks/shelf/use-shelf-books";
import { buildShelfItems, type ShelfItem } from "@/models/shelf-items";
import type { ShelfLayout, ShelfQuery } from "@/models/shelf-query";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";

export interface ShelfListOptions {
    query: ShelfQuery;
    layout: ShelfLayout;
    selection: BookSelection;
    /** Shown opposite the first heading. */
    headingAction?: ReactNode;
    /** Shown after the last book. */
    footer?: ReactNode;
}

interface ShelfListProps extends ShelfListOptions {
    results: LoadedShelf;
    /** The width of a row in points. */
    width: number;
    emptyState: ReactElement;
    onEndReached: (() => void) | null;
}

const styles = StyleSheet.create({ block: { paddingTop: SPACING.sm } });

function listBookIds(item: ShelfItem): string[] {
    return item.type === "row" ? item.books.map((book) => book.id) : [];
}

/** The virtualized headings and rows of a shelf. It returns to the top when `query` changes. */
export function ShelfList(props: ShelfListProps): ReactNode {
    const { query, layout, selection, headingAction, footer, results, width } = props;
    // React Compiler would otherwise make renderItem depend on all of `query`, which changes on each keystroke.
    const { source } = query;
    const getPressProps = useBookPressProps(selection);
    const paddingBottom = useBottomInset() + SPACING.xl;

    const { Row, getRowHeight, splitIntoRows } = LAYOUT_DEFINITIONS[layout];
    const items = buildShelfItems(results.sections, results.books, (books) => splitIntoRows(books, width));
    const anchorProps = useScrollAnchor(items, width, listBookIds);

    function renderItem(item: ShelfItem, index: number): ReactElement {
        return item.type === "row" ? (
            <Row
                books={item.books}
                source={source}
                width={width}
                selectedIds={selection.selectedIds}
                getPressProps={getPressProps}
            />
        ) : (
            <View style={styles.block}>
                <Section title={item.text} action={index === 0 && headingAction} />
            </View>
        );
    }

    return (
        <VirtualList
            testID="shelf-list"
            items={items}
            queryHash={JSON.stringify(query)}
            estimatedItemHeight={getRowHeight(width)}
            renderItem={renderItem}
            getItemType={(item) => item.type}
            contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
            onEndReached={props.onEndReached}
            emptyState={props.emptyState}
            footer={footer && results.isComplete ? <View style={styles.block}>{footer}</View> : null}
            {...anchorProps}
        />
    );
}
