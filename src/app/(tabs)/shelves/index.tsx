import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { AddButton } from "@/components/controls/AddButton";
import { Button } from "@/components/controls/Button";
import { DiscoverButton } from "@/components/discover/DiscoverButton";
import { SearchField } from "@/components/form/SearchField";
import { ShelfOverview } from "@/components/shelf/overview/ShelfOverview";
import { ShelfResults } from "@/components/shelf/results/ShelfResults";
import { getSelectionHeader } from "@/components/shelf/selection/selection-header";
import { SelectionBar } from "@/components/shelf/selection/SelectionBar";
import { EmptyState } from "@/components/ui/EmptyState";
import { TabScreen } from "@/components/ui/TabScreen";
import { useBookSelection } from "@/hooks/shelf/use-book-selection";
import { EMPTY_FILTERS, type ShelfQuery } from "@/models/shelf-query";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";

const LIBRARY_QUERY: Omit<ShelfQuery, "searchText"> = {
    source: { kind: "all" },
    filters: EMPTY_FILTERS,
    sort: { key: "title", isReversed: false },
};

const styles = StyleSheet.create({ searchField: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.xs } });

export default function ShelvesScreen(): ReactNode {
    const selection = useBookSelection();
    const [searchText, setSearchText] = useState("");
    const query = { ...LIBRARY_QUERY, searchText };
    const noMatchState = (
        <EmptyState
            icon="search-outline"
            title="Not in your library"
            message="Search by title, author, narrator, series or ISBN."
        >
            <Button
                label="Add a book"
                icon="add"
                onPress={() => router.navigate({ pathname: "/add", params: { query: searchText } })}
            />
        </EmptyState>
    );

    return (
        <TabScreen title="Shelves" headerLeft={<DiscoverButton />} {...getSelectionHeader(selection, query)}>
            <SearchField
                label="Search your library"
                value={searchText}
                style={styles.searchField}
                onChangeText={setSearchText}
            />
            {searchText.trim() === "" && selection.selectedIds === null ? (
                <>
                    <ShelfOverview />
                    <AddButton label="Add a book" onPress={() => router.navigate("/add")} />
                </>
            ) : (
                <ShelfResults
                    query={query}
                    layout="list"
                    selection={selection}
                    emptyState={noMatchState}
                    noMatchState={noMatchState}
                />
            )}
            {selection.selectedIds && <SelectionBar selection={selection} />}
        </TabScreen>
    );
}
