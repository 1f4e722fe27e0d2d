import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable, type TouchableProps } from "@/components/controls/Touchable";
import { BookCover } from "@/components/cover/BookCover";
import { AppText } from "@/components/ui/AppText";
import type { BookCoverFields } from "@/models/book";
import { formatAuthors } from "@/models/book-labels";
import { COVER_ASPECT_RATIO } from "@/styles/cover-design";
import { SPACING } from "@/styles/layout";

interface BookRowProps extends Omit<TouchableProps, "label" | "children"> {
    book: BookCoverFields;
    /** A third line, such as the status or the length. */
    detail?: string;
    trailing?: ReactNode;
}

const COVER_WIDTH = 48;

/** The height of a BookRow whose text is no taller than its cover. */
export const BOOK_ROW_HEIGHT = COVER_WIDTH / COVER_ASPECT_RATIO + 2 * SPACING.sm;

const styles = StyleSheet.create({
    row: { paddingVertical: SPACING.sm, flexDirection: "row", alignItems: "center", gap: SPACING.md },
    text: { flex: 1, gap: 1 },
    // The default `textAlign` follows the script, so a right-to-left line would align right.
    line: { textAlign: "left" },
});

/** A book in a list: its cover, title and authors. BookRowsSkeleton is its loading state. */
export function BookRow({ book, detail, trailing, style, ...props }: BookRowProps): ReactNode {
    const authors = formatAuthors(book.authors);
    return (
        <Touchable
            label={[book.title, authors, detail].filter(Boolean).join(", ")}
            style={[styles.row, style]}
            {...props}
        >
            <BookCover book={book} width={COVER_WIDTH} />
            <View style={styles.text}>
                <AppText variant="title" numberOfLines={2} style={styles.line}>
                    {book.title}
                </AppText>
                <AppText variant="secondary" color="textMuted" numberOfLines={1} style={styles.line}>
                    {authors}
                </AppText>
                {Boolean(detail) && (
                    <AppText variant="caption" color="textMuted" numberOfLines={1}>
                        {detail}
                    </AppText>
                )}
            </View>
            {trailing}
        </Touchable>
    );
}
