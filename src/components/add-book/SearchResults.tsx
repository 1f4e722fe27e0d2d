import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BOOK_ROW_HEIGHT, BookRow } from "@/components/book/BookRow";
import { CatalogPreviewSheet } from "@/components/discover/CatalogPreviewSheet";
import { VirtualList } from "@/components/list/VirtualList";
import { Icon } from "@/components/ui/Icon";
import { Section } from "@/components/ui/Section";
import { useOpenSheet } from "@/context/sheet-context";
import { useTheme } from "@/context/theme-context";
import { useCatalogSearch } from "@/hooks/add-book/use-catalog";
import { useLibraryMatches } from "@/hooks/add-book/use-library-matches";
import type { CatalogBook } from "@/models/catalog-book";
import { describeEdition } from "@/models/catalog-search";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";

import { replaceWithBook } from "./add-book-navigation";
import { LibraryResults } from "./LibraryResults";
import { OfflineNotice } from "./OfflineNotice";
import { SearchFooter } from "./SearchFooter";

const styles = StyleSheet.create({ header: { paddingTop: SPACING.xs, gap: SPACING.md } });

/** The library's and the catalog's books that match the non-blank `query`. */
export function SearchResults({ query }: { query: string }): ReactNode {
    const { colors } = useTheme();
    const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;
    const openSheet = useOpenSheet();
    const { result, isLoading, retrySearch } = useCatalogSearch(query);
    const books = result?.books ?? [];
    const getLibraryMatch = useLibraryMatches(books);

    function renderBook(book: CatalogBook): ReactElement {
        const match = getLibraryMatch(book);
        const preview = <CatalogPreviewSheet book={book} match={match} onAdded={replaceWithBook} />;
        return (
            <BookRow
                book={book}
                detail={match ? "In your library" : describeEdition(book)}
                trailing={<Icon name={match ? "checkmark-circle" : "add-circle-outline"} size={24} color="accent" />}
                onPress={() => openSheet(preview)}
            />
        );
    }

    return (
        <VirtualList
            queryHash={query}
            estimatedItemHeight={BOOK_ROW_HEIGHT}
            items={books}
            getItemKey={(book) => book.isbn13}
            renderItem={renderBook}
            contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
            header={
                <View style={styles.header}>
                    <LibraryResults query={query} />
                    <Section
                        title="Catalog"
                        action={isLoading && <ActivityIndicator aria-label="Searching" color={colors.accent} />}
                    >
                        {result?.isOffline && (
                            <OfflineNotice
                                query={query}
                                hasBundledBooks={books.length > 0}
                                isRetrying={isLoading}
                                onRetry={retrySearch}
                            />
                        )}
                    </Section>
                </View>
            }
            footer={<SearchFooter query={query} result={result} />}
        />
    );
}
