import type { ReactNode } from "react";
import { View } from "react-native";

import { BOOK_ROW_HEIGHT, BookRow } from "@/components/book/BookRow";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { describeRating } from "@/models/rating";
import { formatBookDetail } from "@/models/shelf-labels";
import type { ShelfBook } from "@/models/shelf-query";
import { SPACING } from "@/styles/layout";
import { formatNumber } from "@/utils/number-format";

import type { LayoutRowProps } from "./row-props";
import { SelectionMark } from "./SelectionMark";

/** A book and its divider. */
export const LIST_ROW_HEIGHT = BOOK_ROW_HEIGHT + 1;

const useStyles = createStylesHook((colors) => ({
    row: { borderTopWidth: 1, borderColor: colors.border },
    rating: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
}));

/** A row of the list layout, which has exactly one book. */
export function ListLayoutRow({ books, source, selectedIds, getPressProps }: LayoutRowProps): ReactNode {
    const book = books[0] as ShelfBook;
    const styles = useStyles();
    const rating = book.rating !== null && (
        <View style={styles.rating}>
            <Icon name="star" size={14} color="star" />
            <AppText variant="secondaryStrong">{formatNumber(book.rating)}</AppText>
        </View>
    );

    return (
        <BookRow
            book={book}
            detail={formatBookDetail(book, source)}
            trailing={selectedIds ? <SelectionMark isSelected={selectedIds.has(book.id)} /> : rating}
            accessibilityHint={book.rating === null ? undefined : describeRating(book.rating)}
            style={styles.row}
            {...getPressProps(book.id)}
        />
    );
}
