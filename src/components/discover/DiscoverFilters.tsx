import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/controls/Chip";
import { ChipRow } from "@/components/controls/ChipRow";
import { TextButton } from "@/components/controls/TextButton";
import { Section } from "@/components/ui/Section";
import { useOpenSheet } from "@/context/sheet-context";
import type { CatalogBook } from "@/models/catalog-book";
import { type DiscoverFilter, filterCatalogBooks, listGenres, listPublishers } from "@/models/discover";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";
import { formatCount } from "@/utils/number-format";
import { deduplicateLabels } from "@/utils/text";

import { PublisherSheet } from "./PublisherSheet";

interface DiscoverFiltersProps {
    /** The whole catalog, before `filter`. */
    books: CatalogBook[];
    filter: DiscoverFilter;
    matchCount: number;
    onChange: (filter: DiscoverFilter) => void;
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: SCREEN_MARGIN, gap: SPACING.sm } });

/** The genre chips, the number of matching books and the press picker. */
export function DiscoverFilters({ books, filter, matchCount, onChange }: DiscoverFiltersProps): ReactNode {
    const openSheet = useOpenSheet();
    // The genre that the screen opened with comes first, so that it is visible without scrolling.
    const [leadingGenres] = useState(filter.genre === null ? [] : [filter.genre]);
    const genres = deduplicateLabels([...leadingGenres, ...listGenres(books)]);

    function choosePublisher(): void {
        openSheet(
            <PublisherSheet
                publishers={listPublishers(filterCatalogBooks(books, { ...filter, publisher: null }))}
                value={filter.publisher}
                onChange={(publisher) => onChange({ ...filter, publisher })}
            />,
        );
    }

    return (
        <View style={styles.filters}>
            <View role="radiogroup" aria-label="Genre">
                <ChipRow isScrollable>
                    {[null, ...genres].map((genre) => (
                        <Chip
                            key={genre}
                            role="radio"
                            label={genre ?? "All"}
                            isSelected={genre === filter.genre}
                            onPress={() => onChange({ ...filter, genre })}
                        />
                    ))}
                </ChipRow>
            </View>
            <Section
                title={formatCount(matchCount, "book")}
                action={
                    <TextButton
                        icon="filter"
                        label={filter.publisher ?? "All small presses"}
                        accessibilityLabel={`Press: ${filter.publisher ?? "all"}`}
                        onPress={choosePublisher}
                    />
                }
            />
        </View>
    );
}
