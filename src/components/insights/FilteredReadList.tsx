import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BOOK_ROW_HEIGHT } from "@/components/book/BookRow";
import { Button } from "@/components/controls/Button";
import { VirtualList } from "@/components/list/VirtualList";
import { BookRowsSkeleton } from "@/components/skeletons/BookRowsSkeleton";
import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { navigateBack } from "@/components/ui/navigate-back";
import { QueryView } from "@/components/ui/QueryView";
import { useFilteredReads } from "@/hooks/insights/use-period-statistics";
import { formatPeriod } from "@/models/period";
import { formatFilterTitle, type ReadFilter } from "@/models/read-filter";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";
import { formatCount } from "@/utils/number-format";

import { FilteredReadRow } from "./FilteredReadRow";

const FIRST_PAGE_SIZE = 50;

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });

/** The Reads that match `filter`. More are loaded as the list nears its end. */
export function FilteredReadList({ filter }: { filter: ReadFilter }): ReactNode {
    const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;
    const [maxCount, setMaxCount] = useState(FIRST_PAGE_SIZE);
    const query = useFilteredReads(filter, maxCount);

    return (
        <QueryView query={query} skeleton={<BookRowsSkeleton />}>
            {({ reads, readCount }) => (
                <VirtualList
                    estimatedItemHeight={BOOK_ROW_HEIGHT}
                    items={reads}
                    getItemKey={(read) => read.readId}
                    renderItem={(item) => <FilteredReadRow read={item} kind={filter.kind} />}
                    contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
                    onEndReached={() => reads.length < readCount && setMaxCount(reads.length * 2)}
                    header={
                        <View style={styles.header}>
                            <AppText role="heading" aria-level={2} variant="heading" numberOfLines={3}>
                                {formatFilterTitle(filter)}
                            </AppText>
                            <AppText color="textMuted">
                                {`${formatPeriod(filter.period)} · ${formatCount(readCount, "book")}`}
                            </AppText>
                        </View>
                    }
                    emptyState={
                        <EmptyState
                            icon="book-outline"
                            title="No books here"
                            message="Nothing in your library counts toward this number."
                        >
                            <Button label="Back to Insights" variant="secondary" onPress={navigateBack} />
                        </EmptyState>
                    }
                />
            )}
        </QueryView>
    );
}
