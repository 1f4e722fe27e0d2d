import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AddButton } from "@/components/controls/AddButton";
import { Button } from "@/components/controls/Button";
import { Chip } from "@/components/controls/Chip";
import { ChipRow } from "@/components/controls/ChipRow";
import { SearchField } from "@/components/form/SearchField";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { useDrafts } from "@/hooks/journal/use-drafts";
import { useTimeline } from "@/hooks/journal/use-timeline";
import { ENTRY_KINDS, type EntryBook, type EntryKind, type JournalFilter } from "@/models/journal-entry";
import { ENTRY_KIND_PLURAL_LABELS } from "@/models/journal-labels";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";

import { BookFilterChip } from "./BookFilterChip";
import { EmptyJournal } from "./EmptyJournal";
import { EntryCardsSkeleton } from "./EntryCardsSkeleton";
import { TimelineList } from "./TimelineList";
import { useAddEntryMenu } from "./use-add-entry-menu";

const FIRST_PAGE_SIZE = 20;

const styles = StyleSheet.create({
    container: { flex: 1 },
    filters: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs, gap: SPACING.sm - 2 },
    skeleton: { padding: SCREEN_MARGIN, paddingTop: SPACING.xl + SPACING.md },
});

/** The entries of `book`, or of every book, with search, filters and the add button. */
export function JournalTimeline({ book, initialKind }: { book?: EntryBook; initialKind?: EntryKind }): ReactNode {
    const [searchText, setSearchText] = useState("");
    const [kind, setKind] = useState(initialKind);
    const [filterBook, setFilterBook] = useState<EntryBook | null>(null);
    const bookId = (book ?? filterBook)?.id;
    const { query, loadMore } = useTimeline({ kind, bookId, searchText: searchText.trim() }, FIRST_PAGE_SIZE);
    const drafts = useDrafts(book?.id);
    const openAddMenu = useAddEntryMenu(bookId);

    function isFiltered(filter: JournalFilter): boolean {
        return filter.kind !== undefined || filter.searchText !== "" || filter.bookId !== book?.id;
    }

    function clearFilters(): void {
        setSearchText("");
        setKind(undefined);
        setFilterBook(null);
    }

    const noResults = (
        <EmptyState
            icon="search-outline"
            title="Nothing found"
            message="No entry matches that search and those filters."
        >
            <Button label="Show everything" variant="secondary" onPress={clearFilters} />
        </EmptyState>
    );

    return (
        <View style={styles.container}>
            <View style={styles.filters}>
                <SearchField label="Search quotes and notes" value={searchText} onChangeText={setSearchText} />
                <ChipRow isScrollable={!filterBook}>
                    {[undefined, ...ENTRY_KINDS].map((option) => (
                        <Chip
                            key={option ?? "all"}
                            role="radio"
                            label={option ? ENTRY_KIND_PLURAL_LABELS[option] : "All"}
                            isSelected={option === kind}
                            onPress={() => setKind(option)}
                        />
                    ))}
                    {!book && <BookFilterChip book={filterBook} onChange={setFilterBook} />}
                </ChipRow>
            </View>
            <QueryView query={query} skeleton={<EntryCardsSkeleton cardCount={3} style={styles.skeleton} />}>
                {(timeline) => (
                    <TimelineList
                        timeline={timeline}
                        drafts={isFiltered(timeline.filter) ? [] : drafts}
                        showsBook={!book}
                        emptyState={isFiltered(timeline.filter) ? noResults : <EmptyJournal book={book} />}
                        onEndReached={loadMore}
                    />
                )}
            </QueryView>
            <AddButton label="Add to your journal" onPress={openAddMenu} />
        </View>
    );
}
