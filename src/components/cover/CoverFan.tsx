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

    // A wrapper holds each rotation, because view-shot's web capture clips a rotated cover to its unrotated frame.
    return (
        <View style={styles.fan}>
            {leftBook && (
                <View style={{ marginRight: overlap, marginVertical, transform: [{ rotate: "-9deg" }] }}>
                    <BookCover book={leftBook} width={coverWidth} />
                </View>
            )}
            {frontBook && <BookCover book={frontBook} width={coverWidth} style={styles.front} />}
            {rightBook && (
                <View style={{ marginLeft: overlap, marginVertical, transform: [{ rotate: "9deg" }] }}>
                    <BookCover book={rightBook} width={coverWidth} />
                </View>
            )}
        </View>
    );
}
