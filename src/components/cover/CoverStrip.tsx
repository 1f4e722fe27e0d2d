import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { ScrollRow } from "@/components/ui/ScrollRow";
import type { BookCoverFields } from "@/models/book";
import { formatAuthors } from "@/models/book-labels";
import { SPACING } from "@/styles/layout";

import { BookCover } from "./BookCover";

interface CoverStripProps<Item> {
    books: readonly Item[];
    coverWidth: number;
    onPress: (book: Item) => void;
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });

/** A short ScrollRow of covers. */
export function CoverStrip<Item extends BookCoverFields>({
    books,
    coverWidth,
    onPress,
}: CoverStripProps<Item>): ReactNode {
    const covers = books.map((book, index) => (
        <Touchable key={index} label={`${book.title}, ${formatAuthors(book.authors)}`} onPress={() => onPress(book)}>
            <BookCover book={book} width={coverWidth} />
        </Touchable>
    ));

    return <ScrollRow contentStyle={styles.content}>{covers}</ScrollRow>;
}
