import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { LayoutSkeleton } from "@/components/shelf/layouts/LayoutSkeleton";
import { QueryView } from "@/components/ui/QueryView";
import { useMeasuredWidth } from "@/hooks/layout/use-measured-width";
import { useShelfBooks } from "@/hooks/shelf/use-shelf-books";
import { CONTENT_MAX_WIDTHS, SCREEN_MARGIN } from "@/styles/layout";

import { ShelfList, type ShelfListOptions } from "./ShelfList";

interface ShelfResultsProps extends ShelfListOptions {
    /** Shown when the source has no books. */
    emptyState: ReactElement;
    /** Shown when the source has books, and none matches the search and filters. */
    noMatchState: ReactElement;
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: "hidden" } });

/** Loads the books of `query`, and fills the rest of the screen with them. */
export function ShelfResults({ emptyState, noMatchState, ...options }: ShelfResultsProps): ReactNode {
    const booksQuery = useShelfBooks(options.query);
    const { hasNextPage, fetchNextPage } = booksQuery;
    // Cancelling a reload would leave the earlier pages outdated. The list asks again once the reload has ended.
    const loadNextPage = hasNextPage ? (): void => void fetchNextPage({ cancelRefetch: false }) : null;
    const estimatedWidth = Math.min(useWindowDimensions().width, CONTENT_MAX_WIDTHS.wide);
    const [measuredWidth, handleLayout] = useMeasuredWidth(estimatedWidth);
    const width = measuredWidth - 2 * SCREEN_MARGIN;

    return (
        <View onLayout={handleLayout} style={styles.container}>
            <QueryView query={booksQuery} skeleton={<LayoutSkeleton layout={options.layout} width={width} />}>
                {(results) => (
                    <ShelfList
                        key={options.layout}
                        results={results}
                        width={width}
                        emptyState={
                            results.sections.some((section) => section.totalCount > 0) ? noMatchState : emptyState
                        }
                        onEndReached={loadNextPage}
                        {...options}
                    />
                )}
            </QueryView>
        </View>
    );
}
