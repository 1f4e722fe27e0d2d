import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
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
});

/** A short row of covers that scrolls to the screen's edges. */
export function CoverStrip<Item extends BookCoverFields>({
    books,
    coverWidth,
    onPress,
}: CoverStripProps<Item>): ReactNode {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
        >
            {books.map((book, index) => (
                <Touchable
                    key={index}
                    label={`${book.title}, ${formatAuthors(book.authors)}`}
                    onPress={() => onPress(book)}
                >
                    <BookCover book={book} width={coverWidth} />
                </Touchable>
            ))}
        </ScrollView>
    );
}
