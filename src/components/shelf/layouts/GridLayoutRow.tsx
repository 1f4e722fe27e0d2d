import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { BookCover } from "@/components/cover/BookCover";
import { CoverCaption } from "@/components/cover/CoverCaption";
import { formatAuthors } from "@/models/book-labels";
import { COVER_ASPECT_RATIO } from "@/styles/cover-design";
import { SPACING } from "@/styles/layout";

import { describeBook, type LayoutRowProps } from "./row-props";
import { SELECTION_MARK_SIZE, SelectionMark } from "./SelectionMark";

export const GRID_GAP = 14;
export const GRID_CAPTION_HEIGHT = 41;

const MIN_COLUMN_COUNT = 3;
const TARGET_COLUMN_WIDTH = 135;

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: GRID_GAP, paddingBottom: GRID_GAP },
    mark: { position: "absolute", right: SPACING.xs },
});

/** Returns the number of columns in a grid that is `width` points wide, and the width of each. */
export function getGridColumns(width: number): { columnCount: number; coverWidth: number } {
    const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / TARGET_COLUMN_WIDTH));
    return { columnCount, coverWidth: (width - (columnCount - 1) * GRID_GAP) / columnCount };
}

/** Returns the height of a row at the default text size, in a grid that is `width` points wide. */
export function getGridRowHeight(width: number): number {
    return Math.round(getGridColumns(width).coverWidth / COVER_ASPECT_RATIO) + GRID_CAPTION_HEIGHT + GRID_GAP;
}

/** A row of covers, each above its title and authors. */
export function GridLayoutRow({ books, width, selectedIds, getPressProps }: LayoutRowProps): ReactNode {
    const { coverWidth } = getGridColumns(width);
    const markStyle = [styles.mark, { top: coverWidth / COVER_ASPECT_RATIO - SELECTION_MARK_SIZE - SPACING.xs }];

    return (
        <View style={styles.row}>
            {books.map((book, columnIndex) => (
                // Keyed by column, so that a recycled row updates its views and does not mount new ones.
                <Touchable
                    key={columnIndex}
                    label={describeBook(book)}
                    style={{ width: coverWidth }}
                    {...getPressProps(book.id)}
                >
                    <BookCover book={book} width={coverWidth} />
                    <CoverCaption title={book.title} subtitle={formatAuthors(book.authors)} />
                    {selectedIds && <SelectionMark isSelected={selectedIds.has(book.id)} style={markStyle} />}
                </Touchable>
            ))}
        </View>
    );
}
