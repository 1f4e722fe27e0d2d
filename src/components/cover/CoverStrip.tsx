import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { useIsWideLayout } from "@/hooks/theme/use-is-wide-layout";
import type { BookCoverFields } from "@/models/book";
import { formatAuthors } from "@/models/book-labels";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";

import { BookCover } from "./BookCover";

interface CoverStripProps<Item> {
    books: readonly Item[];
    coverWidth: number;
    onPress: (book: Item) => void;
}

// The vertical padding leaves room for the covers' shadows.
const styles = StyleSheet.create({
    scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -SPACING.xs },
    content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs, gap: SPACING.md },
    wrappingRow: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
});

/** A short row of covers that scrolls to the screen's edges. It wraps in wide layouts, where a mouse cannot scroll it. */
export function CoverStrip<Item extends BookCoverFields>({
    books,
    coverWidth,
    onPress,
}: CoverStripProps<Item>): ReactNode {
    const isWideLayout = useIsWideLayout();
    const covers = books.map((book, index) => (
        <Touchable key={index} label={`${book.title}, ${formatAuthors(book.authors)}`} onPress={() => onPress(book)}>
            <BookCover book={book} width={coverWidth} />
        </Touchable>
    ));

    if (isWideLayout) {
        return <View style={styles.wrappingRow}>{covers}</View>;
    }
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
        >
            {covers}
        </ScrollView>
    );
}
