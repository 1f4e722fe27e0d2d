import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { BookCoverFields } from "@/models/book";

import { BookCover } from "./BookCover";

interface CoverFanProps {
    /** The first is in front. Defaults to three classics, as an illustration. */
    books?: readonly BookCoverFields[];
    coverWidth: number;
}

const ILLUSTRATION_BOOKS: BookCoverFields[] = [
    { title: "My Ántonia", authors: ["Willa Cather"] },
    { title: "Orlando", authors: ["Virginia Woolf"] },
    { title: "Passing", authors: ["Nella Larsen"] },
];

const styles = StyleSheet.create({ fan: { flexDirection: "row", justifyContent: "center" }, front: { zIndex: 1 } });

/** Up to three overlapping covers, the outer two tilted. */
export function CoverFan({ books = ILLUSTRATION_BOOKS, coverWidth }: CoverFanProps): ReactNode {
    const [frontBook, leftBook, rightBook] = books;
    const overlap = -coverWidth * 0.13;
    const marginVertical = coverWidth * 0.09;

    return (
        <View style={styles.fan}>
            {leftBook && (
                <BookCover
                    book={leftBook}
                    width={coverWidth}
                    style={{ marginRight: overlap, marginVertical, transform: [{ rotate: "-9deg" }] }}
                />
            )}
            {frontBook && <BookCover book={frontBook} width={coverWidth} style={styles.front} />}
            {rightBook && (
                <BookCover
                    book={rightBook}
                    width={coverWidth}
                    style={{ marginLeft: overlap, marginVertical, transform: [{ rotate: "9deg" }] }}
                />
            )}
        </View>
    );
}
