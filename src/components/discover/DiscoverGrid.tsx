import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OfflineNotice } from "@/components/add-book/OfflineNotice";
import { Button } from "@/components/controls/Button";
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
    const getLibraryMatch = useLibraryMatches(result?.books ?? []);
    if (!result) {
        return <DiscoverSkeleton width={width} />;
    }

    const { columnCount, coverWidth } = getGridColumns(width);
    const hasBooks = result.books.length > 0;
    const cells = filterCatalogBooks(result.books, filter).map((book) => ({ book, match: getLibraryMatch(book) }));
    const offlineNotice = (
        <View style={styles.notice}>
            <OfflineNotice hasBundledBooks={cells.length > 0} isRetrying={isFetching} onRetry={() => void refetch()} />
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
                <DiscoverFilters books={result.books} filter={filter} matchCount={cells.length} onChange={setFilter} />
            )}
            <VirtualList
                queryHash={JSON.stringify(filter)}
                role="region"
                aria-label="Small-press books"
                estimatedItemHeight={getGridRowHeight(width)}
                items={splitIntoBatches(cells, columnCount)}
                renderItem={(item) => <DiscoverGridRow cells={item} coverWidth={coverWidth} />}
                contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom }}
                header={result.isOffline ? offlineNotice : null}
                emptyState={hasBooks ? noMatchState : null}
            />
        </>
    );
}
