import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OfflineNotice } from "@/components/add-book/OfflineNotice";
import { Button } from "@/components/controls/Button";
import { useScrollAnchor } from "@/components/list/use-scroll-anchor";
import { VirtualList } from "@/components/list/VirtualList";
import { getGridColumns, getGridRowHeight } from "@/components/shelf/layouts/GridLayoutRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { useDiscoverBooks } from "@/hooks/add-book/use-catalog";
import { useLibraryMatches } from "@/hooks/add-book/use-library-matches";
import { type DiscoverFilter, filterCatalogBooks } from "@/models/discover";
import { CONTENT_MAX_WIDTHS, SCREEN_MARGIN, SPACING } from "@/styles/layout";
import { splitIntoBatches } from "@/utils/collections";

import { DiscoverFilters } from "./DiscoverFilters";
import { DiscoverGridRow } from "./DiscoverGridRow";
import { DiscoverSkeleton } from "./DiscoverSkeleton";

const styles = StyleSheet.create({ notice: { paddingBottom: SPACING.lg } });

/** The small-press catalog as a grid under its filters. A null `initialGenre` starts with every genre. */
export function DiscoverGrid({ initialGenre }: { initialGenre: string | null }): ReactNode {
    const width = Math.min(useWindowDimensions().width, CONTENT_MAX_WIDTHS.wide) - 2 * SCREEN_MARGIN;
    const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
    const [filter, setFilter] = useState<DiscoverFilter>({ genre: initialGenre, publisher: null });
    const { data: result, isFetching, refetch } = useDiscoverBooks(null);
    const books = result?.books ?? [];
    const getLibraryMatch = useLibraryMatches(books);
    const { columnCount, coverWidth } = getGridColumns(width);
    const matchingBooks = filterCatalogBooks(books, filter);
    const rows = splitIntoBatches(matchingBooks, columnCount);
    const anchorProps = useScrollAnchor(rows, width, (rowBooks) => rowBooks);
    if (!result) {
        return <DiscoverSkeleton width={width} />;
    }

    const hasBooks = books.length > 0;
    const offlineNotice = (
        <View style={styles.notice}>
            <OfflineNotice
                hasBundledBooks={matchingBooks.length > 0}
                isRetrying={isFetching}
                onRetry={() => void refetch()}
            />
        </View>
    );
    const noMatchState = (
        <EmptyState icon="compass-outline" title="No books match" message="Try another genre or another press.">
            <Button
                variant="secondary"
                label="Show all books"
                onPress={() => setFilter({ genre: null, publisher: null })}
            />
        </EmptyState>
    );

    return (
        <>
            {hasBooks && (
                <DiscoverFilters books={books} filter={filter} matchCount={matchingBooks.length} onChange={setFilter} />
            )}
            <VirtualList
                queryHash={JSON.stringify(filter)}
                role="region"
                aria-label="Small-press books"
                estimatedItemHeight={getGridRowHeight(width)}
                items={rows}
                renderItem={(rowBooks) => (
                    <DiscoverGridRow books={rowBooks} coverWidth={coverWidth} getLibraryMatch={getLibraryMatch} />
                )}
                contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom }}
                header={result.isOffline ? offlineNotice : null}
                emptyState={hasBooks ? noMatchState : null}
                {...anchorProps}
            />
        </>
    );
}
