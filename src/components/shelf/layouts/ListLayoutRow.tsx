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
export const LISTED_BOOK_HEIGHT = BOOK_ROW_HEIGHT + 1;

const useStyles = createStylesHook((colors) => ({
    row: { borderTopWidth: 1, borderColor: colors.border },
    rating: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
}));

type ListedBookProps = Omit<LayoutRowProps, "books"> & { book: ShelfBook };

function ListedBook({ book, source, selectedIds, getPressProps }: ListedBookProps): ReactNode {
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

/** A few books of the list layout, one under another. */
export function ListLayoutRow({ books, ...props }: LayoutRowProps): ReactNode {
    return books.map((book, index) => <ListedBook key={index} book={book} {...props} />);
}
