import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { SearchField } from "@/components/form/SearchField";
import { ActionSheet, type SheetAction } from "@/components/sheet/ActionSheet";
import { LAYOUT_DEFINITIONS } from "@/components/shelf/layouts/shelf-layouts";
import { getSelectionHeader } from "@/components/shelf/selection/selection-header";
import { SelectionBar } from "@/components/shelf/selection/SelectionBar";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useOpenSheet } from "@/context/sheet-context";
import { useBookSelection } from "@/hooks/shelf/use-book-selection";
import { useShelfView } from "@/hooks/shelf/use-shelf-view";
import { EMPTY_FILTERS, SHELF_LAYOUTS, type ShelfSource } from "@/models/shelf-query";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";

import { FilterChips } from "./FilterChips";
import { ShelfResults } from "./ShelfResults";
import { SortButton } from "./SortButton";

interface ShelfScreenProps {
    title: string;
    /** Must not change while the screen is mounted; give the screen a `key` for each source. */
    source: ShelfSource;
    searchLabel?: string;
    /** An IconButton beside the menu. */
    headerButton?: ReactNode;
    /** Listed in the menu after "Select books". */
    menuActions?: SheetAction[];
    emptyState: ReactElement;
    footer?: ReactNode;
}

const MIN_WIDTH_FOR_FULL_PLACEHOLDER = 360;
const LAYOUT_OPTIONS = SHELF_LAYOUTS.map((value) => ({ value, ...LAYOUT_DEFINITIONS[value] }));

const styles = StyleSheet.create({
    toolbar: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, gap: SPACING.xs + 2 },
    searchRow: { flexDirection: "row", gap: SPACING.sm },
    searchField: { flex: 1 },
});

/** The screen of every shelf and tag: three layouts, search, filters, sorting and selection. */
export function ShelfScreen(props: ShelfScreenProps): ReactNode {
    const { title, source, searchLabel = "Search this shelf", headerButton, menuActions = [] } = props;
    const { width, fontScale } = useWindowDimensions();
    const openSheet = useOpenSheet();
    const selection = useBookSelection();
    const { view, isLoading, changeView } = useShelfView(source);
    const [searchText, setSearchText] = useState("");
    const [filters, setFilters] = useState(EMPTY_FILTERS);
    const criteria = { source, searchText, filters };
    // Declared apart from the results, so that React Compiler does not recreate it, and every row, on each keystroke.
    const sortButton = <SortButton source={source} sort={view.sort} onChange={(sort) => changeView({ sort })} />;

    function openMenu(): void {
        const selectAction: SheetAction = {
            label: "Select books",
            icon: "checkmark-circle-outline",
            onPress: () => selection.selectBooks([]),
        };
        openSheet(<ActionSheet title={title} actions={[selectAction, ...menuActions]} />);
    }

    function clearCriteria(): void {
        setSearchText("");
        setFilters(EMPTY_FILTERS);
    }

    return (
        <Screen
            title={title}
            width="wide"
            headerRightButtonCount={headerButton ? 2 : 1}
            headerRight={
                <>
                    {headerButton}
                    <IconButton icon="ellipsis-horizontal" label="Shelf options" onPress={openMenu} />
                </>
            }
            {...getSelectionHeader(selection, criteria)}
        >
            <View style={styles.toolbar}>
                <View style={styles.searchRow}>
                    <SearchField
                        label={searchLabel}
                        placeholder={width / fontScale >= MIN_WIDTH_FOR_FULL_PLACEHOLDER ? searchLabel : "Search"}
                        value={searchText}
                        style={styles.searchField}
                        onChangeText={setSearchText}
                    />
                    <SegmentedControl
                        label="Layout"
                        options={LAYOUT_OPTIONS}
                        value={view.layout}
                        isCompact
                        onChange={(layout) => changeView({ layout })}
                    />
                </View>
                <FilterChips criteria={criteria} onChange={setFilters} />
            </View>
            {!isLoading && (
                <ShelfResults
                    query={{ ...criteria, sort: view.sort }}
                    layout={view.layout}
                    selection={selection}
                    headingAction={sortButton}
                    footer={props.footer}
                    emptyState={props.emptyState}
                    noMatchState={
                        <EmptyState
                            icon="search-outline"
                            title="No books match"
                            message="Try another word, or fewer filters."
                        >
                            <Button label="Clear search and filters" variant="secondary" onPress={clearCriteria} />
                        </EmptyState>
                    }
                />
            )}
            {selection.selectedIds && <SelectionBar selection={selection} />}
        </Screen>
    );
}
