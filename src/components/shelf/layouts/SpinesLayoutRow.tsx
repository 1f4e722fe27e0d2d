import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { BookCover } from "@/components/cover/BookCover";
import { getSpineStyle, MAX_SPINE_HEIGHT, SpineContent } from "@/components/shelf/BookSpine";
import { ShelfBoard } from "@/components/shelf/ShelfBoard";
import type { ShelfBook } from "@/models/shelf-query";
import { FACE_OUT_WIDTH, findFaceOutBook, measureSpineRow, SPINE_GAP } from "@/models/spine-packing";
import { SPACING } from "@/styles/layout";

import { describeBook, type LayoutRowProps } from "./row-props";
import { SelectionMark } from "./SelectionMark";

/** The length of board that stays free at each end. */
export const BOARD_INSET = 6;

const FACE_OUT_MARGIN = 5;
const TILT_OFFSET = 24;

const styles = StyleSheet.create({
    row: { paddingBottom: SPACING.lg },
    books: {
        height: MAX_SPINE_HEIGHT,
        paddingLeft: BOARD_INSET,
        flexDirection: "row",
        alignItems: "flex-end",
        gap: SPINE_GAP,
    },
    faceOutCover: { marginHorizontal: FACE_OUT_MARGIN },
    tiltedSpine: { marginLeft: TILT_OFFSET, transformOrigin: "left bottom", transform: [{ rotate: "-10deg" }] },
    selectedBook: { marginBottom: SPACING.md },
    mark: { position: "absolute", bottom: 2 - SPACING.md, alignSelf: "center" },
});

interface ShelvedBookProps extends Pick<LayoutRowProps, "getPressProps"> {
    book: ShelfBook;
    isFaceOut: boolean;
    isTilted: boolean;
    isSelected: boolean;
}

function ShelvedBook({ book, isFaceOut, isTilted, isSelected, getPressProps }: ShelvedBookProps): ReactNode {
    return (
        <Touchable
            label={describeBook(book)}
            style={[
                isFaceOut ? styles.faceOutCover : getSpineStyle(book),
                isTilted && styles.tiltedSpine,
                isSelected && styles.selectedBook,
            ]}
            {...getPressProps(book.id)}
        >
            {isFaceOut ? (
                <BookCover book={book} width={FACE_OUT_WIDTH - 2 * FACE_OUT_MARGIN} />
            ) : (
                <SpineContent book={book} />
            )}
            {isSelected && <SelectionMark isSelected style={styles.mark} />}
        </Touchable>
    );
}

/** A board of spines. The last one leans on its neighbor where the board has room. */
export function SpinesLayoutRow({ books, width, selectedIds, getPressProps }: LayoutRowProps): ReactNode {
    const faceOutBook = findFaceOutBook(books);
    const freeWidth = width - 2 * BOARD_INSET - measureSpineRow(books);
    const canTilt = books.length > 2 && freeWidth >= 2 * TILT_OFFSET && books.at(-1) !== faceOutBook;

    return (
        <View style={styles.row}>
            <View style={styles.books}>
                {books.map((book, index) => (
                    <ShelvedBook
                        key={index}
                        book={book}
                        isFaceOut={book === faceOutBook}
                        isTilted={canTilt && index === books.length - 1}
                        isSelected={selectedIds?.has(book.id) ?? false}
                        getPressProps={getPressProps}
                    />
                ))}
            </View>
            <ShelfBoard />
        </View>
    );
}
